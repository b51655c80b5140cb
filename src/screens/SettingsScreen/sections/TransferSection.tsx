import type { ReactNode } from 'react';
import { ActionRow, RowGroup } from '@/components/Rows';
import { ImportDialog } from '../components/ImportDialog';
import { useTransfer } from '../hooks/useTransfer';

const EXPORTS = [
  {
    format: 'json',
    title: 'Export JSON',
    help: 'A full copy that you can import again',
    icon: 'tray-arrow-up',
  },
  {
    format: 'csv',
    title: 'Export CSV',
    help: 'For a spreadsheet',
    icon: 'table',
  },
] as const;

export function TransferSection(): ReactNode {
  const { exporting, exportAs, importing, importFile } = useTransfer();
  return (
    <>
      <RowGroup title="Export and import">
        {EXPORTS.map(({ format, help, ...row }) => {
          const busy = exporting?.format === format;
          return (
            <ActionRow
              key={format}
              {...row}
              help={busy ? `${exporting.percent}% written` : help}
              busy={busy}
              disabled={exporting !== null}
              onPress={() => exportAs(format)}
            />
          );
        })}
        <ActionRow
          icon="tray-arrow-down"
          title="Import JSON"
          help="Add an export to this journal"
          disabled={exporting !== null}
          onPress={importFile}
        />
      </RowGroup>
      <ImportDialog flow={importing} />
    </>
  );
}
