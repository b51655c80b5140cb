import type { Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { entryRepo } from '@/services/repos/EntryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Entry, EntryInput } from '@/types/journal';
import { isLeafId } from '@/utils/emotions/catalogue';
import { noteProblem, timeProblem } from '@/utils/entry/entryRules';
import { RuleError } from '@/utils/errors';
import { wallDate } from '@/utils/time/stamps';
import type { Commit } from './commit';
import { changesNothing, type Drafts } from './drafts';
import type { Snapshots } from './snapshots';
import { newTag, settleTags } from './tags';
import type { JournalChange, JournalWrites } from './types';

type EntryWrites = Pick<
  JournalWrites,
  'saveEntry' | 'deleteEntry' | 'restoreEntry'
>;

function check(input: EntryInput, saved: Entry | undefined): void {
  const problem = isLeafId(input.emotionId)
    ? (timeProblem(input.occurredAt, saved?.occurredAt) ??
      noteProblem(input.note))
    : 'Choose a feeling from the wheel';
  if (problem) {
    throw new RuleError(problem);
  }
}

function toEntry(
  { id, emotionId, occurredAt, note, tagIds }: EntryInput,
  saved: Entry | undefined,
): Entry {
  // An edit outranks the version it replaces, even if the clock has gone back.
  const updatedAt = new Date(
    saved ? Math.max(Date.now(), Date.parse(saved.updatedAt) + 1) : Date.now(),
  ).toISOString();
  return {
    id,
    emotionId,
    occurredAt,
    localDate:
      occurredAt === saved?.occurredAt ? saved.localDate : wallDate(occurredAt),
    note,
    tagIds,
    createdAt: saved?.createdAt ?? updatedAt,
    updatedAt,
  };
}

export function createEntryWrites(
  commit: Commit,
  snapshots: Snapshots,
  drafts: Drafts,
): EntryWrites {
  async function save(
    sql: Sql,
    input: EntryInput,
  ): Promise<{ entry: Entry; change: JournalChange }> {
    const entries = entryRepo(sql);
    const [saved] = await entries.getMany([input.id]);
    check(input, saved);
    const form = { ...input, ...(await settleTags(sql, input)) };
    await draftRepo(sql).remove(input.id);
    if (saved && changesNothing(form, saved)) {
      return { entry: saved, change: 'draft' };
    }

    const newTags = form.newTagNames.map(newTag);
    const tagIds = [...form.tagIds, ...newTags.map(({ id }) => id)];
    const entry = toEntry({ ...form, tagIds }, saved);
    await tagRepo(sql).add(newTags);
    if (saved) {
      snapshots.preserve(saved);
      await entries.remove([saved.id]);
    }
    await entries.add([entry]);
    return { entry, change: saved ? 'entry-edited' : 'entry-added' };
  }

  return {
    async saveEntry(input) {
      const { entry } = await commit(
        ({ change }) => change,
        (sql: Sql) => save(sql, input),
      );
      drafts.entrySaved(entry.id);
      return entry;
    },

    async deleteEntry(id) {
      const deleted = await commit('entry-deleted', async sql => {
        const [saved] = await entryRepo(sql).getMany([id]);
        if (saved) {
          snapshots.preserve(saved);
          await entryRepo(sql).remove([id]);
        }
        await draftRepo(sql).remove(id);
        return saved ?? null;
      });
      drafts.entryDeleted(id);
      return deleted;
    },

    restoreEntry: entry =>
      commit('entry-restored', async sql => {
        const [saved] = await entryRepo(sql).getMany([entry.id]);
        if (!saved) {
          const { tagIds } = await settleTags(sql, {
            tagIds: entry.tagIds,
            newTagNames: [],
          });
          await entryRepo(sql).add([{ ...entry, tagIds }]);
        }
      }),
  };
}
