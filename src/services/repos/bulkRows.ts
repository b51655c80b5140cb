import type { Sql, SqlValue } from '@/services/db/types';

// Each of these is one statement, however many rows it writes.

/** Values by column. Rows written together have the same columns in the same order. */
export type Row = Record<string, SqlValue>;

/** The values of a parameter that holds a JSON array, as in `id IN ${LIST}`. */
export const LIST = '(SELECT value FROM json_each(?))';

const toParams = (rows: Row[]): SqlValue[] => [
  JSON.stringify(rows.map(row => Object.values(row))),
];

/** SQL expressions by column, which give every row written the same value. */
type Shared = Record<string, string>;

function into(table: string, rows: Row[], shared: Shared = {}): string {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_, n) => `value ->> ${n}`);
  return `INTO ${table} (${[...columns, ...Object.keys(shared)]})
    SELECT ${[...values, ...Object.values(shared)]} FROM json_each(?)`;
}

export async function insertRows(
  sql: Sql,
  table: string,
  rows: Row[],
  shared?: Shared,
): Promise<void> {
  if (rows.length > 0) {
    await sql.run(`INSERT ${into(table, rows, shared)}`, toParams(rows));
  }
}

/** Inserts rows, each in place of any that has its key. */
export async function replaceRows(
  sql: Sql,
  table: string,
  rows: Row[],
): Promise<void> {
  if (rows.length > 0) {
    await sql.run(`REPLACE ${into(table, rows)}`, toParams(rows));
  }
}

/** Adds at least one row at the table's end. Their ids count up from the one it resolves to. */
export async function appendRows(
  sql: Sql,
  table: string,
  rows: Row[],
): Promise<number> {
  const added = await sql.all<{ id: number }>(
    `INSERT ${into(table, rows)} RETURNING id`,
    toParams(rows),
  );
  return Math.min(...added.map(({ id }) => id));
}

/** Finds each row by its first column, and sets the others. */
export async function updateRows(
  sql: Sql,
  table: string,
  rows: Row[],
  shared: Shared = {},
): Promise<void> {
  const [match, ...assignments] = Object.keys(rows[0] ?? {}).map(
    (column, n) => `${column} = given.value ->> ${n}`,
  );
  assignments.push(...Object.entries(shared).map(pair => pair.join(' = ')));
  if (rows.length > 0) {
    await sql.run(
      `UPDATE ${table} SET ${assignments} FROM json_each(?) AS given WHERE ${table}.${match}`,
      toParams(rows),
    );
  }
}
