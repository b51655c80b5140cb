import {
  button,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  openApp,
  startEntry,
} from './support/app';
import { changeTime, dateField, LONELY, timeChip } from './support/form';
import { expect, test } from './support/test';
import { exportAs } from './support/transfer';

test('a new entry for today offers this morning and last night, and an edit does not', async ({
  page,
}) => {
  await openApp(page, '2026-03-10T17:40:00-07:00');
  await startEntry(page, LONELY);
  await expect(timeChip(page)).toContainText(/Today, 5:4\d\sPM/);
  await expect(dateField(page)).toHaveCount(0);
  await button(page, 'This morning').click();
  await expect(timeChip(page)).toContainText(/8:00\sAM/);
  await page.getByRole('button', { pressed: true }).press('Enter');
  await expect(timeChip(page)).toContainText(/Today, 5:4\d\sPM/);
  await button(page, 'Last night').click();
  await button(page, 'Save').click();

  await goToTab(page, 'Search');
  await entryRows(page).click();
  await expect(timeChip(page)).toContainText(/Yesterday, 10:00\sPM/);
  await expect(button(page, 'Last night')).toHaveCount(0);
});

test.describe('in Vancouver', () => {
  test.use({ timezoneId: 'America/Vancouver' });

  test("a corrected time keeps Auckland's offset, and the form says so", async ({
    page,
  }) => {
    await openApp(page, '2026-03-02T13:00:00-08:00');
    const occurredAt = '2026-03-02T19:00:00.000+13:00';
    await importJournal(page, journalOf([{ emotionId: 'calm', occurredAt }]));
    await entryRows(page).click();
    await expect(page.getByText('logged in (UTC+13)')).toBeVisible();
    await changeTime(page, { time: '19:10' });
    await button(page, 'Save').click();
    await goToTab(page, 'Settings');
    const { text } = await exportAs(page, 'CSV');
    expect(text).toContain('2026-03-02T19:10:00.000+13:00');
  });
});

for (const locale of ['he-IL', 'ar-MA']) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('a date keeps its own order inside a left-to-right label', async ({
      page,
    }) => {
      await openApp(page, '2026-03-10T17:40:00-07:00');
      await startEntry(page, LONELY);
      await changeTime(page, { date: '2025-01-17', time: '09:30' });

      const label = timeChip(page).getByText('2025');
      const fromLeft = await label.evaluate(({ firstChild: text }) => {
        const parts = { day: /17/, month: /\p{L}/u, year: /2025/, time: /:30/ };
        const leftOf = part => {
          const range = new globalThis.Range();
          range.setStart(text, text.data.search(parts[part]));
          range.setEnd(text, range.startOffset + 1);
          return range.getBoundingClientRect().left;
        };
        return Object.keys(parts).sort((a, b) => leftOf(a) - leftOf(b));
      });
      expect(fromLeft).toEqual(['year', 'month', 'day', 'time']);
    });
  });
}
