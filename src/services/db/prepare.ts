import type { Database, Sql } from './types';

export type Migrations = readonly (readonly string[])[];

const PRAGMAS = [
  'foreign_keys = ON',
  'synchronous = FULL',
  // On Apple's systems a plain fsync stops at the drive's cache.
  'fullfsync = ON',
  'secure_delete = ON',
  // A write-ahead log would keep copies of deleted text.
  'journal_mode = TRUNCATE',
  // So would temporary files, for which Android has no folder anyway.
  'temp_store = MEMORY',
];

/** How many migrations the file has had. It reads the file's header alone. */
export async function schemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Sets up a connection, and runs the migrations after `version`, each as one transaction. */
export async function prepare(
  db: Database,
  migrations: Migrations,
  version: number,
): Promise<void> {
  for (const pragma of PRAGMAS) {
    await db.run(`PRAGMA ${pragma}`);
  }
  for (const [index, statements] of migrations.slice(version).entries()) {
    await db.transaction(async sql => {
      for (const statement of statements) {
        await sql.run(statement);
      }
      await sql.run(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
}
