import { StorageError } from '@/utils/errors';
import { dropDerived, rebuildDerived } from './derived';
import { stepOf } from './progress';
import type { Database, OnProgress, Sql } from './types';

/**
 * Takes the tables from one version to the next. It runs with foreign keys off and
 * with nothing derived in its way: no view, trigger, total or search index.
 */
export type Migration = (sql: Sql) => Promise<void>;

const PRAGMAS = [
  'synchronous = FULL',
  // On Apple's systems a plain fsync stops at the drive's cache.
  'fullfsync = ON',
  'secure_delete = ON',
  // A write-ahead log would keep copies of deleted text.
  'journal_mode = TRUNCATE',
  // So would temporary files, for which Android has no folder anyway.
  'temp_store = MEMORY',
];

// How much of an upgrade's time has passed after each of its steps.
const DROPPED = 0.1;
const MIGRATED = 0.3;
const REBUILT = 0.95;

/** How many migrations the file has had. It reads the file's header alone. */
export async function schemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function checkForeignKeys(sql: Sql): Promise<void> {
  const broken = await sql.all('PRAGMA foreign_key_check');
  if (broken.length > 0) {
    throw new StorageError('corrupt');
  }
}

/**
 * Sets up a connection, and runs the migrations after `version` in one transaction.
 * It follows "Making Other Kinds Of Table Schema Changes" in SQLite's manual.
 */
export async function prepare(
  db: Database,
  migrations: readonly Migration[],
  version: number,
  onProgress?: OnProgress,
): Promise<void> {
  // As reads, they reach the driver in one trip.
  await Promise.all(PRAGMAS.map(pragma => db.all(`PRAGMA ${pragma}`)));
  if (version < migrations.length) {
    onProgress?.(0);
    // With them on, dropping a table deletes every row that refers to it. SQLite
    // ignores this pragma inside a transaction.
    await db.run('PRAGMA foreign_keys = OFF');
    await db.transaction(async sql => {
      await dropDerived(sql);
      onProgress?.(DROPPED);
      for (const migrate of migrations.slice(version)) {
        await migrate(sql);
      }
      onProgress?.(MIGRATED);
      // This is live code, which knows only the latest tables, so it comes last.
      await rebuildDerived(sql, stepOf(onProgress, MIGRATED, REBUILT));
      await checkForeignKeys(sql);
      await sql.run(`PRAGMA user_version = ${migrations.length}`);
    });
    onProgress?.(1);
  }
  await db.run('PRAGMA foreign_keys = ON');
}
