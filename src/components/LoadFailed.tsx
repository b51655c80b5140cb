import type { ReactNode } from 'react';
import { explain } from '@/utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  query: { error: unknown; refetch(): unknown };
}

/** Stands where a query's answer would have been. */
export function LoadFailed({ query }: Props): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be loaded"
      help={explain(query.error)}
    >
      <Button kind="outline" label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
