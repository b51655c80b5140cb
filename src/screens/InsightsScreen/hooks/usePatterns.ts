import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import type { Patterns } from '@/types/patterns';
import type { DateRange } from '@/types/time';

/** A period's patterns. They are worked out only while they are shown. */
export function usePatterns(
  range: DateRange,
  isShown: boolean,
): UseQueryResult<Patterns> {
  const { patterns } = useServices();
  useEffect(() => {
    // If this fails, so does the read, which says so.
    patterns.preload().catch(() => {});
  }, [patterns]);
  return useQuery({
    queryKey: [JOURNAL_KEY, 'patterns', range],
    queryFn: ({ signal }) => patterns.read(range, signal),
    subscribed: isShown,
  });
}
