import type { DateRange, LocalDate } from '@/types/time';
import { lastDays, shiftDay, yearOf, yearRange } from '@/utils/time/calendar';
import {
  countDays,
  earlier,
  later,
  MOST_DAYS_AHEAD,
  overlap,
} from '@/utils/time/ranges';

export type PeriodKind = 'recent' | 'year' | 'all';

/** What Insights is showing. It is counted from today, so it moves on at midnight. */
export interface Period {
  kind: PeriodKind;
  /** 0 for the period that holds today, and -1 for the one before. */
  offset: number;
}

const RECENT_DAYS = 30;

/** The days that a period covers. `logged` runs from the journal's first entry to its last. */
export function rangeOf(
  { kind, offset }: Period,
  today: LocalDate,
  logged: DateRange,
): DateRange {
  if (kind === 'year') {
    return yearRange(yearOf(today) + offset);
  }
  const end = later(today, logged.to);
  if (kind === 'all') {
    return { from: logged.from, to: end };
  }
  const range = lastDays(RECENT_DAYS, shiftDay(today, offset * RECENT_DAYS));
  return offset === 0
    ? { ...range, to: earlier(end, shiftDay(today, MOST_DAYS_AHEAD)) }
    : range;
}

/** The days that the stepper can reach: back to the first entry, and on to any year that has one. */
export function reachableDays(
  kind: PeriodKind,
  today: LocalDate,
  logged: DateRange,
): DateRange {
  return {
    from: earlier(logged.from, today),
    to: kind === 'year' ? later(today, logged.to) : today,
  };
}

/** The next period up that holds more of the journal, or null if none does. */
export function longerPeriod(
  period: Period,
  today: LocalDate,
  logged: DateRange,
): Period | null {
  const daysHeldBy = (candidate: Period): number =>
    countDays(overlap(rangeOf(candidate, today, logged), logged));
  const { to } = rangeOf(period, today, logged);
  const candidates: Period[] = [
    { kind: 'year', offset: yearOf(to) - yearOf(today) },
    { kind: 'all', offset: 0 },
  ];
  return candidates.find(each => daysHeldBy(each) > daysHeldBy(period)) ?? null;
}
