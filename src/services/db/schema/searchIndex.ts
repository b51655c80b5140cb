/** By name. An edit deletes its row and inserts another, so two are enough. */
export const SEARCH_TRIGGERS: Record<string, string> = {
  note_added: `CREATE TRIGGER note_added AFTER INSERT ON entries BEGIN
    INSERT INTO note_index (rowid, folded_note)
      VALUES (new.position, new.folded_note);
  END`,
  note_removed: `CREATE TRIGGER note_removed AFTER DELETE ON entries BEGIN
    INSERT INTO note_index (note_index, rowid, folded_note)
      VALUES ('delete', old.position, old.folded_note);
  END`,
};

/**
 * For each run of three characters, the entries whose folded note holds it, in
 * time order. It keeps neither the notes nor where in them a run occurs.
 */
export const SEARCH_INDEX: string[] = [
  `CREATE VIRTUAL TABLE note_index USING fts5 (
    folded_note,
    content = 'entries',
    content_rowid = 'position',
    tokenize = 'trigram case_sensitive 1',
    detail = none,
    columnsize = 0
  )`,
  "INSERT INTO note_index (note_index, rank) VALUES ('secure-delete', 1)",
  ...Object.values(SEARCH_TRIGGERS),
];
