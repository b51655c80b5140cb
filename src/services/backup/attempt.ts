import type { Diagnostics } from '@/services/diagnostics/types';
import type { Journal } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { BackupClaim, OwnSnapshot, SnapshotInfo } from '@/types/backup';
import type { TextWriter } from '@/types/files';
import { throwIfCancelled } from '@/utils/cancel';
import { StorageError, type StorageCode } from '@/utils/errors';
import {
  isSameFile,
  supersededAmong,
  unclaimedAmong,
  versionOneFileAmong,
  withOwn,
  withSuperseded,
  type UpdateClaim,
} from './claim';
import {
  CloudError,
  SnapshotError,
  obstacleOf,
  type JournalFault,
} from './errors';
import { newSnapshotName } from './snapshotFiles';
import type { BackupEvent, BackupProblem, BackupStatus } from './status';
import type { BackupStore, Network } from './types';
import { writeSnapshot } from './writeSnapshot';

export interface AttemptNeeds {
  backupStore: BackupStore;
  diagnostics: Diagnostics;
  journal: Journal;
  network: Network;
  settings: SettingsService;
  updateClaim: UpdateClaim;
}

export interface BackupAttempt {
  status(): BackupStatus;
  send(event: BackupEvent): void;
  /** Aborted once backup is turned off, or its journal has gone. */
  signal: AbortSignal;
}

const FAULTS: Partial<Record<StorageCode, JournalFault>> = {
  corrupt: 'damaged',
  full: 'disk-full',
};

const OUTCOMES = {
  offline: 'offline',
  found: 'conflict',
  failed: 'failed',
  stopped: 'failed',
} as const;

function problemOf(error: unknown): BackupProblem {
  if (error instanceof SnapshotError) {
    return { name: 'stopped', fault: error.fault };
  }
  return error instanceof StorageError
    ? { name: 'stopped', fault: FAULTS[error.code] ?? 'unreadable' }
    : { name: 'failed', obstacle: obstacleOf(error) };
}

/**
 * Looks at the cloud, and writes a snapshot unless the journal's own is there
 * and up to date. It never rejects: it sends how it went.
 */
export async function attemptBackup(
  needs: AttemptNeeds,
  { status, send, signal }: BackupAttempt,
): Promise<void> {
  const { backupStore, diagnostics, journal, settings, updateClaim } = needs;

  /** The claim, brought in line with what the cloud holds. */
  async function checkClaim(listed: SnapshotInfo[]): Promise<BackupClaim> {
    const claim = (await settings.read()).backupClaim;
    const { own } = claim;
    if (own && !listed.some(file => isSameFile(file, own))) {
      send({ type: 'snapshot-lost' });
      return updateClaim(withOwn, signal);
    }
    const inherited = versionOneFileAmong(listed, claim, status().lastBackupAt);
    return inherited
      ? updateClaim(now => withSuperseded(withOwn(now), [inherited]), signal)
      : claim;
  }

  async function write(revision: number): Promise<OwnSnapshot> {
    send({ type: 'writing-began' });
    const name = newSnapshotName();
    let size = 0;
    const content: TextWriter = async append => {
      size = await writeSnapshot(journal, append, signal);
      // Claimed before the file exists, so that a kill cannot make a stranger of it.
      await updateClaim(claim => withSuperseded(claim, [{ name }]), signal);
    };
    const file = await backupStore.write({ name, content }, signal);
    if (file.size !== size) {
      throw new CloudError('other');
    }
    const own = { ...file, revision, backedUpAt: Date.now() };
    await updateClaim(claim => withOwn(claim, own), signal);
    diagnostics.record({ name: 'backup_run', outcome: 'done' });
    return own;
  }

  async function removeSuperseded(
    listed: SnapshotInfo[],
    claim: BackupClaim,
  ): Promise<void> {
    for (const { name } of supersededAmong(listed, claim)) {
      throwIfCancelled(signal);
      await backupStore.remove(name);
    }
  }

  async function backUp(): Promise<BackupProblem | undefined> {
    if (!(await needs.network.isOnline())) {
      return { name: 'offline' };
    }
    throwIfCancelled(signal);
    send({ type: 'attempt-began' });
    const isPending = status().pendingSince !== null;

    const listed = await backupStore.latest();
    const claim = await checkClaim(listed);
    const snapshots = unclaimedAmong(listed, claim);
    if (snapshots.length > 0) {
      return { name: 'found', snapshots };
    }

    let { own } = claim;
    const revision = await journal.revision();
    if (isPending || own?.revision !== revision) {
      // What failed writes have left would otherwise pile up.
      const empty = listed.filter(({ size }) => size === 0);
      await removeSuperseded(empty, claim);
      own = await write(revision);
    }
    try {
      // Listed again after a write, as a file may have changed during a slow upload.
      const files = own === claim.own ? listed : await backupStore.latest();
      await removeSuperseded(files, withOwn(claim, own));
    } finally {
      send({ type: 'succeeded', backedUpAt: own.backedUpAt });
    }
  }

  const problem = await backUp().catch(problemOf);
  if (problem && !signal.aborted) {
    diagnostics.record({ name: 'backup_run', outcome: OUTCOMES[problem.name] });
    send({ type: 'gave-up', problem });
  }
}
