import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ReplaceRow } from '@/components/backup/ReplaceRow';
import { SnapshotRow } from '@/components/backup/SnapshotRow';
import { PLACES, formatMoment } from '@/components/backup/words';
import { ActionRow, RowGroup, SwitchRow } from '@/components/Rows';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useBackupStatus, useRemedies } from '@/hooks/useBackup';
import { BackupState } from '../components/BackupState';

export function BackupSection(): ReactNode {
  const { backup } = useServices();
  const status = useBackupStatus();
  const folderName = useStore(backup.folderName);
  const remedies = useRemedies();
  const { mutate: setEnabled } = useAction(backup.setEnabled);

  const { state, lastBackupAt } = status;
  const isOn = state.name !== 'off';
  const words = PLACES[backup.place];
  const place = folderName
    ? `Keeps a copy in the folder “${folderName}”`
    : words.on;
  const remedy = state.name === 'failed' ? remedies[state.obstacle] : undefined;
  const changeFolder = isOn && folderName ? remedies['no-folder'] : undefined;

  return (
    <RowGroup title="Backup">
      <SwitchRow
        icon="cloud-outline"
        title="Cloud backup"
        help={isOn ? place : words.off}
        value={isOn}
        onChange={setEnabled}
      />
      {isOn && <BackupState status={status} />}
      {remedy && (
        <ActionRow
          opens
          icon="link-variant"
          title={remedy.label}
          onPress={remedy.onPress}
        />
      )}
      {state.name === 'found' &&
        state.snapshots.map(snapshot => (
          <SnapshotRow key={snapshot.name} snapshot={snapshot} />
        ))}
      {state.name === 'found' && <ReplaceRow snapshots={state.snapshots} />}
      {isOn && (
        <ActionRow
          icon="cloud-upload-outline"
          title="Back up now"
          help={
            lastBackupAt === null
              ? 'This journal has no backup yet'
              : `Last backup: ${formatMoment(lastBackupAt)}`
          }
          busy={state.name === 'running'}
          onPress={backup.backUpNow}
        />
      )}
      {changeFolder && changeFolder !== remedy && (
        <ActionRow
          opens
          icon="folder-outline"
          title={changeFolder.label}
          help="Keep the copy somewhere else"
          onPress={changeFolder.onPress}
        />
      )}
    </RowGroup>
  );
}
