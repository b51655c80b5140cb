import fs from 'node:fs';
import path from 'node:path';
import { FAULTS } from '../../support/database';
import {
  backedUp,
  gate,
  launch,
  newFolder,
  notesIn,
  refuse,
  wait,
} from './support';

/** Gives an app every occasion to write. */
async function tempt({ turn, log, backup, appActivity, network, relaunch }) {
  await turn(true);
  await log('new');
  await wait(30_000);
  await backup.backUpNow();
  appActivity.moveTo('background');
  network.setOnline(true);
  await wait();
  const app = await relaunch();
  await wait(30_000);
  return app;
}

/** A second device with one entry, "new", that has found the first's snapshot. */
async function twoDevices() {
  const old = await backedUp();
  return { old, ...(await tempt(await launch({ cloud: old.cloud }))) };
}

describe('an existing backup is offered, and not overwritten, by', () => {
  async function expectOffered(app) {
    const { status, cloud } = await tempt(app);
    expect(notesIn(cloud)).toEqual([['first']]);
    expect(cloud.writes).toBe(1);
    expect(status()).toMatchObject({
      phase: 'idle',
      lastBackupAt: null,
      found: { name: [...cloud.files.keys()][0] },
    });
  }

  it('a new install, even with the keychain of the last', async () => {
    const { cloud, secureStore } = await backedUp();
    const app = await launch({ cloud, secureStore });
    expect(app.status().phase).toBe('off');
    await expectOffered(app);
  });

  it('an erased journal', async () => {
    const app = await backedUp();
    await app.log('pending');
    await app.backup.eraseJournal();
    await wait(60_000);
    expect(app.status().phase).toBe('off');
    expect((await app.journal.overview()).entryCount).toBe(0);
    await expectOffered(app);
  });

  it('a journal erased while a backup was starting', async () => {
    const app = await backedUp();
    app.cloud.before.put = gate();
    app.backup.backUpNow();
    await wait();
    await app.backup.eraseJournal();
    await app.turn(true);
    app.cloud.before.put.release();
    await wait();
    await expectOffered(app);
  });

  it('a journal started afresh', async () => {
    const { folder, relaunch } = await backedUp();
    for (const name of fs.readdirSync(folder)) {
      fs.truncateSync(path.join(folder, name));
    }
    const app = await relaunch();
    await app.storage.startAfresh();
    await wait();
    expect(app.status().phase).toBe('off');
    await expectOffered(app);
  });

  it('a journal copied to another phone', async () => {
    const { cloud, folder } = await backedUp();
    const copy = newFolder();
    fs.cpSync(folder, copy, { recursive: true });
    await expectOffered(await launch({ cloud, folder: copy }));
  });
});

it('erases nothing if backup cannot be turned off first', async () => {
  const { backup, databaseHost, journal, status } = await backedUp();
  databaseHost.intercept(statement => {
    if (statement.includes('INTO settings')) {
      throw new Error(FAULTS.full);
    }
  });
  await expect(backup.eraseJournal()).rejects.toMatchObject({ code: 'full' });
  expect((await journal.overview()).entryCount).toBe(1);
  expect(status().phase).toBe('idle');
});

it('knows its own snapshot after a kill just as it was written', async () => {
  const { cloud, log, turn, status, relaunch } = await launch();
  await log('first');
  cloud.afterPut = gate();
  await turn(true);
  expect(status().phase).toBe('running');
  cloud.afterPut = undefined;

  const app = await relaunch();
  expect(app.status()).toMatchObject({ phase: 'idle', pending: true });
  await app.log('second');
  await wait(30_000);
  expect(app.status().found).toBeNull();
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it('keeps backing up while encrypted storage fails', async () => {
  const { cloud, log, secureStore } = await backedUp();
  secureStore.failure = new Error('keychain');
  await log('second');
  await wait(30_000);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

describe('restoring', () => {
  it('merges, and leaves one snapshot of both', async () => {
    const { cloud, restore, status, settings } = await twoDevices();
    expect((await settings.read()).suggestBackup).toBe(true);
    await restore();
    expect(notesIn(cloud)).toEqual([['first', 'new']]);
    expect(status()).toMatchObject({ found: null, pending: false });
    expect((await settings.read()).suggestBackup).toBe(false);
  });

  it('makes the other device ask in its turn', async () => {
    const { cloud, restore, old } = await twoDevices();
    await restore();
    await old.log('later');
    await old.backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first', 'new']]);
    await old.restore();
    expect(notesIn(cloud)).toEqual([['first', 'later', 'new']]);
  });

  it('claims nothing until the plan is applied', async () => {
    const { cloud, backup, status } = await twoDevices();
    await backup.planRestore(status().found);
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first']]);
  });

  it('claims nothing that it could not read', async () => {
    const { cloud, backup, status, restore } = await twoDevices();
    cloud.before.read = refuse;
    await expect(restore()).rejects.toThrow('Cloud unavailable');
    cloud.before.read = undefined;
    cloud.files.get(status().found.name).text = '{"schemaVersion": 2}';
    await expect(restore()).rejects.toThrow('newer version');
    await backup.backUpNow();
    expect(cloud.writes).toBe(1);
  });

  it('offers each of several snapshots, the newest first', async () => {
    const [one, other] = [await backedUp(), await launch()];
    await wait(1000);
    await other.log('other');
    await other.turn(true);
    other.cloud.files.forEach((file, name) => one.cloud.files.set(name, file));

    const { cloud, turn, restore, status } = await launch({ cloud: one.cloud });
    await turn(true);
    expect(other.cloud.files.has(status().found.name)).toBe(true);
    await restore();
    expect(notesIn(cloud)).toEqual([['first'], ['other']]);
    await restore();
    expect(notesIn(cloud)).toEqual([['first', 'other']]);
  });
});

describe('replacing', () => {
  it('deletes the old snapshot only once the new one is written', async () => {
    const { cloud, backup, status } = await twoDevices();
    cloud.before.put = refuse;
    await backup.replace(status().found);
    await wait();
    expect(notesIn(cloud)).toEqual([['first']]);

    cloud.before.put = undefined;
    cloud.before.remove = refuse;
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first'], ['new']]);

    cloud.before.remove = undefined;
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['new']]);
  });

  it('spares a snapshot that changed during the upload', async () => {
    const { cloud, backup, status, old } = await twoDevices();
    const upload = (cloud.before.put = gate());
    await backup.replace(status().found);
    await wait();
    cloud.before.put = undefined;
    await old.log('later');
    await old.backup.backUpNow();
    upload.release();
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first', 'later'], ['new']]);
    expect(status().found).not.toBeNull();
  });
});

it('leaves other files alone, and offers no empty one', async () => {
  const { cloud, turn, status } = await launch();
  cloud.files.set('huefelt-2026-03-01.json', { text: '{}', savedAt: 1 });
  cloud.files.set('huefelt-backup-cut.json', { text: '', savedAt: 2 });
  await turn(true);
  expect(status()).toMatchObject({ found: null, pending: false });
  expect(cloud.files.size).toBe(3);
});
