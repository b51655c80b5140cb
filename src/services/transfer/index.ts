import type { Diagnostics } from '@/services/diagnostics/types';
import type { Journal, JournalChange } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { ByteSource, Files } from '@/types/files';
import { RuleError } from '@/utils/errors';
import { today } from '@/utils/stamps';
import { orSay } from './orSay';
import type { ImportPlan, Progress, Transfer } from './types';
import { writeJson } from './writeJson';

export type { ExportFormat, ImportPlan, Progress, Transfer } from './types';

interface Needs {
  journal: Journal;
  settings: SettingsService;
  files: Files;
  diagnostics: Diagnostics;
}

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

const NOT_SHARED =
  "The export could not be made. Check this device's free space and try again.";
const NOT_READ =
  'This file could not be read. Save it to this device and try again.';

/** Any other change may remove text that an earlier export still holds. */
const ADDITIONS: JournalChange[] = [
  'draft',
  'entry-added',
  'entry-restored',
  'tag-created',
];

function reporting(journal: Journal, onProgress?: Progress): Journal {
  let done = 0;
  return {
    ...journal,
    readAll: onBatch =>
      journal.readAll(async (entries, total) => {
        await onBatch(entries, total);
        done += entries.length;
        onProgress?.(done / total);
      }),
  };
}

export function createTransfer({
  journal,
  settings,
  files,
  diagnostics,
}: Needs): Transfer {
  function sweep(): void {
    files.sweep().catch(error => diagnostics.crash('promise', error));
  }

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
    start() {
      sweep();
      journal.subscribe(change => {
        if (!ADDITIONS.includes(change)) {
          sweep();
        }
      });
    },

    async exportAs(format, onProgress) {
      let outcome: 'done' | 'cancelled' | 'failed' = 'failed';
      try {
        const write =
          format === 'csv' ? (await import('./writeCsv')).writeCsv : writeJson;
        const shared = await files
          .share(
            {
              name: `huefelt-${today()}.${format}`,
              mimeType: MIME_TYPES[format],
            },
            write(reporting(journal, onProgress)),
          )
          .catch(orSay(NOT_SHARED));
        outcome = shared ? 'done' : 'cancelled';
        if (shared) {
          // The export stands even if a full disk refuses this note of it.
          await Promise.allSettled([settings.update({ suggestBackup: false })]);
        }
        return shared;
      } finally {
        diagnostics.record({ name: 'export_run', format, outcome });
      }
    },

    writeSnapshot: writeJson(journal),
    planImport: onProgress =>
      files.pick(file => plan('file', file, onProgress)).catch(orSay(NOT_READ)),
    planRestore: (file, onProgress) => plan('backup', file, onProgress),
  };
}
