import fs from 'node:fs';
import path from 'node:path';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { FAULTS } from '../../support/database';
import { backedUp, finished, launch, notesIn, wait } from '../backup/support';

const bytesIn = folder =>
  fs
    .readdirSync(folder)
    .reduce((sum, name) => sum + fs.statSync(path.join(folder, name)).size, 0);

it('keeps the theme, the lock, the diagnostics choice and the backup file, and nothing else', async () => {
  const { cloud, erase, journal, settings, state } = await backedUp();
  const kept = { theme: 'dark', lockEnabled: true, diagnosticsEnabled: false };
  await settings.update({ ...kept, copyOfferAnswer: { at: 1, entryCount: 1 } });
  const disconnect = jest.spyOn(cloud, 'disconnect');
  const changes = [];
  journal.subscribe(change => changes.push(change));

  await finished(erase());
  expect(changes).toEqual(['erased']);
  expect(await settings.read()).toEqual({ ...DEFAULT_SETTINGS, ...kept });
  expect((await journal.overview()).entryCount).toBe(0);
  expect(state().name).toBe('off');
  expect(disconnect).toHaveBeenCalled();
  await wait(60_000);
  expect(notesIn(cloud)).toEqual([['first']]);
});

it('works on a full disk, and gives the space back', async () => {
  const { databaseHost, erase, folder, log } = await backedUp();
  const whenNew = bytesIn(folder);
  for (const letter of 'abcdefghij') {
    await log(letter.repeat(5000));
  }
  const capacity = bytesIn(folder);
  databaseHost.intercept(statement => {
    if (!/^\s*SELECT/.test(statement) && bytesIn(folder) >= capacity) {
      throw new Error(FAULTS.full);
    }
  });
  await expect(log('no room')).rejects.toMatchObject({ code: 'full' });
  await finished(erase());
  expect(bytesIn(folder)).toBeLessThanOrEqual(whenNew);
});

it('goes on backing up if the journal could not be erased', async () => {
  const { cloud, erase, journal, log } = await backedUp();
  jest.spyOn(journal, 'erase').mockRejectedValue(new Error('EIO'));
  await log('second');
  await expect(erase()).rejects.toThrow('EIO');
  await wait(1000);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

describe('the entries that are in no backup', () => {
  it('are all of a journal that has none', async () => {
    const { backup, log } = await launch();
    await log('first');
    expect(await backup.countMissingFrom()).toBe(1);
  });

  it('are those added, edited or imported since the last', async () => {
    const { backup, journal, log, settings } = await backedUp();
    const entry = await log('second');
    await finished(backup.backUpNow());
    const { own } = (await settings.read()).backupClaim;
    expect(await backup.countMissingFrom(own)).toBe(0);

    await log('edited', entry.id);
    await log('added');
    const old = { ...entry, id: 'old', updatedAt: '2020-01-01T00:00:00.000Z' };
    await finished(journal.merge({ entries: [old], tags: [] }));
    expect(await backup.countMissingFrom(own)).toBe(3);
  });

  it('can be told from a file that has gone, with nothing written', async () => {
    const { backup, cloud } = await backedUp();
    const [own] = await cloud.latest();
    expect(await backup.isLost(own)).toBe(false);
    cloud.files.clear();
    expect(await backup.isLost(own)).toBe(true);
    expect(cloud.writes).toBe(1);
  });
});
