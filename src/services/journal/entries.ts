import type { Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { entryRepo } from '@/services/repos/EntryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Entry, EntryInput } from '@/types/journal';
import { isLeafId } from '@/utils/emotions';
import { noteProblem, timeProblem } from '@/utils/entryRules';
import { RuleError } from '@/utils/errors';
import { wallDate } from '@/utils/stamps';
import type { Commit } from './commit';
import type { Snapshots } from './snapshots';
import { newTag, settleTags } from './tags';
import type { JournalChange, JournalWrites } from './types';

type EntryWrites = Pick<
  JournalWrites,
  'saveEntry' | 'deleteEntry' | 'restoreEntry' | 'saveDraft' | 'discardDraft'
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

function changesNothing(form: EntryInput, saved: Entry): boolean {
  return (
    form.emotionId === saved.emotionId &&
    form.occurredAt === saved.occurredAt &&
    form.note === saved.note &&
    form.newTagNames.length === 0 &&
    form.tagIds.length === saved.tagIds.length &&
    form.tagIds.every(id => saved.tagIds.includes(id))
  );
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
): EntryWrites {
  const deletedIds = new Set<string>();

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
      return entry;
    },

    deleteEntry: id =>
      commit('entry-deleted', async sql => {
        const [saved] = await entryRepo(sql).getMany([id]);
        if (saved) {
          snapshots.preserve(saved);
          deletedIds.add(id);
          await entryRepo(sql).remove([id]);
        }
        await draftRepo(sql).remove(id);
        return saved ?? null;
      }),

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

    saveDraft: input =>
      commit('draft', async sql => {
        const [saved] = await entryRepo(sql).getMany([input.id]);
        const form = { ...input, ...(await settleTags(sql, input)) };
        // A form's last write can arrive after its Save or its Delete.
        const isSpent = saved
          ? changesNothing(form, saved)
          : deletedIds.has(input.id);
        await (isSpent
          ? draftRepo(sql).remove(input.id)
          : draftRepo(sql).put(form, new Date().toISOString()));
      }),

    discardDraft: id => commit('draft', sql => draftRepo(sql).remove(id)),
  };
}
