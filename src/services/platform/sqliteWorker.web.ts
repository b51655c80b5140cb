import { wrap, type Remote } from 'comlink';
import type { DatabaseHost, FileDriver } from '@/services/storage';

/** The journal's folder and its one open file, as `web/sqlite.worker.ts` offers them. */
export interface SqliteWorker
  extends FileDriver, Omit<DatabaseHost, 'open' | 'share'> {
  open(name: string): Promise<void>;
  read(name: string): Promise<Blob>;
}

// Started on import, so that SQLite loads and opens its files while the app does.
const worker = new Worker(
  new URL('../../../web/sqlite.worker.ts', import.meta.url),
  { type: 'module' },
);

export const sqliteWorker: Remote<SqliteWorker> = wrap(worker);

/** Resolves if the worker could not be loaded, in which case no call to it is answered. */
export const workerLost = new Promise<void>(resolve =>
  worker.addEventListener('error', () => resolve()),
);
