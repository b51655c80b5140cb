import { expect } from '@playwright/test';
import { sampleJournal } from '../../../../dev/sample';
import { answer, button, goToTab, toast } from '../app';
import { chooseImport } from '../transfer';
import { text, TODAY } from './landmarks';

/** It leaves the journal as it was. */
async function otherApps({ page, at }) {
  await chooseImport(
    page,
    'Day,Feeling,Context,Comment,Weather\n' +
      '03/04/2026,Calm,a long walk by the river with Ann,Tea and then a nap,Rain\n' +
      '04/04/2026,2,,,\n05/04/2026,3,,,\n06/04/2026,4,,,\nsoon,4,,,',
  );
  await button(page, 'Feeling for mood').click();
  await at('import-columns', button(page, 'Continue'));
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await button(page, 'Continue').click();
  await at('import-unmatched', button(page, 'Choose a feeling for 2'));
  await text(page, /becomes “/).scrollIntoViewIfNeeded();
  await at('import-preview', text(page, /becomes “/));
  await button(page, 'Back').click();
  await expect(button(page, 'Continue')).toBeVisible();
  await button(page, 'Back').click();

  const moods = ['good', 'meh', 'rad', 'good', 'bad', 'meh', 'good', 'awful'];
  const rows = sampleJournal({
    entries: 900,
    perDay: 1,
    seed: 3,
    lastDate: TODAY,
  }).entries.map(
    ({ localDate, id }) =>
      `${localDate},8:05 PM,${moods[parseInt(id[0], 16) % 8]},work | walk\n`,
  );
  const daylio = `full_date,time,mood,activities\n${rows.join('')}`;
  await chooseImport(page, daylio);
  await at('import-moods', button(page, 'Content for good'));
  await button(page, 'Import').click();
  await at('imported', toast(page, 'Imported 900 entries'));
  await goToTab(page, 'Settings');
  await chooseImport(page, daylio);
  await at('import-nothing-new', text(page, 'Nothing to import'));
  await button(page, 'Close').click();
  await button(page, 'Undo this import').click();
  await at('import-undo', page.getByRole('dialog'));
  await answer(page, 'Undo import');
}

export async function importJson({ page, at }) {
  await goToTab(page, 'Settings');
  await otherApps({ page, at });
  await chooseImport(page, '{"schemaVersion": 1, "entries": [');
  await at('import-refused', text(page, /cut off/));
  await page.keyboard.press('Escape');
  const journal = sampleJournal({
    entries: 3000,
    perDay: 1.7,
    seed: 15,
    lastDate: TODAY,
  });
  await chooseImport(page, JSON.stringify(journal));
  await at('import', button(page, 'Import'));
  await answer(page, 'Import');
  await at('settings', toast(page, 'Imported 3,000 entries'));

  const [first, second] = journal.entries;
  const entries = [
    { ...first, note: 'Corrected' },
    { ...second, updatedAt: `${TODAY}T00:00:00.000Z` },
    { ...second, id: 'another' },
  ];
  await chooseImport(page, JSON.stringify({ ...journal, entries }));
  await at('import-replacing', button(page, 'Add new entries only'));
  await answer(page, 'Cancel');
}
