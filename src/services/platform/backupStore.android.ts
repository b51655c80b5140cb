import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { CloudError } from '@/services/backup/errors';
import { listSnapshots } from '@/services/backup/snapshotFiles';
import type { BackupStore } from '@/services/backup/types';
import type { SnapshotInfo } from '@/types/backup';
import { withCacheFile, writeText } from './cacheFolder';
import { openLocalFile } from './localFile';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

// The library's own 3 s is too short for a weak signal.
const ANSWER_WITHIN = 60_000;

/** Configured on use, so that nothing of Google's runs while backup is off. */
function account(): typeof GoogleSignin {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  return GoogleSignin;
}

async function currentToken(): Promise<string> {
  const { data: user } = await account().signInSilently();
  if (!user?.scopes.includes(APP_DATA_SCOPE)) {
    throw new CloudError('signed-out');
  }
  return (await GoogleSignin.getTokens()).accessToken;
}

function hasCode(error: unknown, code: CloudStorageErrorCode): boolean {
  return error instanceof CloudStorageError && error.code === code;
}

/** The library reports a 401 in one way for a look-up, a listing and a transfer each. */
function isExpiredToken(error: unknown): boolean {
  return (
    hasCode(error, CloudStorageErrorCode.AUTHENTICATION_FAILED) ||
    (error instanceof Error &&
      (('status' in error && error.status === 401) ||
        error.message.includes('HTTP 401')))
  );
}

async function onDrive<Result>(
  work: (drive: CloudStorage) => Promise<Result>,
  mayRenew = true,
): Promise<Result> {
  const accessToken = await currentToken();
  try {
    return await work(
      new CloudStorage(CloudStorageProvider.GoogleDrive, {
        accessToken,
        scope: CloudStorageScope.AppData,
        timeout: ANSWER_WITHIN,
      }),
    );
  } catch (error) {
    if (!isExpiredToken(error)) {
      throw error;
    }
    await GoogleSignin.clearCachedAccessToken(accessToken);
    if (!mayRenew) {
      throw new CloudError('signed-out');
    }
    return onDrive(work, false);
  }
}

function isRepeated(name: string): Promise<boolean> {
  return onDrive(async drive => {
    drive.setProviderOptions({ strictFilenames: true });
    try {
      await drive.exists(name);
      return false;
    } catch (error) {
      if (hasCode(error, CloudStorageErrorCode.MULTIPLE_FILES_SAME_NAME)) {
        return true;
      }
      throw error;
    }
  });
}

async function stat(name: string): Promise<SnapshotInfo> {
  const { size, mtimeMs } = await onDrive(drive => drive.stat(name));
  // Drive sends the size as text, and the library passes it on.
  return { name, size: Number(size), savedAt: mtimeMs };
}

function remove(name: string): Promise<void> {
  return onDrive(drive => drive.unlink(name));
}

/**
 * Drive lets names repeat, and the library takes the first. A request that was
 * sent twice can leave an empty file in front of the real one, which this removes.
 */
async function describe(name: string): Promise<SnapshotInfo> {
  const file = await stat(name);
  if (file.size > 0 || !(await isRepeated(name))) {
    return file;
  }
  await remove(name);
  return describe(name);
}

export const backupStore: BackupStore = {
  place: 'drive',

  async connect() {
    await account().hasPlayServices();
    // Otherwise Google takes the last account again, without asking.
    await GoogleSignin.signOut();
    return (await GoogleSignin.signIn()).type === 'success';
  },

  async disconnect() {
    await account().signOut();
  },

  latest: async () =>
    listSnapshots(await onDrive(drive => drive.readdir('/')), describe),

  write: ({ name, content }) =>
    withCacheFile(name, async path => {
      await writeText(path, content);
      await onDrive(drive =>
        drive.uploadFile(name, path, { mimeType: 'application/json' }),
      );
      return describe(name);
    }),

  read: (name, read) =>
    withCacheFile(name, async path => {
      await onDrive(drive => drive.downloadFile(name, path));
      return read(await openLocalFile(path));
    }),

  remove,
};
