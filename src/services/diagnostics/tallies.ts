import type { LocalDate } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { stampWithOffset, wallDate } from '@/utils/time/stamps';
import { mondayOf } from '@/utils/time/weeks';
import type { Tally } from './types';

/** The current week included. */
export const KEPT_WEEKS = 3;
export const CRASH_LIMIT = 20;
export const USAGE_LIMIT = 300;

/**
 * This week's Monday. Counts by day would give away the dates of entries, and
 * weeks follow UTC so that the moment one ends gives away no time zone.
 */
export function currentWeek(): LocalDate {
  return mondayOf(wallDate(stampWithOffset(Date.now(), 0)));
}

export function isCrash({ fact }: Tally): boolean {
  return fact.name === 'crash';
}

/** Usage is counted by week. A crash is the same crash whenever it happens. */
export function identityOf({ week, context, fact }: Tally): string {
  if (fact.name !== 'crash') {
    return JSON.stringify([context, week, fact]);
  }
  const place = fact.frames.length > 0 ? fact.frames : fact.screen;
  return JSON.stringify([
    context,
    fact.kind,
    fact.errorClass,
    fact.code,
    place,
  ]);
}

function sumOf(first: Tally, second: Tally): Tally {
  return {
    ...first,
    count: first.count + second.count,
    sent: first.sent + second.sent,
  };
}

/** Counts `added` in, and lets go of what is too old or over the limits. */
export function addTallies(tallies: Tally[], added: Tally[]): Tally[] {
  const first = shiftDay(currentWeek(), 7 * (1 - KEPT_WEEKS));
  // A clock that was once far ahead must not leave tallies that never age.
  const last = shiftDay(currentWeek(), 7);
  const merged = new Map<string, Tally>();
  for (const tally of [...tallies, ...added]) {
    if (tally.week >= first && tally.week <= last) {
      const identity = identityOf(tally);
      const known = merged.get(identity);
      merged.set(identity, known ? sumOf(known, tally) : tally);
    }
  }
  const all = [...merged.values()];
  return [
    ...all.filter(isCrash).slice(-CRASH_LIMIT),
    ...all.filter(tally => !isCrash(tally)).slice(-USAGE_LIMIT),
  ];
}

/** What no collector has had yet, each with only that part of its count. */
export function unsent(tallies: Tally[]): Tally[] {
  return tallies
    .filter(({ count, sent }) => count > sent)
    .map(tally => ({ ...tally, count: tally.count - tally.sent, sent: 0 }));
}

export function markSent(tallies: Tally[], batch: Tally[]): Tally[] {
  const counts = new Map(batch.map(tally => [identityOf(tally), tally.count]));
  return tallies.map(tally => ({
    ...tally,
    sent: tally.sent + (counts.get(identityOf(tally)) ?? 0),
  }));
}
