import type { Sql } from '@/services/db/types';
import type { Entry } from '@/types/journal';
import { LIST } from './bulkRows';
import {
  ENTRY_COLUMNS,
  readEntry,
  type EntryRow,
  type Origin,
} from './entryRows';

/** An entry with all that the database knows of it. */
export interface StoredEntry {
  entry: Entry;
  origin: Origin;
  position: number;
  /** The journal's revision that last changed it. */
  revision: number;
}

export interface StoredEntries {
  readable: StoredEntry[];
  unreadableIds: string[];
}

/** Those of `ids` that are stored, in no particular order. */
export async function findStored(
  sql: Sql,
  ids: readonly string[],
): Promise<StoredEntries> {
  const readable: StoredEntry[] = [];
  const unreadableIds: string[] = [];
  const params = [JSON.stringify(ids)];
  // Most ids asked about are new, and this is far quicker to prepare than the query below.
  const [any] = await sql.all(
    `SELECT 1 FROM entries WHERE id IN ${LIST} LIMIT 1`,
    params,
  );
  if (!any) {
    return { readable, unreadableIds };
  }

  const rows = await sql.all<
    EntryRow & Origin & { id: string; revision: number }
  >(
    `SELECT id, ${ENTRY_COLUMNS}, revision, import_id AS importId, taught_at AS taughtAt
       FROM entries WHERE id IN ${LIST}`,
    params,
  );
  for (const row of rows) {
    const { id, position, revision, importId, taughtAt } = row;
    const entry = readEntry(row);
    if (entry) {
      const origin = { importId, taughtAt };
      readable.push({ entry, origin, position, revision });
    } else {
      unreadableIds.push(id);
    }
  }
  return { readable, unreadableIds };
}
