import { answerCopyOffer } from '@/services/backup/copyOffer';
import type { Diagnostics } from '@/services/diagnostics/types';
import type { Journal, JournalChange } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { Files } from '@/types/files';
import { today } from '@/utils/time/stamps';
import { withUserMessage } from '@/utils/withUserMessage';
import type { Progress } from './types';

export type ExportFormat = 'json' | 'csv';

export interface ExportResult {
  /** False if the user backed out. */
  shared: boolean;
  /** How many damaged entries and tags the file lacks. */
  leftOut: Record<'entry' | 'tag', number>;
}

export interface Exporter {
  start(): void;
  /** Offers the journal to the share sheet. */
  exportAs(format: ExportFormat, onProgress?: Progress): Promise<ExportResult>;
}

export interface ExporterNeeds {
  journal: Journal;
  settings: SettingsService;
  files: Files;
  diagnostics: Diagnostics;
}

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

const WRITERS = {
  json: async () => (await import('./writeJson')).writeJson,
  csv: async () => (await import('./writeCsv')).writeCsv,
};

const NOT_SHARED =
  "The export could not be made. Check this device's free space and try again.";

/** Any other change may remove text that an earlier export still holds. */
const ADDITIONS: JournalChange[] = [
  'draft',
  'entry-added',
  'entry-restored',
  'tag-created',
];

function withProgress(journal: Journal, onProgress?: Progress): Journal {
  let done = 0;
  return {
    ...journal,
    readAll: (onBatch, onUnreadable) =>
      journal.readAll(async (entries, total, tags) => {
        await onBatch(entries, total, tags);
        done += entries.length;
        onProgress?.(done / total);
      }, onUnreadable),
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
        const write = await WRITERS[format]();
        const leftOut = { entry: 0, tag: 0 };
        const shared = await files
          .share(
            {
              name: `huefelt-${today()}.${format}`,
              mimeType: MIME_TYPES[format],
            },
            write(
              withProgress(journal, onProgress),
              record => leftOut[record]++,
            ),
          )
          .catch(withUserMessage(NOT_SHARED));
        outcome = shared ? 'done' : 'cancelled';
        if (shared && format === 'json') {
          // The export stands even if a full disk refuses this note of it.
          await Promise.allSettled([answerCopyOffer({ journal, settings })]);
        }
        return { shared, leftOut };
      } finally {
        diagnostics.record({ name: 'export_run', format, outcome });
      }
    },
  };
}
