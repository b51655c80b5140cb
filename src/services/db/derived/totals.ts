/** The tables of all-time counts, which cost the same to read however long the journal is. */
const TOTALS = {
  leaf_totals: { source: 'entries', keys: ['emotion_id'] },
  tag_totals: { source: 'entry_tags', keys: ['tag_id', 'emotion_id'] },
};

export const TOTALS_TABLES = Object.keys(TOTALS);

/** Creates and fills each table of counts, with the triggers that keep it true. */
export const CREATE_TOTALS: string[] = Object.entries(TOTALS).flatMap(
  ([name, { source, keys }]) => {
    const keysOf = (row: string): string[] => keys.map(key => `${row}.${key}`);
    const add = `INSERT INTO ${name} VALUES (${keysOf('new')}, 1)
      ON CONFLICT DO UPDATE SET count = count + 1;`;
    const isOld = `(${keys}) = (${keysOf('old')})`;
    const subtract = `DELETE FROM ${name} WHERE ${isOld} AND count = 1;
      UPDATE ${name} SET count = count - 1 WHERE ${isOld};`;
    return [
      `CREATE TABLE ${name} (
        ${keys.map(key => `${key} TEXT NOT NULL`)},
        count INTEGER NOT NULL,
        PRIMARY KEY (${keys})
      ) STRICT, WITHOUT ROWID`,
      `INSERT INTO ${name} SELECT ${keys}, count(*) FROM ${source} GROUP BY ${keys}`,
      `CREATE TRIGGER ${name}_insert AFTER INSERT ON ${source} BEGIN ${add} END`,
      `CREATE TRIGGER ${name}_delete AFTER DELETE ON ${source} BEGIN ${subtract} END`,
      `CREATE TRIGGER ${name}_update AFTER UPDATE OF ${keys} ON ${source}
        BEGIN ${subtract} ${add} END`,
    ];
  },
);
