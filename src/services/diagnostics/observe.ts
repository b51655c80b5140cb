import type { Journal, JournalChange } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { Storage } from '@/services/storage';
import { StorageError } from '@/utils/errors';
import { WATCHED_SETTINGS } from './schema';
import type { DiagnosticsService, UsageEvent } from './types';

const JOURNAL_EVENTS: Partial<Record<JournalChange, UsageEvent>> = {
  'entry-deleted': { name: 'entry_deleted' },
  'entry-restored': { name: 'entry_restored' },
  'tag-created': { name: 'tag_changed', action: 'created' },
  'tag-renamed': { name: 'tag_changed', action: 'renamed' },
  'tag-merged': { name: 'tag_changed', action: 'merged' },
  'tag-deleted': { name: 'tag_changed', action: 'deleted' },
  erased: { name: 'journal_erased' },
};

/** Diagnostics can hear that the journal changed, but cannot read it. */
export interface Observed {
  journal: Pick<Journal, 'subscribe'>;
  settings: SettingsService;
  storage: Pick<Storage, 'onOpen' | 'onFailure'>;
}

/** Records what the other services announce anyway. Erasing the journal clears the report. */
export function observe(
  { journal, settings, storage }: Observed,
  {
    record,
    crash,
    clear,
  }: Pick<DiagnosticsService, 'record' | 'crash' | 'clear'>,
): void {
  journal.subscribe(change => {
    if (change === 'erased') {
      clear();
    }
    const event = JOURNAL_EVENTS[change];
    if (event) {
      record(event);
    }
  });
  settings.subscribe(changes => {
    for (const setting of WATCHED_SETTINGS.filter(key => key in changes)) {
      record({ name: 'setting_changed', setting });
    }
  });
  storage.onFailure(code => crash('storage', new StorageError(code)));
}
