import type { Sql } from '../types';

/** A UTC time, brought within the years that import accepts. Version 1 could hold one just outside. */
const clamped = (column: string): string =>
  `CASE substr(${column}, 1, 4)
    WHEN '1899' THEN '1900-01-01T00:00:00.000Z'
    WHEN '2200' THEN '2199-12-31T23:59:59.999Z'
    ELSE ${column} END`;

const STATEMENTS = [
  `CREATE TABLE new_entries (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    emotion_id TEXT NOT NULL,
    note_id INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    revision INTEGER NOT NULL,
    import_id INTEGER,
    taught_at TEXT
  ) STRICT`,
  `INSERT INTO new_entries
    SELECT position, id, emotion_id, note_id,
           date(julianday('1900-01-01') + (position >> 35)), occurred_at,
           ${clamped('created_at')}, ${clamped('updated_at')}, 1, NULL, NULL
      FROM entries`,
  'DROP TABLE entries',
  'ALTER TABLE new_entries RENAME TO entries',
  'CREATE UNIQUE INDEX entries_by_id ON entries (id)',
  'CREATE UNIQUE INDEX entries_by_position ON entries (position, emotion_id)',
  'CREATE INDEX entries_by_emotion ON entries (emotion_id, position)',
  'CREATE INDEX entries_by_import ON entries (import_id) WHERE import_id IS NOT NULL',
  'CREATE INDEX entries_by_teaching ON entries (taught_at) WHERE taught_at IS NOT NULL',

  `CREATE TABLE new_entry_tags (
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    emotion_id TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    PRIMARY KEY (tag_id, position),
    FOREIGN KEY (position, emotion_id) REFERENCES entries (position, emotion_id)
      ON UPDATE CASCADE ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  'INSERT INTO new_entry_tags SELECT * FROM entry_tags',
  'DROP TABLE entry_tags',
  'ALTER TABLE new_entry_tags RENAME TO entry_tags',
  'CREATE INDEX entry_tags_by_position ON entry_tags (position, ordinal)',

  'ALTER TABLE notes RENAME COLUMN folded_note TO folded_text',
  'ALTER TABLE notes ADD COLUMN word_json TEXT',

  'ALTER TABLE tags ADD COLUMN import_id INTEGER',
  `UPDATE tags SET created_at = ${clamped('created_at')}`,

  'CREATE TABLE revision (number INTEGER NOT NULL) STRICT',
  `INSERT INTO revision
    SELECT EXISTS (SELECT 1 FROM entries) OR EXISTS (SELECT 1 FROM tags)`,

  `CREATE TABLE last_import (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    imported_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE mood_matches (
    mood_json TEXT PRIMARY KEY,
    emotion_id TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
];

/**
 * Makes the tables of Huefelt 2.0: an entry gains its word, local date and origin,
 * its links follow an update, and the last import can be undone. Frozen.
 */
export async function toVersion2(sql: Sql): Promise<void> {
  for (const statement of STATEMENTS) {
    await sql.run(statement);
  }
}
