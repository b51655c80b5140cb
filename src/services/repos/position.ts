import { EARLIEST_DATE, LATEST_DATE } from '@/constants/limits';
import type { Entry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { dateFrom } from '@/utils/time/calendar';
import { RuleError } from '@/utils/errors';

// An entry's position is its rowid and its place in time order. From the top,
// its 52 bits hold the local day (17), the second of the instant counted from
// the UTC midnight a day before that day (18), and a counter (17).

/** The positions in one second, and in one day. */
export const SECOND_SPAN = 2 ** 17;
export const DAY_SPAN = 2 ** 18 * SECOND_SPAN;

const DAY_MS = 86_400_000;
const EPOCH = Date.parse(EARLIEST_DATE);

/** A range of days, without limit where an end is null. */
export interface OpenRange {
  from: LocalDate | null;
  to: LocalDate | null;
}

/** Both ends are included. */
export interface PositionBounds {
  first: number;
  last: number;
}

/** An entry, or a part of one, with its position. */
export interface Placed<Item = Entry> {
  position: number;
  entry: Item;
}

/** The fields that put the entries of one day in order. */
export type SortKey = Pick<Entry, 'id' | 'occurredAt' | 'createdAt'>;

function dayStart(date: LocalDate): number {
  return ((Date.parse(date) - EPOCH) / DAY_MS) * DAY_SPAN;
}

/** A range that can hold no entry has `first` above `last`. */
export function boundsOf(range: OpenRange): PositionBounds {
  const clamp = (position: number): number =>
    Math.min(Math.max(position, 0), dayStart(LATEST_DATE) + DAY_SPAN);
  return {
    first: clamp(dayStart(range.from ?? EARLIEST_DATE)),
    last: clamp(dayStart(range.to ?? LATEST_DATE) + DAY_SPAN) - 1,
  };
}

export function dateOf(position: number): LocalDate {
  const day = Math.floor(position / DAY_SPAN);
  const date = new Date(EPOCH + day * DAY_MS);
  return dateFrom(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

/** The first position of the second that an entry belongs to. */
export function secondOf({
  localDate,
  occurredAt,
}: Pick<Entry, 'localDate' | 'occurredAt'>): number {
  const elapsed = Date.parse(occurredAt) - Date.parse(localDate) + DAY_MS;
  const fits =
    localDate >= EARLIEST_DATE &&
    localDate <= LATEST_DATE &&
    elapsed >= 0 &&
    elapsed < 3 * DAY_MS;
  if (!fits) {
    throw new RuleError("An entry's time doesn't belong to its day");
  }
  return dayStart(localDate) + Math.floor(elapsed / 1000) * SECOND_SPAN;
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareWithinDay(a: SortKey, b: SortKey): number {
  return (
    Date.parse(a.occurredAt) - Date.parse(b.occurredAt) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/** Compares entries in time order, which is the order of their positions. */
export function compareByTime(a: Entry, b: Entry): number {
  return compareText(a.localDate, b.localDate) || compareWithinDay(a, b);
}

/**
 * Fits `added` in among the `stored` entries of one second. Gives, in order, the
 * position of each added entry and of each stored one that must move up for them.
 */
export function placeInSecond(
  second: number,
  stored: readonly Placed<SortKey>[],
  added: readonly SortKey[],
): Placed<SortKey>[] {
  const queue = [
    ...stored,
    ...added.map(entry => ({ entry, position: -1 })),
  ].sort((a, b) => compareWithinDay(a.entry, b.entry));

  const placed: Placed<SortKey>[] = [];
  let free = second;
  for (const { entry, position } of queue) {
    if (position < free) {
      placed.push({ entry, position: free });
    }
    free = Math.max(free, position) + 1;
  }
  if (free > second + SECOND_SPAN) {
    throw new RuleError('Too many entries have exactly the same time');
  }
  return placed;
}
