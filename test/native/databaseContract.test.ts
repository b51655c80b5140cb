import fs from 'node:fs';
import path from 'node:path';
import { createDatabase } from '@/services/db/database';
import { prepare } from '@/services/db/prepare';
import { MIGRATIONS } from '@/services/db/migrations';
import { createJournal } from '@/services/journal';
import { createSettings } from '@/services/settings';
import { createTestDatabaseHost } from '../adapters/databaseHost';
import { FAULTS } from '../adapters/sqliteDriver';
import { checkIn, launchOn } from '../support/launch';
import { scratchFolder } from '../support/scratchFolder';

function phoneHost(os) {
  const home = scratchFolder();
  const excluded = [];
  const offerFile = jest.fn(async () => true);
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  jest.doMock('react-native-nitro-modules', () =>
    require('../adapters/nitroModules'),
  );
  jest.doMock('@/services/platform/shareSheet', () => ({ offerFile }));
  jest.doMock('react-native-fs', () => ({
    ...fs.promises,
    DocumentDirectoryPath: path.join(home, 'files'),
    LibraryDirectoryPath: os === 'ios' ? path.join(home, 'Library') : undefined,
    async mkdir(folder, options) {
      fs.mkdirSync(folder, { recursive: true });
      if (options?.NSURLIsExcludedFromBackupKey) {
        excluded.push(folder);
      }
    },
  }));
  const { nativeSqlite } = require('../adapters/nitroModules');
  nativeSqlite.root = path.join(
    home,
    os === 'ios' ? 'Library/Application Support' : 'files',
  );
  return {
    ...require('@/services/platform/databaseHost').databaseHost,
    excluded,
    offerFile,
    intercept(hook) {
      nativeSqlite.hook = hook;
    },
  };
}

const failOn = (wanted, message) => statement => {
  if (wanted.test(statement)) {
    throw new Error(message);
  }
};

describe.each([
  ['the test driver', () => createTestDatabaseHost(scratchFolder())],
  ['nitro-sqlite', () => phoneHost('ios')],
])('%s', (_, createHost) => {
  let host, db;
  const add = (sql, value) => sql.run('INSERT INTO t VALUES (?)', [value]);
  const values = async () =>
    (await db.all('SELECT a FROM t ORDER BY a')).map(({ a }) => a);

  beforeEach(async () => {
    host = createHost();
    await host.claim();
    db = createDatabase(await host.open('contract.sqlite'));
    await prepare(
      db,
      [...MIGRATIONS, sql => sql.run('CREATE TABLE t (a UNIQUE)')],
      0,
    );
  });

  afterEach(() => db.close());

  test('carries text, null and numbers both ways', async () => {
    const sent = ["it's 😭 今日", null, 1.5, Number.MAX_SAFE_INTEGER];
    const [row] = await db.all(
      'SELECT ?1 AS a, ?2 AS b, ?3 AS c, ?4 AS d, typeof(?4) AS e',
      sent,
    );
    expect(Object.values(row)).toEqual([...sent, 'integer']);
  });

  test("has the phone's limits", async () => {
    await expect(db.all('SELECT ?', [undefined])).rejects.toThrow();
    await expect(db.all('SELECT "text"')).rejects.toThrow();
    await expect(db.run('SELECT 1; SELECT 2')).rejects.toThrow();
    expect(await db.all('SELECT ? AS a', ['a\0b'])).toEqual([{ a: 'a' }]);
  });

  test.each([
    ['foreign_keys', 1],
    ['synchronous', 2],
    ['secure_delete', 1],
    ['journal_mode', 'truncate'],
  ])('runs with %s = %s', async (pragma, value) => {
    expect(await db.all(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: value }]);
  });

  test('keeps a read from seeing half a transaction', async () => {
    let read;
    await db.transaction(async sql => {
      await add(sql, 1);
      read = values();
      await new Promise(setImmediate);
      await add(sql, 2);
    });
    expect(await read).toEqual([1, 2]);
  });

  test('answers each read as of the moment it was asked', async () => {
    const write = value => db.transaction(sql => add(sql, value));
    const calls = [
      values(),
      values(),
      write(1),
      values(),
      values(),
      add(db, 2),
    ];
    expect((await Promise.all([...calls, values()])).filter(Boolean)).toEqual([
      [],
      [],
      [1],
      [1],
      [1, 2],
    ]);
  });

  test("rolls back when the work throws, and passes on the work's error", async () => {
    const error = new Error('changed my mind');
    const work = sql => add(sql, 1).then(() => Promise.reject(error));
    await expect(db.transaction(work)).rejects.toBe(error);
    expect(await values()).toEqual([]);
  });

  test('rolls back when COMMIT fails', async () => {
    const work = async sql => {
      await sql.run('PRAGMA defer_foreign_keys = ON');
      await add(sql, 1);
      await sql.run('CREATE TABLE child (a REFERENCES t (a))');
      await sql.run('INSERT INTO child VALUES (2)');
    };
    await expect(db.transaction(work)).rejects.toMatchObject({
      name: 'StorageError',
    });
    await db.transaction(sql => add(sql, 3));
    expect(await values()).toEqual([3]);
  });

  test('shows nothing of a transaction whose ROLLBACK failed too', async () => {
    host.intercept(failOn(/COMMIT|ROLLBACK/, FAULTS.io));
    await expect(db.transaction(sql => add(sql, 1))).rejects.toThrow();
    await expect(values()).rejects.toMatchObject({ code: 'io' });
    host.intercept(null);
    expect(await values()).toEqual([]);
  });

  test('commits nothing that follows a failure which ended the transaction', async () => {
    await db.run('PRAGMA max_page_count = 100');
    const work = async sql => {
      await add(sql, 1);
      await Promise.allSettled([add(sql, 'x'.repeat(1e6)), add(sql, 2)]);
    };
    await expect(db.transaction(work)).rejects.toMatchObject({ code: 'full' });
    expect(await values()).toEqual([]);
  });

  test("refuses a transaction's handle once it has ended", async () => {
    const [kept] = await db.transaction(async sql => [sql]);
    await expect(add(kept, 1)).rejects.toMatchObject({ code: 'closed' });
  });

  test.each(Object.entries(FAULTS))(
    'names the failure %s',
    async (code, words) => {
      host.intercept(failOn(/SELECT/, words));
      await expect(values()).rejects.toMatchObject({ code });
    },
  );

  test('runs the repos', async () => {
    const journal = createJournal({ db });
    const settings = createSettings({ db });
    const note = 'a "long" commute\0 😭\n\ud83d';
    await journal.save(checkIn('a', { note, newTagNames: ['work'] }));
    await journal.save(checkIn('b', { newTagNames: ['job'] }));
    await journal.save(checkIn('c'));
    await journal.saveDraft(checkIn('d'));
    await journal.deleteEntry('c');
    await settings.update({ theme: 'dark' });
    const [a, b] = await journal.day('2024-03-14');
    await journal.mergeTags(b.tagIds[0], a.tagIds[0]);

    expect(await journal.day('2024-03-14')).toMatchObject([
      { id: 'a', note, tagNames: ['work'] },
      { id: 'b', tagNames: ['work'] },
    ]);
    expect(
      await journal.cells({ from: '2024-01-01', to: '2024-12-31' }),
    ).toMatchObject([{ date: '2024-03-14', dominantPrimaryId: 'sadness' }]);
    expect(await journal.tagSummaries()).toMatchObject([{ entryCount: 2 }]);
    expect(await journal.drafts()).toMatchObject([{ id: 'd' }]);
    expect(await settings.read()).toMatchObject({ theme: 'dark' });
  });
});

test.each(['ios', 'android'])(
  "on %s the file that SQLite writes is the one shared, and is out of the system's backups",
  async os => {
    const { host, storage, journal } = launchOn(phoneHost(os));
    await storage.start();
    await journal.save(checkIn('a'));
    await storage.shareFile();

    const [[file]] = host.offerFile.mock.calls;
    expect(fs.readFileSync(file).includes('The note of a')).toBe(true);
    expect(host.excluded).toEqual([path.dirname(file)]);
  },
);
