import { CloudError } from '@/services/backup/errors';
import { createTestBackupStore } from '../../adapters/backupStore';
import { STORE_CONTRACT, plainCalls } from '../../support/storeContract';

it.each(Object.entries(STORE_CONTRACT))(
  'the cloud in memory %s',
  (_, check) => {
    const store = createTestBackupStore();
    const { files, before } = store;
    let savedAt = Date.now() + 60_000;
    const cloud = {
      put: (name, text) => files.set(name, { text, savedAt: ++savedAt }),
      delete: name => files.delete(name),
      names: () => [...files.keys()],
      lapse: () =>
        (before.latest = () => Promise.reject(new CloudError('signed-out'))),
    };
    return check({ store: plainCalls(store), cloud, expect });
  },
);
