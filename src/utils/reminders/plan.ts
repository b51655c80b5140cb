import type { Entry } from '@/types/journal';
import type { Reminder } from '@/types/reminders';
import type { LocalDate, Stamp } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { stampWithOffset, wallDate, wallTime } from '@/utils/time/stamps';
import { weekdayOf } from '@/utils/time/weeks';

const HOUR = 3_600_000;

/** Android holds 50 pending notifications, and iOS 64. */
export const PENDING_LIMIT = 50;

/** How many days after today the plan covers. */
export const DAYS_AHEAD = 28;

/** An entry this long before one of a day's several reminders answers it. */
const ANSWERED_WITHIN = 2 * HOUR;

/** The first moment at which a zone's clocks show a time, or null if they skip it. */
export type Zone = (date: LocalDate, time: string) => Stamp | null;

export interface PlanInput {
  reminders: Reminder[];
  /** Those of today and of the days on either side. */
  entries: Pick<Entry, 'localDate' | 'occurredAt'>[];
  now: Stamp;
  zone: Zone;
}

/** A time that the clocks skip comes an hour later. */
function momentOf(zone: Zone, date: LocalDate, time: string): Stamp {
  const later = stampWithOffset(Date.parse(`${date}T${time}Z`) + HOUR, 0);
  return zone(date, time) ?? momentOf(zone, wallDate(later), wallTime(later));
}

/** A day's reminders that are still to come and that no entry has answered, in order. */
function dueOn(
  date: LocalDate,
  { reminders, entries, now, zone }: PlanInput,
): Stamp[] {
  const moments = new Set(
    reminders
      .filter(({ weekdays }) => weekdays.includes(weekdayOf(date)))
      .map(({ time }) => momentOf(zone, date, time)),
  );
  const isAnswered = (moment: Stamp): boolean =>
    entries.some(({ localDate, occurredAt }) => {
      const gap = Date.parse(moment) - Date.parse(occurredAt);
      return moments.size === 1
        ? localDate === date
        : gap >= 0 && gap <= ANSWERED_WITHIN;
    });
  return [...moments]
    .filter(moment => Date.parse(moment) > Date.parse(now))
    .filter(moment => !isAnswered(moment))
    .sort();
}

/**
 * When the next notifications come, in order. Where the limit cannot hold them
 * all, the near days are whole and each far day keeps its last.
 */
export function planReminders(input: PlanInput): Stamp[] {
  // From yesterday, whose last reminder a clock change can move past midnight.
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) =>
    dueOn(shiftDay(wallDate(input.now), index - 1), input),
  ).filter(moments => moments.length > 0);

  let spare = PENDING_LIMIT - days.length;
  const planned = days.flatMap(moments => {
    spare -= moments.length - 1;
    return spare >= 0 ? moments : moments.slice(-1);
  });
  return [...new Set(planned)].sort();
}
