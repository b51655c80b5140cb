import fs from 'node:fs';
import path from 'node:path';
import { backedUp, gate, launch, notesIn, wait } from './support';
import { tempt } from './twoDevices';

describe('an existing backup is offered, and not overwritten, by', () => {
  async function expectOffered(app) {
    const { status, cloud } = await tempt(app);
    expect(notesIn(cloud)).toEqual([['first']]);
    expect(cloud.writes).toBe(1);
    expect(status()).toMatchObject({
      lastBackupAt: null,
      state: {
        name: 'found',
        snapshots: [{ name: [...cloud.files.keys()][0] }],
      },
    });
  }

  it('a new install, even with the keychain of the last', async () => {
    const { cloud, secureStore } = await backedUp();
    const app = await launch({ cloud, secureStore });
    expect(app.backup.isRestoreOffered.getState()).toBe(false);
    expect(app.status().state.name).toBe('off');
    await expectOffered(app);
  });

  it('an erased journal', async () => {
    const app = await backedUp();
    await app.log('pending');
    await app.erase();
    await wait(60_000);
    expect(app.status().state.name).toBe('off');
    expect((await app.journal.overview()).entryCount).toBe(0);
    await expectOffered(app);
  });

  it('a journal erased while a backup was starting', async () => {
    const app = await backedUp();
    app.cloud.before.write = gate();
    app.backup.backUpNow();
    await wait();
    await app.erase();
    await app.turn(true);
    app.cloud.before.write.release();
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
    expect(app.backup.isRestoreOffered.getState()).toBe(true);
    expect(await app.backup.findSnapshots()).toHaveLength(1);
    expect(app.status().state.name).toBe('off');
    await expectOffered(app);
  });
});

describe('an older copy of a device', () => {
  async function outdatedCopy() {
    const original = await backedUp();
    const copy = original.copy();
    await original.log('second');
    await original.backup.backUpNow();
    return copy;
  }

  it('is offered the newer backup, and does not overwrite it', async () => {
    const { cloud, restore } = await tempt(await launch(await outdatedCopy()));
    expect(notesIn(cloud)).toEqual([['first', 'second']]);
    await restore();
    expect(notesIn(cloud)).toEqual([['first', 'new', 'second']]);
  });

  it('spares a newer backup that is listed late, and offers it at a later launch', async () => {
    const copy = await outdatedCopy();
    copy.cloud.unlisted = new Set(copy.cloud.files.keys());
    const { cloud, relaunch } = await tempt(await launch(copy));
    expect(notesIn(cloud)).toEqual([
      ['first', 'second'],
      ['first', 'new'],
    ]);

    cloud.unlisted.clear();
    const { state } = await relaunch();
    await wait(1000);
    expect(state().snapshots).toMatchObject([
      { name: [...cloud.files.keys()][0] },
    ]);
  });
});

it.each([
  ['cut short', 'found', file => (file.text = file.text.slice(0, -9))],
  ['written again', 'found', file => (file.savedAt += 1)],
  [
    'only given a rounded time',
    'up-to-date',
    file => (file.savedAt -= file.savedAt % 1000),
  ],
])('takes its own file, if %s, for %s', async (_, expected, change) => {
  await wait(1234);
  const { cloud, relaunch } = await backedUp();
  cloud.files.forEach(change);
  const { state } = await relaunch();
  expect(state().name).toBe('checking');
  await wait(1000);
  expect(state().name).toBe(expected);
  expect(cloud.writes).toBe(1);
});

it.each([
  ['replaces the file that version 1 wrote', 0, [['first']]],
  ['offers that file if it has been written since', 60_000, [['old']]],
])('%s', async (_, later, expected) => {
  const { cloud, log, settings, secureStore, relaunch } = await launch();
  const name = 'huefelt-backup-0a1b2c3d4e5f.json';
  await log('first');
  await settings.update({
    backupEnabled: true,
    backupClaim: { name, superseded: [] },
  });
  const status = {
    phase: 'idle',
    lastBackupAt: Date.now(),
    pending: false,
    deviceFile: name,
  };
  await secureStore.set('backup', JSON.stringify(status));
  cloud.files.set(name, {
    text: '{"entries": [{"note": "old"}]}',
    savedAt: Date.now() + later,
  });
  await relaunch();
  await wait(1000);
  expect(notesIn(cloud)).toEqual(expected);
});

it('knows its own snapshot after a kill just as it was written', async () => {
  const { cloud, log, turn, status, relaunch } = await launch();
  await log('first');
  cloud.afterUpload = gate();
  await turn(true);
  expect(status().state.name).toBe('running');
  cloud.afterUpload = undefined;

  const app = await relaunch();
  expect(app.state().name).toBe('waiting');
  await app.log('second');
  await wait(30_000);
  expect(app.state().name).toBe('up-to-date');
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it('keeps backing up while encrypted storage fails', async () => {
  const { cloud, log, secureStore } = await backedUp();
  secureStore.failure = new Error('keychain');
  await log('second');
  await wait(30_000);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it('leaves other files alone, and offers no empty one', async () => {
  const { cloud, turn, status } = await launch();
  cloud.files.set('huefelt-2026-03-01.json', { text: '{}', savedAt: 1 });
  cloud.files.set('huefelt-backup-cut.json', { text: '', savedAt: 2 });
  await turn(true);
  expect(status().state.name).toBe('up-to-date');
  expect(cloud.files.size).toBe(3);
});
