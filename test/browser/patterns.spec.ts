import { button, goToTab, journalOf } from './support/app';
import { choose, fullJournal, openInsights } from './support/insights';
import { expect, test } from './support/test';

const findings = page => page.getByTestId('finding');

const entriesIn = text => /[\d,]+ entr(y|ies)/.exec(text)[0];

async function expectInSearch(page, entries) {
  await expect(page.getByTestId('result-count')).toHaveText(entries);
  await goToTab(page, 'Insights');
}

/** A tap on a figure opens Search on as many entries as it names. */
async function expectToOpenItsEntries(page, figure) {
  const name = await figure.getAttribute('aria-label');
  await figure.click();
  await expectInSearch(page, entriesIn(name));
}

test('a year shows its findings, and every kind of figure opens its entries', async ({
  page,
}) => {
  const journal = fullJournal();
  const countIn = (from, to) =>
    journal.entries.filter(
      each => each.localDate >= from && each.localDate <= to,
    ).length;
  await openInsights(page, journal);
  await expect(page.getByRole('radio', { name: 'Feelings' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await choose(page, 'Year', 'Patterns');
  await expect(
    page.getByText(`${countIn('2026', '2027')} entries on`),
  ).toBeVisible();

  for (const headline of [
    'With “friends”, pleasant feelings are more common',
    'On Mondays, hard feelings are more common',
    'In the evening, pleasant feelings are more common',
  ]) {
    const figures = button(findings(page).filter({ hasText: headline }), /%/);
    await expectToOpenItsEntries(page, figures.first());
    await expectToOpenItsEntries(page, figures.last());
  }
  await button(page, 'Show figures').click();
  for (const name of [
    /^March 2026,/,
    /^All entries,/,
    /^family,/,
    /^Monday morning,/,
  ]) {
    await expectToOpenItsEntries(page, button(page, name));
  }

  await test.step('a column of the chart', async () => {
    const chart = page.getByRole('img', {
      name: /^Entries by month.*December 2026: no entries/,
    });
    const { width } = await chart.boundingBox();
    await chart.click({ position: { x: (1.5 / 12) * width, y: 80 } });
    await expectInSearch(page, `${countIn('2026-02', '2026-03')} entries`);
  });

  await test.step('before and after', async () => {
    await button(page, 'Before and after…').click();
    const date = page.getByRole('dialog').getByLabel('Date');
    await date.fill('2026-10-15');
    await expect(page.getByText(/not in the future/)).toBeVisible();
    await date.fill('2026-04-01');
    await expect(button(page, /^Before,/)).toContainText(
      `${countIn('2026-01-01', '2026-03-31')} entries`,
    );
    await button(page, /^After,/).click();
    await expectInSearch(
      page,
      `${countIn('2026-04-01', '2026-06-29')} entries`,
    );
  });

  await test.step('both halves step to the first year, and no further', async () => {
    await button(page, 'Previous year').click();
    await expect(button(page, 'Previous year')).toBeDisabled();
    await choose(page, 'Feelings');
    await expect(
      page.getByText(`${countIn('2025', '2026')} entries`, { exact: true }),
    ).toBeVisible();
  });
});

test('three entries get no share and no bar, and one tap leads to a longer period', async ({
  page,
}) => {
  const rows = [
    '2025-01-05',
    '2026-02-01',
    '2026-10-01',
    '2026-10-02',
    '2026-10-03',
  ].map(date => ({
    emotionId: 'calm',
    occurredAt: `${date}T09:00:00.000-07:00`,
    tags: ['walk'],
  }));
  await openInsights(page, journalOf(rows), 'Patterns');
  for (const words of [
    '3 entries on 3 days',
    'Use a tag on ten days',
    'The chart needs five entries',
    'A tag needs five entries',
    'The grid needs five entries',
  ]) {
    await expect(page.getByText(words)).toBeVisible();
  }
  await expect(page.getByText(/% pleasant/)).toHaveCount(0);
  await expect(button(page, /^walk,/).getByRole('img')).toHaveCount(0);

  await button(page, 'Look at the year').click();
  await expect(page.getByText('4 entries on 4 days')).toBeVisible();
  await button(page, 'Look at all time').click();
  await expect(button(page, /^walk, 100% pleasant · 5 entries/)).toBeVisible();
});

test('any of 500 tags is a few taps away', async ({ page }) => {
  const rows = Array.from({ length: 100 }, (_, n) => ({
    emotionId: 'calm',
    occurredAt: '2026-10-01T09:00:00.000-07:00',
    tags: [0, 1, 2, 3, 4].map(place => `tag ${5 * n + place}`),
  }));
  await openInsights(page, journalOf(rows), 'Patterns');
  await expect(button(page, /^tag \d+,/)).toHaveCount(8);
  await expect(page.getByText('and 492 more, once each')).toBeVisible();
  await button(page, 'Show all 500 tags').click();
  await page.getByRole('searchbox', { name: 'Find a tag' }).fill('487');
  await expectToOpenItsEntries(page, button(page, /^tag 487,/));
});
