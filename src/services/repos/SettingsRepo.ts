import type { Sql } from '@/services/db/types';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

export interface SettingsRepo {
  read(): Promise<Settings>;
  write(changes: Partial<Settings>): Promise<void>;
}

/** One row a setting, as JSON. A setting with no row has its default. */
export function settingsRepo(sql: Sql): SettingsRepo {
  return {
    async read() {
      const rows = await sql.all<{ key: string; value: string }>(
        'SELECT key, value FROM settings',
      );
      return {
        ...DEFAULT_SETTINGS,
        ...Object.fromEntries(
          rows.map(({ key, value }) => [key, JSON.parse(value)]),
        ),
      };
    },

    write(changes) {
      const rows = Object.entries(changes).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]);
      return sql.run(
        'REPLACE INTO settings (key, value) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
        [JSON.stringify(rows)],
      );
    },
  };
}
