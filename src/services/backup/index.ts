import { createStore } from 'zustand/vanilla';
import type { SnapshotInfo } from '@/types/backup';
import type { AttemptNeeds } from './attempt';
import { createUpdateClaim, isSameFile, withSuperseded } from './claim';
import { answerCopyOffer } from './copyOffer';
import { withCloudMessage } from './errors';
import { type RestorerNeeds, createRestorer } from './restore';
import { createRunner } from './runner';
import { type ScheduleNeeds, createSchedule } from './schedule';
import type { Backup } from './types';

export type { JournalFault, Obstacle } from './errors';
export type { BackupState, BackupStatus } from './status';
export type { Backup, BackupPlace, BackupStore, Network } from './types';

type Needs = Omit<AttemptNeeds, 'updateClaim'> & RestorerNeeds & ScheduleNeeds;

export function createBackup(needs: Needs): Backup {
  const { backupStore, journal, settings } = needs;
  const updateClaim = createUpdateClaim(settings);
  const runner = createRunner({ ...needs, updateClaim });
  const restorer = createRestorer(needs, snapshot => supersede([snapshot]));
  const schedule = createSchedule(needs, runner, () =>
    restorer.isRestoreOffered.setState(true),
  );
  const folderName = createStore<string | undefined>(() => undefined);

  async function readFolderName(): Promise<void> {
    folderName.setState(await backupStore.folderName?.());
  }

  async function turnOn(): Promise<void> {
    if (runner.status.getState().state.name === 'off') {
      await settings.update({ backupEnabled: true });
      await schedule.resume();
    }
  }

  /** Gives up the sign-in or the folder. Backup is off whether or not that works. */
  async function disconnect(): Promise<void> {
    folderName.setState(undefined);
    await Promise.allSettled([schedule.end(), backupStore.disconnect?.()]);
  }

  /** Waits for the user to answer the store's question, and goes on if they agreed. */
  async function backUpAfter(asking?: Promise<boolean>): Promise<void> {
    if (await asking?.catch(withCloudMessage)) {
      await readFolderName();
      void runner.run();
    }
  }

  async function supersede(snapshots: SnapshotInfo[]): Promise<void> {
    await updateClaim(claim => withSuperseded(claim, snapshots));
    await turnOn();
    runner.send({ type: 'decided' });
    void runner.run();
  }

  return {
    ...restorer,
    status: runner.status,
    place: backupStore.place,
    folderName,
    finish: runner.runIfPending,
    connect: () => backUpAfter(backupStore.connect?.()),
    requestAccess: () => backUpAfter(backupStore.requestAccess?.()),
    replace: supersede,
    dismissCopyOffer: () => answerCopyOffer(needs),

    start() {
      schedule.start();
      runner.status.subscribe((_, before) => {
        if (before.state.name === 'off') {
          void Promise.allSettled([readFolderName()]);
        }
      });
      journal.subscribe(change => {
        if (change === 'erased') {
          void disconnect();
        }
      });
    },

    async setEnabled(enabled) {
      if (enabled) {
        await turnOn();
        // If asking fails, the attempt says what is still needed.
        await Promise.allSettled([
          backupStore.connect?.().then(readFolderName),
        ]);
        void runner.run();
      } else {
        const { lastBackupAt } = runner.status.getState();
        // Whoever turns a working backup off knows that there is one to be had.
        if (lastBackupAt !== null) {
          await answerCopyOffer(needs);
        }
        await settings.update({ backupEnabled: false });
        await disconnect();
      }
    },

    backUpNow() {
      runner.send({ type: 'changed' });
      return runner.run();
    },

    countMissingFrom: async own =>
      own
        ? journal.countChangedSince(own.revision)
        : (await journal.overview()).entryCount,

    isLost: async snapshot =>
      !(await backupStore.latest()).some(file => isSameFile(file, snapshot)),

    async whilePaused(task) {
      runner.send({ type: 'turned-off' });
      try {
        await task();
      } finally {
        await Promise.allSettled([schedule.resume().then(schedule.runSoon)]);
      }
    },
  };
}
