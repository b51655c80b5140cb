import type { DatabaseHost } from '@/services/storage';
import { StorageError } from '@/utils/errors';
import { download } from './download.web';
import {
  firstWorker,
  startWorker,
  type SqliteWorker,
} from './sqliteWorker.web';

let unused: SqliteWorker | null = firstWorker;
/** The worker that has the journal's folder. It keeps it until the tab closes. */
let holder: SqliteWorker | null = null;

function calls(): SqliteWorker['calls'] {
  if (!holder) {
    throw new StorageError('closed');
  }
  return holder.calls;
}

/** Each try has a worker of its own, so that no failure outlasts it. */
async function tryToClaim(onWait: () => void): Promise<boolean> {
  const worker = unused ?? startWorker();
  unused = null;
  let isClaimed = false;
  void worker.calls.waiting().then(onWait);
  try {
    isClaimed = await Promise.race([
      worker.calls.claimed(),
      worker.lost.then(() => Promise.reject(new StorageError('unknown'))),
    ]);
  } finally {
    if (!isClaimed) {
      worker.stop();
    }
  }
  if (isClaimed) {
    holder = worker;
  }
  return isClaimed;
}

export const databaseHost: DatabaseHost = {
  claim: async onWait => holder !== null || tryToClaim(onWait),
  async requestPersistence(onAnswer) {
    // A question put to the user may never be answered.
    onAnswer(await navigator.storage.persisted());
    onAnswer(await navigator.storage.persist());
  },
  list: async () => calls().list(),
  mark: async name => calls().mark(name),
  remove: async name => calls().remove(name),

  async share({ name }) {
    download(await calls().read(name), name);
    return true;
  },

  async open(name) {
    await calls().open(name);
    return {
      execute: (statement, params) => calls().execute(statement, params),
      size: () => calls().size(),
      close: () => calls().close(),
    };
  },
};
