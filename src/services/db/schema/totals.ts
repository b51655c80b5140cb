/** A table that counts the rows of `source` by `keys`, and the triggers that keep it true. */
function runningTotal(name: string, source: string, keys: string[]): string[] {
  const columns = keys.join(', ');
  const of = (row: string): string =>
    keys.map(key => `${row}.${key}`).join(', ');
  return [
    `CREATE TABLE ${name} (
      ${keys.map(key => `${key} TEXT NOT NULL`).join(', ')},
      count INTEGER NOT NULL,
      PRIMARY KEY (${columns})
    ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER ${name}_add AFTER INSERT ON ${source} BEGIN
      INSERT INTO ${name} VALUES (${of('new')}, 1)
        ON CONFLICT DO UPDATE SET count = count + 1;
    END`,
    `CREATE TRIGGER ${name}_subtract AFTER DELETE ON ${source} BEGIN
      DELETE FROM ${name} WHERE (${columns}) = (${of('old')}) AND count = 1;
      UPDATE ${name} SET count = count - 1 WHERE (${columns}) = (${of('old')});
    END`,
  ];
}

/** All-time counts, which cost the same to read however long the journal is. */
export const TOTALS: string[] = [
  ...runningTotal('leaf_totals', 'entries', ['emotion_id']),
  ...runningTotal('tag_totals', 'entry_tags', ['tag_id', 'emotion_id']),
];
