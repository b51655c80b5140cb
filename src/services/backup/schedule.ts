import type { Journal } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { Storage } from '@/services/storage/types';
import type { AppActivity, SecureStore } from '@/types/device';
import { answerCopyOffer } from './copyOffer';
import type { Runner } from './runner';
import { createStatusStorage } from './storedStatus';
import type { Network } from './types';

const AFTER_CHANGE_MS = 30_000;

/** Long enough for Home to be drawn first. */
const AFTER_OPENING_MS = 750;

export interface ScheduleNeeds {
  appActivity: AppActivity;
  journal: Journal;
  network: Network;
  secureStore: SecureStore;
  settings: SettingsService;
  storage: Pick<Storage, 'state' | 'onOpen'>;
}

/** Decides when backups run, and carries their status from one launch to the next. */
export interface Schedule {
  start(): void;
  /** Turns the runner on if the settings say so, with the status that it last had. */
  resume(): Promise<void>;
  /** Runs an attempt in a moment. A change does not put it off. */
  runSoon(): void;
  /** Turns the runner off, and forgets its status. */
  end(): Promise<void>;
}

export function createSchedule(
  needs: ScheduleNeeds,
  runner: Runner,
  offerRestore: () => void,
): Schedule {
  const { appActivity, journal, network, settings, storage } = needs;
  const stored = createStatusStorage(needs.secureStore);

  function runSoon(): void {
    setTimeout(runner.run, AFTER_OPENING_MS);
  }

  async function resume(): Promise<void> {
    const { backupEnabled, backupClaim } = await settings.read();
    if (backupEnabled) {
      const { own, name } = backupClaim;
      const { pendingSince, lastBackupAt = null } = await stored.load();
      const isPending = own?.revision !== (await journal.revision());
      runner.send({
        type: 'turned-on',
        lastBackupAt: own?.backedUpAt ?? (name ? lastBackupAt : null),
        // The clock may have been set back.
        pendingSince: isPending
          ? Math.min(pendingSince ?? Infinity, Date.now())
          : null,
      });
    }
  }

  function end(): Promise<void> {
    runner.send({ type: 'turned-off' });
    return stored.save(runner.status.getState());
  }

  async function onJournalOpened(): Promise<void> {
    const { backupEnabled, suggestBackup } = await settings.read();
    if (backupEnabled) {
      await resume();
      runSoon();
    } else if ((await stored.load()).phase !== 'off') {
      // Backup was on for a journal that has gone.
      if (storage.state.getState().startedAfresh) {
        offerRestore();
      }
      await end();
    }
    if (!suggestBackup) {
      await answerCopyOffer(needs);
    }
  }

  function followJournal(): void {
    let opened: Promise<unknown> = Promise.resolve();
    storage.onOpen(() => {
      opened = Promise.allSettled([onJournalOpened()]);
    });
    storage.state.subscribe(({ status }) => {
      if (status !== 'open') {
        runner.send({ type: 'turned-off' });
      }
    });
    journal.subscribe(async change => {
      if (change !== 'draft') {
        await opened;
        runner.send({ type: 'changed' });
        runner.runIn(AFTER_CHANGE_MS);
      }
    });
  }

  function followDevice(): void {
    let wasAway = false;
    appActivity.subscribe(presence => {
      if (presence === 'background') {
        wasAway = true;
        void runner.runIfPending();
      } else if (presence === 'active' && wasAway) {
        wasAway = false;
        runSoon();
      }
    });
    network.onOnline(() => {
      const { name } = runner.status.getState().state;
      if (name === 'offline' || name === 'failed') {
        void runner.run();
      }
    });
  }

  return {
    resume,
    runSoon,
    end,
    start() {
      runner.status.subscribe(status => {
        // A journal that closes keeps its status for its return.
        if (status.state.name !== 'off') {
          void stored.save(status);
        }
      });
      followJournal();
      followDevice();
    },
  };
}
