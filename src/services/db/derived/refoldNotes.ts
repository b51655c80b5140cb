import {
  NOTE_COLUMN,
  foldedTextOf,
  readNote,
  replaceNotes,
} from '@/services/repos/noteRows';
import { forEachRange } from '@/services/repos/ranges';
import type { OnProgress, Sql } from '../types';

const ENTRIES_AT_ONCE = 1000;

interface Row {
  position: number;
  note: string | null;
  folded: string | null;
}

/**
 * Folds every note and word again, and stores those that come out differently.
 * One that cannot be read is left as it is, so that it keeps no journal from opening.
 */
export function refoldNotes(sql: Sql, onProgress: OnProgress): Promise<void> {
  return forEachRange(
    sql,
    { size: ENTRIES_AT_ONCE, onProgress },
    async ({ first, last }) => {
      const rows = await sql.all<Row>(
        `SELECT position, ${NOTE_COLUMN},
                (SELECT folded_text FROM notes WHERE id = note_id) AS folded
           FROM entries WHERE position BETWEEN ? AND ?`,
        [first, last],
      );
      const stale = rows.flatMap(({ position, note, folded }) => {
        const entry = readNote(note);
        return entry && foldedTextOf(entry) !== folded
          ? { position, entry }
          : [];
      });
      await replaceNotes(sql, stale);
    },
  );
}
