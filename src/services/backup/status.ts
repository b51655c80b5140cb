import type { SnapshotInfo } from '@/types/backup';
import type { JournalFault, Obstacle } from './errors';

/** The states in which an attempt ends without a backup. */
export type BackupProblem =
  | { name: 'offline' }
  /** Other journals' snapshots. Nothing is written until the user decides about them. */
  | { name: 'found'; snapshots: SnapshotInfo[] }
  | { name: 'failed'; obstacle: Obstacle }
  | { name: 'stopped'; fault: JournalFault };

export type BackupState =
  | { name: 'off' }
  /** Looking whether the journal's snapshot is still in the cloud. */
  | { name: 'checking' }
  /** A change waits for the next attempt. */
  | { name: 'waiting' }
  | { name: 'running' }
  | { name: 'up-to-date' }
  | BackupProblem;

export interface BackupStatus {
  state: BackupState;
  lastBackupAt: number | null;
  /** When the oldest change that is in no backup was made. */
  pendingSince: number | null;
  /** When the first change since the latest attempt began was made. */
  changedSinceAttempt: number | null;
}

export type BackupEvent =
  | ({ type: 'turned-on' } & Pick<
      BackupStatus,
      'lastBackupAt' | 'pendingSince'
    >)
  | { type: 'turned-off' }
  | { type: 'changed' }
  /** The user restored what was found, or agreed to replace it. */
  | { type: 'decided' }
  | { type: 'attempt-began' }
  /** The journal's snapshot has gone from the cloud, or has changed. */
  | { type: 'snapshot-lost' }
  | { type: 'writing-began' }
  | { type: 'succeeded'; backedUpAt: number }
  | { type: 'gave-up'; problem: BackupProblem };

export const OFF: BackupStatus = {
  state: { name: 'off' },
  lastBackupAt: null,
  pendingSince: null,
  changedSinceAttempt: null,
};

/** Backup's state machine: the status that follows an event. */
export function nextStatus(
  status: BackupStatus,
  event: BackupEvent,
  now: number,
): BackupStatus {
  const { state, pendingSince, changedSinceAttempt } = status;
  if (state.name === 'off' && event.type !== 'turned-on') {
    return status;
  }

  switch (event.type) {
    case 'turned-on':
      return {
        state: { name: event.pendingSince === null ? 'checking' : 'waiting' },
        lastBackupAt: event.lastBackupAt,
        pendingSince: event.pendingSince,
        changedSinceAttempt: null,
      };
    case 'turned-off':
      return OFF;
    case 'changed':
      return {
        ...status,
        state: state.name === 'up-to-date' ? { name: 'waiting' } : state,
        pendingSince: pendingSince ?? now,
        changedSinceAttempt: changedSinceAttempt ?? now,
      };
    case 'decided':
      return state.name === 'found'
        ? { ...status, state: { name: 'waiting' } }
        : status;
    case 'attempt-began': {
      const name = pendingSince === null ? 'checking' : 'running';
      return {
        ...status,
        // What was found stays on offer while the cloud is asked again.
        state: state.name === 'found' ? state : { name },
        changedSinceAttempt: null,
      };
    }
    case 'snapshot-lost':
      return {
        ...status,
        lastBackupAt: null,
        pendingSince: pendingSince ?? now,
      };
    case 'writing-began':
      return { ...status, state: { name: 'running' } };
    case 'succeeded':
      return {
        ...status,
        state: {
          name: changedSinceAttempt === null ? 'up-to-date' : 'waiting',
        },
        lastBackupAt: event.backedUpAt,
        pendingSince: changedSinceAttempt,
      };
    case 'gave-up':
      return { ...status, state: event.problem };
  }
}

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Whether the user should be told outside Settings: at once if only they can
 * get backups going again, and otherwise when a change has waited for a day.
 * With `mayCatchUp`, an attempt that has not failed yet is given its chance.
 */
export function needsAttention(
  { state: { name }, pendingSince }: BackupStatus,
  now: number,
  mayCatchUp: boolean,
): boolean {
  if (name === 'found' || name === 'stopped') {
    return true;
  }
  const isOverdue = pendingSince !== null && now - pendingSince >= DAY_MS;
  return isOverdue && (!mayCatchUp || name === 'failed' || name === 'offline');
}
