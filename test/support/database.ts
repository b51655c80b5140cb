import fs from 'node:fs';
import { createDatabase } from '../../src/services/db/database';
import { MIGRATIONS } from '../../src/services/db/migrations';
import { prepare, schemaVersion } from '../../src/services/db/prepare';
import { settingsRepo } from '../../src/services/repos/SettingsRepo';
import { createTestDriver } from '../adapters/sqliteDriver';

export { FAULTS } from '../adapters/sqliteDriver';

/** A migrated `ErasableDatabase`, with `close()` and its driver's `intercept(hook)`. */
export async function openTestDatabase(path = ':memory:') {
  let driver = createTestDriver(path);
  const db = createDatabase({
    execute: (statement, params) => driver.execute(statement, params),
    close: () => driver.close(),
  });
  await prepare(db, MIGRATIONS, await schemaVersion(db));
  return {
    ...db,
    intercept: hook => driver.intercept(hook),
    async erase(changes) {
      const settings = await settingsRepo(db).stored();
      await db.close();
      fs.rmSync(path, { force: true });
      driver = createTestDriver(path);
      await prepare(db, MIGRATIONS, 0);
      await settingsRepo(db).write({ ...settings, ...changes });
    },
  };
}
