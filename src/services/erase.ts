import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import type { Backup } from './backup';
import type { Journal } from './journal/types';
import type { SettingsService } from './settings';

interface Needs {
  backup: Pick<Backup, 'whilePaused'>;
  journal: Journal;
  settings: SettingsService;
}

/**
 * Erases the journal, and every setting but the theme, the lock and the choice
 * about diagnostics. Whatever else came from the journal clears itself at the
 * journal's `erased` event. Backups stay in the cloud.
 */
export type Erase = () => Promise<void>;

export function createErase({ backup, journal, settings }: Needs): Erase {
  return () =>
    backup.whilePaused(async () => {
      const { theme, lockEnabled, diagnosticsEnabled } = await settings.read();
      const fresh: Settings = {
        ...DEFAULT_SETTINGS,
        theme,
        lockEnabled,
        diagnosticsEnabled,
      };
      await journal.erase(fresh);
    });
}
