import { LEAVES } from '@/utils/emotions/catalogue';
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
import { choose } from './support/insights';
import { expect, test } from './support/test';

const NOW = '2026-06-15T18:00:00-07:00';

const bars = page => button(page, /^[A-Za-z]+, \d+ entr(y|ies)$/);
const barNames = page =>
  bars(page).evaluateAll(all => all.map(bar => bar.ariaLabel));
const neverNamed = page => page.getByTestId('never-named-leaf');

const on = (date, ...emotionIds) =>
  emotionIds.map(emotionId => ({
    emotionId,
    occurredAt: `${date}T12:00:00.000-07:00`,
  }));

test('acceptance 11: five distinct leaves are 5/42 named and 37 never named, whatever the period', async ({
  page,
}) => {
  await openApp(page, NOW);
  await importJournal(
    page,
    journalOf([
      ...on('2026-06-15', 'calm', 'calm', 'calm', 'lonely', 'lonely'),
      ...on('2026-05-17', 'calm', 'anxious'),
      ...on('2026-05-16', 'calm'),
      ...on('2026-01-01', 'proud'),
      ...on('2025-12-31', 'guilty'),
    ]),
  );
  await goToTab(page, 'Insights');

  const rest = ['Lonely, 2 entries', 'Proud, 1 entry', 'Anxious, 1 entry'];
  for (const [period, names] of [
    ['All time', ['Calm, 5 entries', ...rest, 'Guilty, 1 entry']],
    ['Year', ['Calm, 5 entries', ...rest]],
    ['30 days', ['Calm, 4 entries', 'Lonely, 2 entries', 'Anxious, 1 entry']],
  ]) {
    await choose(page, period);
    await expect.poll(() => barNames(page)).toEqual(names);
    await expect(page.getByText('5/42 named')).toBeVisible();
    await expect(
      page.getByRole('heading', { name: '37 never named' }),
    ).toBeVisible();
    await expect(neverNamed(page)).toHaveCount(37);
  }

  await test.step('each bar has its colour and length, under its name', async () => {
    const drawn = page.getByTestId('leaf-bar');
    const longest = (await drawn.first().boundingBox()).width;
    for (const [index, [colour, share]] of [
      ['#18BDA1', 1],
      ['#5384D1', 0.5],
      ['#7F32A4', 0.25],
    ].entries()) {
      const bar = await drawn.nth(index).boundingBox();
      const row = await bars(page).nth(index).boundingBox();
      await expect(drawn.nth(index)).toHaveAttribute('fill', colour);
      expect(bar.width / longest).toBeCloseTo(share);
      expect(row.width - longest).toBeCloseTo(2 * (bar.x - row.x));
      expect(bar.y).toBeGreaterThan(row.y + row.height / 2);
      expect(bar.y + bar.height).toBeLessThan(row.y + row.height);
    }
  });

  await test.step("a bar opens the period's entries in Search", async () => {
    await button(page, 'Calm, 4 entries').click();
    await expect(page.getByTestId('result-count')).toHaveText('4 entries');
    await goToTab(page, 'Insights');
    await choose(page, 'All time');
    await button(page, 'Calm, 5 entries').click();
    await expect(page.getByTestId('result-count')).toHaveText('5 entries');
  });

  await test.step('a never-named leaf starts an entry', async () => {
    await goToTab(page, 'Insights');
    const hopeful = buttonStarting(page, 'Hopeful');
    await expect(hopeful).toContainText('something loosens under your ribs');
    await hopeful.click();
    await button(page, 'Save').click();
    await goToTab(page, 'Insights');
    await expect(page.getByText('6/42 named')).toBeVisible();
    await expect(neverNamed(page)).toHaveCount(36);
  });
});

test('acceptance 12: an entry deleted from its day leaves the grid, Search and Insights', async ({
  page,
}) => {
  const blueCells = page
    .getByTestId('year-grid')
    .locator('path[fill="#5384D1"]');
  await openApp(page, NOW);
  await logEntry(page, ['Sadness', 'Alone', 'Lonely'], {
    note: 'long commute',
  });
  await expect(blueCells.first()).toBeVisible();
  await goToTab(page, 'Search');
  await page.getByRole('searchbox').fill('commute');
  await expect(entryRows(page)).toHaveCount(1);
  await goToTab(page, 'Insights');
  await expect(page.getByText('1/42 named')).toBeVisible();
  await expect(button(page, 'Lonely, 1 entry')).toBeVisible();

  await goToTab(page, 'Home');
  await button(page, 'Jun 2026').click();
  await buttonStarting(page, 'June 15, 2026').click();
  await entryRows(page).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(
    page.getByRole('heading', { name: 'Nothing logged' }),
  ).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByText('Log your first feeling')).toBeVisible();
  await expect(blueCells).toHaveCount(0);
  await goToTab(page, 'Search');
  await expect(
    page.getByRole('heading', {
      name: /No matching entries|Nothing to search/,
    }),
  ).toBeVisible();
  await expect(entryRows(page)).toHaveCount(0);
  await goToTab(page, 'Insights');
  await expect(
    page.getByText('Log entries to see your vocabulary'),
  ).toBeVisible();
  await expect(bars(page)).toHaveCount(0);
});

test('after a flight west, "30 days" has the newest entry, and a list cut inside a tie says so', async ({
  page,
}) => {
  const [newest, ...others] = LEAVES.slice(0, 12);
  await openApp(page, NOW);
  await importJournal(
    page,
    journalOf([
      { emotionId: newest.id, occurredAt: '2026-06-16T01:00:00.000+12:00' },
      ...on('2026-06-01', ...others.map(({ id }) => id)),
    ]),
  );
  await goToTab(page, 'Insights');
  await expect(bars(page)).toHaveCount(10);
  await expect(page.getByText('and 2 more, once each')).toBeVisible();
  await button(page, `${newest.name}, 1 entry`).click();
  await expect(page.getByTestId('result-count')).toHaveText('1 entry');
});
