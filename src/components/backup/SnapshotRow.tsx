import type { ReactNode } from 'react';
import { ActionRow } from '@/components/Rows';
import { useServices } from '@/contexts/ServicesContext';
import { useEntryCountOf } from '@/hooks/useBackup';
import type { SnapshotInfo } from '@/types/backup';
import { explain } from '@/utils/errors';
import { countEntries } from '@/utils/time/format';
import { formatMoment } from './words';

/** A snapshot's date, and its number of entries or why that can't be told. */
export function useSnapshotFacts(snapshot: SnapshotInfo): string {
  const { data: count, error } = useEntryCountOf(snapshot);
  const unknown = error ? explain(error) : 'Counting its entries…';
  return `${formatMoment(snapshot.savedAt)} · ${count === undefined ? unknown : countEntries(count)}`;
}

interface Props {
  snapshot: SnapshotInfo;
  onChosen?: () => void;
}

/** Offers one backup, and starts to restore it. */
export function SnapshotRow({ snapshot, onChosen }: Props): ReactNode {
  const { backup } = useServices();
  return (
    <ActionRow
      opens
      icon="cloud-download-outline"
      title="Restore backup"
      help={useSnapshotFacts(snapshot)}
      onPress={() => {
        onChosen?.();
        void backup.restore(snapshot);
      }}
    />
  );
}
