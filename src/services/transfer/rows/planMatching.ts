import { stepOf } from '@/services/db/progress';
import type { Journal } from '@/services/journal/types';
import type { ImportPreview, Mood, Progress } from '@/types/import';
import type { LocalDate } from '@/types/time';
import { RuleError } from '@/utils/errors';
import { tagKey } from '@/utils/tags/tagName';
import { yearOf } from '@/utils/time/calendar';
import { wallDate } from '@/utils/time/stamps';
import { checkLimit } from '../refusals';
import type { MatchingPlan } from '../types';
import type { SourceRows } from './collectRows';
import { derivedId } from './ids';
import { memoize } from './memoize';
import type { Name } from './names';
import {
  pendingEntries,
  withoutKnown,
  type PendingEntry,
} from './pendingEntries';
import { isWord, tagsFor, toJournalData } from './toJournalData';

/** How much of an import's time has passed when the merge begins. */
const ENTRIES_MADE = 0.1;

function tally<Key>(keys: Key[]): [Key, number][] {
  const counts = new Map<Key, number>();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return [...counts].sort((a, b) => b[1] - a[1]);
}

/** The year with the most days, or the latest of several, and the moods of each of its days. */
function fullestYear(
  entries: PendingEntry[],
  dates: LocalDate[],
  keyOf: (mood: Name) => string,
): ImportPreview['picture'] {
  const [[year] = []] = tally(dates.map(yearOf).reverse());
  const days = new Map<LocalDate, string[]>();
  const inYear = entries
    .filter(({ stamp }) => yearOf(stamp) === year)
    .sort((a, b) => Number(a.stamp > b.stamp) - Number(a.stamp < b.stamp));
  for (const { stamp, mood, noteParts } of inYear) {
    const moods = days.get(wallDate(stamp)) ?? [];
    noteParts.forEach(() => moods.push(keyOf(mood)));
    days.set(wallDate(stamp), moods);
  }
  return year ? { year, days } : null;
}

/** Works out what another app's rows would add, and which moods need a leaf. It changes nothing. */
export async function planMatching(
  journal: Journal,
  file: SourceRows,
  onProgress?: Progress,
): Promise<MatchingPlan> {
  const { app, unreadable, leftBehind } = file;
  const storedTags = await journal.tags();
  const all = await pendingEntries(file, storedTags, onProgress);
  const entries = withoutKnown(all, await journal.entryIds(), app);
  const tags = tagsFor(entries, storedTags, app);
  const had = new Set(storedTags.flatMap(({ id, name }) => [id, tagKey(name)]));
  const dates = [
    ...new Set(entries.map(({ stamp }) => wallDate(stamp))),
  ].sort();

  // A mood's key is stored with its match, so it is a hash and not the word.
  const keyOf = memoize((mood: Name) => derivedId(app.id, 'mood', mood.key));
  const remembered = new Map(await journal.moodMatches());
  const counts = tally(
    entries.flatMap(({ mood, noteParts }) => noteParts.map(() => mood)),
  );
  checkLimit('moods', counts.length);
  const moods = counts.map(([mood, count]): Mood => {
    const key = keyOf(mood);
    const likely = app.likelyLeaves(mood.full);
    const leafId = remembered.get(key) ?? likely[0] ?? null;
    return { key, name: mood.full, count, leafId, likely };
  });

  return {
    kind: 'matching',
    preview: {
      appName: app.name,
      entryCount: moods.reduce((sum, { count }) => sum + count, 0),
      knownCount: all.length - entries.length,
      span: dates[0] ? { from: dates[0], to: dates.at(-1) ?? dates[0] } : null,
      moods: moods.sort((a, b) => Number(!!a.leafId) - Number(!!b.leafId)),
      keepsWords: counts.some(([mood]) => isWord(mood)),
      picture: fullestYear(entries, dates, keyOf),
      newTagCount: [...tags.values()].filter(
        ({ id, name }) => !had.has(id) && !had.has(tagKey(name)),
      ).length,
      shortened: [...counts.map(([mood]) => mood), ...tags.keys()].filter(
        ({ full, short }) => full !== short,
      ),
      longNoteCount: entries.filter(({ noteParts }) => noteParts[1]).length,
      unreadable,
      leftBehind,
    },

    async apply(onMerging, chosen = {}) {
      const leaves = new Map(
        moods.map(({ key, leafId }) => [key, chosen[key] ?? leafId]),
      );
      const leafOf = (mood: Name): string => {
        const leafId = leaves.get(keyOf(mood));
        if (!leafId) {
          throw new RuleError('Choose a feeling for every mood.');
        }
        return leafId;
      };
      const data = await toJournalData(
        entries,
        tags,
        leafOf,
        stepOf(onMerging, 0, ENTRIES_MADE),
      );
      return journal.merge(data, stepOf(onMerging, ENTRIES_MADE, 1), {
        takeLater: false,
        isUndoable: true,
        moodMatches: Object.entries(chosen).filter(([key]) => leaves.has(key)),
      });
    },
  };
}
