import type { DateRange, LocalDate } from '@/types/time';
import { reachableDates } from '@/utils/time/calendar';
import { useJournal } from './useJournal';

/** The days that can be browsed in this journal. */
export function useReachableDates(today: LocalDate): DateRange {
  return reachableDates(today, useJournal('overview', []).data?.lastDate);
}
