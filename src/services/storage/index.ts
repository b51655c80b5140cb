import { createStore } from 'zustand/vanilla';
import type { Connection } from '@/services/db/database';
import type { Driver } from '@/services/db/driver';
import { toStorageError } from '@/services/db/failures';
import { StorageError, type StorageCode } from '@/utils/errors';
import { createSignal } from '@/utils/signal';
import {
  earlierIn,
  filesOf,
  isDatabase,
  latestIn,
  type JournalFiles,
} from './journalFiles';
import { openJournal } from './openJournal';
import type { DatabaseHost, Storage, StorageState } from './types';
import { watchDamage } from './watchDamage';

export type * from './types';

const SQLITE_TYPE = 'application/vnd.sqlite3';

export function createStorage({
  databaseHost: host,
}: {
  databaseHost: DatabaseHost;
}): Storage {
  const state = createStore<StorageState>(() => ({
    status: 'opening',
    error: null,
    isNewInstall: false,
    keptFiles: [],
  }));
  const failures = createSignal<StorageCode>();
  let connection: Connection | null = null;
  /** What is still being done to a damaged file. The next opening waits for it. */
  let windingUp: Promise<unknown> = Promise.resolve();

  function connect(driver: Driver, files: JournalFiles): Connection {
    const watched = watchDamage(driver, {
      onFailure(code) {
        if (code === 'corrupt') {
          windingUp = Promise.allSettled([windingUp, host.mark(files.suspect)]);
        }
        failures.emit(code);
      },
      onUnreadable() {
        if (connection === watched) {
          connection = null;
          windingUp = Promise.allSettled([windingUp, watched.close()]);
          state.setState({ status: 'damaged' });
        }
      },
    });
    return watched;
  }

  async function tryToOpen(afresh: boolean): Promise<Partial<StorageState>> {
    await windingUp;
    if (!(await host.claim(() => state.setState({ status: 'elsewhere' })))) {
      return { status: 'refused' };
    }
    const present = await host.list();
    const files = filesOf(latestIn(present).number + (afresh ? 1 : 0));
    const opened = await openJournal(host, files, present);
    if (typeof opened === 'string') {
      return { status: opened };
    }
    connection = connect(opened, files);
    return {
      status: 'open',
      isNewInstall: files.number === 1 && !present.includes(files.ready),
      keptFiles: earlierIn([...present, files.database]).filter(isDatabase),
    };
  }

  function failedWith(cause: unknown): Partial<StorageState> {
    const error = toStorageError(cause);
    failures.emit(error.code);
    return { status: error.code === 'corrupt' ? 'damaged' : 'failed', error };
  }

  async function open(afresh: boolean): Promise<void> {
    state.setState(await tryToOpen(afresh).catch(failedWith));
  }

  async function reopen(afresh: boolean): Promise<void> {
    const { status } = state.getState();
    if (status !== 'opening' && status !== 'open' && status !== 'elsewhere') {
      state.setState({ status: 'opening', error: null });
      await open(afresh);
    }
  }

  async function connected(): Promise<Connection> {
    while (state.getState().status === 'opening') {
      await new Promise<void>(resolve => {
        const stop = state.subscribe(() => resolve(stop()));
      });
    }
    if (!connection) {
      throw new StorageError('closed');
    }
    return connection;
  }

  return {
    state,
    db: {
      all: async (statement, params) =>
        (await connected()).all(statement, params),
      run: async (statement, params) =>
        (await connected()).run(statement, params),
      transaction: async work => (await connected()).transaction(work),
    },
    start: () => open(false),
    retry: () => reopen(false),
    startAfresh: () => reopen(true),
    onFailure: failures.subscribe,

    onOpen(listener) {
      if (state.getState().status === 'open') {
        listener();
      }
      return state.subscribe((now, before) => {
        if (now.status === 'open' && before.status !== 'open') {
          listener();
        }
      });
    },

    shareFile: async name =>
      host.share({
        name: name ?? latestIn(await host.list()).database,
        mimeType: SQLITE_TYPE,
      }),

    async deleteKeptFiles() {
      for (const name of earlierIn(await host.list())) {
        await host.remove(name);
      }
      state.setState({ keptFiles: [] });
    },
  };
}
