import fs from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import { SPOILT_FILES } from '../support/spoiltFiles';
import {
  answer,
  button,
  entryRows,
  goToTab,
  logEntry,
  openApp,
} from './support/app';
import { readJournalFile, writeJournalFile } from './support/journalFile';
import { expect, test } from './support/test';

const LONELY = ['Sadness', 'Alone', 'Lonely'];

const TITLES = {
  damaged: 'is damaged',
  emptied: 'is empty',
  newer: 'a newer Huefelt',
};

const DAMAGED_INSIDE = {
  kind: 'damaged where launch does not look',
  status: 'damaged',
  spoil(bytes) {
    const { rootpage, size } = new BetterSqlite(bytes)
      .prepare(
        "SELECT rootpage, page_size AS size FROM sqlite_schema, pragma_page_size WHERE name = 'entries'",
      )
      .get();
    return Buffer.from(bytes).fill(
      0xff,
      (rootpage - 1) * size,
      rootpage * size,
    );
  },
};

const heading = (page, name) => page.getByRole('heading', { name });

async function expectToShare(page, name, bytes) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  expect(fs.readFileSync(await (await download).path()).equals(bytes)).toBe(
    true,
  );
}

test('a spoilt file is reported and shared as it is, and kept after starting afresh', async ({
  page,
}) => {
  await openApp(page);
  await logEntry(page, LONELY);
  const sound = await readJournalFile(page);

  for (const { kind, status, spoil } of [...SPOILT_FILES, DAMAGED_INSIDE]) {
    await test.step(kind, async () => {
      await writeJournalFile(page, spoil(sound));
      await page.goto('/');
      await expect(heading(page, TITLES[status])).toBeVisible();
      await expectToShare(page, 'Share the file', spoil(sound));
    });
  }

  await button(page, 'Start afresh').click();
  await answer(page, 'Start afresh');
  await expect(page.getByText('Log your first feeling')).toBeVisible();
  await logEntry(page, LONELY);
  await openApp(page);
  await goToTab(page, 'Settings');
  await expectToShare(
    page,
    'Share huefelt-1.sqlite',
    DAMAGED_INSIDE.spoil(sound),
  );

  await button(page, 'Delete the old file').click();
  await answer(page, 'Delete');
  await expect(page.getByText('huefelt-1.sqlite')).toHaveCount(0);
  await openApp(page);
  await expect(entryRows(page)).toHaveCount(1);
});

test('a second tab waits, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await openApp(page);
  await expect
    .poll(() => page.evaluate(() => window.askedToPersist))
    .toBe(true);

  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'open in another tab')).toBeVisible();
  await page.bringToFront();
  await logEntry(page, LONELY);
  await page.close();
  await expect(entryRows(second)).toHaveCount(1);
});

test('storage that is refused or failing is reported, and loses nothing', async ({
  page,
  noise,
}) => {
  // A service worker would serve the SQLite worker from its cache, past the route below.
  await page.addInitScript(() => {
    navigator.serviceWorker.register = () => Promise.reject();
  });
  await openApp(page);
  await logEntry(page, LONELY);

  const failing = (method, name) =>
    `${method} = () => { throw new DOMException('', '${name}'); };`;

  for (const [prelude, title] of [
    [
      failing('navigator.storage.getDirectory', 'SecurityError'),
      'refused storage',
    ],
    [
      failing('FileSystemSyncAccessHandle.prototype.read', 'NotReadableError'),
      'could not be opened',
    ],
    ['throw new Error("No worker");', 'could not be opened'],
  ]) {
    await page.route(/sqlite\.worker/, async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: prelude + (await response.text()),
      });
    });
    await page.reload();
    await expect(heading(page, title)).toBeVisible();

    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(entryRows(page)).toHaveCount(1);
  }
  expect(noise.splice(0).filter(line => !line.includes('No worker'))).toEqual(
    [],
  );
});
