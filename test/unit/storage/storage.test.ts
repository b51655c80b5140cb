import fs from 'node:fs';
import path from 'node:path';
import { createTestDatabaseHost } from '../../adapters/databaseHost';
import { FAULTS } from '../../adapters/sqliteDriver';
import { checkIn, launch, launchOn } from '../../support/launch';
import { scratchFolder } from '../../support/scratchFolder';
import { SPOILT_FILES } from '../../support/spoiltFiles';

const PAGE = 4096;

let folder, file;

const rewrite = change => fs.writeFileSync(file, change(fs.readFileSync(file)));

async function spoilTable(name) {
  const { storage } = await launch(folder);
  const [{ rootpage }] = await storage.db.all(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [name],
  );
  rewrite(bytes => bytes.fill(0xff, (rootpage - 1) * PAGE, rootpage * PAGE));
}

beforeEach(async () => {
  folder = scratchFolder();
  file = path.join(folder, 'huefelt-1.sqlite');
  await (await launch(folder)).journal.save(checkIn('old'));
});

describe('opening', () => {
  test('only the first launch is a new install', async () => {
    const empty = scratchFolder();
    const isNew = async () =>
      (await launch(empty)).storage.state.getState().isNewInstall;
    expect([await isNew(), await isNew()]).toEqual([true, false]);
  });

  test('calls made beforehand wait for it', async () => {
    const { storage, journal } = launchOn(createTestDatabaseHost(folder));
    const early = journal.entry('old');
    await storage.start();
    expect(await early).toMatchObject({ id: 'old' });
  });

  test('neither reads a table nor writes to the file', async () => {
    const before = fs.readFileSync(file);
    const statements = [];
    await launch(folder, statement => statements.push(statement));
    expect(
      statements.filter(s => !/pragma/i.test(s) || /check/.test(s)),
    ).toEqual([]);
    expect(fs.readFileSync(file).equals(before)).toBe(true);
  });

  test('a first launch killed before it had a schema is not damage', async () => {
    const empty = scratchFolder();
    fs.writeFileSync(path.join(empty, 'huefelt-1.sqlite'), '');
    expect((await launch(empty)).status()).toBe('open');
  });

  test('waits for another instance, and then takes over', async () => {
    let letGo;
    const claim = onWait =>
      new Promise(resolve => {
        letGo = () => resolve(true);
        onWait();
      });
    const app = launchOn({ ...createTestDatabaseHost(folder), claim });
    const onOpen = jest.fn();
    app.storage.onOpen(onOpen);
    const started = app.storage.start();
    await expect(app.journal.entry('old')).rejects.toMatchObject({
      code: 'closed',
    });
    expect(app.status()).toBe('elsewhere');

    letGo();
    await started;
    expect(onOpen).toHaveBeenCalledTimes(1);
    expect(await app.journal.entry('old')).not.toBeNull();
  });

  test('takes no entry where storage is refused', async () => {
    const app = launchOn({
      ...createTestDatabaseHost(),
      claim: async () => false,
    });
    await app.storage.start();
    expect(app.status()).toBe('refused');
    await expect(app.journal.save(checkIn('a'))).rejects.toMatchObject({
      code: 'closed',
    });
  });

  test('a passing failure is not called damage, and can be retried', async () => {
    const app = await launch(folder, () =>
      Promise.reject(new Error(FAULTS.io)),
    );
    expect(app.storage.state.getState()).toMatchObject({
      status: 'failed',
      error: { code: 'io' },
    });
    expect(app.failures).toEqual(['io']);

    app.host.intercept(null);
    await app.storage.retry();
    expect(await app.journal.entry('old')).not.toBeNull();
  });

  test('a file that has gone is reported', async () => {
    fs.unlinkSync(file);
    expect((await launch(folder)).status()).toBe('emptied');
    expect((await launch(folder)).status()).toBe('emptied');
  });

  test('a journal that is open cannot be started afresh', async () => {
    const { storage, journal } = await launch(folder);
    await storage.startAfresh();
    expect(await journal.entry('old')).not.toBeNull();
  });
});

describe.each(SPOILT_FILES)('a file that is $kind', ({ spoil, status }) => {
  let spoilt;

  beforeEach(() => {
    rewrite(spoil);
    spoilt = fs.readFileSync(file);
  });

  test('is reported at every launch, left as it is, and can be shared', async () => {
    await launch(folder);
    const app = await launch(folder);
    await app.storage.retry();
    expect(app.status()).toBe(status);
    await expect(app.journal.save(checkIn('a'))).rejects.toMatchObject({
      code: 'closed',
    });

    await app.storage.shareFile();
    expect(app.host.shared[0].bytes.equals(spoilt)).toBe(true);
  });

  test('is kept after starting afresh, until it is deleted', async () => {
    const { storage, journal } = await launch(folder);
    await Promise.all([storage.startAfresh(), storage.startAfresh()]);
    await journal.save(checkIn('new'));
    const kept = { keptFiles: ['huefelt-1.sqlite'], isNewInstall: false };
    expect(storage.state.getState()).toMatchObject(kept);

    const next = await launch(folder);
    expect(next.storage.state.getState()).toMatchObject(kept);
    expect(await next.journal.day('2024-03-14')).toMatchObject([{ id: 'new' }]);
    await next.storage.shareFile('huefelt-1.sqlite');
    expect(next.host.shared[0].bytes.equals(spoilt)).toBe(true);

    await next.storage.deleteKeptFiles();
    expect(fs.readdirSync(folder).join()).not.toContain('huefelt-1');
    expect(await (await launch(folder)).journal.entry('new')).not.toBeNull();
  });
});

describe('damage first met after launch', () => {
  test('by a read closes the journal, now and at the next launch', async () => {
    await spoilTable('entries');
    const spoilt = fs.readFileSync(file);
    const app = await launch(folder);
    expect(app.status()).toBe('open');

    await expect(app.journal.entry('old')).rejects.toMatchObject({
      code: 'corrupt',
    });
    expect(app.status()).toBe('damaged');
    expect(app.failures).toEqual(['corrupt']);
    await app.storage.retry();
    expect(app.status()).toBe('damaged');
    expect((await launch(folder)).status()).toBe('damaged');
    expect(fs.readFileSync(file).equals(spoilt)).toBe(true);
  });

  test('by a save leaves the screen up, but takes no more writes', async () => {
    await spoilTable('entries');
    const app = await launch(folder);
    const corrupt = { code: 'corrupt' };
    await expect(app.journal.save(checkIn('a'))).rejects.toMatchObject(corrupt);
    await expect(app.journal.createTag('work')).rejects.toMatchObject(corrupt);
    await expect(app.settings.update({ theme: 'dark' })).rejects.toMatchObject(
      corrupt,
    );
    expect(app.status()).toBe('open');
    expect((await launch(folder)).status()).toBe('damaged');
  });

  test('is forgotten if a check of the whole file finds nothing', async () => {
    const app = await launch(folder);
    app.host.intercept(() => Promise.reject(new Error(FAULTS.corrupt)));
    await expect(app.journal.entry('old')).rejects.toThrow();
    app.host.intercept(null);

    await app.storage.retry();
    await app.journal.save(checkIn('a'));
    expect(fs.readdirSync(folder)).not.toContain('huefelt-1.suspect');
  });
});
