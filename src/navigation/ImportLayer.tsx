import type { ReactNode } from 'react';
import { useImportState } from '@/hooks/useImportFlow';
import { later } from './later';

const ImportDialog = later('ImportDialog');

/** Stands beside the screens, so that an import or a restore can begin on any of them. */
export function ImportLayer(): ReactNode {
  const isUnderWay = useImportState(
    ({ step, table, matching }) => !!(step ?? table ?? matching),
  );
  return isUnderWay && <ImportDialog />;
}
