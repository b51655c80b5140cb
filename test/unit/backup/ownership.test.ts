import fs from 'node:fs';
import path from 'node:path';
import {
  backedUp,
  finished,
  gate,
  launch,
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

describe('restoring', () => {
  it('merges, and leaves one snapshot of both', async () => {
    const { cloud, restore, status } = await twoDevices();
    await restore();
    expect(notesIn(cloud)).toEqual([['first', 'new']]);
    expect(status().state.name).toBe('up-to-date');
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

  it('claims nothing until the import is confirmed', async () => {
    const { cloud, backup, status } = await twoDevices();
    await finished(backup.restore(status().state.snapshots[0]));
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first']]);
  });

  it('claims nothing that it could not read', async () => {
    const { cloud, backup, state, importStep } = await twoDevices();
    const [found] = state().snapshots;
    cloud.before.read = refuse;
    await finished(backup.restore(found));
    expect(importStep().message).toContain('Cloud unavailable');
    cloud.before.read = undefined;
    cloud.files.get(found.name).text = '{"schemaVersion": 99}';
    await finished(backup.restore(found));
    expect(importStep().message).toContain('newer version');
    await backup.backUpNow();
    expect(cloud.writes).toBe(1);
  });

  it('can be cancelled while the backup is fetched', async () => {
    const { cloud, backup, state, transfer, importStep } = await twoDevices();
    cloud.before.read = gate();
    backup.restore(state().snapshots[0]);
    await wait();
    transfer.importFlow.cancel();
    cloud.before.read.release();
    await wait(100);
    expect(importStep()).toBeNull();
    expect(state().name).toBe('found');
  });

  it('works while backup is off, and only then turns it on', async () => {
    const { cloud } = await backedUp();
    const { backup, restore, state } = await launch({ cloud });
    const [found] = await backup.findSnapshots();
    expect(state().name).toBe('off');
    await restore(found);
    expect(state().name).toBe('up-to-date');
    expect(notesIn(cloud)).toEqual([['first']]);
  });

  it('offers a good snapshot beside a newer, empty one, each with its count', async () => {
    const [good, empty] = [await backedUp(), await launch()];
    await wait(1000);
    await empty.turn(true);
    empty.cloud.files.forEach((file, name) => good.cloud.files.set(name, file));

    const { cloud, backup, turn, restore, state } = await launch({
      cloud: good.cloud,
    });
    await turn(true);
    const { snapshots } = state();
    const counts = snapshots.map(snapshot => backup.countEntriesIn(snapshot));
    expect(await finished(Promise.all(counts))).toEqual([0, 1]);
    await restore(snapshots[1]);
    expect(notesIn(cloud)).toEqual([['first'], []]);
    await finished(backup.replace(state().snapshots));
    expect(notesIn(cloud)).toEqual([['first']]);
  });
});

describe('replacing', () => {
  it('deletes the old snapshot only once the new one is written', async () => {
    const { cloud, backup, status } = await twoDevices();
    cloud.before.write = refuse;
    await backup.replace(status().state.snapshots);
    await wait();
    expect(notesIn(cloud)).toEqual([['first']]);

    cloud.before.write = undefined;
    cloud.before.remove = refuse;
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first'], ['new']]);

    cloud.before.remove = undefined;
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['new']]);
  });

  it('spares a snapshot that changed during the upload', async () => {
    const { cloud, backup, status, old } = await twoDevices();
    const upload = (cloud.before.write = gate());
    await backup.replace(status().state.snapshots);
    await wait();
    cloud.before.write = undefined;
    await old.log('later');
    await old.backup.backUpNow();
    upload.release();
    await backup.backUpNow();
    expect(notesIn(cloud)).toEqual([['first', 'later'], ['new']]);
    expect(status().state.name).toBe('found');
  });
});

it('leaves other files alone, and offers no empty one', async () => {
  const { cloud, turn, status } = await launch();
  cloud.files.set('huefelt-2026-03-01.json', { text: '{}', savedAt: 1 });
  cloud.files.set('huefelt-backup-cut.json', { text: '', savedAt: 2 });
  await turn(true);
  expect(status().state.name).toBe('up-to-date');
  expect(cloud.files.size).toBe(3);
});
