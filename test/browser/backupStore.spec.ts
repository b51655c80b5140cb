import path from 'node:path';
import { STORE_CONTRACT } from '../support/storeContract';
import { putFile } from './support/backupFolder';
import { expect, test } from './support/test';
import { offerFolder } from './support/transfer';

let script;

test.beforeAll(async () => {
  const { build } = await import('vite');
  const entry = path.join(__dirname, 'support/folderStore.ts');
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    resolve: { alias: { '@': path.join(__dirname, '../../src') } },
    build: {
      write: false,
      lib: { entry, name: 'folderStore', formats: ['iife'] },
    },
  });
  script = output[0].code;
});

/** An object of the page's, whose methods can be called from here. */
const inPage = (page, object) =>
  new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...args) =>
          page.evaluate(
            call => window[call.object][call.method](...call.args),
            { object, method, args },
          ),
    },
  );

for (const [name, check] of Object.entries(STORE_CONTRACT)) {
  test(`the folder ${name}`, async ({ page }) => {
    await offerFolder(page);
    await page.addInitScript(script);
    await page.route('**/blank', route =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await page.goto('/blank');
    const store = inPage(page, 'store');
    await store.connect();
    const { names, lapse, delete: remove } = inPage(page, 'cloud');
    const put = (...file) => putFile(page, ...file);
    await check({
      store,
      cloud: { put, names, lapse, delete: remove },
      expect,
    });
  });
}
