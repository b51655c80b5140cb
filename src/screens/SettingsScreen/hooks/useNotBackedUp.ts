import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/useSettings';
import type { OwnSnapshot } from '@/types/backup';

/** The journal's last snapshot, unless it is seen to be lost, and how many entries that lacks. */
export function useNotBackedUp(): { own?: OwnSnapshot; count: number } {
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
  return { own, count };
}
