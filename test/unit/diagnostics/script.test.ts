import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { errorAt, fakeClockAndFetch, launch } from './support';

fakeClockAndFetch();

// What hermesc wrote for this file, which on Hermes throws at offsets 66 and 31:
//   function save(entry) {
//     return entry.note.length;
//   }
//   try {
//     save({});
//   } catch (e) { print(e.stack); }
const HERMES_MAP = {
  version: 3,
  sources: ['src/save.js'],
  mappings:
    'AAAA,OAAA,OAAA,MAAA,IAIE,KAAK,EAAD,KACN,EAAE,EAAY,MAAO,KAAF,KAAW,EAL9B,GACc,KAAK,KAAjB;',
  x_hermes_function_offsets: { 0: [0, 58] },
};

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'huefelt-'));
fs.writeFileSync(
  path.join(folder, 'index.android.bundle.map'),
  JSON.stringify(HERMES_MAP),
);
afterAll(() => fs.rmSync(folder, { recursive: true }));

function run(...args) {
  return spawnSync(process.execPath, ['scripts/diagnostics.mjs', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });
}

function print(report, ...args) {
  fs.writeFileSync(path.join(folder, 'report.json'), report);
  return run('report.json', ...args);
}

function crashReport() {
  const app = launch();
  app.diagnostics.record({ name: 'screen_opened', screen: 'Entry' });
  app.host.raise('fatal', errorAt([66, 31]));
  return app.report();
}

test('prints a report with Hermes’s offsets as source lines, however it was saved', async () => {
  const report = `\ufeff${await crashReport()}\n`.replaceAll('\n', '\r\n');
  expect(print(report, '--maps', '.').stdout.split('\n')).toEqual([
    'Huefelt 1.0.0 on android 15',
    '',
    'Week of 2026-03-09',
    '  app_opened (1)',
    '  screen_opened screen=Entry (1)',
    '  crash kind=fatal exception.type=TypeError screen=Entry (1)',
    '      after app_opened screen_opened',
    '      at src/save.js:2:20',
    '      at src/save.js:5:7',
    '',
  ]);
});

test('does not map another version’s frames with this checkout’s maps', async () => {
  const report = (await crashReport()).replace('1.0.0', '0.0.1');
  expect(print(report).stdout).toContain(
    'at index.android.bundle:1:66 (no source map)',
  );
});

test.each([
  ['cut off', report => report.slice(0, -9)],
  ['a journal export', () => '{"schemaVersion":1,"entries":[]}'],
  [
    'laced with terminal codes',
    report => report.replace('fatal', '\\u001b[2J'),
  ],
])('refuses a file that is %s', async (_what, spoil) => {
  expect(print(spoil(await crashReport()))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(
      'is not a whole Huefelt diagnostics report.',
    ),
  });
});

test('says what is missing', () => {
  expect(run().stderr).toMatch(/^Usage:/);
  expect(run('lost.json')).toMatchObject({
    status: 1,
    stderr: 'lost.json does not exist.\n',
  });
});
