import type { JournalReads } from '@/services/journal/types';
import type { Entry, Tag } from '@/types/journal';
import { entryProblem, tagProblem } from './exportSchema';

export type JournalSource = Pick<JournalReads, 'readAll'>;

/** Hears of each damaged record that an export leaves out. */
export type OnLeftOut = (record: 'entry' | 'tag') => void;

const isSound = (tag: Tag): boolean => !tagProblem(tag);

/** The journal's `readAll`, without the entries and tags for which import would refuse the file. */
export async function readImportable(
  journal: JournalSource,
  onBatch: (entries: Entry[]) => Promise<void>,
  onLeftOut: OnLeftOut,
): Promise<Tag[]> {
  const lostTagIds = new Set<string>();
  let soundTagIds: Set<string> | undefined;

  function keepsLink(tagId: string): boolean {
    if (!soundTagIds?.has(tagId)) {
      lostTagIds.add(tagId);
    }
    return !lostTagIds.has(tagId);
  }

  function importable(stored: Entry): Entry[] {
    const entry = { ...stored, tagIds: stored.tagIds.filter(keepsLink) };
    if (entryProblem(entry)) {
      onLeftOut('entry');
      return [];
    }
    return [entry];
  }

  const tags = await journal.readAll(
    (entries, _total, allTags) => {
      soundTagIds ??= new Set(allTags.filter(isSound).map(({ id }) => id));
      return onBatch(entries.flatMap(importable));
    },
    () => onLeftOut('entry'),
  );
  tags.filter(tagProblem).forEach(({ id }) => lostTagIds.add(id));
  lostTagIds.forEach(() => onLeftOut('tag'));
  return tags.filter(isSound);
}
