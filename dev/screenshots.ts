// Retakes the docs' pictures. With --all, it also writes every screen in each
// of the looks below to .cache/screenshots; names after it pick some of them.

import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { setTextScale } from '../test/browser/support/access';
import { tour } from '../test/browser/support/tour';

const LOOKS = {
  'light-390': { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  'dark-390': { colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  'light-320': { colorScheme: 'light', width: 320, height: 568, textScale: 1 },
  'dark-320': { colorScheme: 'dark', width: 320, height: 568, textScale: 1 },
  'large-text': { colorScheme: 'light', width: 320, height: 690, textScale: 2 },
  'light-1280': {
    colorScheme: 'light',
    width: 1280,
    height: 800,
    textScale: 1,
  },
  'dark-1280': { colorScheme: 'dark', width: 1280, height: 800, textScale: 1 },
} as const;

type Look = keyof typeof LOOKS;

const IN_DOCS: [look: Look, stop: string, picture: string][] = [
  ['light-390', 'home', 'home'],
  ['light-390', 'wheel-branches', 'wheel'],
  ['dark-390', 'entry', 'entry'],
  ['dark-390', 'search', 'search'],
  ['dark-390', 'patterns', 'patterns'],
  ['light-390', 'import-moods', 'import'],
  ['light-390', 'summary', 'summary'],
  ['dark-390', 'year-picture', 'picture'],
];

/** Longer than any of the app's animations. */
const SETTLE_MS = 500;

async function photograph(
  browser: Browser,
  baseURL: string,
  look: Look,
): Promise<void> {
  const { colorScheme, textScale, ...viewport } = LOOKS[look];
  const context = await browser.newContext({
    baseURL,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
  });
  const page = await context.newPage();
  const folder = `.cache/screenshots/${look}`;
  fs.rmSync(folder, { recursive: true, force: true });
  let count = 0;

  await setTextScale(page, textScale);
  await tour(page, async (name: string) => {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    const picture = await page.screenshot({
      path: `${folder}/${String(++count).padStart(2, '0')}-${name}.png`,
    });
    const inDocs = IN_DOCS.find(([its, stop]) => its === look && stop === name);
    if (inDocs) {
      await sharp(picture)
        .png({ palette: true })
        .toFile(`docs/screenshots/${inDocs[2]}.png`);
    }
  });
  await context.close();
  console.log(`${folder}: ${count} pictures`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { all: { type: 'boolean' } },
    allowPositionals: true,
  });
  const chosen = positionals.length > 0 ? positionals : Object.keys(LOOKS);
  const looks = new Set(
    values.all ? (chosen as Look[]) : IN_DOCS.map(([look]) => look),
  );

  const { serve } = await import('../bin/serve.mjs');
  const { ensureChromium } = await import('../scripts/lib/chromium.mjs');
  const { ensureWebBuild } = await import('../scripts/lib/webBuild.mjs');
  const server = await serve(ensureWebBuild(), 0);
  const browser = await chromium.launch({ executablePath: ensureChromium() });
  try {
    await Promise.all(
      [...looks].map(look => photograph(browser, server.url, look)),
    );
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
