import type { Journal } from '@/services/journal/types';
import type { Storage } from '@/services/storage/types';
import { withUserMessage } from '@/utils/withUserMessage';
import type { AppActivity } from '@/types/device';
import type { SnapshotInfo } from '@/types/backup';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import { type RunnerNeeds, createRunner } from './runner';
import type { Backup } from './types';

export type { Obstacle } from './CloudError';
export type { BackupStatus } from './status';
export type { Backup, BackupPlace, BackupStore, Network } from './types';

interface Needs extends RunnerNeeds {
  storage: Pick<Storage, 'state' | 'onOpen' | 'deleteKeptFiles'>;
  journal: Journal;
  appActivity: AppActivity;
}

const blameCloud = withUserMessage(
  'Cloud unavailable. Check your connection and try again.',
);

export function createBackup(needs: Needs): Backup {
  const { backupStore, settings, journal, storage } = needs;
  const runner = createRunner(needs);

  async function connect(): Promise<void> {
    if (await backupStore.connect?.().catch(blameCloud)) {
      await runner.run();
    }
  }

  async function begin(): Promise<void> {
    await runner.run();
    // If signing in fails, the status still says that it is needed.
    if (runner.state.getState().obstacle === 'signed-out') {
      await Promise.allSettled([connect()]);
    }
  }

  async function turnOff(also: Partial<Settings> = {}): Promise<void> {
    await settings.update({ backupEnabled: false, ...also });
    runner.turnOff();
    await Promise.allSettled([backupStore.disconnect?.()]);
  }

  async function supersede(found: SnapshotInfo): Promise<void> {
    const { name, superseded } = (await settings.read()).backupClaim;
    const others = superseded.filter(other => other.name !== found.name);
    await settings.update({
      backupClaim: { name, superseded: [...others, found] },
    });
    runner.state.setState({ found: null });
    void runner.run();
  }

  async function resume(): Promise<void> {
    await runner.resume((await settings.read()).backupEnabled);
  }

  return {
    state: runner.state,
    place: backupStore.place,
    backUpNow: runner.run,
    finish: runner.runIfPending,
    connect,
    replace: supersede,

    start() {
      let resumed: Promise<unknown> = Promise.resolve();
      storage.state.subscribe(({ status }) => {
        if (status !== 'open') {
          runner.suspend();
        }
      });
      storage.onOpen(() => {
        resumed = Promise.allSettled([resume()]);
      });
      journal.subscribe(change => {
        if (change !== 'draft') {
          void resumed.then(runner.noteChange);
        }
      });
      needs.network.onOnline(runner.runIfPending);
      needs.appActivity.subscribe(presence => {
        if (presence === 'background') {
          runner.runIfPending();
        }
      });
    },

    async setEnabled(enabled) {
      if (!enabled) {
        return turnOff();
      }
      await settings.update({ backupEnabled: true });
      runner.turnOn();
      void begin();
    },

    async planRestore(found, onProgress) {
      const plan = await backupStore
        .read(found.name, file => needs.transfer.planRestore(file, onProgress))
        .catch(blameCloud);
      return {
        counts: plan.counts,
        async apply(onMergeProgress) {
          const counts = await plan.apply(onMergeProgress);
          // The entries are in. If this fails, the snapshot is only offered again.
          await Promise.allSettled([supersede(found)]);
          return counts;
        },
      };
    },

    async eraseJournal() {
      const { backupClaim, suggestBackup } = DEFAULT_SETTINGS;
      await turnOff({ backupClaim, suggestBackup });
      await journal.erase();
      await storage.deleteKeptFiles();
    },
  };
}
