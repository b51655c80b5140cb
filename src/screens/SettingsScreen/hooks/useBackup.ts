import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { BackupPlace, BackupStatus } from '@/services/backup';
import type { SnapshotInfo } from '@/types/backup';
import { type ImportFlow, useImport } from './useImport';

interface BackupControls {
  place: BackupPlace;
  status: BackupStatus;
  setEnabled(enabled: boolean): void;
  backUpNow(): void;
  connect(): void;
  restoring: ImportFlow;
  restore(found: SnapshotInfo): void;
  replace(found: SnapshotInfo): void;
}

export function useBackup(): BackupControls {
  const { backup } = useServices();
  const restoring = useImport();
  const connecting = useAction(backup.connect);

  return {
    place: backup.place,
    status: useStore(backup.state),
    setEnabled: useAction(backup.setEnabled).mutate,
    backUpNow: backup.backUpNow,
    connect: () => connecting.mutate(),
    restoring,
    restore: found =>
      restoring.begin(onProgress => {
        // Fetching it takes a while too.
        onProgress(0);
        return backup.planRestore(found, onProgress);
      }),
    replace: useAction(backup.replace).mutate,
  };
}
