import type { Diagnostics } from '@/services/diagnostics/types';
import type { Journal } from '@/services/journal/types';
import type { Files } from '@/types/files';
import { withUserMessage } from '@/utils/withUserMessage';
import { createImportFlow } from './importFlow';
import type { ImportFlow } from './importState';
import type { ImportPlanner } from './types';

export interface ImporterNeeds {
  journal: Journal;
  files: Files;
  diagnostics: Diagnostics;
}

export interface Importer extends ImportPlanner {
  importFlow: ImportFlow;
}

const NOT_READ =
  'This file could not be read. Save it to this device and try again.';

export function createImporter({
  journal,
  files,
  diagnostics,
}: ImporterNeeds): Importer {
  const planner: ImportPlanner = {
    planImport: onProgress =>
      files
        .pick(async file => {
          onProgress?.(0);
          const { planFile } = await import('./planFile');
          return planFile(journal, file, onProgress);
        })
        .catch(withUserMessage(NOT_READ)),

    async planRestore(file, onProgress) {
      onProgress?.(0);
      const { planExport } = await import('./planFile');
      return planExport(journal, file, onProgress);
    },
  };
  return { ...planner, importFlow: createImportFlow(planner, diagnostics) };
}
