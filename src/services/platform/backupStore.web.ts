/// <reference types="wicg-file-system-access" />
import { del, get, set } from 'idb-keyval';
import { CloudError } from '@/services/backup/errors';
import { listSnapshots } from '@/services/backup/snapshotFiles';
import type { BackupStore } from '@/services/backup/types';
import type { SnapshotInfo } from '@/types/backup';
import { blobSource } from './blobSource';
import { writeBlob } from './writeBlob.web';

const KEY = 'backup-folder';
const ACCESS = { mode: 'readwrite' } as const;

function chosenFolder(): Promise<FileSystemDirectoryHandle | undefined> {
  return get(KEY);
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

async function openFolder(): Promise<FileSystemDirectoryHandle> {
  if (!('showDirectoryPicker' in window)) {
    throw new CloudError('unsupported');
  }
  const folder = await chosenFolder();
  if (!folder) {
    throw new CloudError('no-folder');
  }
  const access = await folder.queryPermission(ACCESS);
  if (access !== 'granted') {
    throw new CloudError(access === 'prompt' ? 'no-access' : 'folder-gone');
  }
  return folder;
}

async function openFile(name: string): Promise<File> {
  const folder = await openFolder();
  return (await folder.getFileHandle(name)).getFile();
}

async function describe(name: string): Promise<SnapshotInfo> {
  const { size, lastModified } = await openFile(name);
  return { name, size, savedAt: lastModified };
}

export const backupStore: BackupStore = {
  place: 'folder',

  async connect() {
    try {
      await set(KEY, await window.showDirectoryPicker(ACCESS));
      return true;
    } catch (error) {
      if (isNamed(error, 'AbortError')) {
        return false;
      }
      throw error;
    }
  },

  // A refusal is an answer too: the next attempt then asks for another folder.
  requestAccess: async () =>
    (await (await chosenFolder())?.requestPermission(ACCESS)) !== 'prompt',

  disconnect: () => del(KEY),

  folderName: async () => (await chosenFolder())?.name,

  async latest() {
    const names: string[] = [];
    try {
      for await (const name of (await openFolder()).keys()) {
        names.push(name);
      }
    } catch (error) {
      throw isNamed(error, 'NotFoundError')
        ? new CloudError('folder-gone')
        : error;
    }
    return listSnapshots(names, describe);
  },

  async write({ name, content }) {
    const blob = await writeBlob(content);
    const folder = await openFolder();
    const file = await folder.getFileHandle(name, { create: true });
    // The file stays empty until all is written: the browser fills a spare one, and swaps it in.
    const stream = await file.createWritable();
    try {
      await stream.write(blob);
      await stream.close();
    } catch (error) {
      await stream.abort();
      await folder.removeEntry(name);
      throw error;
    }
    return describe(name);
  },

  read: async (name, read) => read(blobSource(await openFile(name))),

  remove: async name => (await openFolder()).removeEntry(name),
};
