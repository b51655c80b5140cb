import type { Sql } from '../types';

const STATEMENTS = [
  `CREATE TABLE entries (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    emotion_id TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    note_id INTEGER NOT NULL
  ) STRICT`,
  'CREATE UNIQUE INDEX entries_by_position ON entries (position, emotion_id)',
  'CREATE INDEX entries_by_emotion ON entries (emotion_id, position)',

  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name_id INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE entry_tags (
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    emotion_id TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    PRIMARY KEY (tag_id, position),
    FOREIGN KEY (position, emotion_id)
      REFERENCES entries (position, emotion_id) ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX entry_tags_by_position ON entry_tags (position, ordinal)',

  'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',

  `CREATE TABLE notes (
    id INTEGER PRIMARY KEY,
    folded_note TEXT NOT NULL,
    note_json TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE tag_names (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    updated_at TEXT NOT NULL,
    padding BLOB NOT NULL DEFAULT (zeroblob(8192)),
    form_json TEXT NOT NULL
  ) STRICT`,
];

/** Creates the tables of Huefelt 1.0. Frozen. */
export async function toVersion1(sql: Sql): Promise<void> {
  for (const statement of STATEMENTS) {
    await sql.run(statement);
  }
}
