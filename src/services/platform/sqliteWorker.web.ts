import { wrap, type Remote } from 'comlink';
import type { DatabaseHost, FileDriver } from '@/services/storage';

/** The journal's folder and its one open file, as `web/sqlite.worker.ts` offers them. */
export interface SqliteCalls
  extends FileDriver, Pick<DatabaseHost, 'list' | 'mark' | 'remove'> {
  /** Resolves once the worker has the folder. False where storage is refused. */
  claimed(): Promise<boolean>;
  /** Resolves if it has to wait for another tab. */
  waiting(): Promise<void>;
  open(name: string): Promise<void>;
  read(name: string): Promise<Blob>;
}

export interface SqliteWorker {
  calls: Remote<SqliteCalls>;
  /** Resolves if the worker could not be loaded, in which case no call is answered. */
  lost: Promise<unknown>;
  stop(): void;
}

export function startWorker(): SqliteWorker {
  const worker = new Worker(
    new URL('../../../web/sqlite.worker.ts', import.meta.url),
    { type: 'module' },
  );
  return {
    calls: wrap(worker),
    lost: new Promise(resolve => worker.addEventListener('error', resolve)),
    stop: () => worker.terminate(),
  };
}

/** Started on import, so that SQLite loads and opens its files while the app does. */
export const firstWorker: SqliteWorker = startWorker();
