import type { Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { entryRepo } from '@/services/repos/EntryRepo';
import type { Draft } from '@/types/journal';
import { changesNothing } from './entryInput';
import type { Commit } from './commit';
import { resolveTags } from './tags';
import type { Journal } from './types';

export interface Drafts extends Pick<
  Journal,
  'drafts' | 'draft' | 'saveDraft' | 'discardDraft'
> {
  entrySaved(id: string): void;
  entryDeleted(id: string): void;
  journalErased(): void;
}

type TypedForm = Omit<Draft, 'isEdit'>;

/**
 * A draft that the disk refuses is still an error for the form to show, but is
 * also held here and listed, so that it outlives the form when the app locks.
 */
export function createDrafts(
  db: Sql,
  commit: Commit,
  onHeldChange: () => void,
): Drafts {
  const held = new Map<string, TypedForm>();
  const deletedIds = new Set<string>();

  /** Null for a form's last write, when that arrives after its Save or its Delete. */
  async function toDraft(sql: Sql, typed: TypedForm): Promise<Draft | null> {
    const [saved] = await entryRepo(sql).getMany([typed.id]);
    const form = { ...typed, ...(await resolveTags(sql, typed)) };
    const isObsolete = saved
      ? changesNothing(form, saved) && !form.typedTag?.trim()
      : deletedIds.has(form.id);
    return isObsolete ? null : { ...form, isEdit: saved !== undefined };
  }

  return {
    async drafts() {
      const stored = await draftRepo(db).all();
      const listed = await Promise.all([
        ...[...held.values()].reverse().map(typed => toDraft(db, typed)),
        ...stored.filter(({ id }) => !held.has(id)),
      ]);
      return listed.filter(draft => draft !== null);
    },

    async draft(id) {
      const stored = await draftRepo(db).get(id);
      const typed = held.get(id);
      return typed ? toDraft(db, typed) : stored;
    },

    async saveDraft(input) {
      const typed = { ...input, updatedAt: new Date().toISOString() };
      try {
        await commit('draft', async sql => {
          const draft = await toDraft(sql, typed);
          await (draft
            ? draftRepo(sql).put(draft)
            : draftRepo(sql).remove(input.id));
        });
        held.delete(input.id);
      } catch (error) {
        held.set(input.id, typed);
        onHeldChange();
        throw error;
      }
    },

    async discardDraft(id) {
      try {
        await commit('draft', sql => draftRepo(sql).remove(id));
      } finally {
        if (held.delete(id)) {
          onHeldChange();
        }
      }
    },

    entrySaved: id => held.delete(id),
    entryDeleted(id) {
      held.delete(id);
      deletedIds.add(id);
    },
    journalErased: () => held.clear(),
  };
}
