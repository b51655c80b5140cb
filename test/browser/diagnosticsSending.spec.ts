import fs from 'node:fs';
import { emotionsIn, recordsOf } from '../support/reports';
import { button, goToTab, openApp } from './support/app';
import { startCollector } from './support/collector';
import {
  crashWhileWriting,
  diagnosticsSwitch,
  openDiagnostics,
  shareReport,
  storedDiagnostics,
  throwUnhandled,
} from './support/diagnostics';
import { draftCards, setDiskFull } from './support/form';
import { addSensor, leaveFor, setVisibility } from './support/lock';
import {
  goThroughSettings,
  logByEveryRoute,
  markedText,
  MARKERS,
  reviewAndEdit,
  save,
} from './support/markedTour';
import { test as base, expect } from './support/test';
import { offerFolder } from './support/transfer';

const POLICY = 'https://huefelt.example.org/privacy';

const test = base.extend({
  collector: [
    async ({}, use) => {
      const collector = await startCollector();
      await use(collector);
      collector.close();
    },
    { scope: 'worker' },
  ],
  build: [
    ({ collector }, use) =>
      use({
        name: 'reporting',
        settings: {
          DIAGNOSTICS_URL: collector.url,
          PRIVACY_POLICY_URL: POLICY,
        },
      }),
    { scope: 'worker' },
  ],
});

const NOW = '2026-03-14T19:00:00Z';

test.beforeEach(({ collector }) => {
  Object.assign(collector, { requests: [], answers: true });
});

test('after every screen and every kind of crash, nothing of the journal is stored, shared or sent', async ({
  page,
  context,
  collector,
  noise,
}) => {
  await context.addCookies([
    { name: 'id', value: 'zebra', url: collector.url },
  ]);
  await offerFolder(page);
  await addSensor(page);
  await openApp(page, NOW);
  const marked = await markedText(page);
  await logByEveryRoute(page, marked);

  await crashWhileWriting(page, marked, marked);
  await expect(page.locator('body')).not.toContainText(MARKERS);
  const sharedOnCrash = await shareReport(page);
  await button(page, 'Try again').click();
  await draftCards(page).click();
  await setDiskFull(page, true);
  await button(page, 'Save').click();
  await expect(page.getByText(/out of storage space/).first()).toBeVisible();
  await setDiskFull(page, false);
  await save(page);
  await throwUnhandled(page, marked);
  // The browser itself reports what was thrown at it.
  await expect.poll(() => noise.length).toBe(6);
  noise.length = 0;

  await reviewAndEdit(page, marked);
  await goThroughSettings(page, marked);
  await openDiagnostics(page);
  await expect(
    page.getByText(`To ${new URL(collector.url).host}:`),
  ).toBeVisible();
  const shared = await shareReport(page);
  expect(collector.requests).toEqual([]);

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('48:00:00');
  await page.reload();
  await expect.poll(collector.posts).toMatchObject([
    {
      url: '/v1/logs',
      headers: { 'content-type': 'application/json', 'accept-language': '*' },
      body: shared,
    },
  ]);
  expect(Object.keys(collector.posts()[0].headers).join()).not.toMatch(
    /cookie|authorization|referer/,
  );

  const stored = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage]),
  );
  const bundleNames = fs.readdirSync('dist/reporting/assets').join(' ');
  const sent = collector.requests.map(({ url, body }) => url + body);
  for (const text of [stored, sharedOnCrash, shared, bundleNames, ...sent]) {
    expect(text).not.toMatch(MARKERS);
    expect(text).not.toMatch(/http|localhost|assets\//);
    expect(emotionsIn(text)).toEqual([]);
  }

  const seen = (name, field) =>
    [
      ...new Set(
        recordsOf(shared)
          .filter(record => record.name === name)
          .map(record => record[field]),
      ),
    ].join(' ');
  expect(seen('screen_opened', 'screen')).toBe(
    'About Day Diagnostics Entry Insights Month Reminders Search Settings Summary Tags Wheel Year',
  );
  expect(seen('entry_saved', 'route')).toBe(
    'again draft edit finder insights wheel',
  );
  expect(seen('crash', 'kind')).toBe('promise render storage uncaught');
  expect(seen('timing', 'operation')).toBe('launch save search');
  expect(seen('search_run', 'by')).toBe('keyword');
  expect(seen('tag_changed', 'action')).toBe('renamed');
  expect(seen('export_run', 'format')).toBe('csv json');
  expect(seen('import_run', 'outcome')).toBe('done refused');
  expect(seen('backup_run', 'outcome')).toContain('done');
  expect(seen('setting_changed', 'setting')).toBe('backupEnabled lockEnabled');
  for (const name of ['entry_deleted', 'entry_restored', 'patterns_opened']) {
    expect(seen(name, 'count')).toBe('1');
  }
});

test('off aborts a send under way, and then nothing is recorded or requested', async ({
  page,
  collector,
  noise,
}) => {
  collector.answers = false;
  await openApp(page, NOW);
  await throwUnhandled(page);
  await openApp(page);
  await goToTab(page, 'Settings');
  await expect.poll(collector.posts).toMatchObject([{ isOver: false }]);
  await diagnosticsSwitch(page).click();
  await expect.poll(collector.posts).toMatchObject([{ isOver: true }]);

  collector.requests = [];
  await page.clock.fastForward('48:00:00');
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    window.written = [];
    Storage.prototype.setItem = function (key, value) {
      window.written.push(key);
      setItem.call(this, key, value);
    };
    // The app has started by now, and its database has not opened.
    addEventListener('DOMContentLoaded', () => {
      throw new Error('At the first instant');
    });
  });
  await openApp(page);
  await crashWhileWriting(page, 'Unrecorded');
  await expect(page.getByText('nothing about this was recorded')).toBeVisible();
  await button(page, 'Try again').click();
  await leaveFor(page, 86_400);
  await openDiagnostics(page);
  await expect(page.getByText('Nothing recorded')).toBeVisible();
  await expect(diagnosticsSwitch(page)).not.toBeChecked();
  expect(await page.evaluate(() => window.written)).not.toContain(
    'huefelt.diagnostics',
  );
  expect(await storedDiagnostics(page)).toBe('{"enabled":false,"tallies":[]}');
  expect(collector.requests).toEqual([]);
  noise.length = 0;
});

test('About links to the privacy policy that the build names', async ({
  page,
}) => {
  await page.addInitScript(() => (window.open = url => (window.opened = url)));
  await openApp(page);
  await goToTab(page, 'Settings');
  await button(page, 'About').click();
  await button(page, 'Privacy policy').click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe(POLICY);
});
