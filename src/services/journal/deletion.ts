import type { Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { entryRepo } from '@/services/repos/EntryRepo';
import type { Origin } from '@/services/repos/entryRows';
import type { Entry } from '@/types/journal';
import type { Commit } from './commit';
import type { Drafts } from './drafts';
import type { Snapshots } from './snapshots';
import { resolveTags } from './tags';
import type { JournalWrites } from './types';

/** Stores an entry that Undo held, without any tag that has gone since. */
export async function putBack(
  sql: Sql,
  entry: Entry,
  origin?: Origin,
): Promise<void> {
  const { tagIds } = await resolveTags(sql, { ...entry, newTagNames: [] });
  await entryRepo(sql).put([{ ...entry, tagIds }], { origin });
}

/** Deleting an entry, and its Undo. */
export function createDeletion(
  commit: Commit,
  snapshots: Snapshots,
  drafts: Drafts,
): Pick<JournalWrites, 'deleteEntry' | 'restoreEntry'> {
  /** The origin of each entry deleted since launch, by id. */
  const origins = new Map<string, Origin>();

  return {
    async deleteEntry(id) {
      const deleted = await commit('entry-deleted', async sql => {
        const stored = await entryRepo(sql).getStored(id);
        snapshots.preserve(stored);
        await entryRepo(sql).remove([id]);
        await draftRepo(sql).remove(id);
        return stored;
      });
      drafts.entryDeleted(id);
      if (deleted) {
        origins.set(id, deleted.origin);
      }
      return deleted?.entry ?? null;
    },

    restoreEntry: entry =>
      commit('entry-restored', async sql => {
        if (!(await entryRepo(sql).getStored(entry.id))) {
          await putBack(sql, entry, origins.get(entry.id));
        }
      }),
  };
}
