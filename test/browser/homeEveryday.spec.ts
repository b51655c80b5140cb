import {
  answer,
  button,
  buttonStarting,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  openApp,
} from './support/app';
import { expect, test } from './support/test';
import { eraseJournal } from './support/transfer';

const NOW = '2026-10-14T17:40:00-07:00';

const at = (date, emotionId, note = '') => ({
  emotionId,
  note,
  occurredAt: `${date}T09:00:00.000-07:00`,
});

const heading = (page, name) => page.getByRole('heading', { name });

async function openJournal(page, rows) {
  await openApp(page, NOW);
  await importJournal(page, journalOf(rows));
}

async function pressEach(page, ...names) {
  for (const name of names) {
    await buttonStarting(page, name).press('Enter');
  }
}

test('Log again keeps its places and its pins, until the journal is erased', async ({
  page,
}) => {
  const chips = button(page, /^Log .* again$/);
  const oldestFirst = ['numb', 'safe', 'proud', 'tender', 'anxious', 'calm'];
  await openJournal(
    page,
    oldestFirst.map((leaf, n) => at(`2026-10-0${n + 1}`, leaf)),
  );
  const places = ['Calm', 'Anxious', 'Tender', 'Proud', 'Safe', 'Numb'];
  await expect(chips).toHaveText(places);

  await pressEach(page, 'Log Numb again', 'Save');
  await expect(entryRows(page)).toHaveCount(1);
  await expect(chips).toHaveText(places);

  // Safe is the least familiar, and Proud the next.
  await button(page, 'Pin feelings').click();
  await page.getByRole('checkbox', { name: 'Safe' }).check();
  await answer(page, 'Done');
  await goToTab(page, 'Insights');
  await pressEach(page, 'New entry', 'Sadness', 'Lonely', 'Save');
  await expect(entryRows(page)).toContainText(['Lonely', 'Numb']);
  await expect(chips).toContainText(places.with(3, 'Lonely'));
  await page.reload();
  await expect(chips).toContainText(places.with(3, 'Lonely'));

  await button(page, 'Previous year').click();
  await goToTab(page, 'Settings');
  await eraseJournal(page);
  await goToTab(page, 'Home');
  await expect(button(page, 'Jan 2026')).toBeVisible();
  await pressEach(page, 'Log your first feeling');
  await expect(heading(page, 'How do you feel?')).toBeVisible();
  await pressEach(page, 'Sadness', 'Lonely', 'Save');
  await expect(chips).toHaveText(['Lonely']);
});

test('of the last seven days, across New Year, a full one opens and an empty one takes an entry', async ({
  page,
}) => {
  await openApp(page, '2027-01-02T09:00:00-08:00');
  await importJournal(
    page,
    journalOf([at('2026-12-27', 'cheerful'), at('2026-12-26', 'calm')]),
  );
  const week = page.getByRole('group', { name: 'The last seven days' });
  await expect(week.getByRole('button')).toContainText([
    'Sun',
    'Mon',
    'Tue',
    'Wed',
    'Thu',
    'Fri',
    'Today',
  ]);

  await button(week, 'Thu, December 31, add an entry').click();
  await pressEach(page, 'Sadness', 'Lonely', 'Save');
  await expect(
    button(week, 'Thu, December 31, 1 entry, Sadness'),
  ).toBeVisible();

  await button(week, 'Sun, December 27, 1 entry, Joy').click();
  await expect(entryRows(page)).toContainText(['Cheerful']);
});

test('On this day shows no note until it is opened, and can be turned off', async ({
  page,
}) => {
  await openJournal(page, [
    at('2023-10-14', 'lonely', 'An empty flat'),
    at('2024-10-15', 'proud', 'Another date'),
    at('2025-10-14', 'calm', 'A slow morning'),
  ]);
  const row = button(page, 'On this day');
  await expect(row).toHaveAccessibleDescription('In 2025 and 2023');
  await expect(
    page.getByText('A slow morning').filter({ visible: true }),
  ).toHaveCount(0);

  await row.click();
  await expect(entryRows(page)).toContainText([
    'A slow morning',
    'An empty flat',
  ]);
  await page.getByRole('switch', { name: 'On this day' }).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Log Calm again')).toBeVisible();
  await expect(row).toHaveCount(0);

  await goToTab(page, 'Settings');
  await page.getByRole('switch', { name: 'On this day' }).click();
  await goToTab(page, 'Home');
  await expect(row).toBeVisible();
});

test('a journal is brought in from an empty Home, and its entries far ahead can be reached', async ({
  page,
}) => {
  const journal = journalOf([
    at('2026-10-16', 'calm'),
    at('2062-03-01', 'proud'),
  ]);
  await openApp(page, NOW);
  await button(page, 'Bring my journal').click();
  const choosing = page.waitForEvent('filechooser');
  await answer(page, 'Import JSON');
  await (
    await choosing
  ).setFiles({
    name: 'journal.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(journal)),
  });
  await answer(page, 'Import');

  await button(page, 'Entries dated in the future').click();
  await expect(entryRows(page)).toHaveText([/Proud/]);
  await goToTab(page, 'Home');
  await button(page, /choose a year/).click();
  await answer(page, '2062');
  await button(page, 'Mar 2062').click();
  await expect(button(page, 'March 1, 2062, 1 entry, Joy')).toBeVisible();
});
