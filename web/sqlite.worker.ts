import { expose } from 'comlink';
import type { SqliteCalls } from '@/services/platform/sqliteWorker.web';
import type { FileDriver } from '@/services/storage';
import { openDriver } from './sqlite/driver';
import { claimFolder, type Folder } from './sqlite/folder';

let folder: Folder;
let driver: FileDriver;

const poolPath = (name: string): string => `/${name}`;

let onWait: () => void;
const waiting = new Promise<void>(resolve => (onWait = resolve));
const claiming = claimFolder(() => onWait());
// A failure is reported when the page asks, which may be later.
claiming.catch(() => {});

const calls: SqliteCalls = {
  waiting: () => waiting,

  async claimed() {
    const claimed = await claiming;
    if (claimed) {
      folder = claimed;
    }
    return claimed !== null;
  },

  async list() {
    const names = folder.pool.getFileNames().map(path => path.slice(1));
    for await (const name of folder.marks.keys()) {
      names.push(name);
    }
    return names;
  },

  async mark(name) {
    await folder.marks.getFileHandle(name, { create: true });
  },

  async remove(name) {
    if (!folder.pool.unlink(poolPath(name))) {
      await folder.marks.removeEntry(name);
    }
  },

  read: async name =>
    new Blob([(await folder.pool.exportFile(poolPath(name))) as BlobPart]),

  async open(name) {
    driver = await openDriver(folder.pool, poolPath(name));
  },
  execute: (statement, params) => driver.execute(statement, params),
  size: () => driver.size(),
  close: () => driver.close(),
};

expose(calls);
