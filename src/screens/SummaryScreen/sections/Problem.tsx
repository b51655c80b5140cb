import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LoadFailed } from '@/components/LoadFailed';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RuleError } from '@/utils/errors';

interface Props {
  /** What is wrong with the dates. */
  words: string | undefined;
  failed: UseQueryResult | undefined;
}

/** Why there is nothing to share: the dates, a limit, or a read that failed. */
export function Problem({ words, failed }: Props): ReactNode {
  const limit =
    failed?.error instanceof RuleError ? failed.error.message : undefined;
  const text = words ?? limit;
  useAnnouncement(text);
  return text ? (
    <Text role="alert" tone="error" aria-live="polite">
      {text}
    </Text>
  ) : (
    failed && <LoadFailed query={failed} />
  );
}
