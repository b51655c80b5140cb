import type { Diagnostics } from '@/services/diagnostics/types';
import type { Journal, JournalChange } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { Files, TextWriter } from '@/types/files';
import { today } from '@/utils/time/stamps';
import { withUserMessage } from '@/utils/withUserMessage';
import type { Progress } from './types';
import { writeJson } from './writeJson';

export type ExportFormat = 'json' | 'csv';

export interface Exporter {
  start(): void;
  /** Offers the journal to the share sheet. False if the user backed out. */
  exportAs(format: ExportFormat, onProgress?: Progress): Promise<boolean>;
  /** The JSON export, for a backup. */
  writeSnapshot: TextWriter;
}

export interface ExporterNeeds {
  journal: Journal;
  settings: SettingsService;
  files: Files;
  diagnostics: Diagnostics;
}

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

const NOT_SHARED =
  "The export could not be made. Check this device's free space and try again.";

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

export function createExporter({
  journal,
  settings,
  files,
  diagnostics,
}: ExporterNeeds): Exporter {
  function sweep(): void {
    files.sweep().catch(error => diagnostics.crash('promise', error));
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
          .catch(withUserMessage(NOT_SHARED));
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
  };
}
