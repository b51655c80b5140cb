import { tzOffset } from '@date-fns/tz';
import type { Entry, JournalData, Tag } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { isLocalDate } from '@/utils/time/calendar';
import { leavesOf, PRIMARIES } from '@/utils/emotions/catalogue';
import { stampWithOffset } from '@/utils/time/stamps';
import { HOME_ZONE, sampleDays, type SampleDay } from './days';
import { sampleNote } from './notes';
import { plantPatterns } from './patterns';
import { pickSkewed, seeded, type Random } from './random';
import { TAG_NAMES, TRIP_TAG } from './words';

export interface SampleOptions {
  /** Exactly this many are made. */
  entries: number;
  seed?: number;
  /** The day of the newest entry. */
  lastDate?: LocalDate;
  /** Roughly how many entries a day has. */
  perDay?: number;
}

export interface SampleJournal extends JournalData {
  schemaVersion: 1;
  exportedAt: string;
}

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const LEAVES_BY_PRIMARY = new Map(
  PRIMARIES.map(({ id }) => [id, leavesOf(id)]),
);

const toUtc = (instant: number): string => new Date(instant).toISOString();

/** A day's entries, newest first. `tagIdOf` is told when each tag is used. */
function entriesOn(
  random: Random,
  { date, zone, feelings }: SampleDay,
  tagIdOf: (name: string, usedAt: string) => string,
): Entry[] {
  const midnight = Date.parse(date);
  // Clocks change at night, so noon's offset holds for all the waking hours.
  const offset = Math.round(tzOffset(zone, new Date(midnight + 12 * HOUR)));
  const slot = Math.floor((17 * HOUR) / feelings.length);

  return feelings.map((feeling, index) => {
    const wall = midnight + 24 * HOUR - index * slot - random.integer(1, slot);
    const instant = wall - offset * MINUTE;
    const createdAt = toUtc(instant + random.integer(5000, 2 * MINUTE));
    const tagNames = Array.from(
      { length: random.pick([0, 0, 0, 1, 1, 1, 1, 2, 2, 3]) },
      (_, place) =>
        place === 0 && zone !== HOME_ZONE
          ? TRIP_TAG
          : pickSkewed(random, TAG_NAMES, 1.2),
    );
    return {
      id: random.uuid4(),
      emotionId: pickSkewed(random, LEAVES_BY_PRIMARY.get(feeling) ?? [], 1.5)
        .id,
      occurredAt: stampWithOffset(instant, offset),
      localDate: date,
      note: sampleNote(random, feeling),
      tagIds: [...new Set(tagNames)].map(name => tagIdOf(name, createdAt)),
      createdAt,
      updatedAt: random.bool(0.05)
        ? toUtc(instant + random.integer(3 * MINUTE, HOUR))
        : createdAt,
    };
  });
}

/**
 * A believable journal in the export format, oldest entry first. The same
 * options always give the same journal.
 */
export function sampleJournal({
  entries: size,
  seed = 1,
  lastDate = '2025-12-31',
  perDay = 5,
}: SampleOptions): SampleJournal {
  if (!Number.isInteger(size) || size < 0 || !Number.isInteger(seed)) {
    throw new RangeError('The size and the seed must be whole numbers');
  }
  if (!(perDay > 0)) {
    throw new RangeError('Entries a day must be a number above 0');
  }
  if (!isLocalDate(lastDate)) {
    throw new RangeError('The last date must be a real day, as YYYY-MM-DD');
  }

  const random = seeded(seed);
  const tags = new Map<string, Tag>();
  // The journal is written backwards, so the use seen last is the first.
  const tagIdOf = (name: string, usedAt: string): string => {
    const id = tags.get(name)?.id ?? random.uuid4();
    tags.set(name, { id, name, createdAt: usedAt });
    return id;
  };

  const days = sampleDays(random, lastDate, perDay);
  const newestFirst: Entry[][] = [];
  for (let left = size; left > 0;) {
    const { done, value: day } = days.next();
    if (done) {
      throw new RangeError('Too many entries to fit. Allow more a day.');
    }
    const feelings = day.feelings.slice(0, left);
    newestFirst.push(entriesOn(random, { ...day, feelings }, tagIdOf));
    left -= feelings.length;
  }

  const journal = {
    entries: newestFirst.flat().reverse(),
    tags: [...tags.values()],
  };
  return {
    schemaVersion: 1,
    exportedAt: toUtc(Date.parse(lastDate) + 36 * HOUR),
    entries: plantPatterns(random, journal),
    tags: journal.tags,
  };
}
