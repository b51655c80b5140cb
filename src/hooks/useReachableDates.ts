import { EARLIEST_DATE } from '@/constants/limits';
import type { DateRange, LocalDate } from '@/types/time';
import { yearOf, yearRange } from '@/utils/time/calendar';
import { useJournal } from './useJournal';

/** The days that can be browsed: to the end of this year, or of a later one that has entries. */
export function useReachableDates(today: LocalDate): DateRange {
  const last = useJournal('overview', []).data?.lastDate ?? today;
  const { to } = yearRange(Math.max(yearOf(today), yearOf(last)));
  return { from: EARLIEST_DATE, to };
}
