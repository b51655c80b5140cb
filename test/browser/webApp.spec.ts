import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import {
  button,
  entryRows,
  goToTab,
  logEntry,
  openApp,
  startEntry,
} from './support/app';
import { draftCards, LONELY, noteField } from './support/form';
import { expect, test } from './support/test';

const readyForOffline = page =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test('it can be installed, and after one visit it works offline', async ({
  page,
  context,
}) => {
  await openApp(page);
  await readyForOffline(page);

  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send(
    'Page.getInstallabilityErrors',
  );
  // A test's browser profile counts as incognito.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);

  await devtools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto('/search');
  await logEntry(page, LONELY, { note: 'In a tunnel' });
  await page.reload();
  await expect(entryRows(page)).toContainText(['In a tunnel']);
});

test('a new version waits for the next visit, and the draft is still there', async ({
  page,
  context,
}, info) => {
  const { serve } = await import('../../bin/serve.mjs');
  const folder = info.outputPath('site');
  const rewrite = (file, from, to) =>
    writeFileSync(
      `${folder}/${file}`,
      readFileSync(`${folder}/${file}`, 'utf8').replace(from, to),
    );
  cpSync('dist/web', folder, { recursive: true });
  let server = await serve(folder, 0);
  try {
    await page.goto(server.url);
    await readyForOffline(page);
    await startEntry(page, LONELY);
    const note = noteField(page);
    await note.fill('Half a thought');

    server.close();
    rewrite('index.html', '<html', '<html data-version="next"');
    rewrite('sw.js', /(url:"index.html",revision:")/, '$1next');
    server = await serve(folder, Number(new URL(server.url).port));
    await page.evaluate(async () => {
      await (await navigator.serviceWorker.ready).update();
    });
    const isWaiting = () =>
      page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting !== null,
      );
    await expect.poll(isWaiting).toBe(true);

    const second = await context.newPage();
    await second.goto(server.url);
    await expect(
      second.getByRole('heading', { name: /another tab/ }),
    ).toBeVisible();
    await second.close();
    expect(await isWaiting()).toBe(true);
    await expect(note).toHaveValue('Half a thought');

    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-version', 'next');
    await draftCards(page).click();
    await expect(note).toHaveValue('Half a thought');
  } finally {
    server.close();
  }
});

test('back retraces each step, no address or title holds the journal, and no other origin is asked', async ({
  page,
  context,
  baseURL,
}) => {
  const requested = new Set();
  const visited = new Set();
  context.on('request', request =>
    requested.add(new URL(request.url()).origin),
  );
  page.on('framenavigated', frame =>
    visited.add(frame.url().replace(baseURL, '')),
  );

  await openApp(page);
  await logEntry(page, LONELY, { note: 'A secret', tags: ['therapy'] });
  await goToTab(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search entries' }).fill('secret');
  await entryRows(page).click();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(page).toHaveTitle('Huefelt');
  expect(JSON.stringify(await page.evaluate(() => history.state))).not.toMatch(
    /secret|lonely/i,
  );

  await page.goBack();
  await expect(
    page.getByRole('searchbox', { name: 'Search entries' }),
  ).toHaveValue('secret');
  await goToTab(page, 'Settings');
  await button(page, 'Erase journal').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await button(page, 'About').click();
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  for (const name of ['Settings', 'Search', 'Year in Pixels']) {
    await page.goBack();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }

  expect([...visited].sort()).toEqual([
    '/',
    '/about',
    '/entry',
    '/search',
    '/settings',
    '/wheel',
  ]);
  expect([...requested]).toEqual([baseURL]);
});

test('the security policy refuses an inline script', async ({
  page,
  noise,
}) => {
  await openApp(page);
  await expect(
    page.addScriptTag({ content: 'document.title = "ran"' }),
  ).rejects.toThrow(/Content Security Policy/);
  await expect(page).toHaveTitle('Huefelt');
  noise.length = 0;
});

test('the theme follows the system until one is chosen, and the choice is kept', async ({
  page,
}) => {
  const expectInk = ink =>
    expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', ink);
  const [onLight, onDark] = ['rgb(26, 26, 26)', 'rgb(245, 245, 245)'];

  await openApp(page);
  await expectInk(onLight);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectInk(onDark);

  await goToTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).press('Space');
  await expectInk(onLight);
  await page.reload();
  await expectInk(onLight);
});
