import { EARLIEST_DATE, LATEST_DATE } from '@/constants/limits';
import type { DateRange, LocalDate } from '@/types/time';
import {
  isLocalDate,
  lastDays,
  monthOf,
  monthRange,
  shiftDay,
  yearOf,
  yearRange,
} from '@/utils/time/calendar';
import { countDays, isSameRange } from '@/utils/time/ranges';

const TEN_YEARS = 3653;

/** The two date fields, either of which may be empty. */
export type ChosenDates = Record<keyof DateRange, LocalDate | null>;

/** The period that the dates give, or what is wrong with them. */
export function checkDates({
  from,
  to,
}: ChosenDates):
  | { range: DateRange; problem?: undefined }
  | { range?: undefined; problem: string } {
  if (!from || !to) {
    return { problem: 'Choose a first and a last day.' };
  }
  const isKnown = (date: LocalDate): boolean =>
    isLocalDate(date) && date >= EARLIEST_DATE && date <= LATEST_DATE;
  if (!isKnown(from) || !isKnown(to)) {
    return {
      problem: `Choose days between ${yearOf(EARLIEST_DATE)} and ${yearOf(LATEST_DATE)}.`,
    };
  }
  if (from > to) {
    return { problem: "The first day can't be after the last." };
  }
  return countDays({ from, to }) > TEN_YEARS
    ? { problem: 'A summary covers up to ten years. Choose a shorter period.' }
    : { range: { from, to } };
}

/** The month before a month, the year before a year, or else as many days again. */
export function previousRange(range: DateRange): DateRange {
  const dayBefore = shiftDay(range.from, -1);
  if (isSameRange(range, yearRange(yearOf(range.from)))) {
    return yearRange(yearOf(dayBefore));
  }
  return isSameRange(range, monthRange(monthOf(range.from)))
    ? monthRange(monthOf(dayBefore))
    : lastDays(countDays(range), dayBefore);
}
