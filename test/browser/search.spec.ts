import {
  answer,
  button,
  buttonStarting,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  logEntry,
  openApp,
} from './support/app';
import {
  at,
  box,
  count,
  DAILY,
  field,
  marks,
  NOW,
  openSearchOn,
  range,
  row,
  tick,
  watchPageReads,
} from './support/search';
import { expect, test } from './support/test';

test('acceptance 5: a keyword finds a note, whatever its case', async ({
  page,
}) => {
  await openApp(page);
  await goToTab(page, 'Search');
  await expect(page.getByText('Nothing to search yet')).toBeVisible();
  await goToTab(page, 'Home');
  await logEntry(page, ['Sadness', 'Alone', 'Lonely'], {
    note: 'long commute',
  });
  await logEntry(page, ['Peace', 'Restful', 'Calm'], { note: 'a walk' });

  await goToTab(page, 'Search');
  await expect(count(page)).toHaveText('2 entries');
  await field(page).fill('COMMUTE');
  await expect(entryRows(page)).toHaveText([/^Lonely.*long commute/]);
  await expect(marks(page)).toHaveText(['commute']);
  await expect(count(page)).toHaveText('1 entry');

  await field(page).fill('commuted');
  await expect(page.getByText('No matching entries')).toBeVisible();
  await page.reload();
  await goToTab(page, 'Search');
  await expect(field(page)).toHaveValue('');
});

test('acceptance 6: a tag filter shows only tagged entries, and filters combine', async ({
  page,
}) => {
  await openSearchOn(page, [
    { emotionId: 'lonely', occurredAt: at('2026-06-09'), tags: ['work'] },
    {
      emotionId: 'furious',
      occurredAt: at('2026-06-08'),
      tags: ['work', 'Café'],
    },
    { emotionId: 'drained', occurredAt: at('2025-12-31'), tags: ['work'] },
    { emotionId: 'calm', occurredAt: at('2025-03-01'), note: 'no work today' },
  ]);
  const expectRows = (...leaves) =>
    expect(entryRows(page)).toHaveText(
      leaves.map(leaf => new RegExp(`^${leaf}`)),
    );

  await tick(page, 'Tag filter', 'work');
  await expectRows('Lonely', 'Furious', 'Drained');

  const upright = page.viewportSize();
  await page.setViewportSize({ width: 740, height: 340 });
  await entryRows(page).first().scrollIntoViewIfNeeded();
  await expect(entryRows(page).first()).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize(upright);

  await expect(count(page)).toHaveText('3 entries');
  await button(page, 'Feelings in these entries: Sadness 2, Anger 1').click();
  await expect(page.getByRole('dialog')).toContainText('Sadness2 · 67%');
  await answer(page, 'Done');

  await button(page, 'Tag filter').click();
  await page.getByRole('searchbox', { name: 'Find a tag' }).fill('cafe');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await box(page, 'Café').press('Space');
  await answer(page, 'Done');
  await expectRows('Furious');

  await tick(page, 'Emotion filter', 'Sadness');
  await expect(
    page.getByText('These filters are on: Sadness · work · Café'),
  ).toBeVisible();
  await button(page, 'Remove Café').click();
  await expectRows('Lonely', 'Drained');
  await tick(page, 'Emotion filter', 'Lonely', 'Heated');
  await expectRows('Furious', 'Drained');

  await button(page, 'Date filter').click();
  await page.getByRole('radio', { name: 'Last year' }).click();
  await expectRows('Drained');
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await answer(page, 'Done');
  await expect(page.getByText('No matching entries')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(count(page)).toHaveText('4 entries');

  await button(page, 'Date filter').click();
  await page.getByLabel('From', { exact: true }).fill('2026-06-08');
  await page.getByLabel('To', { exact: true }).pressSequentially('12312025');
  await answer(page, 'Done');
  await expect(
    button(page, 'Remove Dec 31, 2025 to Jun 8, 2026'),
  ).toBeVisible();
  await expectRows('Furious', 'Drained');
});

test('a result shows why it matched, in the text as written', async ({
  page,
}) => {
  const filler = 'And so the day went on. '.repeat(60);
  await openSearchOn(page, [
    {
      emotionId: 'drained',
      occurredAt: at('2026-06-09'),
      note: `${filler}The <b>Café</b> was shut. ${filler}`,
      word: 'Knackered',
      tags: ['Straße'],
    },
    { emotionId: 'calm', occurredAt: at('2026-03-14'), note: 'יום שקט' },
  ]);
  await expect(page.getByText('יום שקט')).toHaveCSS('text-align', 'right');

  await field(page).fill('cafe #strasse sad knack');
  await expect(marks(page)).toHaveText(['Knack', 'Sad', 'Café', 'Straße']);
  await expect(entryRows(page)).toHaveText([/….{1,30}<b>Café<\/b> was shut/]);
  expect((await entryRows(page).boundingBox()).height).toBeLessThan(180);

  await field(page).fill('2026-03');
  await expect(entryRows(page)).toHaveText([/^Calm/]);
  await button(page, 'Sat, March 14, 2026').click();
  await expect(button(page, 'Add for this day')).toBeVisible();
  await expect(entryRows(page)).toHaveText([/^Calm/]);
  await button(page, 'Back').click();

  await field(page).fill(range(1, 201).join(' '));
  await expect(page.getByText('Search for up to 200 words')).toBeVisible();
  await button(page, 'Clear text').click();
  await expect(entryRows(page)).toHaveCount(2);
});

test('another screen can open Search on a filter, and while hidden it reads nothing', async ({
  page,
}) => {
  await openSearchOn(page, [
    { emotionId: 'lonely', occurredAt: at('2026-06-09'), tags: ['work'] },
    { emotionId: 'calm', occurredAt: at('2026-06-08') },
  ]);
  await field(page).fill('calm');
  await expect(entryRows(page)).toHaveText([/^Calm/]);
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await buttonStarting(page, 'work').click();
  await expect(entryRows(page)).toHaveText([/^Lonely/]);
  await expect(field(page)).toHaveValue('');

  await button(page, 'Clear filters').click();
  await goToTab(page, 'Settings');
  await buttonStarting(page, 'work').click();
  await expect(button(page, 'Remove work')).toBeVisible();
  await expect(count(page)).toHaveText('1 entry');

  await goToTab(page, 'Settings');
  const searches = await watchPageReads(page);
  await button(page, 'Delete work').click();
  await answer(page, 'Delete');
  await expect(page.getByTestId('tag-row')).toHaveCount(0);
  expect(await searches.jsonValue()).toEqual([]);

  await goToTab(page, 'Search');
  await expect(count(page)).toHaveText('2 entries');
  await expect(button(page, /^Remove/)).toHaveCount(0);
  expect(await searches.jsonValue()).not.toEqual([]);
});

test('a row that is measured only after the results have shrunk throws nothing', async ({
  page,
}) => {
  await openApp(page, NOW);
  await importJournal(page, journalOf(DAILY.slice(0, 4)));
  await page.clock.pauseAt(Date.parse(NOW) + 3_600_000);
  await goToTab(page, 'Search');
  await row(page, 'Day 3.').hover();
  await page.getByRole('searchbox').fill('"Day 3"');
  await expect(entryRows(page)).toHaveCount(1);
  await page.clock.runFor(100);
  await expect(row(page, 'Day 3.')).toBeInViewport();
});

test('weekday, part of the day and a left-out tag can be set, seen and removed', async ({
  page,
}) => {
  await openSearchOn(page, [
    { emotionId: 'lonely', occurredAt: '2026-06-07T21:00:00.000-07:00' },
    { emotionId: 'calm', occurredAt: '2026-06-07T08:00:00.000-07:00' },
    { emotionId: 'drained', occurredAt: '2026-06-01T08:00:00.000-07:00' },
    {
      emotionId: 'furious',
      occurredAt: '2026-05-31T09:00:00.000+09:00',
      tags: ['work'],
    },
  ]);
  await tick(page, 'Date filter', 'Sun', 'Morning');
  await expect(entryRows(page)).toHaveText([/^Calm/, /^Furious/]);

  await tick(page, 'Tag filter', 'work');
  await expect(entryRows(page)).toHaveText([/^Furious/]);
  await button(page, 'Tag filter').click();
  await page.getByRole('radio', { name: 'Without' }).click();
  await box(page, 'work').click();
  await answer(page, 'Done');
  await expect(entryRows(page)).toHaveText([/^Calm/]);

  for (const [label, left] of [
    ['Without work', '2 entries'],
    ['Morning', '3 entries'],
    ['Sun', '4 entries'],
  ]) {
    await button(page, `Remove ${label}`).click();
    await expect(count(page)).toHaveText(left);
  }
});

test('eight filters leave half of a small phone to the results', async ({
  page,
}) => {
  const tags = ['work', 'family', 'sleep', 'friends', 'health'];
  await page.setViewportSize({ width: 320, height: 568 });
  await openSearchOn(
    page,
    range(1, 4).map(() => ({
      emotionId: 'calm',
      occurredAt: at('2026-06-07'),
      tags,
    })),
  );
  await tick(page, 'Tag filter', ...tags);
  await tick(page, 'Emotion filter', 'Joy', 'Peace');
  await tick(page, 'Date filter', 'Sun');
  await expect(button(page, /^Remove/)).toHaveCount(8);
  await expect(count(page)).toHaveText('4 entries');
  await expect(entryRows(page).nth(1)).toBeInViewport({ ratio: 1 });
  await expect(entryRows(page).nth(2)).toBeInViewport();
  await button(page, 'Remove Sun').click();
  await expect(button(page, /^Remove/)).toHaveCount(7);
});
