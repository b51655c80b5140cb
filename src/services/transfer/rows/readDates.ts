import type { DateOrder } from '@/types/import';
import type { LocalDate } from '@/types/time';
import { RuleError } from '@/utils/errors';
import { fold } from '@/utils/text/fold';
import { dateFrom, isLocalDate } from '@/utils/time/calendar';
import { quoted } from '../refusals';
import { monthNamesFor, wordsIn, type MonthNames } from './monthNames';
import { splitClock } from './readClock';

/** A day as written, folded and without its time, read in both orders. Null where it names no day. */
export type DayReadings = Record<DateOrder, LocalDate | null>;

/** A year of two digits from this one up is in the 1900s. */
const FIRST_SHORT_YEAR = 69;

const LONGEST_DATE = 60;

function numbersIn(text: string): string[] {
  const parted = text.replace(/^\s*(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3');
  return (text.length <= LONGEST_DATE && parted.match(/\d+/g)) || [];
}

function toDate(year = '', month = '', day = ''): LocalDate | null {
  const century = Number(year) < FIRST_SHORT_YEAR ? 2000 : 1900;
  const date = dateFrom(
    Number(year) + (year.length === 2 ? century : 0),
    Number(month) - 1,
    Number(day),
  );
  return isLocalDate(date) ? date : null;
}

function inAnyOrder(date: LocalDate | null): DayReadings {
  return { dayFirst: date, monthFirst: date };
}

/** Whether three numbers are joined as those of a date are. In "9 Mar 10.15" they are not. */
function isJoinedAsDate(text: string): boolean {
  const [, first = '', second = ''] = text.split(/\s*\d+\s*/);
  if (first === second || /[月월]/.test(second)) {
    return true;
  }
  const hasMarkOrYear = /[./-]/.test(first) || /\d{4}/.test(text);
  return hasMarkOrYear && wordsIn(first + second).length === 0;
}

function readDay(text: string, months: MonthNames): DayReadings {
  const numbers = numbersIn(text);
  const [first = '', second, third] = numbers;
  const isYearFirst = first.length === 4;
  if (numbers.length === 2) {
    // A weekday comes before its month, and may be spelt like one: "mar, 3 abr".
    const index = wordsIn(text)
      .flatMap(word => months.get(word) ?? [])
      .at(-1);
    const month = String((index ?? NaN) + 1);
    return inAnyOrder(
      isYearFirst ? toDate(first, month, second) : toDate(second, month, first),
    );
  }
  const isVietnamese = /thang|thg/.test(text);
  if (numbers.length !== 3 || !(isVietnamese || isJoinedAsDate(text))) {
    return inAnyOrder(null);
  }
  if (isVietnamese) {
    // Vietnamese numbers its months, after the day.
    return inAnyOrder(
      isYearFirst ? toDate(first, third, second) : toDate(third, second, first),
    );
  }
  return isYearFirst
    ? inAnyOrder(toDate(first, second, third))
    : {
        dayFirst: toDate(third, second, first),
        monthFirst: toDate(third, first, second),
      };
}

/** Reads all the days of one file, by their folded text. */
export function readDays(texts: Iterable<string>): Map<string, DayReadings> {
  const distinct = [...new Set(texts)];
  const months = monthNamesFor(
    distinct
      .filter(text => numbersIn(text).length === 2)
      .map(wordsIn)
      .filter(words => words.length > 0),
  );
  return new Map(distinct.map(text => [text, readDay(text, months)]));
}

/** The one order of day and month that fits a file. Null if both do, or if each fits a part. */
export function orderOf(days: DayReadings[]): DateOrder | null {
  const needsDayFirst = days.some(day => day.dayFirst && !day.monthFirst);
  const needsMonthFirst = days.some(day => day.monthFirst && !day.dayFirst);
  if (needsDayFirst !== needsMonthFirst) {
    return needsDayFirst ? 'dayFirst' : 'monthFirst';
  }
  return days.every(day => day.dayFirst === day.monthFirst) ? 'dayFirst' : null;
}

/** A date's folded text without its time of day. */
export function dayTextOf(date: string): string {
  return splitClock(fold(date))[0];
}

/** Reads a date such as 2025-1-9. It throws for what is none. */
export function readYearFirst(text: string): LocalDate {
  const { dayFirst, monthFirst } = readDay(dayTextOf(text), new Map());
  if (!dayFirst || dayFirst !== monthFirst) {
    throw new RuleError(`${quoted(text)} is not a date such as 2026-03-14`);
  }
  return dayFirst;
}
