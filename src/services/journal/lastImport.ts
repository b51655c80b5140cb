import type { Database, Sql } from '@/services/db/types';
import { entryRepo } from '@/services/repos/EntryRepo';
import { importRepo } from '@/services/repos/ImportRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Commit } from './commit';
import type { Snapshots } from './snapshots';
import { notInDrafts } from './tags';
import type { Journal } from './types';

async function removableTagIds(sql: Sql, importId: number): Promise<string[]> {
  return notInDrafts(sql, await importRepo(sql).tagIds(importId));
}

/** "Undo this import", and what it would remove. */
export function createLastImport(
  db: Database,
  commit: Commit,
  snapshots: Snapshots,
): Pick<Journal, 'lastImport' | 'undoImport'> {
  return {
    async lastImport() {
      const last = await importRepo(db).last();
      if (!last) {
        return null;
      }
      const { id, importedAt, entryCount } = last;
      const tagCount = (await removableTagIds(db, id)).length;
      return entryCount + tagCount > 0
        ? { importedAt, entryCount, tagCount }
        : null;
    },

    undoImport: () =>
      snapshots.runExclusive(() =>
        commit('import-undone', async sql => {
          const imports = importRepo(sql);
          const last = await imports.last();
          if (last) {
            await tagRepo(sql).remove(await removableTagIds(sql, last.id));
            await entryRepo(sql).remove(await imports.entryIds(last.id));
            await imports.forget();
          }
        }),
      ),
  };
}
