import type { Diagnostics } from '@/services/diagnostics/types';
import type { Journal } from '@/services/journal/types';
import type { ByteSource, Files } from '@/types/files';
import { RuleError } from '@/utils/errors';
import { withUserMessage } from '@/utils/withUserMessage';
import type { Importer, ImportPlan, Progress } from './types';

export interface ImporterNeeds {
  journal: Journal;
  files: Files;
  diagnostics: Diagnostics;
}

const NOT_READ =
  'This file could not be read. Save it to this device and try again.';

export function createImporter({
  journal,
  files,
  diagnostics,
}: ImporterNeeds): Importer {
  async function plan(
    source: 'file' | 'backup',
    file: ByteSource,
    onProgress?: Progress,
  ): Promise<ImportPlan> {
    const fail = (error: unknown): never => {
      const outcome = error instanceof RuleError ? 'refused' : 'failed';
      diagnostics.record({ name: 'import_run', source, outcome });
      throw error;
    };
    onProgress?.(0);
    const { readExport } = await import('./readExport');
    const data = await readExport(file, onProgress).catch(fail);
    return {
      counts: await journal.previewMerge(data).catch(fail),
      async apply(onMergeProgress) {
        const counts = await journal.merge(data, onMergeProgress).catch(fail);
        diagnostics.record({ name: 'import_run', source, outcome: 'done' });
        return counts;
      },
    };
  }

  return {
    planImport: onProgress =>
      files
        .pick(file => plan('file', file, onProgress))
        .catch(withUserMessage(NOT_READ)),
    planRestore: (file, onProgress) => plan('backup', file, onProgress),
  };
}
