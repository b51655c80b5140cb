import { type ReactNode, useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { ActionRow } from '@/components/Rows';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { SnapshotInfo } from '@/types/backup';
import { useSnapshotFacts } from './SnapshotRow';

function SnapshotFacts({ snapshot }: { snapshot: SnapshotInfo }): ReactNode {
  return (
    <Text variant="strong" centered>
      {useSnapshotFacts(snapshot)}
    </Text>
  );
}

/** Gives up the backups that were found, after a confirmation that lists them. */
export function ReplaceRow({
  snapshots,
}: {
  snapshots: SnapshotInfo[];
}): ReactNode {
  const { mutate: replace } = useAction(useServices().backup.replace);
  // Only what the dialog has shown is given up, whatever is found meanwhile.
  const [asked, setAsked] = useState<SnapshotInfo[] | null>(null);
  const isOne = asked?.length === 1;
  return (
    <>
      <ActionRow
        opens
        danger
        icon="cloud-remove-outline"
        title={snapshots.length === 1 ? 'Replace backup' : 'Replace backups'}
        help="Keep only what this journal holds"
        onPress={() => setAsked(snapshots)}
      />
      {asked && (
        <Dialog
          danger
          icon="cloud-remove-outline"
          title={isOne ? 'Replace the backup?' : 'Replace the backups?'}
          message={
            isOne
              ? 'This backup will be deleted. Entries that are only in it will be lost.'
              : 'These backups will be deleted. Entries that are only in them will be lost.'
          }
          confirm={{
            label: 'Replace',
            onPress() {
              replace(asked);
              setAsked(null);
            },
          }}
          onCancel={() => setAsked(null)}
        >
          {asked.map(snapshot => (
            <SnapshotFacts key={snapshot.name} snapshot={snapshot} />
          ))}
        </Dialog>
      )}
    </>
  );
}
