import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { BackupStatus, Obstacle } from '@/services/backup';
import type { SnapshotInfo } from '@/types/backup';
import { useAction } from './useAction';

/** A button that gets a backup going again. */
export interface Remedy {
  label: string;
  onPress(): void;
}

export function useBackupStatus(): BackupStatus {
  return useStore(useServices().backup.status);
}

/** The button for each obstacle that the app can help with. */
export function useRemedies(
  onDone?: () => void,
): Partial<Record<Obstacle, Remedy>> {
  const { backup } = useServices();
  const { mutate } = useAction(async (ask: () => Promise<void>) => {
    await ask();
    onDone?.();
  });
  const connect = (): void => mutate(backup.connect);
  const chooseFolder = { label: 'Choose folder', onPress: connect };
  return {
    'signed-out': { label: 'Sign in with Google', onPress: connect },
    'no-folder': chooseFolder,
    'folder-gone': chooseFolder,
    'no-access': {
      label: 'Allow access',
      onPress: () => mutate(backup.requestAccess),
    },
  };
}

/** How many entries a snapshot holds. Each version of a file is fetched for it once. */
export function useEntryCountOf(
  snapshot: SnapshotInfo,
): UseQueryResult<number> {
  const { backup } = useServices();
  return useQuery({
    queryKey: ['snapshot-entries', snapshot],
    queryFn: ({ signal }) => backup.countEntriesIn(snapshot, signal),
  });
}
