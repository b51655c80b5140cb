import type { Sql, SqlValue } from '@/services/db/types';

/** Values by column. Rows written together have the same columns in the same order. */
type Row = Record<string, SqlValue>;

function insertion(table: string, rows: Row[]): [string, SqlValue[]] {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_, n) => `value ->> ${n}`);
  return [
    `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
    [JSON.stringify(rows.map(row => Object.values(row)))],
  ];
}

/** One statement, however many rows. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: Row[],
): Promise<void> {
  if (rows.length > 0) {
    await sql.run(...insertion(table, rows));
  }
}

/** Adds at least one row at the table's end. Their ids count up from the one it resolves to. */
export async function appendRows(
  sql: Sql,
  table: string,
  rows: Row[],
): Promise<number> {
  const [statement, params] = insertion(table, rows);
  const added = await sql.all<{ id: number }>(
    `${statement} RETURNING id`,
    params,
  );
  return Math.min(...added.map(({ id }) => id));
}
