import type { TimeUnit } from '@/types/patterns';
import type { DateRange, LocalDate } from '@/types/time';
import {
  monthIndexOf,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  yearOf,
  yearRange,
} from '@/utils/time/calendar';
import { countDays, earlier } from '@/utils/time/ranges';

/** The last day of the day, month, quarter or year that holds a date. */
const END_OF: Record<TimeUnit, (date: LocalDate) => LocalDate> = {
  day: date => date,
  month: date => monthRange(monthOf(date)).to,
  quarter: date =>
    monthRange(shiftMonth(monthOf(date), 2 - (monthIndexOf(date) % 3))).to,
  year: date => yearRange(yearOf(date)).to,
};

/** The longest period, in days, that each unit still draws legibly. */
const MOST_DAYS: [TimeUnit, number][] = [
  ['day', 45],
  ['month', 366],
  ['quarter', 4 * 366],
];

/** How long each column of "Over time" is, for a period. */
export function unitFor(range: DateRange): TimeUnit {
  const days = countDays(range);
  return MOST_DAYS.find(([, most]) => days <= most)?.[0] ?? 'year';
}

/** Cuts a range at the end of each calendar day, month, quarter or year. */
export function splitRange(range: DateRange, unit: TimeUnit): DateRange[] {
  const parts: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = earlier(END_OF[unit](from), range.to);
    parts.push({ from, to });
    from = shiftDay(to, 1);
  }
  return parts;
}
