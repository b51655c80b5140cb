import type { Sql } from '@/services/db/types';
import type { Entry } from '@/types/journal';
import { fold } from '@/utils/text/fold';
import { appendRows, updateRows } from './bulkRows';
import type { Placed } from './position';
import { parseStored } from './storedJson';

/**
 * What the user wrote in an entry, which is one row of `notes`. It is stored as JSON,
 * whose escapes carry what a binding would cut or replace: NUL and lone surrogates.
 */
export type EntryText = Pick<Entry, 'word' | 'note'>;

/** What to select from `entries` for `readNote`. */
export const NOTE_COLUMN = `(SELECT '[' || note_json || coalesce(',' || word_json, '') || ']'
  FROM notes WHERE notes.id = entries.note_id) AS note`;

/** Null if the stored text is damaged. */
export function readNote(column: string | null): EntryText | null {
  const [note, word] = (parseStored(column) ?? []) as unknown[];
  if (typeof note !== 'string') {
    return null;
  }
  if (word === undefined) {
    return { note };
  }
  return typeof word === 'string' ? { word, note } : null;
}

export function isSameText(a: EntryText, b: EntryText): boolean {
  return a.note === b.note && a.word === b.word;
}

/** The text that search reads. No folded keyword holds a line break, so none spans the note and the word. */
export function foldedTextOf({ note, word }: EntryText): string {
  return word ? `${fold(note)}\n${fold(word)}` : fold(note);
}

/** Stores at least one text. Their ids count up from the one it resolves to. */
export function appendNotes(
  sql: Sql,
  placed: Placed<EntryText>[],
): Promise<number> {
  return appendRows(
    sql,
    'notes',
    placed.map(({ entry }) => ({
      folded_text: foldedTextOf(entry),
      note_json: JSON.stringify(entry.note),
      word_json: entry.word ? JSON.stringify(entry.word) : null,
    })),
  );
}

/** Gives stored entries new text. A trigger blanks the old. */
export async function replaceNotes(
  sql: Sql,
  placed: Placed<EntryText>[],
): Promise<void> {
  if (placed.length > 0) {
    const firstId = await appendNotes(sql, placed);
    await updateRows(
      sql,
      'entries',
      placed.map(({ position }, n) => ({ position, note_id: firstId + n })),
    );
  }
}
