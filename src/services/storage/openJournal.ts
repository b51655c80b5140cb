import { createDatabase } from '@/services/db/database';
import { MIGRATIONS } from '@/services/db/migrations';
import { prepare, schemaVersion } from '@/services/db/prepare';
import type { OnProgress, Sql } from '@/services/db/types';
import { settingsRepo } from '@/services/repos/SettingsRepo';
import type { Settings } from '@/types/settings';
import { StorageError } from '@/utils/errors';
import type { JournalFiles } from './journalFiles';
import type { DatabaseHost, FileDriver } from './types';

interface OpenOptions {
  /** The names of the files in the folder. */
  present: string[];
  /** Settings to write into it. */
  settings: Partial<Settings>;
  /** Called only for the journal of an earlier release. */
  onUpgradeProgress: OnProgress;
}

/** Whether the file ends inside a page. SQLite notices missing pages, but reads a part of one as if it were whole. */
async function isCutOff(sql: Sql, file: FileDriver): Promise<boolean> {
  const [row] = await sql.all<{ missing: number }>(
    'SELECT page_count * page_size - ? AS missing FROM pragma_page_count, pragma_page_size',
    [await file.size()],
  );
  return row === undefined || row.missing > 0;
}

/** Whether the file passes SQLite's own check, which reads all of it. */
async function isSound(sql: Sql): Promise<boolean> {
  const [row] = await sql.all<{ integrity_check: string }>(
    'PRAGMA integrity_check(1)',
  );
  return row?.integrity_check === 'ok';
}

/**
 * Opens a journal's file and brings it up to date, writing nothing until it has
 * passed every check. Damage rejects with `StorageError('corrupt')`.
 */
export async function openJournal(
  host: DatabaseHost,
  files: JournalFiles,
  { present, settings, onUpgradeProgress }: OpenOptions,
): Promise<FileDriver | 'emptied' | 'newer'> {
  const wasReady = present.includes(files.ready);
  const isSuspect = present.includes(files.suspect);
  const file = await host.open(files.database);
  const db = createDatabase(file);
  let isUsable = false;
  try {
    const version = await schemaVersion(db);
    if (version > MIGRATIONS.length) {
      return 'newer';
    }
    if (version === 0 && wasReady) {
      return 'emptied';
    }
    if (
      version < 0 ||
      (await isCutOff(db, file)) ||
      (isSuspect && !(await isSound(db)))
    ) {
      throw new StorageError('corrupt');
    }

    await prepare(
      db,
      MIGRATIONS,
      version,
      version > 0 ? onUpgradeProgress : undefined,
    );
    await settingsRepo(db).write(settings);
    if (!wasReady) {
      await host.mark(files.ready);
    }
    if (isSuspect) {
      await host.remove(files.suspect);
    }
    isUsable = true;
    return file;
  } finally {
    if (!isUsable) {
      await db.close();
    }
  }
}
