import { createStore } from 'zustand/vanilla';
import type { Progress, Transfer } from '@/services/transfer';
import type { SnapshotInfo } from '@/types/backup';
import type { ByteReader } from '@/types/files';
import { throwIfCancelled } from '@/utils/cancel';
import { RuleError } from '@/utils/errors';
import { withCloudMessage } from './errors';
import type { BackupStore, Network, Restorer } from './types';

export interface RestorerNeeds {
  backupStore: BackupStore;
  network: Network;
  transfer: Transfer;
}

export function createRestorer(
  { backupStore, network, transfer }: RestorerNeeds,
  onRestored: (snapshot: SnapshotInfo) => Promise<void>,
): Restorer {
  function download<Result>(
    { name }: SnapshotInfo,
    read: ByteReader<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return backupStore.read(name, read, signal).catch(withCloudMessage);
  }

  return {
    isRestoreOffered: createStore(() => false),

    async findSnapshots() {
      if (!(await network.isOnline())) {
        throw new RuleError('You are offline. Connect, and look again.');
      }
      const listed = await backupStore.latest();
      // The journal's own is among them, as it may hold what has just been deleted.
      return listed.filter(({ size }) => size > 0);
    },

    async countEntriesIn(snapshot, signal) {
      const { readExport } = await import('@/services/transfer/readExport');
      const stopOnCancel: Progress = () => throwIfCancelled(signal);
      const { entries } = await download(
        snapshot,
        file => readExport(file, stopOnCancel),
        signal,
      );
      return entries.length;
    },

    restore: snapshot =>
      transfer.importFlow.restore({
        fetch: (read, signal) => download(snapshot, read, signal),
        async onMerged() {
          // The entries are in. If this fails, the snapshot is only offered again.
          await Promise.allSettled([onRestored(snapshot)]);
        },
      }),
  };
}
