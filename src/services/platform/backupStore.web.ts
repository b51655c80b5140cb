/// <reference types="wicg-file-system-access" />
import { del, get, set } from 'idb-keyval';
import { CloudError } from '@/services/backup/CloudError';
import { snapshotsIn } from '@/services/backup/snapshotsIn';
import type { BackupStore } from '@/services/backup/types';
import { blobSource } from './blobSource';

const KEY = 'backup-folder';
const ACCESS = { mode: 'readwrite' } as const;

function remembered(): Promise<FileSystemDirectoryHandle | undefined> {
  return get(KEY);
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

async function openFolder(): Promise<FileSystemDirectoryHandle> {
  if (!('showDirectoryPicker' in window)) {
    throw new CloudError('unsupported');
  }
  const folder = await remembered();
  const access = await folder?.queryPermission(ACCESS);
  if (!folder || access !== 'granted') {
    throw new CloudError(access === 'prompt' ? 'no-access' : 'no-folder');
  }
  return folder;
}

async function openFile(name: string): Promise<File> {
  const folder = await openFolder();
  return (await folder.getFileHandle(name)).getFile();
}

export const backupStore: BackupStore = {
  place: 'folder',

  async connect() {
    const folder = await remembered();
    if (folder && (await folder.queryPermission(ACCESS)) === 'prompt') {
      // A refusal is an answer too: the next try then asks for another folder.
      return (await folder.requestPermission(ACCESS)) !== 'prompt';
    }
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

  disconnect: () => del(KEY),

  ...snapshotsIn({
    async names() {
      const names: string[] = [];
      try {
        for await (const name of (await openFolder()).keys()) {
          names.push(name);
        }
      } catch (error) {
        // The folder has been moved or deleted.
        throw isNamed(error, 'NotFoundError')
          ? new CloudError('no-folder')
          : error;
      }
      return names;
    },

    async stat(name) {
      const { size, lastModified } = await openFile(name);
      return { size, savedAt: lastModified };
    },

    async put(name, content) {
      const folder = await openFolder();
      const file = await folder.getFileHandle(name, { create: true });
      // The browser writes to a spare file, and swaps it in on `close`.
      const stream = await file.createWritable();
      try {
        await content(text => stream.write(text));
      } catch (error) {
        await stream.abort();
        throw error;
      }
      await stream.close();
    },

    read: async (name, read) => read(blobSource(await openFile(name))),

    remove: async name => (await openFolder()).removeEntry(name),
  }),
};
