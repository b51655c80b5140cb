import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { createTestDriver } from '../../adapters/sqliteDriver';
import { launch } from '../../support/launch';
import { scratchFolder } from '../../support/scratchFolder';
import { LOOKALIKES, version1Journal } from '../../support/version1Journal';
import { folderWith, journalFileIn } from './support';

const JOURNALS = 20;
const KILLS_EACH = 10;

// Bundled once, so that each process starts in a few hundredths of a second.
function bundle(script) {
  const outfile = path.join(scratchFolder(), 'script.js');
  const binding = require.resolve('better-sqlite3');
  buildSync({
    entryPoints: [path.join(__dirname, script)],
    outfile,
    bundle: true,
    platform: 'node',
    alias: { 'better-sqlite3': binding },
    external: [binding],
  });
  return outfile;
}

/** Kills the writer `delay` ms after its nth line, and returns the ids that it had confirmed. */
async function runAndKill(args, { lines, delay }) {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const printed = [];
  createInterface(child.stdout).on('line', line => {
    if (printed.push(line) === lines) {
      setTimeout(() => child.kill('SIGKILL'), delay);
    }
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return printed.flatMap(line => line.split(' ')).filter(Boolean);
}

async function expectWhole(folder, confirmed) {
  const { storage, journal, status } = await launch(folder);
  expect(status()).toBe('open');
  expect(await storage.db.all('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  await storage.db.run(
    "INSERT INTO note_index (note_index, rank) VALUES ('integrity-check', 1)",
  );

  const notes = new Map();
  await journal.readAll(async batch =>
    batch.forEach(({ id, note }) => notes.set(id, note)),
  );
  expect(confirmed.filter(id => !notes.get(id)?.startsWith(id))).toEqual([]);
  expect(
    [...notes.keys()].filter(id => id.startsWith('imported')).length % 5,
  ).toBe(0);
  expect((await journal.overview()).entryCount).toBe(notes.size);
}

test('a process killed at 200 random moments loses no confirmed entry', async () => {
  const writer = bundle('endlessWriter.ts');
  const moments = fc.sample(
    fc.noBias(
      fc.record({ lines: fc.integer({ min: 1, max: 5 }), delay: fc.nat(20) }),
    ),
    JOURNALS * KILLS_EACH,
  );
  let killedMidWrite = 0;

  async function killRepeatedly(folder) {
    const confirmed = [];
    for (const [run, moment] of moments.splice(0, KILLS_EACH).entries()) {
      confirmed.push(...(await runAndKill([writer, folder, run], moment)));
      const rollback = path.join(folder, 'huefelt-1.sqlite-journal');
      if (fs.statSync(rollback, { throwIfNoEntry: false })?.size) {
        killedMidWrite++;
      }
      // A copy is checked, so that the next writer meets the files as they were left.
      const copy = scratchFolder();
      fs.cpSync(folder, copy, { recursive: true });
      await expectWhole(copy, confirmed);
    }
  }

  const lane = async () => {
    while (moments.length > 0) {
      await killRepeatedly(scratchFolder());
    }
  };
  await Promise.all([lane(), lane()]);
  expect(killedMidWrite).toBeGreaterThan(0);
}, 300_000);

/** The version, the schema and every row of a folder's journal, read without upgrading it. */
async function dump(folder) {
  const driver = createTestDriver(journalFileIn(folder));
  const all = table => driver.execute(`SELECT * FROM ${table}`, []);
  const schema = await all('sqlite_schema');
  const tables = schema.filter(({ type }) => type === 'table');
  const rows = await Promise.all(tables.map(({ name }) => all(name)));
  const version = await all('pragma_user_version');
  await driver.close();
  return JSON.stringify([version, schema, rows]);
}

test('an upgrade killed at any statement leaves the journal wholly old or wholly new', async () => {
  const script = bundle('killedUpgrade.ts');
  const bytes = version1Journal(LOOKALIKES);
  const undisturbed = folderWith(bytes);
  const before = await dump(undisturbed);
  const statements = [];
  await launch(undisturbed, statement => statements.push(statement));
  const after = await dump(undisturbed);

  let halfWritten = 0;
  for (const number of statements.keys()) {
    const folder = folderWith(bytes);
    const { signal } = spawnSync(process.execPath, [script, folder, number]);
    expect(signal).toBe('SIGKILL');
    halfWritten += !fs.readFileSync(journalFileIn(folder)).equals(bytes);
    const isCommitted = number > statements.indexOf('COMMIT');
    expect((await dump(folder)) === (isCommitted ? after : before)).toBe(true);
  }
  expect(halfWritten).toBeGreaterThan(statements.length / 2);
}, 300_000);
