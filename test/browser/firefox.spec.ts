import puppeteer from 'puppeteer-core';
import { expect, test } from './support/test';

// Playwright drives only its own build of Firefox. Puppeteer drives the real one.

async function visit(url, profile, use) {
  const { ensureFirefox } = await import('../../scripts/lib/firefox.mjs');
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: ensureFirefox(),
    userDataDir: profile,
    defaultViewport: { width: 390, height: 844 },
    timeout: 90_000,
  });
  try {
    const page = await browser.newPage();
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await page.goto(url);
    // A covered screen stays in the page.
    const inView = selector => `${selector}:not([aria-hidden="true"] *)`;
    const named = name => page.locator(inView(`[aria-label^="${name}"]`));
    await use({
      tap: name => named(name).click(),
      fill: (name, text) => named(name).fill(text),
      expectTexts: (id, texts) =>
        expect
          .poll(() =>
            page.$$eval(inView(`[data-testid="${id}"]`), found =>
              found.map(element => element.textContent),
            ),
          )
          .toEqual(texts.map(text => expect.stringMatching(text))),
      page,
    });
    expect(errors).toEqual([]);
  } finally {
    await browser.close();
  }
}

test('in Firefox, an entry colours its day, outlives a restart, and is found', async ({
  baseURL,
}, info) => {
  test.slow();
  const profile = info.outputPath();

  await visit(baseURL, profile, async ({ tap, fill, expectTexts }) => {
    await tap('New entry');
    await tap('Sadness');
    await tap('Lonely');
    await fill('Note', 'A long commute to the Café');
    await tap('Save');
    await expectTexts('entry-row', [/Lonely/]);
  });

  await visit(baseURL, profile, async ({ page, tap, fill, expectTexts }) => {
    await page.waitForSelector('[data-testid="year-grid"] [fill="#5384D1" i]');
    await tap('Search');
    await fill('Search entries', 'cafe mute');
    await expectTexts('match', ['^mute$', '^Café$']);
    await expectTexts('result-count', ['^1 entry$']);
  });
});
