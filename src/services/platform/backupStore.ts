import {
  CloudStorage,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { CloudError } from '@/services/backup/errors';
import { isSnapshotName, newestFirst } from '@/services/backup/snapshotFiles';
import type { BackupStore } from '@/services/backup/types';
import type { SnapshotInfo } from '@/types/backup';
import { throwIfCancelled } from '@/utils/cancel';
import { withCacheFile, writeText } from './cacheFolder';
import {
  type ICloudFile,
  listICloudFiles,
  removeICloudFile,
} from './iCloudFiles';
import { openLocalFile } from './localFile';

const POLL_EVERY_MS = 1000;
const TRANSFER_WITHIN_MS = 15 * 60_000;

function iCloud(): CloudStorage {
  return new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.Documents,
  });
}

async function snapshots(): Promise<ICloudFile[]> {
  if (!(await iCloud().isCloudAvailable())) {
    throw new CloudError('icloud-off');
  }
  return (await listICloudFiles()).filter(({ name }) => isSnapshotName(name));
}

/** A file that is on this device alone counts as empty: the cloud has none of it. */
function describe({ name, size, savedAt, ...file }: ICloudFile): SnapshotInfo {
  const isOnlyHere = file.isDownloaded && !file.isUploaded;
  return { name, size: isOnlyHere ? 0 : size, savedAt: Math.round(savedAt) };
}

/** Waits for iCloud, which sends and fetches files in its own time. */
async function waitUntil(
  name: string,
  goal: 'isUploaded' | 'isDownloaded',
  signal?: AbortSignal,
): Promise<ICloudFile> {
  for (let waited = 0; waited < TRANSFER_WITHIN_MS; waited += POLL_EVERY_MS) {
    throwIfCancelled(signal);
    const file = (await snapshots()).find(listed => listed.name === name);
    if (file?.[goal]) {
      return file;
    }
    if (file?.hasUploadError) {
      break;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_EVERY_MS));
  }
  throw new CloudError('other');
}

export const backupStore: BackupStore = {
  place: 'icloud',

  latest: async () => newestFirst((await snapshots()).map(describe)),

  async write({ name, content }, signal) {
    await withCacheFile(name, async path => {
      await writeText(path, content);
      await iCloud().uploadFile(name, path, { mimeType: 'application/json' });
    });
    return describe(await waitUntil(name, 'isUploaded', signal));
  },

  read: (name, read, signal) =>
    withCacheFile(name, async path => {
      await iCloud().triggerSync(name);
      await waitUntil(name, 'isDownloaded', signal);
      await iCloud().downloadFile(name, path);
      return read(await openLocalFile(path));
    }),

  remove: removeICloudFile,
};
