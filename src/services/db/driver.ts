import type { SqlValue } from './types';

/** One SQLite connection. It is given one statement at a time, and rejects in SQLite's own words. */
export interface Driver {
  execute(statement: string, params: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
