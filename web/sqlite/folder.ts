import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { engine } from './engine';

export interface Folder {
  /** The database files. */
  pool: SAHPoolUtil;
  marks: FileSystemDirectoryHandle;
}

const LOCK = 'huefelt-journal';

// After a reload the last page takes a moment to let go of the lock, and
// another to let go of its files.
const RELOAD_GRACE = 400;
const RETRY_EVERY = 50;
const RETRIES = 100;

const POOL_OPTIONS = {
  directory: 'huefelt-journal',
  initialCapacity: 2,
  // Without this, a failure to open the files deletes them all.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

/** Holds the lock until the tab closes. False if told not to wait and another has it. */
function holdLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

async function takeLock(onWait: () => void): Promise<void> {
  if (!(await holdLock({ ifAvailable: true }))) {
    const timer = setTimeout(onWait, RELOAD_GRACE);
    await holdLock({});
    clearTimeout(timer);
  }
}

async function openPool(retries: number): Promise<SAHPoolUtil> {
  try {
    return await (await engine).installOpfsSAHPoolVfs(POOL_OPTIONS);
  } catch (error) {
    const isStillHeld =
      error instanceof DOMException &&
      ['NoModificationAllowedError', 'InvalidStateError'].includes(error.name);
    if (!isStillHeld || retries === 0) {
      throw error;
    }
    await pause(RETRY_EVERY);
    return openPool(retries - 1);
  }
}

/** Null where the browser gives this site no private file system. */
async function privateRoot(): Promise<FileSystemDirectoryHandle | null> {
  try {
    return await navigator.storage.getDirectory();
  } catch {
    return null;
  }
}

/** Waits until no other tab has the journal's files, then opens them. */
export async function claimFolder(onWait: () => void): Promise<Folder | null> {
  const root = await privateRoot();
  if (!root) {
    return null;
  }
  await takeLock(onWait);
  const [pool, marks] = await Promise.all([
    openPool(RETRIES),
    root.getDirectoryHandle('huefelt-marks', { create: true }),
  ]);
  return { pool, marks };
}
