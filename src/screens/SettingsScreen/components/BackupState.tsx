import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import {
  FAULT_REASONS,
  OBSTACLE_ADVICE,
  describeFound,
} from '@/components/backup/words';
import { InfoRow } from '@/components/Rows';
import type { BackupStatus } from '@/services/backup';

function rowFor({
  state,
  pendingSince,
}: BackupStatus): ComponentProps<typeof InfoRow> {
  switch (state.name) {
    case 'checking':
      return { icon: 'cloud-search-outline', title: 'Checking the backup…' };
    case 'running':
      return { icon: 'cloud-sync-outline', title: 'Backing up…' };
    case 'up-to-date':
      return { icon: 'cloud-check-outline', title: 'Up to date' };
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        title: 'Will back up when online',
        help:
          pendingSince === null
            ? 'Nothing has changed since the last backup.'
            : undefined,
      };
    case 'found':
      return {
        icon: 'cloud-question-outline',
        ...describeFound(state.snapshots.length),
      };
    case 'failed':
      return {
        help: OBSTACLE_ADVICE[state.obstacle],
        ...(state.obstacle === 'no-folder'
          ? { icon: 'folder-outline', title: 'No folder chosen yet' }
          : {
              icon: 'cloud-alert-outline',
              title: 'Cloud unavailable',
              danger: true,
            }),
      };
    case 'stopped':
      return {
        icon: 'cloud-alert-outline',
        title: 'Backup has stopped',
        help: FAULT_REASONS[state.fault],
        danger: true,
      };
    default:
      return { icon: 'cloud-clock-outline', title: 'Will back up shortly' };
  }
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
