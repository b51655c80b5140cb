import type { SearchFilters } from '@/types/search';
import type { DateRange, LocalDate } from '@/types/time';
import { lastDays, shiftDay, yearOf, yearRange } from '@/utils/time/calendar';
import { describeRange } from '@/utils/time/describeRange';
import { formatDate } from '@/utils/time/format';
import { isSameRange, MOST_DAYS_AHEAD } from '@/utils/time/ranges';

export const ANY_DATE = { from: null, to: null };

export function datePresets(
  today: LocalDate,
): (DateRange & { label: string })[] {
  const to = shiftDay(today, MOST_DAYS_AHEAD);
  return [
    { label: 'Last 7 days', ...lastDays(7, today), to },
    { label: 'Last 30 days', ...lastDays(30, today), to },
    { label: 'This year', ...yearRange(yearOf(today)) },
    { label: 'Last year', ...yearRange(yearOf(today) - 1) },
  ];
}

/** A preset's name, or the dates themselves. */
export function describeDates(
  { from, to }: Pick<SearchFilters, 'from' | 'to'>,
  today: LocalDate,
): string | null {
  if (from && to) {
    const preset = datePresets(today).find(range =>
      isSameRange(range, { from, to }),
    );
    return preset?.label ?? describeRange({ from, to });
  }
  if (from) {
    return `From ${formatDate(from, 'short')}`;
  }
  return to && `Until ${formatDate(to, 'short')}`;
}
