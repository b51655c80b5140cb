import {
  usePrefetchQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import { logAgainQuery } from '@/hooks/useLogAgain';
import type { Journal } from '@/services/journal/types';
import type { DayCell, JournalOverview, ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { lastDays, yearRange } from '@/utils/time/calendar';

/** What Home shows of the journal. */
export interface HomeJournal extends JournalOverview {
  year: number;
  today: LocalDate;
  yearCells: DayCell[];
  weekCells: DayCell[];
  todaysEntries: ListedEntry[];
  /** Today's date in earlier years, the latest first. */
  onThisDay: DayCell[];
}

async function readHome(
  journal: Journal,
  year: number,
  today: LocalDate,
): Promise<HomeJournal> {
  const [overview, yearCells, weekCells, todaysEntries, onThisDay] =
    await Promise.all([
      journal.overview(),
      journal.cells(yearRange(year)),
      journal.cells(lastDays(7, today)),
      journal.day(today),
      journal.onThisDay(today),
    ]);
  const days = { yearCells, weekCells, todaysEntries, onThisDay };
  return { year, today, ...overview, ...days };
}

/**
 * Reads it all as one query, so that a launch or a save draws Home once. The
 * year that was shown stays until the next is read.
 */
export function useHomeJournal(
  year: number,
  today: LocalDate,
): UseQueryResult<HomeJournal> {
  const services = useServices();
  // Asked for first, so that its chips are there in the first drawing too.
  usePrefetchQuery(logAgainQuery(services));
  return useQuery({
    queryKey: [JOURNAL_KEY, 'home', year, today],
    queryFn: () => readHome(services.journal, year, today),
    placeholderData: shown => shown,
  });
}
