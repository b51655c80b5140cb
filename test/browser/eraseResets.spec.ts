import {
  button,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  openApp,
} from './support/app';
import { storedDiagnostics } from './support/diagnostics';
import { expect, test } from './support/test';
import { eraseJournal } from './support/transfer';

test('erasing the journal leaves no search, shown year or report behind', async ({
  page,
}) => {
  const search = page.getByRole('searchbox', { name: 'Search entries' });
  const rows = ['2025-05-01', '2026-03-01'].map(date => ({
    emotionId: 'lonely',
    occurredAt: `${date}T09:00:00.000-08:00`,
    note: 'divorce',
  }));
  await openApp(page, '2026-03-14T12:00:00-07:00');
  await importJournal(page, journalOf(rows));
  await button(page, 'Previous year').click();
  await expect(button(page, 'May 2025')).toBeVisible();
  await goToTab(page, 'Search');
  await search.fill('divorce');
  await expect(entryRows(page)).toHaveCount(2);

  await goToTab(page, 'Settings');
  await eraseJournal(page);
  expect(await storedDiagnostics(page)).not.toMatch(/import_run|Search/);
  await goToTab(page, 'Home');
  await expect(button(page, 'May 2026')).toBeVisible();
  await importJournal(page, journalOf(rows));
  await goToTab(page, 'Search');
  await expect(search).toHaveValue('');
});
