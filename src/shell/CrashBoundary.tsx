import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '@/contexts/ServicesContext';
import { CrashScreen } from '@/screens/CrashScreen';

const routes = new WeakMap<object, string>();

/**
 * Notes which route an error came from, on its way to `CrashBoundary`. A screen
 * that fails as it is first drawn is never announced as opened.
 */
export function CrashSource({
  route,
  children,
}: PropsWithChildren<{ route: string }>): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ error }) => {
        // Navigators nest, and the innermost route hears first.
        if (error instanceof Error && !routes.has(error)) {
          routes.set(error, route);
        }
        throw error;
      }}
    >
      {children}
    </ErrorBoundary>
  );
}

/** The error stops here: its message may quote the journal, which may be locked. */
function Recovery({ resetErrorBoundary }: FallbackProps): ReactNode {
  return <CrashScreen onRetry={resetErrorBoundary} />;
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { diagnostics } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={Recovery}
      onError={error =>
        diagnostics.crash('render', error, routes.get(error as object))
      }
    >
      {children}
    </ErrorBoundary>
  );
}
