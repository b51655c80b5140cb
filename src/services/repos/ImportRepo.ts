import type { Sql } from '@/services/db/types';
import { appendRows } from './bulkRows';

/** The last import. The entries and tags that it added carry its id until they are edited. */
export interface ImportRepo {
  /** Records a new import in place of the last, and resolves to its id. */
  begin(): Promise<number>;
  /** `entryCount` is how many entries still carry its id. */
  last(): Promise<{
    id: number;
    importedAt: string;
    entryCount: number;
  } | null>;
  entryIds(importId: number): Promise<string[]>;
  /** The tags that carry its id, and are on no entry that does not. */
  tagIds(importId: number): Promise<string[]>;
  forget(): Promise<void>;
}

export function importRepo(sql: Sql): ImportRepo {
  const forget = (): Promise<void> => sql.run('DELETE FROM last_import');

  async function idsOf(rows: string, importId: number): Promise<string[]> {
    const [row] = await sql.all<{ ids: string }>(
      `SELECT json_group_array(id) AS ids FROM ${rows}`,
      [importId],
    );
    return JSON.parse(row?.ids ?? '[]');
  }

  return {
    forget,

    async begin() {
      await forget();
      return appendRows(sql, 'last_import', [
        { imported_at: new Date().toISOString() },
      ]);
    },

    async last() {
      const [row] = await sql.all<Awaited<ReturnType<ImportRepo['last']>>>(
        `SELECT id, imported_at AS importedAt,
                (SELECT count(*) FROM entries WHERE import_id = last_import.id) AS entryCount
           FROM last_import`,
      );
      return row ?? null;
    },

    entryIds: importId => idsOf('entries WHERE import_id = ?1', importId),

    tagIds: importId =>
      idsOf(
        `tags WHERE import_id = ?1 AND NOT EXISTS (
           SELECT 1 FROM entry_tags JOIN entries USING (position)
            WHERE tag_id = tags.id AND entries.import_id IS NOT ?1)`,
        importId,
      ),
  };
}
