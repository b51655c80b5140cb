import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createBackup } from '@/services/backup';
import { createErase } from '@/services/erase';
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

export const DAY = 24 * 60 * 60 * 1000;

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'huefelt-backup-'));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-01T12:00Z') }));
afterEach(() => jest.clearAllTimers());
afterAll(() => fs.rmSync(root, { recursive: true }));

const newFolder = () => fs.mkdtempSync(path.join(root, 'device-'));

/** Lets the time pass, and all the work that it starts. */
export const wait = (milliseconds = 0) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** Lets the clock run for work that pauses to let the screen draw. */
export async function finished(promise) {
  let isOver = false;
  Promise.allSettled([promise]).then(() => (isOver = true));
  await wait();
  while (!isOver) {
    await wait(1);
  }
  return promise;
}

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

export const inputOf = (note, id = randomUUID()) => ({
  id,
  emotionId: 'calm',
  occurredAt: '2026-03-01T20:00:00.000-08:00',
  note,
  tagIds: [],
  newTagNames: [],
});

/** One run of the app. Once it has died, no call that it makes to the outside begins or ends. */
function createProcess() {
  const drivers = new Set();
  let stepsLeft = Infinity;
  const step = () => (stepsLeft-- > 0 ? undefined : new Promise(() => {}));
  const mortal = (adapter, methods) =>
    new Proxy(adapter, {
      get: (_, key) =>
        methods.includes(key)
          ? async (...args) => {
              await step();
              const result = await adapter[key](...args);
              await step();
              return result;
            }
          : adapter[key],
    });

  return {
    mortal,
    mortalHost: host => ({
      ...host,
      async open(name) {
        const driver = await host.open(name);
        drivers.add(driver);
        return mortal(driver, ['execute']);
      },
    }),
    dieAfter: steps => (stepsLeft = steps),
    kill() {
      stepsLeft = 0;
      drivers.forEach(driver => driver.close());
    },
  };
}

/** Launches the app, up to its first screen. What is not given is new. */
export async function launch({
  cloud = createTestBackupStore(),
  folder = newFolder(),
  secureStore = createTestSecureStore(),
  network = createTestNetwork(),
} = {}) {
  const { mortal, mortalHost, dieAfter, kill } = createProcess();
  const databaseHost = createTestDatabaseHost(folder);
  const storage = createStorage({
    databaseHost: mortal(mortalHost(databaseHost), ['open', 'mark', 'remove']),
  });
  const parts = {
    storage,
    network,
    secureStore: mortal(secureStore, ['set']),
    backupStore: mortal(cloud, ['latest', 'write', 'remove']),
    journal: createJournal(storage),
    settings: createSettings(storage),
    files: createTestFiles(),
    appActivity: createTestAppActivity(),
    diagnostics: createNoDiagnostics(),
  };
  const transfer = createTransfer(parts);
  const backup = createBackup({ ...parts, transfer });
  const state = () => backup.status.getState().state;
  const importStep = () => transfer.importFlow.state.getState().step;
  backup.start();
  await finished(storage.start());

  return {
    ...parts,
    cloud,
    folder,
    secureStore,
    databaseHost,
    transfer,
    backup,
    state,
    importStep,
    dieAfter,
    kill,
    erase: createErase({ ...parts, backup }),
    status: backup.status.getState,
    async turn(enabled) {
      await backup.setEnabled(enabled);
      await wait();
    },
    async log(note, id?) {
      const { entry } = await parts.journal.save(inputOf(note, id));
      await wait();
      return entry;
    },
    async restore(snapshot = state().snapshots[0]) {
      await finished(backup.restore(snapshot));
      await finished(importStep().confirm());
    },
    /** Kills the app, with whatever it was doing, and launches it again. */
    relaunch() {
      kill();
      return launch({ cloud, folder, secureStore, network });
    },
    /** All that the device holds, for a launch on another. */
    copy() {
      const copy = newFolder();
      fs.cpSync(folder, copy, { recursive: true });
      return {
        cloud: createTestBackupStore(cloud.files),
        folder: copy,
        secureStore: createTestSecureStore(
          Object.fromEntries(secureStore.values),
        ),
      };
    },
  };
}

/** An app with backup on, and one entry, "first", in its snapshot. */
export async function backedUp() {
  const app = await launch();
  await app.log('first');
  await app.turn(true);
  return app;
}
