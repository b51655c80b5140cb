/** By name. An edit deletes its row and inserts another, so two are enough. */
export const SEARCH_TRIGGERS: Record<string, string> = {
  note_added: `CREATE TRIGGER note_added AFTER INSERT ON entries BEGIN
    INSERT INTO note_index (rowid, folded_note)
      SELECT new.position, folded_note FROM notes WHERE id = new.note_id;
  END`,
  note_removed: `CREATE TRIGGER note_removed BEFORE DELETE ON entries BEGIN
    INSERT INTO note_index (note_index, rowid, folded_note)
      SELECT 'delete', old.position, folded_note FROM notes WHERE id = old.note_id;
  END`,
};

/**
 * For each run of three characters, the entries whose folded note holds it, in
 * time order. It keeps neither the notes nor where in them a run occurs.
 */
export const SEARCH_INDEX: string[] = [
  `CREATE VIEW folded_notes AS SELECT position, notes.folded_note
    FROM entries JOIN notes ON notes.id = entries.note_id`,
  `CREATE VIRTUAL TABLE note_index USING fts5 (
    folded_note,
    content = 'folded_notes',
    content_rowid = 'position',
    tokenize = 'trigram case_sensitive 1',
    detail = none,
    columnsize = 0
  )`,
  "INSERT INTO note_index (note_index, rank) VALUES ('secure-delete', 1)",
  ...Object.values(SEARCH_TRIGGERS),
];
