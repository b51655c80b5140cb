/** The triggers that run `blank` when a row of `table` lets go of the text that `column` points to. */
function blankingTriggers(
  table: string,
  column: string,
  blank: string,
): string[] {
  const body = `BEGIN ${blank} WHERE id = old.${column}; END`;
  return [
    `CREATE TRIGGER ${table}_blank_deleted AFTER DELETE ON ${table} ${body}`,
    `CREATE TRIGGER ${table}_blank_replaced AFTER UPDATE OF ${column} ON ${table}
      WHEN new.${column} <> old.${column} ${body}`,
  ];
}

/**
 * Creates the triggers that wipe a deleted or replaced note, word or tag name.
 *
 * When SQLite moves rows between pages it can leave copies that `secure_delete`
 * never clears. So rows of `notes` and `tag_names` are only appended and blanked,
 * which moves nothing, and no ordinary index may hold their text.
 */
export const CREATE_BLANKING: string[] = [
  ...blankingTriggers(
    'entries',
    'note_id',
    "UPDATE notes SET folded_text = '', note_json = '', word_json = NULL",
  ),
  ...blankingTriggers(
    'tags',
    'name_id',
    "UPDATE tag_names SET name = '', name_key = ''",
  ),
];
