import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { ExportFormat, ExportResult } from '@/services/transfer/exporter';
import { countEntries, countOf } from '@/utils/time/format';
import { useAction } from './useAction';

interface ExportControls {
  /** The export under way, and how much of it is written. */
  exporting: { format: ExportFormat; percent: number } | null;
  exportAs(format: ExportFormat): void;
}

function describeLeftOut({ entry, tag }: ExportResult['leftOut']): string {
  const parts = [
    entry > 0 && countEntries(entry),
    tag > 0 && countOf(tag, 'tag'),
  ];
  return `Exported without ${parts.filter(Boolean).join(' and ')} that could not be read`;
}

export function useExport(): ExportControls {
  const { transfer } = useServices();
  const toast = useToast();
  const [percent, setPercent] = useState(0);
  const { mutate, isPending, variables } = useAction(
    async (format: ExportFormat) => {
      const { shared, leftOut } = await transfer.exportAs(format, done =>
        setPercent(Math.floor(done * 100)),
      );
      if (shared && leftOut.entry + leftOut.tag > 0) {
        toast({ text: describeLeftOut(leftOut), failed: true });
      }
    },
  );

  return {
    exporting: isPending ? { format: variables, percent } : null,
    exportAs(format) {
      setPercent(0);
      mutate(format);
    },
  };
}
