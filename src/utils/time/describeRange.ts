import type { DateRange } from '@/types/time';
import { monthOf, monthRange, yearOf, yearRange } from './calendar';
import { formatDate } from './format';
import { isSameRange } from './ranges';

/** A range by its shortest name: "2026", "September 2026", one day, or its first and last days. */
export function describeRange(range: DateRange): string {
  const { from, to } = range;
  if (isSameRange(range, yearRange(yearOf(from)))) {
    return String(yearOf(from));
  }
  if (isSameRange(range, monthRange(monthOf(from)))) {
    return formatDate(from, 'month');
  }
  return from === to
    ? formatDate(from, 'dayAndYear')
    : `${formatDate(from, 'short')} to ${formatDate(to, 'short')}`;
}
