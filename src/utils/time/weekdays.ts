import { shiftDay } from './calendar';
import { firstWeekday, formatDate } from './format';

const A_SUNDAY = '2026-03-01';

/** The seven weekdays in the order of the device's week, 0 for Sunday. */
export function weekdaysInOrder(): number[] {
  const first = firstWeekday();
  return Array.from({ length: 7 }, (_, index) => (first + index) % 7);
}

/** A weekday's name in the device's language, by default "Thu". */
export function weekdayName(
  weekday: number,
  style: Parameters<typeof formatDate>[1] = 'weekday',
): string {
  return formatDate(shiftDay(A_SUNDAY, weekday), style);
}
