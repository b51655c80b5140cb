import type { LocalDate } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { stampWithOffset, wallDate } from '@/utils/time/stamps';
import type { Tally } from './types';

export const KEPT_DAYS = 14;
export const CRASH_LIMIT = 20;
export const USAGE_LIMIT = 300;

/** Days are UTC days, so that the moment one ends gives away no time zone. */
export function currentDay(): LocalDate {
  return wallDate(stampWithOffset(Date.now(), 0));
}

export function isCrash({ fact }: Tally): boolean {
  return fact.name === 'crash';
}

/** Usage is counted by day. A crash is the same crash whenever it happens. */
export function identityOf({ day, context, fact }: Tally): string {
  if (fact.name !== 'crash') {
    return JSON.stringify([context, day, fact]);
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

/** Counts `added` in, and lets go of what is too old or over the limits. */
export function addTallies(tallies: Tally[], added: Tally[]): Tally[] {
  const first = shiftDay(currentDay(), 1 - KEPT_DAYS);
  // A clock that was once far ahead must not leave tallies that never age.
  const last = shiftDay(currentDay(), 1);
  const merged = new Map<string, Tally>();
  for (const tally of [...tallies, ...added]) {
    if (tally.day >= first && tally.day <= last) {
      const identity = identityOf(tally);
      const known = merged.get(identity);
      merged.set(
        identity,
        known ? { ...known, count: known.count + tally.count } : tally,
      );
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
