import fs from 'node:fs';
import path from 'node:path';
import { createHash } from 'node:crypto';
import { MIGRATIONS } from '@/services/db/migrations';
import { prepare, schemaVersion } from '@/services/db/prepare';
import { FAULTS, openTestDatabase } from '../../support/database';
import { launch } from '../../support/launch';
import { scratchFolder } from '../../support/scratchFolder';
import { edit, fileEntries, fileTag, openJournal } from '../journal/support';
import { failStatement } from './support';

const schemaOf = async db => ({
  version: await schemaVersion(db),
  schema: await db.all('SELECT sql FROM sqlite_schema ORDER BY name'),
});

/** SQLite's own way to change a table: copy it, drop it, rename the copy, and index that. */
async function rebuildEntries(sql) {
  const [table, ...indexes] = await sql.all(
    "SELECT sql FROM sqlite_schema WHERE tbl_name = 'entries' ORDER BY type DESC",
  );
  await sql.run(table.sql.replace('entries', 'copy'));
  await sql.run('INSERT INTO copy SELECT * FROM entries');
  await sql.run('DROP TABLE entries');
  await sql.run('ALTER TABLE copy RENAME TO entries');
  for (const index of indexes) {
    await sql.run(index.sql);
  }
}

async function usedJournal() {
  const opened = await openJournal();
  await opened.journal.merge({
    entries: fileEntries(30, n => ({
      note: `commute ${n}`,
      tagIds: [[], ['work'], ['home', 'work']][n % 3],
    })),
    tags: [fileTag('work'), fileTag('home')],
  });
  const migrate = (...later) =>
    prepare(opened.db, [...MIGRATIONS, ...later], MIGRATIONS.length);
  return { ...opened, migrate };
}

test('a migration that rebuilds entries keeps every link, and links still follow their entry', async () => {
  const { db, journal, contents, find, expectSound, migrate } =
    await usedJournal();
  const before = await contents();
  await migrate(rebuildEntries);
  expect(await schemaVersion(db)).toBe(MIGRATIONS.length + 1);
  expect(await contents()).toEqual(before);
  expect(await find('commute', { tagIds: ['work'] })).toHaveLength(20);

  await journal.deleteEntry('e1');
  await journal.save(edit(before.entries[2], { emotionId: 'lonely' }));
  await expectSound();
});

test.each([
  ['leaves a link with no entry', "DELETE FROM entries WHERE id = 'e1'"],
  ['fails', 'DROP TABLE absent'],
])('a migration that %s is undone, with those before it', async (_, faulty) => {
  const { db, contents, migrate } = await usedJournal();
  const before = [await schemaOf(db), await contents()];
  await expect(
    migrate(
      sql => sql.run('CREATE TABLE places (name TEXT)'),
      sql => sql.run(faulty),
    ),
  ).rejects.toMatchObject({ name: 'StorageError' });
  expect([await schemaOf(db), await contents()]).toEqual(before);
});

test('a first launch that fails at any statement says so, and the next one succeeds', async () => {
  const whole = await schemaOf(await openTestDatabase());
  let number = 0;
  for (; ; number++) {
    const folder = scratchFolder();
    const first = await launch(folder, failStatement(number, FAULTS.full));
    if (first.status() === 'open') {
      break;
    }
    expect(first.storage.state.getState()).toMatchObject({
      status: 'failed',
      error: { code: 'full' },
      upgrade: null,
    });
    expect(await schemaOf((await launch(folder)).storage.db)).toEqual(whole);
  }
  expect(number).toBeGreaterThan(50);
});

describe.each([
  [1, '5e8950ddf7d549e6'],
  [2, 'afbe6035d15873ad'],
])('released migration %i', (version, digest) => {
  test('runs the statements that it was released with', async () => {
    const hash = createHash('sha256');
    await MIGRATIONS[version - 1]({
      run: statement => hash.update(statement.replace(/\s+/g, ' ')),
    });
    expect(hash.digest('hex').slice(0, 16)).toBe(digest);
  });

  test('imports no code that could change under it', () => {
    const file = `../../../src/services/db/migrations/version${version}.ts`;
    expect(fs.readFileSync(path.join(__dirname, file), 'utf8')).not.toMatch(
      /^import (?!type )/m,
    );
  });
});
