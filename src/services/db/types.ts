import type { Settings } from '@/types/settings';

export type SqlValue = string | number | null;

/** Hears how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Runs one statement at a time, with `?` parameters. */
export interface Sql {
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
  run(statement: string, params?: readonly SqlValue[]): Promise<void>;
  /** Reports damage that SQLite cannot see: a stored value that the app would never have written. */
  reportUnreadable(): void;
}

/**
 * The journal's one connection. Calls wait while it opens, and a write runs alone,
 * so a read never sees half a transaction. A failure of SQLite is a `StorageError`.
 */
export interface Database extends Sql {
  /** All of `work` or none of it. Inside, use `sql`: the outer handle would wait forever. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

export interface ErasableDatabase extends Database {
  /** Replaces the database with one that holds only its settings, with these changes. */
  erase(settingChanges: Partial<Settings>): Promise<void>;
}
