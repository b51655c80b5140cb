import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { recordsOf } from '../support/reports';
import { button, entryRows, logEntry, openApp } from './support/app';
import {
  crashWhileWriting,
  diagnosticsSwitch,
  openDiagnostics,
  shareReport,
  storedDiagnostics,
} from './support/diagnostics';
import { draftCards, noteField, timeChip } from './support/form';
import { expect, test } from './support/test';

test('a crash loses nothing, maps back to its source line, and is sent nowhere', async ({
  page,
  context,
  baseURL,
}, info) => {
  const requested = new Set();
  context.on('request', request =>
    requested.add(`${request.method()} ${new URL(request.url()).origin}`),
  );
  await openApp(page, '2026-03-14T12:00:00Z');
  await logEntry(page, ['Peace', 'Restful', 'Calm']);
  await crashWhileWriting(page, 'Half a thought');

  const file = info.outputPath('report.json');
  fs.writeFileSync(file, await shareReport(page));
  const printed = execFileSync(process.execPath, [
    'scripts/diagnostics.mjs',
    file,
  ]).toString();
  const source = fs
    .readFileSync('src/utils/time/format.ts', 'utf8')
    .split('\n');
  const line = source.findIndex(code => code.includes('.format(')) + 1;
  expect(printed).toContain(
    'crash kind=render exception.type=RangeError screen=Entry (1)',
  );
  expect(/ at (.+):\d+$/m.exec(printed)[1]).toBe(
    `src/utils/time/format.ts:${line}`,
  );

  await button(page, 'Try again').click();
  await expect(entryRows(page)).toHaveText([/Calm/]);
  await draftCards(page).click();
  await expect(noteField(page)).toHaveValue('Half a thought');
  await expect(timeChip(page)).toContainText('Mar 1,');

  await page.clock.fastForward('48:00:00');
  await openApp(page);
  await openDiagnostics(page);
  await expect(diagnosticsSwitch(page)).toBeChecked();
  await expect(page.getByText('It stays on this device')).toBeVisible();
  await button(page, '1 problem').click();
  await expect(page.getByText('A screen failed to draw')).toBeVisible();
  await button(page, 'Week of Mar 9, 2026').click();
  await expect(page.getByText('From the wheel')).toBeVisible();
  await button(page, 'Exact payload').click();
  await expect(page.getByTestId('report-payload')).toHaveText(
    (await shareReport(page)).replaceAll('\n', ''),
  );

  await button(page, 'Clear report').click();
  await expect(page.getByText('Nothing recorded')).toBeVisible();
  expect(JSON.parse(await storedDiagnostics(page)).tallies).toEqual([]);
  expect([...requested]).toEqual([`GET ${baseURL}`]);
});

test('two people who do the same things give the same report, timings aside', async ({
  browser,
}) => {
  async function reportOf({ now, feeling, words, ...device }) {
    const page = await browser.newPage(device);
    await openApp(page, now);
    await logEntry(page, feeling, { note: words, tags: [words] });
    await crashWhileWriting(page, words, words);
    const report = await shareReport(page);
    await page.close();
    return report.replace(/^.*"timing".*\n/gm, '');
  }

  const first = await reportOf({
    now: '2026-03-14T03:12:00Z',
    feeling: ['Joy', 'Happy', 'Cheerful'],
    words: 'beach',
    timezoneId: 'Pacific/Honolulu',
  });
  const second = await reportOf({
    now: '2026-03-14T21:47:00Z',
    feeling: ['Sadness', 'Alone', 'Lonely'],
    words: 'Büro',
    timezoneId: 'Europe/Berlin',
    locale: 'de-DE',
    colorScheme: 'dark',
  });
  expect(second).toBe(first);
  expect(recordsOf(first).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['entry_saved', 'crash']),
  );
});
