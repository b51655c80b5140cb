import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '@/contexts/ServicesContext';
import { CrashScreen } from '@/screens/CrashScreen';

/** The error stops here: its message may quote the journal, which may be locked. */
function Recovery({ resetErrorBoundary }: FallbackProps): ReactNode {
  return <CrashScreen onRetry={resetErrorBoundary} />;
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { diagnostics } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={Recovery}
      onError={error => diagnostics.crash('render', error)}
    >
      {children}
    </ErrorBoundary>
  );
}
