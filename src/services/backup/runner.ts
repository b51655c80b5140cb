import { Mutex } from 'async-mutex';
import { type StoreApi, createStore } from 'zustand/vanilla';
import type { AttemptNeeds } from './attempt';
import { type BackupEvent, type BackupStatus, OFF, nextStatus } from './status';

/** Feeds the state machine, and runs its attempts one at a time. */
export interface Runner {
  status: StoreApi<BackupStatus>;
  send(event: BackupEvent): void;
  /** Runs an attempt after any that is under way. Calls made meanwhile share it. */
  run(): Promise<void>;
  /** Takes the place of the last call's wait. */
  runIn(milliseconds: number): void;
  /** Resolves once an attempt has been made at every pending change. */
  runIfPending(): Promise<void>;
}

export function createRunner(needs: AttemptNeeds): Runner {
  const status = createStore<BackupStatus>(() => OFF);
  const oneAtATime = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queued: Promise<void> | undefined;
  let current: AbortController | undefined;

  const isOff = (): boolean => status.getState().state.name === 'off';

  function send(event: BackupEvent): void {
    if (event.type === 'turned-off') {
      clearTimeout(timer);
      current?.abort();
    }
    status.setState(before => nextStatus(before, event, Date.now()));
  }

  async function attempt(): Promise<void> {
    queued = undefined;
    clearTimeout(timer);
    if (isOff()) {
      return;
    }
    current = new AbortController();
    const { signal } = current;
    const report = (event: BackupEvent): void =>
      signal.aborted ? undefined : send(event);
    await import('./attempt').then(
      ({ attemptBackup }) =>
        attemptBackup(needs, { status: status.getState, send: report, signal }),
      // A browser fetches this code when it is first needed.
      () => report({ type: 'gave-up', problem: { name: 'offline' } }),
    );
  }

  function run(): Promise<void> {
    return (queued ??= oneAtATime.runExclusive(attempt));
  }

  return {
    status,
    send,
    run,

    runIn(milliseconds) {
      clearTimeout(timer);
      if (!isOff()) {
        timer = setTimeout(run, milliseconds);
      }
    },

    runIfPending() {
      const { state, pendingSince, changedSinceAttempt } = status.getState();
      const waitingSince =
        state.name === 'running' ? changedSinceAttempt : pendingSince;
      return waitingSince === null ? oneAtATime.waitForUnlock() : run();
    },
  };
}
