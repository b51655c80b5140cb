import { createDatabase } from '../../src/services/db/database';
import { prepare, schemaVersion } from '../../src/services/db/prepare';
import { MIGRATIONS } from '../../src/services/db/schema';
import { createTestDriver } from '../adapters/sqliteDriver';

export { FAULTS } from '../adapters/sqliteDriver';

/** A migrated `Database`, with `close()` and its driver's `intercept(hook)`. */
export async function openTestDatabase(path = ':memory:') {
  const driver = createTestDriver(path);
  const db = createDatabase(driver);
  await prepare(db, MIGRATIONS, await schemaVersion(db));
  return { ...db, intercept: driver.intercept };
}
