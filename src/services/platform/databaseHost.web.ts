import { proxy } from 'comlink';
import type { DatabaseHost } from '@/services/storage';
import { StorageError } from '@/utils/errors';
import { download } from './download.web';
import { sqliteWorker, workerLost } from './sqliteWorker.web';

export const databaseHost: DatabaseHost = {
  async claim(onWait) {
    const isClaimed = await Promise.race([
      sqliteWorker.claim(proxy(onWait)),
      workerLost.then(() => Promise.reject(new StorageError('closed'))),
    ]);
    if (isClaimed) {
      // Not awaited: the browser may put the question to the user.
      void navigator.storage.persist();
    }
    return isClaimed;
  },
  list: () => sqliteWorker.list(),
  mark: name => sqliteWorker.mark(name),
  remove: name => sqliteWorker.remove(name),

  async share({ name }) {
    download(await sqliteWorker.read(name), name);
    return true;
  },

  async open(name) {
    await sqliteWorker.open(name);
    return {
      execute: (statement, params) => sqliteWorker.execute(statement, params),
      size: () => sqliteWorker.size(),
      close: () => sqliteWorker.close(),
    };
  },
};
