import { expect } from '@playwright/test';
import { sampleJournal } from '../../../dev/sample';
import {
  answer,
  button,
  buttonStarting,
  entryRows,
  goToTab,
  openApp,
  toast,
} from './app';
import { crashWhileWriting } from './diagnostics';
import {
  chip,
  dateField,
  draftCards,
  noteField,
  setDiskFull,
  tagField,
} from './form';
import { writeJournalFile } from './journalFile';
import { addSensor, turnLockOn } from './lock';
import { chooseImport } from './transfer';

// A walk through every screen, sheet and dialog. At each it calls `stop(name)`,
// once something that shows the screen is ready can be seen.

const TODAY = '2026-11-20';

const text = (page, words) =>
  page.getByText(words).filter({ visible: true }).first();
const searchbox = (page, name) => page.getByRole('searchbox', { name });

async function newcomer({ page, at }) {
  await at('home-empty', text(page, 'Log your first feeling'));
  await goToTab(page, 'Search');
  await at('search-empty', page.getByRole('heading', { level: 2 }));
  await goToTab(page, 'Insights');
  await at('insights-empty', text(page, 'Log entries to see your vocabulary'));
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await at('tags-empty', text(page, 'No tags yet'));
  await button(page, 'Back').click();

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
}

async function reading({ page, at, glance }) {
  await page.reload();
  await at('home', text(page, 'Log again'));
  await glance('years', buttonStarting(page, '2026'));
  await button(page, 'Peace').click();
  await at('home-isolated', page.getByRole('button', { pressed: true }));
  await button(page, 'Peace').click();
  await button(page, 'November 2026').click();
  await at('month', buttonStarting(page, 'November 20, 2026, \\d+'));
  await buttonStarting(page, 'November 20, 2026').click();
  await at('day', entryRows(page).first());
  await entryRows(page).first().click();
  await at('entry-edit', button(page, 'Delete'));
  await glance('entry-delete', button(page, 'Delete'));
  await page.reload();
}

async function logging({ page, at }) {
  await button(page, 'New entry').click();
  await at('wheel', searchbox(page, 'Find a feeling'));
  await searchbox(page, 'Find a feeling').fill('stressed');
  await at('finder', page.getByTestId('leaf-card').first());
  await searchbox(page, 'Find a feeling').fill('suicidal');
  await at('finder-support', text(page, /crisis line/));
  await searchbox(page, 'Find a feeling').fill('');
  await buttonStarting(page, 'Sadness').click();
  await at('wheel-branches', buttonStarting(page, 'Alone'));
  await buttonStarting(page, 'Alone').click();
  await at('wheel-leaves', buttonStarting(page, 'Lonely'));
  await buttonStarting(page, 'Lonely').click();

  await button(page, 'New tag').click();
  await tagField(page).fill('W'.repeat(30));
  await at('entry-long-tag', buttonStarting(page, 'Add'));
  await tagField(page).fill('wo');
  await at('entry-tagging', chip(page, 'work'));
  await chip(page, 'work').click();
  await button(page, 'Close the tag field').click();
  await noteField(page).fill(
    'Everyone had gone home by the time the call ended. Ring Sam tonight.',
  );
  await at('entry', button(page, 'Save'));

  await dateField(page).fill('2026-12-24');
  await at('entry-future', text(page, "Time can't be in the future"));
  await dateField(page).fill(TODAY);
  await setDiskFull(page, true);
  await button(page, 'Save').click();
  await at('entry-failed', text(page, 'Not saved'));
  await setDiskFull(page, false);
  await button(page, 'Cancel').click();
  await at('entry-discard', page.getByRole('dialog'));
  await answer(page, 'Keep as draft');
  await at('home-draft', draftCards(page));
}

async function searching({ page, at, glance }) {
  await goToTab(page, 'Search');
  await at('history', text(page, '3,000 entries'));
  await glance('jump', button(page, 'Jump to'));
  for (const kind of ['Emotion', 'Tag', 'Date']) {
    await glance(
      `filter-${kind.toLowerCase()}`,
      button(page, `${kind} filter`),
    );
  }
  await searchbox(page, 'Search entries').fill('commute');
  await at('search', text(page, /^\d{1,3} entries$/));
  await glance('search-mix', buttonStarting(page, 'Feelings in these'));

  await goToTab(page, 'Insights');
  const bar = button(page, /^\w+, \d+ entries$/).first();
  await at('insights', bar);
  await bar.click();
  await searchbox(page, 'Search entries').fill('quokka');
  await at('search-none', text(page, 'No matching entries'));
}

async function settings({ page, at, glance }) {
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await at('tags', buttonStarting(page, 'Rename').first());
  await glance('tag-rename', buttonStarting(page, 'Rename').first());
  await glance('tag-delete', buttonStarting(page, 'Delete').first());
  await button(page, 'Back').click();

  await page.getByRole('switch', { name: 'Cloud backup' }).click();
  await at('backup-failed', text(page, 'Cloud unavailable'));
  await glance('erase', button(page, 'Erase journal'));
  await button(page, 'Diagnostics').click();
  await at('diagnostics', button(page, 'Share report'));
  await button(page, 'Back').click();
  await button(page, 'About').click();
  await at('about', button(page, 'Licences'));
  await glance('licences', button(page, 'Licences'));
  await button(page, 'Back').click();
}

async function trouble({ page, at }) {
  await turnLockOn(page);
  await goToTab(page, 'Home');
  await crashWhileWriting(page, 'Half a thought');
  await at('crash', button(page, 'Try again'));

  await writeJournalFile(page, Buffer.alloc(4096, 'not a database'));
  await page.goto('/');
  await at('lock', button(page, 'Unlock'));
  await button(page, 'Unlock').click();
  await at('damaged', button(page, 'Start afresh'));
}

export async function tour(page, stop) {
  async function at(name, landmark) {
    await expect(landmark).toBeVisible({ timeout: 60_000 });
    await stop(name);
  }

  /** Opens a sheet or a dialog, and closes it again. */
  async function glance(name, opener) {
    await opener.click();
    await at(name, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await addSensor(page);
  await openApp(page, `${TODAY}T21:40:00-08:00`);
  for (const leg of [
    newcomer,
    reading,
    logging,
    searching,
    settings,
    trouble,
  ]) {
    await leg({ page, at, glance });
  }
}
