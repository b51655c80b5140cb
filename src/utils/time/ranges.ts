import type { DateRange, LocalDate } from '@/types/time';

const DAY_MS = 86_400_000;

/** How far ahead of today an entry can lie after a flight west. */
export const MOST_DAYS_AHEAD = 2;

/** Days since Thursday 1 January 1970. A bare date parses as UTC, where every day is as long. */
export function dayNumberOf(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function earlier(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

export function later(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

/** How many days a range holds: none, if it ends before it starts. */
export function countDays({ from, to }: DateRange): number {
  return Math.max(0, dayNumberOf(to) - dayNumberOf(from) + 1);
}

/** The days that two ranges share. */
export function overlap(a: DateRange, b: DateRange): DateRange {
  return { from: later(a.from, b.from), to: earlier(a.to, b.to) };
}

export function isSameRange(a: DateRange, b: DateRange): boolean {
  return a.from === b.from && a.to === b.to;
}
