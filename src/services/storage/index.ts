import { createStore } from 'zustand/vanilla';
import type { StorageCode } from '@/utils/errors';
import { createSignal } from '@/utils/signal';
import { createJournalConnection } from './journalConnection';
import { latestIn, removeEarlierJournals } from './journalFiles';
import type { DatabaseHost, Storage, StorageState } from './types';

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
    upgrade: null,
    damageNotice: 'none',
    mayBeDeleted: false,
    startedAfresh: false,
    isNewInstall: false,
    keptFiles: [],
  }));
  const failures = createSignal<StorageCode>();
  const { db, open, closeAsDamaged } = createJournalConnection(
    host,
    state,
    failures.emit,
  );

  async function reopen(afresh: boolean): Promise<void> {
    const { status } = state.getState();
    if (status !== 'opening' && status !== 'open' && status !== 'elsewhere') {
      state.setState({ status: 'opening', error: null, upgrade: null });
      await open(afresh);
    }
  }

  return {
    state,
    db,
    start: () => open(false),
    retry: () => reopen(false),
    startAfresh() {
      if (state.getState().damageNotice === 'shown') {
        closeAsDamaged();
      }
      return reopen(true);
    },
    showDamage: () => state.setState({ damageNotice: 'shown' }),
    dismissDamage: () => state.setState({ damageNotice: 'dismissed' }),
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
      await removeEarlierJournals(host);
      state.setState({ keptFiles: [] });
    },
  };
}
