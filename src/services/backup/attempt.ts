import { v4 as uuid } from 'uuid';
import type { SettingsService } from '@/services/settings';
import type { Transfer } from '@/services/transfer';
import { obstacleOf } from './CloudError';
import { snapshotName } from './snapshotsIn';
import type { BackupStatus } from './status';
import type { BackupStore, Network } from './types';

export interface AttemptNeeds {
  backupStore: BackupStore;
  network: Network;
  settings: SettingsService;
  transfer: Transfer;
}

/** One attempt's view of the status. */
export interface Turn {
  status(): BackupStatus;
  update(changes: Partial<BackupStatus>): Promise<void>;
  /** Throws once backup has been turned off or its journal has gone. */
  stopIfCalledOff(): void;
}

export interface AttemptResult extends Partial<
  Pick<BackupStatus, 'found' | 'obstacle'>
> {
  outcome: 'done' | 'offline' | 'conflict' | 'failed';
}

/** Tries once to back up, and never rejects. */
export async function attempt(
  { backupStore, network, settings, transfer }: AttemptNeeds,
  turn: Turn,
): Promise<AttemptResult> {
  // The name is stored before the file exists, so a kill cannot orphan it.
  async function claimNewName(): Promise<string> {
    const name = snapshotName(uuid().slice(-12));
    const { backupClaim } = await settings.read();
    turn.stopIfCalledOff();
    await settings.update({ backupClaim: { ...backupClaim, name } });
    await turn.update({ deviceFile: name });
    return name;
  }

  try {
    if (!(await network.isOnline())) {
      return { outcome: 'offline' };
    }
    turn.stopIfCalledOff();
    await turn.update({ phase: 'running', offline: false, obstacle: null });

    const { backupClaim, suggestBackup } = await settings.read();
    const { name, superseded } = backupClaim;
    const own = name === turn.status().deviceFile ? name : null;
    const found = await backupStore.latest({ name: own, superseded });
    if (found) {
      return { outcome: 'conflict', found };
    }

    turn.stopIfCalledOff();
    await backupStore.write({
      name: own ?? (await claimNewName()),
      superseded,
      async content(append) {
        await transfer.writeSnapshot(append);
        // What was just read may be an erased journal. No store commits before this returns.
        turn.stopIfCalledOff();
      },
    });
    if (suggestBackup) {
      await Promise.allSettled([settings.update({ suggestBackup: false })]);
    }
    return { outcome: 'done' };
  } catch (error) {
    return { outcome: 'failed', obstacle: obstacleOf(error) };
  }
}
