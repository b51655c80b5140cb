import type { DayCell, JournalOverview, ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { lastDays, yearRange } from '@/utils/time/calendar';
import type { Journal } from './journal/types';

/** What Home shows of the journal. */
export interface HomeJournal extends JournalOverview {
  year: number;
  today: LocalDate;
  yearCells: DayCell[];
  weekCells: DayCell[];
  todaysEntries: ListedEntry[];
}

/** Each read is one statement, so that all are answered in one trip to the database. */
export async function readHome(
  journal: Journal,
  year: number,
  today: LocalDate,
): Promise<HomeJournal> {
  const [overview, yearCells, weekCells, todaysEntries] = await Promise.all([
    journal.overview(),
    journal.cells(yearRange(year)),
    journal.cells(lastDays(7, today)),
    journal.day(today),
  ]);
  return { year, today, ...overview, yearCells, weekCells, todaysEntries };
}
