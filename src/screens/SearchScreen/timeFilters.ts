import type { LocalMonth, PartOfDay } from '@/types/time';
import { countOf, formatDate } from '@/utils/time/format';
import { PART_OF_DAY_NAMES, PARTS_OF_DAY } from '@/utils/time/partOfDay';
import { weekdayName, weekdaysInOrder } from '@/utils/time/weekdays';

/** One of the values that a filter can hold, with its name on screen. */
export interface Choice<Value> {
  value: Value;
  label: string;
}

export const PART_OF_DAY_CHOICES: Choice<PartOfDay | null>[] = [
  ...PARTS_OF_DAY.map(value => ({ value, label: PART_OF_DAY_NAMES[value] })),
  { value: null, label: 'No time given' },
];

export function weekdayChoices(): Choice<number>[] {
  return weekdaysInOrder().map(value => ({ value, label: weekdayName(value) }));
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
