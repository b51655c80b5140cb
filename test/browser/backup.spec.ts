import {
  answer,
  button,
  goToTab,
  importJournal,
  journalOf,
  openApp,
  toast,
} from './support/app';
import { expect, test } from './support/test';
import { eraseJournal, exportAs, offerFolder } from './support/transfer';

const entriesOf = count =>
  journalOf(
    Array(count).fill({
      emotionId: 'calm',
      occurredAt: '2026-03-01T20:00:00.000-08:00',
    }),
  );

const state = page => page.getByTestId('backup-state');
const toggle = page => page.getByRole('switch', { name: 'Cloud backup' });

/** The number of entries in each file of the folder. */
const snapshots = page =>
  page.evaluate(async () => {
    const counts = [];
    for await (const handle of (await window.showDirectoryPicker()).values()) {
      const file = await handle.getFile();
      counts.push(JSON.parse(await file.text()).entries.length);
    }
    return counts;
  });

async function add(page, count) {
  await importJournal(page, entriesOf(count));
  await goToTab(page, 'Settings');
}

async function turnOn(page) {
  await toggle(page).click();
  await expect(state(page)).toContainText('Cloud unavailable');
  await expect(toggle(page)).toBeChecked();
  await button(page, 'Choose folder').click();
}

test.beforeEach(async ({ page }) => {
  await offerFolder(page);
  await openApp(page, '2026-03-14T20:00:00-07:00');
});

test('acceptance 10: offline, Back up now waits for the connection and the entries stay', async ({
  page,
  context,
}) => {
  await add(page, 2);
  await expect(toggle(page)).toContainText('goes to no cloud');
  await turnOn(page);
  await expect(button(page, 'Back up now')).toContainText(
    'Last backup: Mar 14, 2026, 8:0',
  );
  await add(page, 1);

  await context.setOffline(true);
  await button(page, 'Back up now').click();
  await expect(state(page)).toContainText('Will back up when online');
  const { text } = await exportAs(page, 'JSON');
  expect(JSON.parse(text).entries).toHaveLength(3);

  await context.setOffline(false);
  await expect(state(page)).toContainText('Up to date');
  expect(await snapshots(page)).toEqual([3]);

  // As a browser does at its next start.
  await page.addInitScript(() => {
    let access = 'prompt';
    FileSystemHandle.prototype.queryPermission = async () => access;
    FileSystemHandle.prototype.requestPermission = async () =>
      (access = 'granted');
  });
  await page.reload();
  await add(page, 1);
  await page.clock.fastForward(30_000);
  await button(page, 'Allow access').click();
  await expect(state(page)).toContainText('Up to date');

  await page.evaluate(() => {
    const { prototype } = FileSystemWritableFileStream;
    const { write } = prototype;
    prototype.write = async function (piece) {
      await write.call(this, piece);
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await button(page, 'Back up now').click();
  await expect(state(page)).toContainText('Cloud unavailable');
  expect(await snapshots(page)).toEqual([4]);
});

test('an erased journal is offered its backup, and replaces it only when told twice', async ({
  page,
}) => {
  async function eraseAndReturn() {
    await expect(state(page)).toContainText('Up to date');
    await eraseJournal(page);
    await expect(toggle(page)).not.toBeChecked();
    await turnOn(page);
    await expect(state(page)).toContainText('A backup is already there');
    expect(await snapshots(page)).toEqual([2]);
  }

  await add(page, 2);
  await turnOn(page);
  await eraseAndReturn();
  await button(page, 'Replace backup').click();
  await answer(page, 'Cancel');
  await button(page, 'Restore backup').click();
  await answer(page, 'Import');
  await expect(toast(page, 'Imported 2 entries')).toBeVisible();

  await eraseAndReturn();
  await button(page, 'Replace backup').click();
  await answer(page, 'Replace');
  await expect(state(page)).toContainText('Up to date');
  expect(await snapshots(page)).toEqual([0]);
});

test('Home suggests a copy from the tenth entry, until that is dismissed', async ({
  page,
}) => {
  const offer = button(page, 'Back up or export');
  await importJournal(page, entriesOf(9));
  await expect(page.getByText('· 9 entries')).toBeVisible();
  await expect(offer).toBeHidden();

  await importJournal(page, entriesOf(1));
  await offer.click();
  await expect(toggle(page)).toBeVisible();
  await goToTab(page, 'Home');
  await button(page, 'Dismiss').click();
  await expect(offer).toBeHidden();

  await importJournal(page, entriesOf(1));
  await page.reload();
  await expect(page.getByText('· 11 entries')).toBeVisible();
  await expect(offer).toBeHidden();
});
