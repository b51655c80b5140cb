import {
  answer,
  button,
  goToTab,
  importJournal,
  journalOf,
  openApp,
  toast,
} from './support/app';
import { lapseAccess, putSnapshot } from './support/backupFolder';
import { writeJournalFile } from './support/journalFile';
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
const notice = page => page.getByTestId('backup-notice');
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

const turnOn = page => toggle(page).click();

test.beforeEach(async ({ page }) => {
  await offerFolder(page);
  await openApp(page, '2026-03-14T20:00:00-07:00');
});

test('acceptance 10: offline, Back up now waits for the connection and the entries stay', async ({
  page,
  context,
}) => {
  await add(page, 2);
  await expect(toggle(page)).toHaveAccessibleDescription(/goes to no cloud/);
  await turnOn(page);
  await expect(button(page, 'Back up now')).toHaveAccessibleDescription(
    /Last backup: Mar 14, 2026, 8:0/,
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
  expect(await snapshots(page)).toEqual([3]);
});

test('turning backup on asks for the folder, names it, and writes a deleted file again', async ({
  page,
}) => {
  await add(page, 2);
  await page.evaluate(() => {
    const pick = window.showDirectoryPicker;
    window.showDirectoryPicker = async () => {
      window.showDirectoryPicker = pick;
      throw new DOMException('Backed out', 'AbortError');
    };
  });
  await turnOn(page);
  await expect(state(page)).toContainText('No folder chosen yet');
  await expect(toggle(page)).toBeChecked();
  await button(page, 'Choose folder').click();
  await expect(state(page)).toContainText('Up to date');

  await page.evaluate(async () => {
    const folder = await window.showDirectoryPicker();
    await folder.removeEntry((await folder.keys().next()).value);
  });
  await page.reload();
  await goToTab(page, 'Settings');
  await expect(state(page)).toContainText('Up to date');
  await expect(toggle(page)).toHaveAccessibleDescription(/folder “synced”/);
  expect(await snapshots(page)).toEqual([2]);
});

test('Home says when a change has waited for a day, and its button mends it', async ({
  page,
}) => {
  await add(page, 2);
  await turnOn(page);
  await expect(state(page)).toContainText('Up to date');
  await lapseAccess(page);
  await importJournal(page, entriesOf(1));
  await page.clock.fastForward('23:00:00');
  await expect(notice(page)).toBeHidden();
  await page.clock.fastForward('01:01:00');
  await expect(notice(page)).toContainText('needs your permission');
  await button(notice(page), 'Allow access').click();
  await expect(notice(page)).toBeHidden();
  expect(await snapshots(page)).toEqual([3]);
});

test('each backup that is found is offered with its number of entries', async ({
  page,
}) => {
  await putSnapshot(page, 'good', entriesOf(3));
  await putSnapshot(page, 'empty', entriesOf(0));
  await goToTab(page, 'Settings');
  await turnOn(page);
  await goToTab(page, 'Home');
  const offers = button(notice(page), 'Restore backup');
  await expect(offers.first()).toHaveAccessibleDescription(
    /\d{4}.* · 0 entries/,
  );
  await expect(offers.last()).toHaveAccessibleDescription(
    /\d{4}.* · 3 entries/,
  );
  await offers.last().click();
  await answer(page, 'Import');
  await button(notice(page), 'Replace backup').click();
  await expect(page.getByRole('dialog')).toContainText('0 entries');
  await answer(page, 'Replace');
  await goToTab(page, 'Settings');
  await expect(state(page)).toContainText('Up to date');
  expect(await snapshots(page)).toEqual([3]);
});

test('starting afresh offers the backup, whose fetching can be cancelled', async ({
  page,
}) => {
  await add(page, 2);
  await turnOn(page);
  await expect(state(page)).toContainText('Up to date');
  await writeJournalFile(page, Buffer.alloc(4096, 'not a database'));
  await page.goto('/');
  await button(page, 'Start afresh').click();
  await answer(page, 'Start afresh');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/2 entries.*Cloud backup is off/);

  await page.evaluate(() => {
    const { prototype } = FileSystemFileHandle;
    const { getFile } = prototype;
    prototype.getFile = () => new Promise(() => (prototype.getFile = getFile));
  });
  await answer(page, 'Restore backup');
  await expect(dialog).toContainText('Fetching the backup');
  await answer(page, 'Cancel');

  await button(page, 'Bring my journal').click();
  await answer(page, 'Restore a backup');
  await answer(page, 'Restore backup');
  await answer(page, 'Import');
  await expect(toast(page, 'Imported 2 entries')).toBeVisible();
  await goToTab(page, 'Settings');
  await expect(state(page)).toContainText('Up to date');
  expect(await snapshots(page)).toEqual([2]);
});

test('Erase counts the entries that are in no backup, and backs them up first', async ({
  page,
}) => {
  await add(page, 2);
  await turnOn(page);
  await expect(state(page)).toContainText('Up to date');
  await add(page, 3);
  await button(page, 'Erase journal').click();
  const warning = page.getByText('3 entries are in no backup');
  await expect(warning).toBeVisible();
  await answer(page, 'Back up first');
  await expect(warning).toBeHidden();
  await expect(state(page)).toContainText('Up to date');
  expect(await snapshots(page)).toEqual([5]);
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
  // Chromium grants persistent storage to no site that is new to it.
  await expect(page.getByText('which may delete them')).toBeVisible();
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
