import {
  backedUp,
  finished,
  gate,
  launch,
  notesIn,
  refuse,
  wait,
} from './support';
import { twoDevices } from './twoDevices';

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
