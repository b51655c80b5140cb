import type { LocalDate, Stamp } from '@/types/time';
import { isLocalDate } from '@/utils/time/calendar';
import { timeProblem } from './entryRules';
import { stampFromWall, wallDate, wallTime } from '@/utils/time/stamps';

/** What the date and time fields show. */
export interface When {
  date: LocalDate | null;
  time: string | null;
}

/** The time that a form opened with, and the one that its entry is saved with. */
export interface KnownTimes {
  opened: Stamp;
  saved?: Stamp;
}

export function whenOf(stamp: Stamp): When {
  return { date: wallDate(stamp), time: wallTime(stamp) };
}

/** A new entry is for `now`, or for noon if it is added to an earlier day. */
export function startingWhen(now: Stamp, date?: LocalDate): When {
  return date && date < wallDate(now) ? { date, time: '12:00' } : whenOf(now);
}

/**
 * The moment that the fields name, or null if there is none. Fields that show a
 * known time mean its exact instant and offset. Others are read in the device's zone.
 */
export function stampOf(
  { date, time }: When,
  { opened, saved }: KnownTimes,
): Stamp | null {
  if (!date || !time || !isLocalDate(date)) {
    return null;
  }
  const known = [saved, opened].find(
    stamp => stamp && wallDate(stamp) === date && wallTime(stamp) === time,
  );
  return known ?? stampFromWall(date, time, opened);
}

export function whenProblem(when: When, times: KnownTimes): string | null {
  const stamp = stampOf(when, times);
  if (stamp) {
    return timeProblem(stamp, times.saved);
  }
  // With the earliest offset there is, only a blank or far-off time is refused.
  return (
    timeProblem(`${when.date}T${when.time}:00+14:00`) ??
    "The clocks went forward then, so that time didn't happen. Choose another."
  );
}
