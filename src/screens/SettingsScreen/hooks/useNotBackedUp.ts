import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupStatus } from '@/hooks/useBackup';
import { useSettings } from '@/hooks/useSettings';
import type { OwnSnapshot } from '@/types/backup';

interface NotBackedUp {
  /** The journal's last snapshot, unless it is seen to be lost. */
  own?: OwnSnapshot;
  /** How many entries that lacks. */
  count: number;
  /** False if another file in the cloud may hold some of them. */
  isCertain: boolean;
}

export function useNotBackedUp(): NotBackedUp {
  const { state } = useBackupStatus();
  const { backup } = useServices();
  const { backupEnabled, backupClaim } = useSettings();
  const claimed = backupClaim.own;
  const { data: isLost } = useQuery({
    queryKey: ['snapshot-lost', claimed],
    queryFn:
      backupEnabled && claimed ? () => backup.isLost(claimed) : skipToken,
    gcTime: 0,
  });
  const own = isLost ? undefined : claimed;
  const { data: count = 0 } = useQuery({
    queryKey: ['not-backed-up', own],
    queryFn: () => backup.countMissingFrom(own),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { own, count, isCertain: state.name !== 'found' && !backupClaim.name };
}
