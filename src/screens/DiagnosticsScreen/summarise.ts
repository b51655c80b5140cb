import { COUNT_RANGES, rangeOf } from '@/services/diagnostics/ranges';
import { identityOf, isCrash } from '@/services/diagnostics/tallies';
import type { Crash, Fact, Tally } from '@/services/diagnostics/types';
import type { LocalDate } from '@/types/time';
import { countOf, formatDate } from '@/utils/time/format';
import {
  CRASH_KINDS,
  PLATFORMS,
  STORAGE_CAUSES,
  TITLES,
  VALUES,
  type UsageValue,
} from './wording';

export interface Line {
  label: string;
  value: string;
}

/** One kind of thing that was recorded, in plain words. */
export interface Topic extends Line {
  key: string;
  details: Line[];
}

export function weekName(monday: LocalDate): string {
  return `Week of ${formatDate(monday, 'short')}`;
}

function timesOf({ count }: Tally): string {
  return count === 1 ? 'once' : `${rangeOf(count, COUNT_RANGES)} times`;
}

function topicOf(fact: Fact): string {
  return fact.name === 'timing' ? fact.operation : fact.name;
}

function detailOf(fact: Fact): string {
  return fact.name === 'timing'
    ? `Took ${fact.duration}`
    : Object.entries(fact)
        .filter(([key]) => key !== 'name')
        .map(([, value]) => VALUES[value as UsageValue])
        .join(' · ');
}

/** The weeks that have counts, newest first. */
export function countedWeeks(tallies: Tally[]): LocalDate[] {
  const weeks = tallies
    .filter(tally => !isCrash(tally))
    .map(({ week }) => week);
  return [...new Set(weeks)].sort().reverse();
}

/** For a timing, how long it usually took. For anything else, how many there were. */
function headlineOf(tallies: Tally[]): string {
  const { fact } = tallies.reduce((a, b) => (b.count > a.count ? b : a));
  return fact.name === 'timing'
    ? fact.duration
    : rangeOf(
        tallies.reduce((sum, { count }) => sum + count, 0),
        COUNT_RANGES,
      );
}

export function usageIn(monday: LocalDate, tallies: Tally[]): Topic[] {
  return Object.entries(TITLES).flatMap(([key, label]) => {
    const own = tallies.filter(
      ({ week, fact }) => week === monday && topicOf(fact) === key,
    );
    const details = own
      .map(tally => ({ label: detailOf(tally.fact), value: timesOf(tally) }))
      .filter(line => line.label);
    return own.length > 0
      ? [{ key, label, value: headlineOf(own), details }]
      : [];
  });
}

function crashDetails(week: LocalDate, crash: Crash): Line[] {
  const { errorClass, code, screen, frames, trail } = crash;
  return Object.entries({
    'First seen': weekName(week),
    'Kind of error': errorClass,
    Cause: code && STORAGE_CAUSES[code],
    Screen: screen && VALUES[screen],
    'In the app’s code':
      frames.length > 0 && countOf(frames.length, 'position'),
    'Just before': trail.map(name => TITLES[name]).join(' › '),
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Newest first. */
export function crashesOf(tallies: Tally[]): Topic[] {
  return tallies
    .flatMap(tally =>
      tally.fact.name === 'crash'
        ? {
            key: identityOf(tally),
            label: CRASH_KINDS[tally.fact.kind],
            value: timesOf(tally),
            details: crashDetails(tally.week, tally.fact),
          }
        : [],
    )
    .reverse();
}

/** "Huefelt 1.0.0 on Android 15", for each that recorded something. */
export function buildsOf(tallies: Tally[]): string {
  const builds = tallies.map(
    ({ context: { appVersion, platform, systemVersion } }) =>
      `Huefelt ${appVersion} ${PLATFORMS[platform]} ${systemVersion}`,
  );
  return [...new Set(builds)].join('; ');
}
