import { EARLIEST_DATE, NOTE_LIMIT } from '@/constants/limits';
import type { Stamp } from '@/types/time';
import { isLocalDate, yearOf } from '@/utils/time/calendar';
import { countOf, formatNumber } from '@/utils/time/format';
import { wallDate } from '@/utils/time/stamps';
import { countCharacters } from '@/utils/text/characters';

const STAMP = /^.{10}T([01]\d|2[0-3]):\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;

export function noteProblem(note: string): string | null {
  const excess = countCharacters(note) - NOTE_LIMIT;
  return excess > 0
    ? `${countOf(excess, 'character')} over the limit of ${formatNumber(NOTE_LIMIT)}`
    : null;
}

/** `saved` is the time that the entry already has, which is always allowed. */
export function timeProblem(stamp: Stamp, saved?: Stamp): string | null {
  if (stamp === saved) {
    return null;
  }
  const instant = Date.parse(stamp);
  const date = wallDate(stamp);
  if (!STAMP.test(stamp) || !isLocalDate(date) || Number.isNaN(instant)) {
    return 'Enter a date and a time';
  }
  if (date < EARLIEST_DATE) {
    return `Date can't be before ${yearOf(EARLIEST_DATE)}`;
  }
  return instant > Date.now() ? "Time can't be in the future" : null;
}
