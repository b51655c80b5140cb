export type SqlValue = string | number | null;

/** Runs one statement at a time, with `?` parameters. */
export interface Sql {
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
  run(statement: string, params?: readonly SqlValue[]): Promise<void>;
}

/**
 * The journal's one connection. Calls wait while it opens, and a write runs alone,
 * so a read never sees half a transaction. A failure of SQLite is a `StorageError`.
 */
export interface Database extends Sql {
  /** All of `work` or none of it. Inside, use `sql`: the outer handle would wait forever. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}
