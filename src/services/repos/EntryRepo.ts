import type { Sql, SqlValue } from '@/services/db/types';
import type { Entry, ListedEntry, TaughtWord } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { isLeafId } from '@/utils/emotions/catalogue';
import {
  ENTRY_COLUMNS,
  LISTED_ENTRY_COLUMNS,
  readEntry,
  readListedEntry,
  type EntryRow,
} from './entryRows';
import { removeEntries } from './entryWrites';
import { boundsOf, type PositionBounds } from './position';
import { putEntries, type PutOptions } from './putEntries';
import {
  findStored,
  type StoredEntries,
  type StoredEntry,
} from './storedEntries';
import { parseStored } from './storedJson';

/** Reads leave out an entry that is damaged. Call the writes in a transaction. */
export interface EntryRepo {
  get(id: string): Promise<ListedEntry | null>;
  getStored(id: string): Promise<StoredEntry | null>;
  findStored(ids: readonly string[]): Promise<StoredEntries>;
  /** In no particular order. */
  getMany(ids: readonly string[]): Promise<Entry[]>;
  /** In time order. */
  onDay(date: LocalDate): Promise<ListedEntry[]>;
  /** The entries of a range that have not changed since `revision`, in time order, with null for each damaged one. */
  unchangedIn(
    range: PositionBounds,
    revision: number,
  ): Promise<(Entry | null)[]>;
  /** In no particular order. */
  allIds(): Promise<string[]>;
  /** The words of the last `count` entries that taught one: each spelling once, the latest first. */
  taughtWords(count: number): Promise<TaughtWord[]>;
  /** Adds or updates any number, with distinct ids, whose tags exist. An update writes only what differs. */
  put(entries: readonly Entry[], options?: PutOptions): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export function entryRepo(sql: Sql): EntryRepo {
  async function list(
    test: string,
    params: SqlValue[],
  ): Promise<ListedEntry[]> {
    const rows = await sql.all<EntryRow>(
      `SELECT ${LISTED_ENTRY_COLUMNS} FROM entries WHERE ${test} ORDER BY position`,
      params,
    );
    return rows.flatMap(row => readListedEntry(sql, row) ?? []);
  }

  return {
    get: async id => (await list('id = ?', [id]))[0] ?? null,

    getStored: async id => (await findStored(sql, [id])).readable[0] ?? null,

    findStored: ids => findStored(sql, ids),

    getMany: async ids =>
      (await findStored(sql, ids)).readable.map(({ entry }) => entry),

    onDay(date) {
      const { first, last } = boundsOf({ from: date, to: date });
      return list('position BETWEEN ? AND ?', [first, last]);
    },

    async unchangedIn({ first, last }, revision) {
      const rows = await sql.all<EntryRow>(
        `SELECT ${ENTRY_COLUMNS} FROM entries
          WHERE position BETWEEN ? AND ? AND revision <= ? ORDER BY position`,
        [first, last, revision],
      );
      return rows.map(readEntry);
    },

    async allIds() {
      const [row] = await sql.all<{ ids: string }>(
        'SELECT json_group_array(id) AS ids FROM entries',
      );
      return JSON.parse(row?.ids ?? '[]');
    },

    async taughtWords(count) {
      // Beside max(), SQLite takes the other columns from the row that has the maximum.
      const rows = await sql.all<{ json: string; emotionId: string }>(
        `SELECT word_json AS json, emotion_id AS emotionId, max(taught_at) AS latest
           FROM (SELECT note_id, emotion_id, taught_at FROM entries
                  WHERE taught_at IS NOT NULL ORDER BY taught_at DESC LIMIT ?)
           JOIN notes ON notes.id = note_id
          GROUP BY word_json ORDER BY latest DESC`,
        [count],
      );
      return rows.flatMap(({ json, emotionId }) => {
        const word = parseStored(json);
        return typeof word === 'string' && isLeafId(emotionId)
          ? { word, emotionId }
          : [];
      });
    },

    put: (entries, options) => putEntries(sql, entries, options),
    remove: ids => removeEntries(sql, ids),
  };
}
