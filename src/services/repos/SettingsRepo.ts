import type { Sql } from '@/services/db/types';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import { replaceRows } from './bulkRows';
import { parseStored } from './storedJson';

/** The settings, one row each, as JSON. */
export interface SettingsRepo {
  /** Every setting. One with no row, or a damaged one, has its default. */
  read(): Promise<Settings>;
  /** Only those that have been written. */
  stored(): Promise<Partial<Settings>>;
  write(changes: Partial<Settings>): Promise<void>;
}

export function settingsRepo(sql: Sql): SettingsRepo {
  async function stored(): Promise<Partial<Settings>> {
    const rows = await sql.all<{ key: string; value: string }>(
      'SELECT key, value FROM settings',
    );
    const readable = rows
      .map(({ key, value }) => [key, parseStored(value)])
      .filter(([, value]) => value !== undefined);
    if (readable.length < rows.length) {
      sql.reportUnreadable();
    }
    return Object.fromEntries(readable);
  }

  return {
    stored,
    read: async () => ({ ...DEFAULT_SETTINGS, ...(await stored()) }),
    write: changes =>
      replaceRows(
        sql,
        'settings',
        Object.entries(changes).map(([key, value]) => ({
          key,
          value: JSON.stringify(value),
        })),
      ),
  };
}
