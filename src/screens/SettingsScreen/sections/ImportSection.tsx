import type { ReactNode } from 'react';
import { ActionRow, RowGroup } from '@/components/Rows';
import { useServices } from '@/contexts/ServicesContext';
import { ImportDialog } from '../components/ImportDialog';
import { useImport } from '../hooks/useImport';

export function ImportSection(): ReactNode {
  const { transfer } = useServices();
  const importing = useImport();
  return (
    <>
      <RowGroup title="Import">
        <ActionRow
          icon="tray-arrow-down"
          title="Import JSON"
          help="Add an export to this journal"
          onPress={() => importing.begin(transfer.planImport)}
        />
      </RowGroup>
      <ImportDialog flow={importing} />
    </>
  );
}
