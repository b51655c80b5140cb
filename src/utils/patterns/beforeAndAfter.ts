import type { DateRange, LocalDate } from '@/types/time';
import { lastDays, shiftDay } from '@/utils/time/calendar';
import { countDays } from '@/utils/time/ranges';

const LONGEST_SPAN = 90;

export interface Spans {
  before: DateRange;
  /** It starts on the chosen day. */
  after: DateRange;
}

/**
 * The longest two equal spans that meet at a date and stay within `kept`, the
 * days since the journal began. Null if the date leaves no day on one side.
 */
export function spansAround(date: LocalDate, kept: DateRange): Spans | null {
  if (date <= kept.from || date > kept.to) {
    return null;
  }
  const dayBefore = shiftDay(date, -1);
  const days = Math.min(
    LONGEST_SPAN,
    countDays({ from: kept.from, to: dayBefore }),
    countDays({ from: date, to: kept.to }),
  );
  return {
    before: lastDays(days, dayBefore),
    after: { from: date, to: shiftDay(dayBefore, days) },
  };
}
