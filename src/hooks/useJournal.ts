import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { DRAFTS_KEY, JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import type { JournalReads } from '@/services/journal/types';

type ReadName = Exclude<keyof JournalReads, 'readAll'>;
type Answer<Name extends ReadName> = Awaited<ReturnType<JournalReads[Name]>>;

/** One of the journal's reads, kept fresh: `useJournal('day', [date])`. */
export function useJournal<Name extends ReadName>(
  name: Name,
  args: Parameters<JournalReads[Name]>,
  options?: Omit<UseQueryOptions<Answer<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Answer<Name>> {
  const read = useServices().journal[name] as (
    ...given: unknown[]
  ) => Promise<Answer<Name>>;
  const root = name === 'draft' || name === 'drafts' ? DRAFTS_KEY : JOURNAL_KEY;
  return useQuery({
    queryKey: [root, name, ...args],
    queryFn: () => read(...args),
    ...options,
  });
}
