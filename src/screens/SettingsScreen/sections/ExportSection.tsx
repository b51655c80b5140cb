import type { ReactNode } from 'react';
import { ActionRow, RowGroup } from '@/components/Rows';
import { useExport } from '@/hooks/useExport';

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

export function ExportSection(): ReactNode {
  const { exporting, exportAs } = useExport();
  return (
    <RowGroup title="Export">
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
    </RowGroup>
  );
}
