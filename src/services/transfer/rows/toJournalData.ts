import type { Progress } from '@/types/import';
import type { Entry, JournalData, Tag } from '@/types/journal';
import { emotionOf } from '@/utils/emotions/catalogue';
import { storableTime } from '@/utils/entry/entryRules';
import { tagKey } from '@/utils/tags/tagName';
import { wallDate } from '@/utils/time/stamps';
import { forEachPaced } from '../forEachPaced';
import type { SourceApp } from '../sources/types';
import { derivedId } from './ids';
import { memoize } from './memoize';
import type { Name } from './names';
import type { PendingEntry } from './pendingEntries';

const NUMBER = /^[+-]?\d+([.,]\d+)?$/;

/** A score is matched like a mood, but is nobody's word. */
export function isWord({ full }: Name): boolean {
  return !NUMBER.test(full);
}

/**
 * The tag for each activity: the journal's own of that name, or else one with a
 * derived id, by which a later import finds it even after it has been renamed.
 */
export function tagsFor(
  entries: PendingEntry[],
  stored: Tag[],
  app: SourceApp,
): Map<Name, Tag> {
  const byKey = new Map(stored.map(tag => [tagKey(tag.name), tag]));
  const createdAt = storableTime(Date.now());
  const names = new Set(entries.flatMap(({ tags }) => tags));
  return new Map(
    [...names].map(name => [
      name,
      byKey.get(name.key) ?? {
        id: derivedId(app.id, 'tag', name.key),
        name: name.short,
        createdAt,
      },
    ]),
  );
}

/** The entries to merge, once every mood has its leaf. */
export async function toJournalData(
  pending: PendingEntry[],
  tags: Map<Name, Tag>,
  leafOf: (mood: Name) => string,
  onProgress?: Progress,
): Promise<JournalData> {
  const feelingOf = memoize((mood: Name) => {
    const emotionId = leafOf(mood);
    const isOwn =
      isWord(mood) && mood.key !== tagKey(emotionOf(emotionId).name);
    return isOwn ? { emotionId, word: mood.short } : { emotionId };
  });
  const entries: Entry[] = [];

  const add = ({
    id,
    stamp,
    mood,
    noteParts,
    ...entry
  }: PendingEntry): void => {
    const tagIds = entry.tags.flatMap(name => tags.get(name)?.id ?? []);
    noteParts.forEach((note, n) => {
      const createdAt = storableTime(Date.parse(stamp) + entry.rank + n);
      entries.push({
        id: n === 0 ? id : derivedId(id, n),
        occurredAt: stamp,
        localDate: wallDate(stamp),
        note,
        tagIds,
        createdAt,
        updatedAt: createdAt,
        ...feelingOf(mood),
      });
    });
  };
  await forEachPaced(pending, add, onProgress);
  return { entries, tags: [...tags.values()] };
}
