import { expect } from '@playwright/test';

// opfs-sahpool gives its files random names, and starts each with a header that holds the real one.
const POOL_HEADER = 4096;

/** Leaves the app for a page of the same origin, so that it lets go of its files. */
export async function leaveApp(page) {
  await page.route('/favicon.svg', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('/favicon.svg');
}

async function findFile(page) {
  await leaveApp(page);
  return page.evaluateHandle(async () => {
    await navigator.locks.request('huefelt-journal', () => {});
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('huefelt-journal');
    for await (const handle of (
      await pool.getDirectoryHandle('.opaque')
    ).values()) {
      const header = await (await handle.getFile()).slice(0, 64).text();
      if (/^\/huefelt-\d+\.sqlite\0/.test(header)) {
        return handle;
      }
    }
  });
}

/** The bytes of the browser's database. It closes the app. */
export async function readJournalFile(page) {
  const url = await (
    await findFile(page)
  ).evaluate(async handle => {
    const reader = new FileReader();
    reader.readAsDataURL(await handle.getFile());
    await new Promise(resolve => (reader.onload = resolve));
    return reader.result;
  });
  return Buffer.from(url.split(',')[1], 'base64').subarray(POOL_HEADER);
}

/** Replaces the bytes of the browser's database. It closes the app. */
export async function writeJournalFile(page, bytes) {
  const file = await findFile(page);
  await expect(() =>
    file.evaluate(
      async (handle, [base64, position]) => {
        const data = Uint8Array.from(atob(base64), c => c.charCodeAt(0));
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.truncate(position);
        await writer.write({ type: 'write', position, data });
        await writer.close();
      },
      [bytes.toString('base64'), POOL_HEADER],
    ),
  ).toPass();
}
