import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/types/time';
import { firstPageOf, listOf, toSummaryEntry } from '@/utils/summary/document';
import type {
  SummaryChoices,
  SummaryDocument,
  SummaryEntry,
} from '@/utils/summary/types';

export interface SummaryState {
  /** Null until the first page's figures are read. */
  summary: SummaryDocument | null;
  /** What the list can hold, with the entries that are left out. */
  entries: SummaryEntry[];
  /** Whether the summary holds all that was asked for, as the journal stands. */
  isComplete: boolean;
  /** The read that failed, if one did. */
  failed: UseQueryResult | undefined;
}

export function useSummary(
  range: DateRange | undefined,
  { tags, list, notes }: SummaryChoices,
  leftOutIds: ReadonlySet<string>,
): SummaryState {
  const service = useServices().summary;
  const today = useToday();
  const figures = useQuery({
    queryKey: [JOURNAL_KEY, 'summaryFigures', range],
    queryFn: range ? ({ signal }) => service.figures(range, signal) : skipToken,
    gcTime: 0,
  });
  const listed = useQuery({
    queryKey: [JOURNAL_KEY, 'summaryEntries', range, list, notes],
    queryFn:
      range && list
        ? ({ signal }) => service.entries(range, notes, signal)
        : skipToken,
    // The notes are let go of as soon as they are not shown.
    gcTime: 0,
  });

  const firstPage = useMemo(
    () => figures.data && firstPageOf(figures.data, tags, today),
    [figures.data, tags, today],
  );
  const entries = useMemo(
    () => listed.data?.map(each => toSummaryEntry(each, { tags, notes })) ?? [],
    [listed.data, tags, notes],
  );
  const summary = useMemo(
    () =>
      firstPage ? { ...firstPage, list: listOf(entries, leftOutIds) } : null,
    [firstPage, entries, leftOutIds],
  );

  const reads = list ? [figures, listed] : [figures];
  return {
    summary,
    entries,
    isComplete: reads.every(read => read.isSuccess && !read.isFetching),
    failed: reads.find(read => read.isError),
  };
}
