import { parse } from 'csv-parse/sync';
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
import { chooseImport, eraseJournal, exportAs } from './support/transfer';

const QUOTING = 'She said "well done",\nand I cried 😭';

const JOURNAL = journalOf([
  {
    emotionId: 'lonely',
    occurredAt: '2026-03-01T20:00:00.000-08:00',
    note: QUOTING,
    tags: ['work', 'café'],
  },
  {
    emotionId: 'calm',
    occurredAt: '2026-03-02T09:00:00.000+09:00',
    note: '=1+1',
  },
  { emotionId: 'excited', occurredAt: '2026-03-03T12:00:00.000+00:00' },
]);

test.beforeEach(async ({ page }) => {
  await openApp(page, '2026-03-14T20:00:00-07:00');
  await importJournal(page, JOURNAL);
  await goToTab(page, 'Settings');
});

test('acceptance 7: the JSON export holds 3 entries with leaf ids, and comes back after an erase', async ({
  page,
}) => {
  const dialog = page.getByRole('dialog');
  const exported = async () => JSON.parse((await exportAs(page, 'JSON')).text);
  const { name, text } = await exportAs(page, 'JSON');
  const { entries, tags } = JSON.parse(text);
  expect(name).toBe('huefelt-2026-03-14.json');
  expect(entries).toEqual(JOURNAL.entries);

  await button(page, 'Erase journal').click();
  await expect(dialog).toContainText('Any backup is kept: to remove it');
  await expect(button(dialog, 'Erase')).toBeDisabled();
  await answer(page, 'Cancel');
  await eraseJournal(page);

  await chooseImport(page, text.slice(0, text.indexOf('excited')));
  await expect(dialog).toContainText('cut off after entry 2');
  await answer(page, 'Close');
  await chooseImport(page, text);
  await expect(dialog).toContainText('3 entries to add, 0 to update');
  await answer(page, 'Cancel');
  expect(await exported()).toMatchObject({ entries: [], tags: [] });

  await chooseImport(page, text);
  await answer(page, 'Import');
  await expect(toast(page, 'Imported 3 entries')).toBeVisible();
  expect(await exported()).toMatchObject({ entries, tags });

  await chooseImport(page, text);
  await expect(dialog).toContainText('nothing will change');
});

test('acceptance 8: the CSV export keeps a quote mark', async ({ page }) => {
  const { name, text } = await exportAs(page, 'CSV');
  expect(name).toBe('huefelt-2026-03-14.csv');
  expect(text).toMatch(/^\ufeff"id",.*"note"\r\n/);
  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    {
      id: JOURNAL.entries[0].id,
      occurredAt: '2026-03-01T20:00:00.000-08:00',
      primary: 'Sadness',
      secondary: 'Alone',
      leaf: 'Lonely',
      tags: 'work;café',
      note: QUOTING,
    },
    { leaf: 'Calm', note: "'=1+1" },
    { leaf: 'Excited', tags: '', note: '' },
  ]);
});
