import { createDatabase } from '@/services/db/database';
import { MIGRATIONS } from '@/services/db/migrations';
import { prepare, schemaVersion } from '@/services/db/prepare';
import type { Sql } from '@/services/db/types';
import { settingsRepo } from '@/services/repos/SettingsRepo';
import type { Settings } from '@/types/settings';
import { StorageError } from '@/utils/errors';
import type { JournalFiles } from './journalFiles';
import type { DatabaseHost, FileDriver, Upgrade } from './types';

/** In sizes of the file: at most one for the rollback journal, and one for notes folded anew. */
const ROOM_TO_UPGRADE = 2;

interface OpenOptions {
  /** The names of the files in the folder. */
  present: string[];
  /** Settings to write into it. */
  settings: Partial<Settings>;
  /** Called only for the journal of an earlier release. */
  onUpgrade(upgrade: Upgrade): void;
}

/** Whether the file ends inside a page. SQLite notices missing pages, but reads a part of one as if it were whole. */
async function isCutOff(sql: Sql, size: number): Promise<boolean> {
  const [row] = await sql.all<{ missing: number }>(
    'SELECT page_count * page_size - ? AS missing FROM pragma_page_count, pragma_page_size',
    [size],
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
  { present, settings, onUpgrade }: OpenOptions,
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
    const size = await file.size();
    if (
      version < 0 ||
      (await isCutOff(db, size)) ||
      (isSuspect && !(await isSound(db)))
    ) {
      throw new StorageError('corrupt');
    }

    await prepare(db, MIGRATIONS, version, progress => {
      if (version > 0) {
        onUpgrade({ progress, bytesNeeded: size * ROOM_TO_UPGRADE });
      }
    });
    await settingsRepo(db).write(settings);
    if (!wasReady) {
      await host.mark(files.ready);
    }
    if (isSuspect) {
      await host.remove(files.suspect);
    }
    if (present.includes(files.erasing)) {
      // What kept the erase from deleting must not keep the journal from opening.
      await host.remove(files.erasing).catch(() => {});
    }
    isUsable = true;
    return file;
  } finally {
    if (!isUsable) {
      await db.close();
    }
  }
}
