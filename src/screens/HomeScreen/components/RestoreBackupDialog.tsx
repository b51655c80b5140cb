import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { SnapshotRow } from '@/components/backup/SnapshotRow';
import { OBSTACLE_ADVICE, PLACES } from '@/components/backup/words';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useRemedies } from '@/hooks/useBackup';
import { useSettings } from '@/hooks/useSettings';
import { obstacleOf } from '@/services/backup/errors';
import { RuleError } from '@/utils/errors';

type Step = Pick<ComponentProps<typeof Dialog>, 'message' | 'confirm'>;

const ADVICE = {
  ...OBSTACLE_ADVICE,
  'no-folder': 'Choose the folder that holds your backup.',
  'signed-out': 'Sign in to the Google account that holds your backup.',
  other: 'Cloud unavailable. Check your connection, and look again.',
};

/** Looks for backups, whether backup is on or off, and offers each. */
export function RestoreBackupDialog(): ReactNode {
  const { backup } = useServices();
  const { backupEnabled } = useSettings();
  const {
    data: snapshots = [],
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['snapshots'],
    queryFn: backup.findSnapshots,
    gcTime: 0,
  });
  const remedies = useRemedies(refetch);
  const lookAgain = { label: 'Look again', onPress: () => refetch() };
  const close = (): void => backup.isRestoreOffered.setState(false);

  function step(): Step {
    if (isFetching) {
      return { message: 'Looking for your backup…' };
    }
    if (error instanceof RuleError) {
      return { message: error.message, confirm: lookAgain };
    }
    if (error) {
      const obstacle = obstacleOf(error);
      return {
        message: ADVICE[obstacle],
        confirm: remedies[obstacle] ?? lookAgain,
      };
    }
    if (snapshots.length === 0) {
      const lookElsewhere = {
        icloud: lookAgain,
        drive: remedies['signed-out'],
        folder: remedies['no-folder'],
      };
      return {
        message: PLACES[backup.place].nothingFound,
        confirm: lookElsewhere[backup.place],
      };
    }
    return { message: "Restoring adds a backup's entries to this journal." };
  }

  return (
    <Dialog
      icon="cloud-download-outline"
      title="Restore your journal?"
      {...step()}
      onCancel={close}
    >
      {snapshots.length > 0 && (
        <View>
          {snapshots.map(snapshot => (
            <SnapshotRow
              key={snapshot.name}
              snapshot={snapshot}
              onChosen={close}
            />
          ))}
        </View>
      )}
      {!backupEnabled && (
        <Text variant="small" tone="textSecondary" centered>
          Cloud backup is off. Restoring turns it on.
        </Text>
      )}
    </Dialog>
  );
}
