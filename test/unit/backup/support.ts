import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createBackup } from '@/services/backup';
import { createJournal } from '@/services/journal';
import { createSettings } from '@/services/settings';
import { createStorage } from '@/services/storage';
import { createTransfer } from '@/services/transfer';
import { createTestAppActivity } from '../../adapters/appActivity';
import { createTestBackupStore } from '../../adapters/backupStore';
import { createTestDatabaseHost } from '../../adapters/databaseHost';
import { createTestFiles } from '../../adapters/files';
import { createTestNetwork } from '../../adapters/network';
import { createNoDiagnostics } from '../../adapters/noDiagnostics';
import { createTestSecureStore } from '../../adapters/secureStore';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'huefelt-backup-'));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-01T12:00Z') }));
afterEach(() => jest.clearAllTimers());
afterAll(() => fs.rmSync(root, { recursive: true }));

export const newFolder = () => fs.mkdtempSync(path.join(root, 'device-'));

/** Lets the time pass, and all the work that it starts. */
export const wait = (milliseconds = 0) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** A hook that holds its caller until `release`. */
export function gate() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  return Object.assign(() => released, { release });
}

export const refuse = () => Promise.reject(new Error('503'));

/** The notes in each of a cloud's files. */
export const notesIn = cloud =>
  [...cloud.files.values()].map(({ text }) =>
    JSON.parse(text)
      .entries.map(({ note }) => note)
      .sort(),
  );

/** Launches the app. What is not given is new. */
export async function launch({
  cloud = createTestBackupStore(),
  folder = newFolder(),
  secureStore = createTestSecureStore(),
} = {}) {
  const databaseHost = createTestDatabaseHost(folder);
  const storage = createStorage({ databaseHost });
  const parts = {
    storage,
    secureStore,
    backupStore: cloud,
    journal: createJournal(storage),
    settings: createSettings(storage),
    files: createTestFiles(),
    network: createTestNetwork(),
    appActivity: createTestAppActivity(),
    diagnostics: createNoDiagnostics(),
  };
  const backup = createBackup({ ...parts, transfer: createTransfer(parts) });
  backup.start();
  await storage.start();
  await wait();

  return {
    ...parts,
    cloud,
    folder,
    databaseHost,
    backup,
    status: backup.state.getState,
    async turn(enabled) {
      await backup.setEnabled(enabled);
      await wait();
    },
    async log(note) {
      const entry = await parts.journal.saveEntry(inputOf(note));
      await wait();
      return entry;
    },
    async restore() {
      await (await backup.planRestore(backup.state.getState().found)).apply();
      await wait();
    },
    /** Kills the app, with whatever it was waiting for, and launches it again. */
    relaunch() {
      jest.clearAllTimers();
      return launch({ cloud, folder, secureStore });
    },
  };
}

export const inputOf = note => ({
  id: randomUUID(),
  emotionId: 'calm',
  occurredAt: '2026-03-01T20:00:00.000-08:00',
  note,
  tagIds: [],
  newTagNames: [],
});

/** An app with backup on, and one entry, "first", in its snapshot. */
export async function backedUp() {
  const app = await launch();
  await app.log('first');
  await app.turn(true);
  return app;
}
