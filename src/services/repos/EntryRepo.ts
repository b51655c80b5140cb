import type { Sql } from '@/services/db/types';
import type { Entry, ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { batchesOf } from './batches';
import {
  ENTRY_COLUMNS,
  LISTED_ENTRY_COLUMNS,
  toEntry,
  toListedEntry,
  type EntryRow,
} from './entryRows';
import { gatherBySecond, insertPlaced } from './placement';
import { boundsOf, placeInSecond } from './position';

export interface EntryRepo {
  get(id: string): Promise<ListedEntry | null>;
  /** In no particular order. */
  getMany(ids: readonly string[]): Promise<Entry[]>;
  /** In time order. */
  onDay(date: LocalDate): Promise<ListedEntry[]>;
  /** In time order. */
  allIds(): Promise<string[]>;
  /** The `updatedAt` of each that exists, by id. */
  versions(ids: readonly string[]): Promise<Map<string, string>>;
  /** Takes any number whose ids are not in use and whose tags exist. Call it in a transaction. */
  add(
    entries: readonly Entry[],
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  removeAll(): Promise<void>;
}

const HAS_ID = 'id IN (SELECT value FROM json_each(?))';

export function entryRepo(sql: Sql): EntryRepo {
  async function remove(ids: readonly string[]): Promise<void> {
    for (const batch of batchesOf(ids)) {
      await sql.run(`DELETE FROM entries WHERE ${HAS_ID}`, [
        JSON.stringify(batch),
      ]);
    }
  }

  return {
    remove,

    async get(id) {
      const [row] = await sql.all<EntryRow>(
        `SELECT ${LISTED_ENTRY_COLUMNS} FROM entries WHERE id = ?`,
        [id],
      );
      return row ? toListedEntry(row) : null;
    },

    async getMany(ids) {
      const rows = await sql.all<EntryRow>(
        `SELECT ${ENTRY_COLUMNS} FROM entries WHERE ${HAS_ID}`,
        [JSON.stringify(ids)],
      );
      return rows.map(toEntry);
    },

    async onDay(date) {
      const { first, last } = boundsOf({ from: date, to: date });
      const rows = await sql.all<EntryRow>(
        `SELECT ${LISTED_ENTRY_COLUMNS} FROM entries
          WHERE position BETWEEN ? AND ? ORDER BY position`,
        [first, last],
      );
      return rows.map(toListedEntry);
    },

    async allIds() {
      const rows = await sql.all<{ ids: string }>(
        'SELECT json_group_array(id ORDER BY position) AS ids FROM entries',
      );
      return rows.flatMap(({ ids }): string[] => JSON.parse(ids));
    },

    async versions(ids) {
      const rows = await sql.all<{ id: string; updated_at: string }>(
        `SELECT id, updated_at FROM entries WHERE ${HAS_ID}`,
        [JSON.stringify(ids)],
      );
      return new Map(rows.map(row => [row.id, row.updated_at]));
    },

    async add(entries, onProgress) {
      const batches = batchesOf(await gatherBySecond(sql, entries));
      for (const [n, seconds] of batches.entries()) {
        const placed = seconds.flatMap(({ start, residents, arrivals }) =>
          placeInSecond(start, residents, arrivals),
        );
        const arriving = new Set(seconds.flatMap(({ arrivals }) => arrivals));
        const moving = placed.filter(({ entry }) => !arriving.has(entry));
        await remove(moving.map(({ entry }) => entry.id));
        for (const batch of batchesOf(placed)) {
          await insertPlaced(sql, batch);
        }
        onProgress?.((n + 1) / batches.length);
      }
    },

    async removeAll() {
      await sql.run('DELETE FROM entries');
      await sql.run('DELETE FROM notes');
    },
  };
}
