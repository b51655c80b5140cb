import { iCloud, versionOf } from '../adapters/iCloud';
import { cachedTexts } from '../adapters/phoneFiles';
import { STORE_CONTRACT, plainCalls } from '../support/storeContract';

const { backupStore } = require('@/services/platform/backupStore');

const NAME = 'huefelt-backup-a.json';

const store = plainCalls(backupStore);

const cloud = {
  put: (name, text) => iCloud.server.set(name, versionOf(text)),
  delete: name =>
    [iCloud.server, iCloud.device].forEach(files => files.delete(name)),
  names: () => [...iCloud.server.keys()],
  lapse: () => (iCloud.isSignedIn = false),
};

// Every wait for iCloud ends at once.
beforeEach(() => {
  jest.spyOn(global, 'setTimeout').mockImplementation(queueMicrotask);
});

afterEach(() => expect(cachedTexts()).toEqual([]));

it.each(Object.entries(STORE_CONTRACT))('%s', (_, check) =>
  check({ store, cloud, expect }),
);

it.each(['isFull', 'isStalled'])(
  'takes no file for a backup until it is uploaded: %s',
  async hindrance => {
    iCloud[hindrance] = true;
    await expect(store.write(NAME, ['mine'])).rejects.toThrow(
      'Cloud unavailable',
    );
    expect(await store.latest()).toMatchObject([{ name: NAME, size: 0 }]);
  },
);

it('gives up on a snapshot that never arrives, at once if cancelled', async () => {
  cloud.put(NAME, 'theirs');
  iCloud.isStalled = true;
  await expect(store.read(NAME)).rejects.toThrow('Cloud unavailable');

  const fetching = new AbortController();
  setTimeout.mockClear().mockImplementation(next => next(fetching.abort()));
  await expect(
    backupStore.read(NAME, jest.fn(), fetching.signal),
  ).rejects.toThrow('Cancelled');
  expect(setTimeout).toHaveBeenCalledTimes(1);
});
