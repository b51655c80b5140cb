import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { InfoRow } from '@/components/Rows';
import type { BackupStatus } from '@/services/backup';
import { REMEDIES, formatMoment } from '../backupWords';

function rowFor(status: BackupStatus): ComponentProps<typeof InfoRow> {
  if (status.phase === 'running') {
    return { icon: 'cloud-sync-outline', title: 'Backing up…' };
  }
  if (status.offline) {
    return { icon: 'cloud-off-outline', title: 'Will back up when online' };
  }
  if (status.obstacle) {
    return {
      icon: 'cloud-alert-outline',
      title: 'Cloud unavailable',
      help: REMEDIES[status.obstacle].advice,
      danger: true,
    };
  }
  if (status.found) {
    return {
      icon: 'cloud-question-outline',
      title: 'A backup is already there',
      help: `It was saved on ${formatMoment(status.found.savedAt)}. Backups wait until you restore or replace it.`,
    };
  }
  return status.pending
    ? { icon: 'cloud-clock-outline', title: 'Will back up shortly' }
    : { icon: 'cloud-check-outline', title: 'Up to date' };
}

export function BackupState({ status }: { status: BackupStatus }): ReactNode {
  return (
    <View
      role="status"
      aria-live="polite"
      collapsable={false}
      testID="backup-state"
    >
      <InfoRow {...rowFor(status)} />
    </View>
  );
}
