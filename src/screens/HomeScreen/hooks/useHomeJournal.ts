import { useCells, type Cells } from '@/hooks/useCells';
import { useJournal } from '@/hooks/useJournal';
import type { ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { yearRange } from '@/utils/time/calendar';

interface HomeJournal {
  cells: Cells;
  /** In the whole journal. Undefined until it is read. */
  entryCount: number | undefined;
  familiarLeaves: string[];
  todaysEntries: ListedEntry[] | undefined;
  /** Stands for every read that failed. */
  failure: { error: unknown; refetch(): void } | undefined;
}

export function useHomeJournal(year: number, today: LocalDate): HomeJournal {
  const cells = useCells(yearRange(year));
  const overview = useJournal('overview', []);
  const familiar = useJournal('familiarLeaves', []);
  const day = useJournal('day', [today]);
  const failed = [cells.query, overview, familiar, day].filter(
    query => query.isError,
  );
  return {
    cells,
    entryCount: overview.data?.entryCount,
    familiarLeaves: familiar.data ?? [],
    todaysEntries: day.data,
    failure: failed[0] && {
      error: failed[0].error,
      refetch: () => failed.forEach(query => query.refetch()),
    },
  };
}
