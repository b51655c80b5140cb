import { EARLIEST_DATE, LATEST_DATE, NOTE_LIMIT } from '@/constants/limits';
import type { Entry } from '@/types/journal';
import type { Stamp } from '@/types/time';
import { isLeafId } from '@/utils/emotions/catalogue';
import { isLocalDate, yearOf } from '@/utils/time/calendar';
import { countOf, formatNumber } from '@/utils/time/format';
import { wallDate } from '@/utils/time/stamps';
import { countCharacters } from '@/utils/text/characters';

/** The length of the user's own word, in code points after trimming. */
export const WORD_LIMIT = 30;

/** How many feelings a form can hold beside its first. */
export const ALSO_FEELING_LIMIT = 3;

const STAMP =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

const EARLIEST_INSTANT = Date.parse(`${EARLIEST_DATE}T00:00:00.000Z`);
const LATEST_INSTANT = Date.parse(`${LATEST_DATE}T23:59:59.999Z`);

/** Whether the text names a real time. Every entry read comes here, so only a month's last days ask the calendar. */
function isStamp(text: string): boolean {
  return (
    STAMP.test(text) &&
    (text.slice(8, 10) <= '28' || isLocalDate(wallDate(text)))
  );
}

/** Whether a time is one that the journal can hold, and so one that import accepts. */
export function isStorableTime(text: string): boolean {
  return (
    isStamp(text) && text >= EARLIEST_DATE && wallDate(text) <= LATEST_DATE
  );
}

/** An instant as a `createdAt` or an `updatedAt`, kept within the years that import accepts. */
export function storableTime(instant: number): string {
  return new Date(
    Math.min(Math.max(instant, EARLIEST_INSTANT), LATEST_INSTANT),
  ).toISOString();
}

/** Whether an entry's leaf and times are ones that the app could have stored. */
export function isWellFormed(entry: Entry): boolean {
  return (
    isLeafId(entry.emotionId) &&
    entry.localDate === wallDate(entry.occurredAt) &&
    isStorableTime(entry.occurredAt) &&
    isStorableTime(entry.createdAt) &&
    isStorableTime(entry.updatedAt)
  );
}

function lengthProblem(text: string, limit: number): string | null {
  const excess = text.length > limit ? countCharacters(text) - limit : 0;
  return excess > 0
    ? `${countOf(excess, 'character')} over the limit of ${formatNumber(limit)}`
    : null;
}

export function noteProblem(note: string): string | null {
  return lengthProblem(note, NOTE_LIMIT);
}

export function wordProblem(word = ''): string | null {
  return lengthProblem(word.trim(), WORD_LIMIT);
}

/** `saved` is the time that the entry already has, which is always allowed. */
export function timeProblem(stamp: Stamp, saved?: Stamp): string | null {
  if (stamp === saved) {
    return null;
  }
  if (!isStamp(stamp)) {
    return 'Enter a date and a time';
  }
  if (wallDate(stamp) < EARLIEST_DATE) {
    return `Date can't be before ${yearOf(EARLIEST_DATE)}`;
  }
  return Date.parse(stamp) > Date.now() ? "Time can't be in the future" : null;
}
