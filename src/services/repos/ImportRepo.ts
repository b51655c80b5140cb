import type { Sql } from '@/services/db/types';
import { appendRows } from './bulkRows';

interface ImportRow {
  id: number;
  importedAt: string;
  /** How many entries still carry its id. */
  entryCount: number;
}

/** The last import. The entries and tags that it added carry its id until they are edited or used. */
export interface ImportRepo {
  /** Records a new import in place of the last, and resolves to its id. */
  begin(): Promise<number>;
  last(): Promise<ImportRow | null>;
  entryIds(importId: number): Promise<string[]>;
  tagIds(importId: number): Promise<string[]>;
  forget(): Promise<void>;
}

export function importRepo(sql: Sql): ImportRepo {
  const forget = (): Promise<void> => sql.run('DELETE FROM last_import');

  async function idsOf(table: string, importId: number): Promise<string[]> {
    const [row] = await sql.all<{ ids: string }>(
      `SELECT json_group_array(id) AS ids FROM ${table} WHERE import_id = ?`,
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
      const [row] = await sql.all<ImportRow>(
        `SELECT id, imported_at AS importedAt,
                (SELECT count(*) FROM entries WHERE import_id = last_import.id) AS entryCount
           FROM last_import`,
      );
      return row ?? null;
    },

    entryIds: importId => idsOf('entries', importId),
    tagIds: importId => idsOf('tags', importId),
  };
}
