import type { SqlValue } from './types';

/** One SQLite connection. It runs one statement a call, in the order called, and rejects in SQLite's own words. */
export interface Driver {
  execute(statement: string, params: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
