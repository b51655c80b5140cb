import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { EARLIEST_DATE } from '@/constants/limits';
import type { DateRange, LocalDate, LocalMonth } from '@/types/time';

/**
 * date-fns counts in the device's zone, and a few zones have skipped a whole
 * day. The calendar repeats every 400 years, so the counting is done that far
 * ahead, and at noon, when no clocks change.
 */
const CYCLE = 400;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function toDate(date: LocalDate): Date {
  return new Date(yearOf(date) + CYCLE, monthIndexOf(date), dayOf(date), 12);
}

export function dateFrom(
  year: number,
  monthIndex: number,
  day: number,
): LocalDate {
  return `${year}-${twoDigits(monthIndex + 1)}-${twoDigits(day)}`;
}

function toLocalDate(date: Date): LocalDate {
  return dateFrom(date.getFullYear() - CYCLE, date.getMonth(), date.getDate());
}

export function yearOf(date: LocalDate | LocalMonth): number {
  return Number(date.slice(0, 4));
}

export function monthOf(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** 0 for January. */
export function monthIndexOf(date: LocalDate): number {
  return Number(date.slice(5, 7)) - 1;
}

export function dayOf(date: LocalDate): number {
  return Number(date.slice(8));
}

export function daysIn(month: LocalMonth): number {
  return addDays(addMonths(toDate(`${month}-01`), 1), -1).getDate();
}

/** Whether the text is `YYYY-MM-DD` and names a day that exists. */
export function isLocalDate(text: string): boolean {
  return (
    /^\d{4}-(0[1-9]|1[0-2])-(?!00)\d\d$/.test(text) &&
    (dayOf(text) <= 28 || dayOf(text) <= daysIn(monthOf(text)))
  );
}

export function shiftDay(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addDays(toDate(date), days));
}

export function shiftMonth(month: LocalMonth, months: number): LocalMonth {
  return monthOf(toLocalDate(addMonths(toDate(`${month}-01`), months)));
}

export function monthRange(month: LocalMonth): DateRange {
  return { from: `${month}-01`, to: `${month}-${daysIn(month)}` };
}

export function yearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** The days that can be browsed: to the end of this year, or of a later one that has the last entry. */
export function reachableDates(
  today: LocalDate,
  lastEntryDate: LocalDate | null | undefined,
): DateRange {
  const lastYear = Math.max(yearOf(today), yearOf(lastEntryDate ?? today));
  return { from: EARLIEST_DATE, to: yearRange(lastYear).to };
}

/** `count` days that end on `last`. */
export function lastDays(count: number, last: LocalDate): DateRange {
  return { from: shiftDay(last, 1 - count), to: last };
}

export function monthsOf(year: number): LocalMonth[] {
  return Array.from({ length: 12 }, (_, n) => `${year}-${twoDigits(n + 1)}`);
}

export function datesOf(month: LocalMonth): LocalDate[] {
  return Array.from(
    { length: daysIn(month) },
    (_, n) => `${month}-${twoDigits(n + 1)}`,
  );
}

/**
 * The whole weeks that cover a month, so with some days of its neighbours.
 * `firstWeekday` is 0 for Sunday.
 */
export function weeksOf(
  month: LocalMonth,
  firstWeekday: number,
): LocalDate[][] {
  const first = `${month}-01`;
  const lead = (toDate(first).getDay() - firstWeekday + 7) % 7;
  const length = Math.ceil((lead + daysIn(month)) / 7);
  return Array.from({ length }, (_, week) =>
    [0, 1, 2, 3, 4, 5, 6].map(day => shiftDay(first, week * 7 + day - lead)),
  );
}
