import type { JournalReads } from '@/services/journal/types';
import type { Entry, Tag } from '@/types/journal';
import { noteProblem, wordProblem } from '@/utils/entry/entryRules';
import { tagProblem } from './exportSchema';
import { ID_PATTERN } from './format';

export type JournalSource = Pick<JournalReads, 'readAll'>;

/** Hears of each damaged record that an export leaves out. */
export type OnLeftOut = (record: 'entry' | 'tag') => void;

const isSound = (tag: Tag): boolean => !tagProblem(tag);

/** Whether import would take an entry. `readAll` has checked its feeling and times, and import's own schema would double an export's time. */
const isImportable = ({ id, note, word }: Entry): boolean =>
  ID_PATTERN.test(id) && !noteProblem(note) && !wordProblem(word);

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
    if (!isImportable(entry)) {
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
