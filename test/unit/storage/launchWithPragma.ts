import { createTestDatabaseHost } from '../../adapters/databaseHost';
import { launchOn } from '../../support/launch';

/** `launch`, on a connection that has first been given a pragma. */
export async function launchWithPragma(folder, pragma, hook = null) {
  const host = createTestDatabaseHost(folder);
  const app = launchOn({
    ...host,
    async open(name) {
      const file = await host.open(name);
      await file.execute(`PRAGMA ${pragma}`, []);
      host.intercept(hook);
      return file;
    },
  });
  await app.storage.start();
  return app;
}
