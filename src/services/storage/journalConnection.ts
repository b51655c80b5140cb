import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { Connection } from '@/services/db/database';
import type { Driver } from '@/services/db/driver';
import { toStorageError } from '@/services/db/failures';
import type { ErasableDatabase } from '@/services/db/types';
import { settingsRepo } from '@/services/repos/SettingsRepo';
import type { Settings } from '@/types/settings';
import { StorageError, type StorageCode } from '@/utils/errors';
import {
  earlierIn,
  filesOf,
  isDatabase,
  isEraseUnfinished,
  latestIn,
  removeEarlierJournals,
  type JournalFiles,
} from './journalFiles';
import { openJournal } from './openJournal';
import type { DatabaseHost, StorageState } from './types';
import { watchDamage } from './watchDamage';

/** The connection to whichever file holds the journal. It keeps `state` up to date. */
interface JournalConnection {
  db: ErasableDatabase;
  /** Opens the latest file, or with `afresh` a new one after it. */
  open(afresh: boolean): Promise<void>;
  closeAsDamaged(): void;
}

export function createJournalConnection(
  host: DatabaseHost,
  state: StoreApi<StorageState>,
  onFailure: (code: StorageCode) => void,
): JournalConnection {
  /** Held while the journal's files are opened, marked, closed or erased. */
  const filesLock = new Mutex();
  let connection: Connection | null = null;
  let isErasing = false;
  /** The settings of an erased journal, until the file that follows it has them. */
  let carriedSettings: Partial<Settings> | null = null;

  /** Does something to a damaged file before it is next opened, if it can be done. */
  function tidyUp(task: () => Promise<void>): void {
    filesLock.runExclusive(task).catch(() => {});
  }

  function closeAsDamaged(): void {
    if (connection) {
      tidyUp(connection.close);
      connection = null;
      state.setState({ status: 'damaged' });
    }
  }

  function reportUnreadable(): void {
    if (state.getState().damageNotice === 'none') {
      state.setState({ damageNotice: 'shown' });
      onFailure('corrupt');
    }
  }

  function connect(driver: Driver, files: JournalFiles): Connection {
    const watched = watchDamage(driver, {
      onFailure(code) {
        if (code === 'corrupt') {
          tidyUp(() => host.mark(files.suspect));
        }
        onFailure(code);
      },
      onCorruptRead: () => connection === watched && closeAsDamaged(),
      onUnreadable: reportUnreadable,
    });
    return watched;
  }

  async function tryToOpen(afresh: boolean): Promise<Partial<StorageState>> {
    if (!(await host.claim(() => state.setState({ status: 'elsewhere' })))) {
      return { status: 'refused' };
    }
    // Not awaited: a browser may put the question to the user.
    void host.requestPersistence?.(isGranted =>
      state.setState({ mayBeDeleted: !isGranted }),
    );
    const present = await host.list();
    const wasErased = carriedSettings !== null || isEraseUnfinished(present);
    const isNewFile = afresh || wasErased;
    const files = filesOf(latestIn(present).number + (isNewFile ? 1 : 0));
    const opened = await openJournal(host, files, {
      present,
      settings: carriedSettings ?? {},
      onUpgrade: upgrade => state.setState({ status: 'opening', upgrade }),
    });
    if (typeof opened === 'string') {
      return { status: opened };
    }
    if (wasErased) {
      carriedSettings = null;
      // Only empty files are left of the erased journal, and they do no harm.
      await removeEarlierJournals(host).catch(() => {});
    }
    connection = connect(opened, files);
    const names = isNewFile ? await host.list() : present;
    return {
      status: 'open',
      upgrade: null,
      damageNotice: 'none',
      startedAfresh: afresh,
      isNewInstall: files.number === 1 && !present.includes(files.ready),
      keptFiles: earlierIn(names).filter(isDatabase),
    };
  }

  function failedWith(cause: unknown): Partial<StorageState> {
    const error = toStorageError(cause);
    onFailure(error.code);
    return { status: error.code === 'corrupt' ? 'damaged' : 'failed', error };
  }

  async function open(afresh: boolean): Promise<void> {
    const outcome = await tryToOpen(afresh).catch(failedWith);
    isErasing = false;
    state.setState(outcome);
  }

  /** Deletes the files themselves. Deleting their rows would need room for a copy of them, and give none back. */
  async function erase(settingChanges: Partial<Settings>): Promise<void> {
    const erased = connection;
    if (!erased) {
      throw new StorageError('closed');
    }
    connection = null;
    isErasing = true;
    try {
      const settings = await settingsRepo(erased)
        .stored()
        .finally(erased.close);
      await removeEarlierJournals(host);
      const files = latestIn(await host.list());
      // A full disk may refuse even an empty file.
      await host.mark(files.erasing).catch(() => {});
      await host.remove(files.database);
      carriedSettings = { ...settings, ...settingChanges };
    } finally {
      await open(false);
    }
  }

  async function whenOpen<Result>(
    call: (db: Connection) => Promise<Result>,
  ): Promise<Result> {
    while (isErasing || state.getState().status === 'opening') {
      await new Promise<void>(resolve => {
        const stop = state.subscribe(() => resolve(stop()));
      });
    }
    if (!connection) {
      throw new StorageError('closed');
    }
    return call(connection);
  }

  return {
    db: {
      all: (statement, params) => whenOpen(db => db.all(statement, params)),
      run: (statement, params) => whenOpen(db => db.run(statement, params)),
      transaction: work => whenOpen(db => db.transaction(work)),
      erase: changes => filesLock.runExclusive(() => erase(changes)),
      reportUnreadable,
    },
    open: afresh => filesLock.runExclusive(() => open(afresh)),
    closeAsDamaged,
  };
}
