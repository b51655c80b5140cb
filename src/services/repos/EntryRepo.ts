import type { Sql } from '@/services/db/types';
import type { Entry, ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { fold } from '@/utils/fold';
import { batchesOf } from './batches';
import {
  ENTRY_COLUMNS,
  LISTED_ENTRY_COLUMNS,
  toEntry,
  toListedEntry,
  type EntryRow,
  type ListedEntryRow,
} from './entryRows';
import { appendRows, insertRows } from './insertRows';
import {
  boundsOf,
  placeInSecond,
  SECOND_SPAN,
  secondOf,
  type Placed,
} from './position';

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

  /** Positions for `entries` and for the stored entries in their way, in time order. */
  async function place(entries: readonly Entry[]): Promise<Placed[]> {
    const seconds = new Map<
      number,
      { residents: Placed[]; arrivals: Entry[] }
    >();
    for (const entry of entries) {
      const second = secondOf(entry);
      const sharers = seconds.get(second) ?? { residents: [], arrivals: [] };
      sharers.arrivals.push(entry);
      seconds.set(second, sharers);
    }

    const placed: Placed[][] = [];
    for (const batch of batchesOf([...seconds].sort((a, b) => a[0] - b[0]))) {
      const rows = await sql.all<EntryRow & { second: number }>(
        `SELECT second.value AS second, ${ENTRY_COLUMNS}
           FROM json_each(?) second CROSS JOIN entries
          WHERE position >= second.value AND position < second.value + ${SECOND_SPAN}`,
        [JSON.stringify(batch.map(([second]) => second))],
      );
      for (const row of rows) {
        const resident = { position: row.position, entry: toEntry(row) };
        seconds.get(row.second)?.residents.push(resident);
      }
      placed.push(
        batch.flatMap(([second, { residents, arrivals }]) =>
          placeInSecond(second, residents, arrivals),
        ),
      );
    }
    return placed.flat();
  }

  async function insert(placed: Placed[]): Promise<void> {
    const firstNoteId = await appendRows(
      sql,
      'notes',
      placed.map(({ entry }) => ({
        folded_note: fold(entry.note),
        note_json: JSON.stringify(entry.note),
      })),
    );
    await insertRows(
      sql,
      'entries',
      placed.map(({ position, entry }, n) => ({
        position,
        id: entry.id,
        emotion_id: entry.emotionId,
        occurred_at: entry.occurredAt,
        created_at: entry.createdAt,
        updated_at: entry.updatedAt,
        note_id: firstNoteId + n,
      })),
    );
    await insertRows(
      sql,
      'entry_tags',
      placed.flatMap(({ position, entry }) =>
        entry.tagIds.map((id, ordinal) => ({
          tag_id: id,
          position,
          emotion_id: entry.emotionId,
          ordinal,
        })),
      ),
    );
  }

  return {
    remove,

    async get(id) {
      const [row] = await sql.all<ListedEntryRow>(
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
      const rows = await sql.all<ListedEntryRow>(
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
      const rows = await sql.all<Pick<EntryRow, 'id' | 'updated_at'>>(
        `SELECT id, updated_at FROM entries WHERE ${HAS_ID}`,
        [JSON.stringify(ids)],
      );
      return new Map(rows.map(row => [row.id, row.updated_at]));
    },

    async add(entries, onProgress) {
      const placed = await place(entries);
      const arrivals = new Set(entries);
      const moved = placed.filter(({ entry }) => !arrivals.has(entry));
      await remove(moved.map(({ entry }) => entry.id));

      const batches = batchesOf(placed);
      for (const [n, batch] of batches.entries()) {
        await insert(batch);
        onProgress?.((n + 1) / batches.length);
      }
    },

    async removeAll() {
      await sql.run('DELETE FROM entries');
      await sql.run('DELETE FROM notes');
    },
  };
}
