import type { SearchFilters } from '@/types/search';
import type { LocalMonth } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { countOf, firstWeekday, formatDate } from '@/utils/time/format';

/** One of the values that a filter can hold, with its name on screen. */
export interface Choice<Value> {
  value: Value;
  label: string;
}

const A_SUNDAY = '2023-01-01';

export const PART_OF_DAY_CHOICES: Choice<
  SearchFilters['partsOfDay'][number]
>[] = [
  { value: 'morning', label: 'Morning' },
  { value: 'afternoon', label: 'Afternoon' },
  { value: 'evening', label: 'Evening' },
  { value: 'night', label: 'Night' },
  { value: null, label: 'No time given' },
];

/** The seven days, from the first of the device's week. */
export function weekdayChoices(): Choice<number>[] {
  const first = firstWeekday();
  return Array.from({ length: 7 }, (_, index) => {
    const value = (first + index) % 7;
    return { value, label: formatDate(shiftDay(A_SUNDAY, value), 'weekday') };
  });
}

/** "Sat, Sun", or "Except Sun" where just one is left out. */
export function describeChosen<Value>(
  chosen: Value[],
  choices: Choice<Value>[],
): string {
  const labels = (isChosen: boolean): string[] =>
    choices
      .filter(({ value }) => chosen.includes(value) === isChosen)
      .map(({ label }) => label);
  const leftOut = labels(false);
  return leftOut.length === 1
    ? `Except ${leftOut[0]}`
    : labels(true).join(', ');
}

export function listMonths(months: LocalMonth[]): string {
  return months.map(month => formatDate(month, 'month')).join(', ');
}

/** One month by its name, or how many there are. */
export function describeMonths(months: LocalMonth[]): string {
  return months.length === 1
    ? listMonths(months)
    : `${countOf(months.length, 'month')} only`;
}
