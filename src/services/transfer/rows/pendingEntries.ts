import { TAG_NAME_LIMIT } from '@/constants/limits';
import type { Progress } from '@/types/import';
import type { Tag } from '@/types/journal';
import type { Stamp } from '@/types/time';
import { WORD_LIMIT } from '@/utils/entry/entryRules';
import { wallDate } from '@/utils/time/stamps';
import { forEachPaced } from '../forEachPaced';
import { checkLimit } from '../refusals';
import type { SourceApp } from '../sources/types';
import type { PlacedRow, SourceRows } from './collectRows';
import { dayMark, dayMarkOf, entryIdMaker } from './ids';
import { memoize } from './memoize';
import { nameFinder, type Name } from './names';
import { splitNote } from './splitNote';

/** One mood of one row: an entry that only lacks its leaf. */
export interface PendingEntry {
  id: string;
  stamp: Stamp;
  hasTime: boolean;
  /** How many entries of the same moment come before it. Each is created 1 ms after the last. */
  rank: number;
  mood: Name;
  tags: Name[];
  /** Each part after the first goes in a further entry. */
  noteParts: string[];
}

const NO_NOTE = [''];

/** The entries of a file in time order. A row's first mood has the note, and comes last, so that it wins a tie for the day's colour. */
export async function pendingEntries(
  { app, rows }: SourceRows,
  storedTags: Tag[],
  onProgress?: Progress,
): Promise<PendingEntry[]> {
  const moodNamed = nameFinder(WORD_LIMIT);
  const tagNamed = nameFinder(
    TAG_NAME_LIMIT,
    storedTags.map(({ name }) => name),
  );
  const idOf = entryIdMaker(app);
  const entries: PendingEntry[] = [];
  const nextRanks = new Map<Stamp, number>();

  const addRow = (row: PlacedRow): void => {
    const tags = [...new Set(row.tags.flatMap(tag => tagNamed(tag) ?? []))];
    const moods = row.moods.flatMap(mood => moodNamed(mood) ?? []);
    checkLimit('rows', entries.length + moods.length);
    moods
      .map((mood, n) => ({
        id: idOf(row, mood.key),
        stamp: row.stamp,
        hasTime: row.time !== undefined,
        rank: 0,
        mood,
        tags,
        noteParts: n === 0 ? splitNote(row.note) : NO_NOTE,
      }))
      .reverse()
      .forEach(entry => {
        entry.rank = nextRanks.get(row.stamp) ?? 0;
        nextRanks.set(row.stamp, entry.rank + entry.noteParts.length);
        entries.push(entry);
      });
  };
  await forEachPaced(rows, addRow, onProgress);
  return entries;
}

/**
 * The entries that the journal lacks. Where one of an app's formats has no time
 * for an entry and the other has, the two are matched by their day.
 */
export function withoutKnown(
  entries: PendingEntry[],
  journalIds: string[],
  app: SourceApp,
): PendingEntry[] {
  const unclaimed = new Set(journalIds);
  const unknown = entries.filter(({ id }) => !unclaimed.delete(id));
  if (!app.formatsDisagree || unclaimed.size === 0) {
    return unknown;
  }
  const countsByMark = new Map<string, number>();
  for (const mark of [...unclaimed].map(dayMarkOf)) {
    countsByMark.set(mark, (countsByMark.get(mark) ?? 0) + 1);
  }
  const untimedMark = memoize((date: string) => dayMark(app, date, false));
  return unknown.filter(({ stamp, hasTime }) => {
    const date = wallDate(stamp);
    const mark = hasTime ? untimedMark(date) : dayMark(app, date, true);
    const counterparts = countsByMark.get(mark) ?? 0;
    countsByMark.set(mark, counterparts - 1);
    return counterparts <= 0;
  });
}
