import ical, {
  ICalAlarmType,
  ICalEventRepeatingFreq,
  ICalEventTransparency,
  ICalWeekday,
  type ICalEventData,
} from 'ical-generator';
import { REMINDER_TEXT } from '@/constants/reminders';
import type { Reminder } from '@/types/reminders';
import type { Stamp } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { wallDate, wallTime } from '@/utils/time/stamps';
import { weekdayOf } from '@/utils/time/weeks';

const MINUTE = 60_000;
const EVENT_LENGTH = 5 * MINUTE;

const { SU, MO, TU, WE, TH, FR, SA } = ICalWeekday;
const WEEKDAYS = [SU, MO, TU, WE, TH, FR, SA];

/** The wall time at which a reminder next comes, as if that were UTC. */
function firstWallTime({ time, weekdays }: Reminder, now: Stamp): number {
  let date = shiftDay(wallDate(now), time > wallTime(now) ? 0 : 1);
  while (!weekdays.includes(weekdayOf(date))) {
    date = shiftDay(date, 1);
  }
  return Date.parse(`${date}T${time}Z`);
}

function eventOf(
  reminder: Reminder,
  now: Stamp,
  url: string | null,
): ICalEventData {
  const start = firstWallTime(reminder, now);
  return {
    // With the same id and a higher sequence, a calendar updates its event.
    id: reminder.id,
    sequence: Math.floor(Date.parse(now) / MINUTE),
    stamp: new Date(now),
    // A floating time has no zone, so it follows the wall clock.
    floating: true,
    start: new Date(start),
    end: new Date(start + EVENT_LENGTH),
    repeating: {
      freq: ICalEventRepeatingFreq.WEEKLY,
      byDay: WEEKDAYS.filter((_, day) => reminder.weekdays.includes(day)),
    },
    summary: REMINDER_TEXT,
    url,
    // Some calendars do not show an event's URL.
    description: url && `Open the wheel: ${url}`,
    transparency: ICalEventTransparency.TRANSPARENT,
    alarms: [{ type: ICalAlarmType.display, trigger: 0 }],
  };
}

/** An iCalendar file with a repeating event for each reminder. `url` opens the wheel. */
export function writeCalendarFile(
  reminders: Reminder[],
  now: Stamp,
  url: string | null,
): string {
  return ical({
    prodId: { company: 'Huefelt', product: 'Reminders' },
    events: reminders
      .filter(({ weekdays }) => weekdays.length > 0)
      .map(reminder => eventOf(reminder, now, url)),
  }).toString();
}
