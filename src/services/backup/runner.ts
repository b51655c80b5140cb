import { type StoreApi, createStore } from 'zustand/vanilla';
import type { Diagnostics } from '@/services/diagnostics/types';
import type { SecureStore } from '@/types/device';
import { type AttemptNeeds, type Turn, attempt } from './attempt';
import { type BackupStatus, OFF, statusKeeper } from './status';

const DEBOUNCE = 30_000;

export interface RunnerNeeds extends AttemptNeeds {
  secureStore: SecureStore;
  diagnostics: Diagnostics;
}

/** Decides when backups run, one at a time, and keeps their status. */
export interface Runner {
  state: StoreApi<BackupStatus>;
  /** Takes up the status that the last launch left. */
  resume(enabled: boolean): Promise<void>;
  turnOn(): void;
  /** Takes effect at once. An attempt that is still reading the journal writes nothing. */
  turnOff(): void;
  /** Stops for a journal that has closed, and leaves the stored status for its return. */
  suspend(): void;
  noteChange(): void;
  run(): Promise<void>;
  /** Resolves once no backup is under way or queued. */
  runIfPending(): Promise<void>;
}

export function createRunner(needs: RunnerNeeds): Runner {
  const state = createStore<BackupStatus>(() => OFF);
  const status = state.getState;
  const keeper = statusKeeper(needs.secureStore);

  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve();
  let isQueued = false;
  let changeCount = 0;
  let stopCount = 0;
  /** `changeCount` when the attempt now under way began. */
  let covering: number | null = null;

  function update(changes: Partial<BackupStatus>): Promise<void> {
    state.setState(changes);
    return keeper.save(status());
  }

  function suspend(): void {
    stopCount++;
    clearTimeout(timer);
    state.setState({ ...OFF, deviceFile: status().deviceFile });
  }

  async function runOnce(): Promise<void> {
    const stopsBefore = stopCount;
    const isCalledOff = (): boolean => stopCount !== stopsBefore;
    const turn: Turn = {
      status,
      update: async changes => (isCalledOff() ? undefined : update(changes)),
      stopIfCalledOff() {
        if (isCalledOff()) {
          throw new Error('The backup was called off');
        }
      },
    };

    clearTimeout(timer);
    covering = changeCount;
    state.setState({ pending: true });
    const { outcome, found, obstacle } = await attempt(needs, turn);
    const isBehind = changeCount !== covering;
    covering = null;

    if (!isCalledOff()) {
      needs.diagnostics.record({ name: 'backup_run', outcome });
      await update({
        phase: outcome === 'failed' ? 'failed' : 'idle',
        lastBackupAt: outcome === 'done' ? Date.now() : status().lastBackupAt,
        pending: outcome !== 'done' || isBehind,
        offline: outcome === 'offline',
        obstacle: obstacle ?? null,
        found: found ?? null,
      });
    }
  }

  function run(): Promise<void> {
    if (!isQueued) {
      isQueued = true;
      latestRun = latestRun.then(() => {
        isQueued = false;
        return status().phase === 'off' ? undefined : runOnce();
      });
    }
    return latestRun;
  }

  function noteChange(): void {
    if (status().phase !== 'off') {
      changeCount++;
      void update({ pending: true });
      clearTimeout(timer);
      timer = setTimeout(run, DEBOUNCE);
    }
  }

  return {
    state,
    suspend,
    noteChange,
    run,

    async resume(enabled) {
      const kept = await keeper.load();
      if (!enabled) {
        state.setState({ deviceFile: kept.deviceFile });
        return;
      }
      state.setState({
        ...kept,
        phase: kept.phase === 'failed' ? 'failed' : 'idle',
        offline: false,
      });
      // A status that says otherwise than the database has been lost.
      if (kept.pending || kept.phase === 'off') {
        noteChange();
      }
    },

    turnOn() {
      if (status().phase === 'off') {
        void update({ phase: 'idle', pending: true });
      }
    },

    turnOff() {
      suspend();
      void keeper.save(status());
    },

    runIfPending: () =>
      status().pending && covering !== changeCount ? run() : latestRun,
  };
}
