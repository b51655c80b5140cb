import {
  CloudStorage,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { CloudError } from '@/services/backup/CloudError';
import { snapshotsIn } from '@/services/backup/snapshotsIn';
import type { BackupStore } from '@/services/backup/types';
import { withCacheFile } from './cacheFolder';
import { openLocalFile } from './localFile';

const POLL_EVERY = 500;
const DOWNLOAD_WITHIN = 120_000;

/** How iCloud lists a file that is not on this device yet. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const iCloud = new CloudStorage(CloudStorageProvider.ICloud, {
  scope: CloudStorageScope.Documents,
});

async function names(): Promise<string[]> {
  if (!(await iCloud.isCloudAvailable())) {
    throw new CloudError('icloud-off');
  }
  // A new container has no Documents folder.
  await iCloud.mkdir('/');
  const listed = await iCloud.readdir('/');
  return listed.map(name => name.replace(PLACEHOLDER, '$1'));
}

async function bringToDevice(name: string): Promise<void> {
  for (let waited = 0; !(await iCloud.exists(name)); waited += POLL_EVERY) {
    if (waited === 0) {
      await iCloud.triggerSync(name);
    } else if (waited >= DOWNLOAD_WITHIN) {
      throw new CloudError('other');
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_EVERY));
  }
}

export const backupStore: BackupStore = {
  place: 'icloud',

  ...snapshotsIn({
    names,

    async stat(name) {
      await bringToDevice(name);
      const { size, mtimeMs } = await iCloud.stat(name);
      return { size, savedAt: Math.round(mtimeMs) };
    },

    async put(name, content) {
      // Writing beside a placeholder would make iCloud keep both as rivals.
      if ((await names()).includes(name)) {
        await bringToDevice(name);
      }
      // `writeFile` swaps the file in one step. `uploadFile` deletes it first.
      const parts: string[] = [];
      await content(async text => {
        parts.push(text);
      });
      await iCloud.writeFile(name, parts.join(''));
    },

    read: (name, read) =>
      withCacheFile(name, async path => {
        await bringToDevice(name);
        await iCloud.downloadFile(name, path);
        return read(await openLocalFile(path));
      }),

    remove: name => iCloud.unlink(name),
  }),
};
