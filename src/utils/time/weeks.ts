import type { LocalDate } from '@/types/time';
import { shiftDay } from './calendar';

/** A date's day of the week, 0 for Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** The Monday that starts a date's ISO week. */
export function mondayOf(date: LocalDate): LocalDate {
  return shiftDay(date, -((weekdayOf(date) + 6) % 7));
}
