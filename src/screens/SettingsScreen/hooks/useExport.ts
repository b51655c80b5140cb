import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { ExportFormat } from '@/services/transfer';

interface ExportControls {
  /** The export under way, and how much of it is written. */
  exporting: { format: ExportFormat; percent: number } | null;
  exportAs(format: ExportFormat): void;
}

export function useExport(): ExportControls {
  const { transfer } = useServices();
  const [percent, setPercent] = useState(0);
  const { mutate, isPending, variables } = useAction((format: ExportFormat) =>
    transfer.exportAs(format, done => setPercent(Math.floor(done * 100))),
  );

  return {
    exporting: isPending ? { format: variables, percent } : null,
    exportAs(format) {
      setPercent(0);
      mutate(format);
    },
  };
}
