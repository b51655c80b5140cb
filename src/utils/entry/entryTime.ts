import type { LocalDate, Stamp } from '@/types/time';
import { isLocalDate, shiftDay, yearOf } from '@/utils/time/calendar';
import { formatClock, formatDate } from '@/utils/time/format';
import {
  offsetOf,
  stampAt,
  stampFromWall,
  stampWithOffset,
  wallDate,
  wallTime,
  withWallClock,
} from '@/utils/time/stamps';
import { timeProblem } from './entryRules';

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

/** A time that one tap chooses. */
export interface TimeShortcut {
  label: string;
  when: When;
}

const THIS_MORNING_OFFERED_FROM = '10:00';

export function whenOf(stamp: Stamp): When {
  return { date: wallDate(stamp), time: wallTime(stamp) };
}

export function isSameWhen(a: When, b: When): boolean {
  return a.date === b.date && a.time === b.time;
}

/** A new entry is for `now`, or for noon if it is added to an earlier day. */
export function startingWhen(now: Stamp, date?: LocalDate): When {
  return date && date < wallDate(now) ? { date, time: '12:00' } : whenOf(now);
}

export function shortcutsAt(now: Stamp): TimeShortcut[] {
  const date = wallDate(now);
  const thisMorning = { label: 'This morning', when: { date, time: '08:00' } };
  const lastNight = {
    label: 'Last night',
    when: { date: shiftDay(date, -1), time: '22:00' },
  };
  return wallTime(now) < THIS_MORNING_OFFERED_FROM
    ? [lastNight]
    : [thisMorning, lastNight];
}

/** The entry's offset in minutes, if it was logged in a zone other than the device's. Otherwise null. */
export function foreignOffset({ opened, saved }: KnownTimes): number | null {
  const stamp = saved ?? opened;
  const offset = offsetOf(stamp);
  return offset === offsetOf(stampAt(Date.parse(stamp))) ? null : offset;
}

/**
 * The moment that the fields name, or null if there is none. Fields that show a
 * known time mean its exact instant. Others are read on the entry's own clock.
 */
export function stampOf(when: When, times: KnownTimes): Stamp | null {
  const { date, time } = when;
  const { opened, saved = opened } = times;
  if (!date || !time || !isLocalDate(date)) {
    return null;
  }
  return (
    [saved, opened].find(stamp => isSameWhen(whenOf(stamp), when)) ??
    (foreignOffset(times) === null
      ? stampFromWall(date, time, opened)
      : withWallClock(saved, date, time))
  );
}

/** The last day that the date field offers: today on the entry's clock, or its own day if that lies ahead. */
export function latestDate(times: KnownTimes, today: LocalDate): LocalDate {
  const offset = foreignOffset(times);
  const todayThere =
    offset === null ? today : wallDate(stampWithOffset(Date.now(), offset));
  const ownDay = wallDate(times.saved ?? times.opened);
  return ownDay > todayThere ? ownDay : todayThere;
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

/** "Today, 5:40 PM", "Yesterday, 10:00 PM", "Thu, Jan 7, 8:00 AM". */
export function describeWhen({ date, time }: When, today: LocalDate): string {
  if (!date || !time || !isLocalDate(date)) {
    return 'No time';
  }
  const nearby = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' };
  const style = yearOf(date) === yearOf(today) ? 'dayShort' : 'short';
  return `${nearby[date] ?? formatDate(date, style)}, ${formatClock(time)}`;
}
