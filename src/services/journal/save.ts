import type { Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { entryRepo } from '@/services/repos/EntryRepo';
import type { StoredEntry } from '@/services/repos/storedEntries';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Entry, EntryInput } from '@/types/journal';
import { RuleError } from '@/utils/errors';
import type { Commit } from './commit';
import { putBack } from './deletion';
import type { Drafts } from './drafts';
import {
  changesNothing,
  checkInput,
  mainEntryOf,
  nextUpdatedAt,
  otherEntriesOf,
} from './entryInput';
import type { Snapshots } from './snapshots';
import { newTag, notInDrafts, resolveTags } from './tags';
import type { JournalChange, JournalWrites } from './types';

/** What a Save did, which is all that its Undo needs. It is held in memory only. */
interface Saved {
  change: JournalChange;
  form: EntryInput;
  entry: Entry;
  /** The entries of "Also feeling". */
  others: Entry[];
  newTagIds: string[];
  /** The version that it replaced. */
  earlier: StoredEntry | null;
}

/** When a saved entry taught the finder its word. An edit that leaves a file's word alone teaches nothing. */
function taughtAtOf(entry: Entry, earlier: StoredEntry | null): string | null {
  if (!entry.word) {
    return null;
  }
  const now = new Date().toISOString();
  if (entry.word !== earlier?.entry.word) {
    return now;
  }
  const { taughtAt } = earlier.origin;
  return taughtAt && entry.emotionId !== earlier.entry.emotionId
    ? now
    : taughtAt;
}

export function createSave(
  commit: Commit,
  snapshots: Snapshots,
  drafts: Drafts,
): JournalWrites['save'] {
  async function write(sql: Sql, input: EntryInput): Promise<Saved> {
    const ids = [input, ...(input.alsoFeeling ?? [])].map(({ id }) => id);
    const stored = await entryRepo(sql).findStored(ids);
    const storedAs = (id: string): StoredEntry | null =>
      stored.readable.find(({ entry }) => entry.id === id) ?? null;
    const earlier = storedAs(input.id);
    checkInput(input, earlier?.entry);
    const form = { ...input, ...(await resolveTags(sql, input)) };
    await draftRepo(sql).remove(form.id);
    if (earlier && changesNothing(form, earlier.entry)) {
      const { entry } = earlier;
      return {
        change: 'draft',
        form,
        entry,
        others: [],
        newTagIds: [],
        earlier,
      };
    }

    const newTags = form.newTagNames.map(newTag);
    const newTagIds = newTags.map(({ id }) => id);
    await tagRepo(sql).add(newTags);

    const tagged = { ...form, tagIds: [...form.tagIds, ...newTagIds] };
    const entry = mainEntryOf(tagged, earlier?.entry);
    const others = earlier
      ? []
      : otherEntriesOf(tagged, entry).filter(({ id }) => !storedAs(id));
    snapshots.preserve(earlier);
    // In time order, so that none has to move up for the next.
    for (const each of [entry, ...others].reverse()) {
      const origin = { taughtAt: taughtAtOf(each, earlier) };
      await entryRepo(sql).put([each], { origin, stored });
    }
    const change = earlier ? 'entry-edited' : 'entry-added';
    return { change, form, entry, others, newTagIds, earlier };
  }

  async function undo(sql: Sql, saved: Saved): Promise<void> {
    const { form, entry, others, newTagIds, earlier } = saved;
    const entries = entryRepo(sql);
    const written = [entry, ...others];
    for (const { id, updatedAt } of written) {
      const stored = await entries.getStored(id);
      if (stored ? stored.entry.updatedAt !== updatedAt : id === entry.id) {
        throw new RuleError('That entry has changed since it was saved');
      }
      snapshots.preserve(stored);
    }

    if (earlier) {
      // As a later version, since a backup or an export may already hold the edit.
      const restored = { ...earlier.entry, updatedAt: nextUpdatedAt(entry) };
      await putBack(sql, restored, earlier.origin);
    } else {
      await entries.remove(written.map(({ id }) => id));
    }

    const tags = tagRepo(sql);
    await tags.remove(await notInDrafts(sql, await tags.unused(newTagIds)));

    if (!earlier && form.note.trim()) {
      await draftRepo(sql).put({
        ...form,
        ...(await resolveTags(sql, form)),
        isEdit: false,
        updatedAt: new Date().toISOString(),
      });
    }
  }

  return async input => {
    const saved = await commit(
      ({ change }) => change,
      (sql: Sql) => write(sql, input),
    );
    drafts.entrySaved(input.id);
    return {
      entry: saved.entry,
      undo:
        saved.change === 'draft'
          ? null
          : () => commit('save-undone', sql => undo(sql, saved)),
    };
  };
}
