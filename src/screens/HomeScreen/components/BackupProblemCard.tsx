import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReplaceRow } from '@/components/backup/ReplaceRow';
import { SnapshotRow } from '@/components/backup/SnapshotRow';
import {
  FAULT_REASONS,
  describeDelay,
  describeFound,
  formatMoment,
} from '@/components/backup/words';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useBackupStatus, useRemedies } from '@/hooks/useBackup';
import { useExport } from '@/hooks/useExport';
import { BackupCard } from './BackupCard';

const TEST_ID = 'backup-notice';

const UNFINISHED = 'Keep Huefelt open until this backup has finished.';

/** Says why the backup is behind, with the button that mends it. */
export function BackupProblemCard(): ReactNode {
  const { backup, storage } = useServices();
  const { state, lastBackupAt, pendingSince } = useBackupStatus();
  const { exporting, exportAs } = useExport();
  const { mutate: setEnabled } = useAction(backup.setEnabled);
  const remedies = {
    ...useRemedies(),
    unsupported: { label: 'Turn backup off', onPress: () => setEnabled(false) },
  };
  const retry = {
    label: 'Try again',
    busy: state.name === 'running',
    onPress: backup.backUpNow,
  };
  const exportJson = {
    label: 'Export JSON',
    busy: exporting !== null,
    onPress: () => exportAs('json'),
  };

  if (state.name === 'found') {
    const { snapshots } = state;
    return (
      <BackupCard testID={TEST_ID} {...describeFound(snapshots.length)}>
        <View>
          {snapshots.map(snapshot => (
            <SnapshotRow key={snapshot.name} snapshot={snapshot} />
          ))}
          <ReplaceRow snapshots={snapshots} />
        </View>
      </BackupCard>
    );
  }

  if (state.name === 'stopped') {
    const buttons = {
      damaged: [
        exportJson,
        { label: 'More options', onPress: storage.showDamage },
      ],
      'too-large': [exportJson],
      'disk-full': [retry],
      unreadable: [retry],
    };
    return (
      <BackupCard
        testID={TEST_ID}
        title="Backup has stopped"
        help={FAULT_REASONS[state.fault]}
        buttons={buttons[state.fault]}
      />
    );
  }

  const remedy = state.name === 'failed' ? remedies[state.obstacle] : undefined;
  const missing =
    lastBackupAt === null || pendingSince === null
      ? 'This journal has no backup.'
      : `Changes since ${formatMoment(pendingSince)} are only on this device.`;
  return (
    <BackupCard
      testID={TEST_ID}
      title="Your backup is behind"
      help={`${missing} ${describeDelay(state) ?? UNFINISHED}`}
      buttons={[remedy ?? retry]}
    />
  );
}
