import { entryRows, logEntry, openApp } from './support/app';
import { IN_MEMORY } from './support/builds';
import { expect, test } from './support/test';

test.use({ build: IN_MEMORY });

test('a build setting picks the stand-ins, which keep nothing', async ({
  page,
}) => {
  await openApp(page);
  await logEntry(page, ['Peace', 'Restful', 'Calm']);
  await expect(entryRows(page)).toHaveCount(1);
  await page.reload();
  await expect(page.getByText('Log your first feeling')).toBeVisible();
});
