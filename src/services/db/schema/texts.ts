const BLANK_NOTE =
  "UPDATE notes SET folded_note = '', note_json = '' WHERE id = old.note_id;";

const BLANK_TAG_NAME =
  "UPDATE tag_names SET name = '', name_key = '' WHERE id = old.name_id;";

/**
 * Where the user's own words are kept. When SQLite moves rows between pages it
 * can leave copies behind that `secure_delete` never clears, so these words are
 * put where nothing moves them. Notes and tag names are appended, and blanked
 * instead of deleted. A draft's padding pushes its text onto pages of its own.
 * None of them may go in an ordinary index.
 *
 * JSON's escapes carry what a binding would cut or replace: NUL and lone
 * surrogates.
 */
export const TEXTS: string[] = [
  `CREATE TABLE notes (
    id INTEGER PRIMARY KEY,
    folded_note TEXT NOT NULL,
    note_json TEXT NOT NULL
  ) STRICT`,
  `CREATE TRIGGER blank_note AFTER DELETE ON entries BEGIN ${BLANK_NOTE} END`,

  `CREATE TABLE tag_names (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL
  ) STRICT`,
  `CREATE TRIGGER blank_deleted_tag_name AFTER DELETE ON tags
    BEGIN ${BLANK_TAG_NAME} END`,
  `CREATE TRIGGER blank_old_tag_name AFTER UPDATE OF name_id ON tags
    BEGIN ${BLANK_TAG_NAME} END`,
  `CREATE VIEW named_tags AS
    SELECT tags.id, name, name_key, created_at
      FROM tags JOIN tag_names ON tag_names.id = tags.name_id`,

  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    updated_at TEXT NOT NULL,
    padding BLOB NOT NULL DEFAULT (zeroblob(8192)),
    form_json TEXT NOT NULL
  ) STRICT`,
];
