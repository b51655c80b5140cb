import { Mutex } from 'async-mutex';
import type { SecureStore } from '@/types/device';
import type { BackupState, BackupStatus } from './status';

const KEY = 'backup';

type Phase = 'off' | 'idle' | 'running' | 'failed';

/** The part of the status that outlasts a launch, and a damaged database. */
export interface StoredStatus extends Partial<
  Pick<BackupStatus, 'lastBackupAt' | 'pendingSince'>
> {
  phase: Phase;
}

const PHASES: Partial<Record<BackupState['name'], Phase>> = {
  off: 'off',
  running: 'running',
  failed: 'failed',
  stopped: 'failed',
};

export interface StatusStorage {
  load(): Promise<StoredStatus>;
  save(status: BackupStatus): Promise<void>;
}

/**
 * Keeps the status in encrypted storage. Neither call rejects: what a backup
 * depends on is in the database.
 */
export function createStatusStorage(secureStore: SecureStore): StatusStorage {
  const inOrder = new Mutex();
  return {
    load: () =>
      inOrder
        .runExclusive(() => secureStore.get(KEY))
        .then(text => ({ phase: 'off', ...JSON.parse(text ?? '{}') }))
        .catch(() => ({ phase: 'off' })),

    async save({ state, lastBackupAt, pendingSince }) {
      const phase = PHASES[state.name] ?? 'idle';
      const text = JSON.stringify({ phase, lastBackupAt, pendingSince });
      await Promise.allSettled([
        inOrder.runExclusive(() => secureStore.set(KEY, text)),
      ]);
    },
  };
}
