import { entryRows, logEntry, openApp } from './support/app';
import { expect, test } from './support/test';

test.use({
  build: {
    name: 'in-memory',
    settings: { HUEFELT_ENTRY: 'test/inMemory.web.tsx' },
  },
});

test('a build setting picks the stand-ins, which keep nothing', async ({
  page,
}) => {
  await openApp(page);
  await logEntry(page, ['Peace', 'Restful', 'Calm']);
  await expect(entryRows(page)).toHaveCount(1);
  await page.reload();
  await expect(page.getByText('Log your first feeling')).toBeVisible();
});
