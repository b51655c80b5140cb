import { parse, v5 as uuidFrom } from 'uuid';
import type { LocalDate } from '@/types/time';
import type { SourceApp, SourceRow } from '../sources/types';
import { memoize } from './memoize';

// Ids are derived from what a file says, so that a later import knows its rows
// again. Journals hold them: no recipe here may ever change.

const NAMESPACE = parse('b3c1f5a0-8e47-4d29-a6b1-5c0e9f72d4a8');

/** How much of an entry's id stands for its app, its day and whether it has a time. */
const DAY_MARK_LENGTH = 13;

export function derivedId(...parts: (string | number | null)[]): string {
  return uuidFrom(JSON.stringify(parts), NAMESPACE);
}

export function dayMarkOf(id: string): string {
  return id.slice(0, DAY_MARK_LENGTH);
}

/** What the ids of an app's entries on one day start with, apart for those with and without a time. */
export function dayMark(
  app: SourceApp,
  date: LocalDate,
  hasTime: boolean,
): string {
  return dayMarkOf(derivedId(app.id, date, Number(hasTime)));
}

/** Gives a function for the id of a row's entry. Call it once for each, from the oldest. */
export function entryIdMaker(
  app: SourceApp,
): (row: SourceRow, moodKey: string) => string {
  const timedMark = memoize((date: LocalDate) => dayMark(app, date, true));
  const counts = new Map<string, number>();

  function numberAmongAlike(likeness: string): number {
    const number = counts.get(likeness) ?? 0;
    counts.set(likeness, number + 1);
    return number;
  }

  return ({ id, date, time, instant }, moodKey) => {
    if (id && numberAmongAlike(id) === 0) {
      return id;
    }
    const details = app.formatsDisagree ? '' : `${instant || ''} ${moodKey}`;
    const likeness = `${date} ${time ?? ''} ${details}`;
    const rest = derivedId(app.id, likeness, numberAmongAlike(likeness));
    const mark = time ? timedMark(date) : dayMark(app, date, false);
    return mark + rest.slice(DAY_MARK_LENGTH);
  };
}
