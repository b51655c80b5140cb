import { type ReactNode, useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { ActionRow, RowGroup, SwitchRow } from '@/components/Rows';
import type { SnapshotInfo } from '@/types/backup';
import {
  PLACES,
  REMEDIES,
  describeLastBackup,
  formatMoment,
} from '../backupWords';
import { BackupState } from '../components/BackupState';
import { ImportDialog } from '../components/ImportDialog';
import { useBackup } from '../hooks/useBackup';

export function BackupSection(): ReactNode {
  const { place, status, ...backup } = useBackup();
  const [replacing, setReplacing] = useState<SnapshotInfo | null>(null);
  const { found, obstacle } = status;
  const isOn = status.phase !== 'off';
  const remedy = obstacle && REMEDIES[obstacle].action;

  return (
    <>
      <RowGroup title="Backup">
        <SwitchRow
          icon="cloud-outline"
          title="Cloud backup"
          help={PLACES[place][isOn ? 'on' : 'off']}
          value={isOn}
          onChange={backup.setEnabled}
        />
        {isOn && <BackupState status={status} />}
        {remedy && (
          <ActionRow
            opens
            icon="link-variant"
            title={remedy}
            onPress={backup.connect}
          />
        )}
        {found && (
          <ActionRow
            opens
            icon="cloud-download-outline"
            title="Restore backup"
            help="Add its entries to this journal"
            onPress={() => backup.restore(found)}
          />
        )}
        {found && (
          <ActionRow
            opens
            danger
            icon="cloud-remove-outline"
            title="Replace backup"
            help="Keep only what this journal holds"
            onPress={() => setReplacing(found)}
          />
        )}
        {isOn && (
          <ActionRow
            icon="cloud-upload-outline"
            title="Back up now"
            help={describeLastBackup(status)}
            busy={status.phase === 'running'}
            onPress={backup.backUpNow}
          />
        )}
      </RowGroup>
      <ImportDialog flow={backup.restoring} />
      {replacing && (
        <Dialog
          danger
          icon="cloud-remove-outline"
          title="Replace the backup?"
          message={`The backup saved on ${formatMoment(replacing.savedAt)} will be deleted. Entries that are only in it will be lost.`}
          confirm={{
            label: 'Replace',
            onPress() {
              backup.replace(replacing);
              setReplacing(null);
            },
          }}
          onCancel={() => setReplacing(null)}
        />
      )}
    </>
  );
}
