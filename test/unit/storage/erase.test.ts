import fs from 'node:fs';
import { moodMatchRepo } from '@/services/repos/MoodMatchRepo';
import { FAULTS } from '../../support/database';
import { checkIn, launch } from '../../support/launch';
import { scratchFolder } from '../../support/scratchFolder';
import { fileEntries } from '../journal/support';
import { bytesIn, failStatement, folderWith, journalFileIn } from './support';

const SECRET = '𐌰𐌱𐌲𐌳';

async function usedApp(folder = scratchFolder()) {
  const app = await launch(folder);
  const fields = { note: SECRET, word: SECRET, newTagNames: [SECRET] };
  await app.journal.save(checkIn('a', fields));
  await app.journal.saveDraft(checkIn('b', fields));
  await moodMatchRepo(app.storage.db).put([[SECRET, 'calm']]);
  await app.settings.update({ theme: 'dark', lockEnabled: true });
  return { ...app, folder };
}

test('erasing leaves only the settings, and gives the space back', async () => {
  const { folder, journal, storage } = await usedApp();
  const size = bytesIn(folder).length;
  await journal.merge({ entries: fileEntries(2000), tags: [] });
  const statuses = new Set();
  storage.state.subscribe(({ status }) => statuses.add(status));

  await journal.erase({ diagnosticsEnabled: false });
  expect([...statuses]).toEqual(['open']);
  expect(bytesIn(folder).includes(SECRET)).toBe(false);
  expect(bytesIn(folder).length).toBeLessThan(size);

  const next = await launch(folder);
  expect(next.storage.state.getState()).toMatchObject({
    status: 'open',
    isNewInstall: false,
    keptFiles: [],
  });
  expect(await next.settings.read()).toMatchObject({
    theme: 'dark',
    lockEnabled: true,
    diagnosticsEnabled: false,
  });
});

test('erasing writes nothing until it has made room', async () => {
  const { folder, host, journal } = await usedApp();
  host.intercept(statement => {
    if (fs.existsSync(journalFileIn(folder)) && !/^SELECT/.test(statement)) {
      throw new Error(FAULTS.full);
    }
  });
  jest.spyOn(host, 'mark').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(journal.deleteEntry('a')).rejects.toMatchObject({
    code: 'full',
  });
  await journal.erase();
  await journal.save(checkIn('new'));
  expect((await journal.overview()).entryCount).toBe(1);
});

test('calls made during an erase wait for the new journal', async () => {
  const { host, journal, failures } = await usedApp();
  let saving;
  host.intercept(() => {
    saving ??= journal.save(checkIn('new'));
  });
  await journal.erase();
  await saving;
  expect(await journal.day('2024-03-14')).toMatchObject([{ id: 'new' }]);
  expect(failures).toEqual([]);
});

test('erasing deletes the file that starting afresh kept', async () => {
  const folder = folderWith(Buffer.from(SECRET.repeat(500)));
  const { journal, storage } = await launch(folder);
  await storage.startAfresh();
  expect(storage.state.getState().startedAfresh).toBe(true);
  await journal.erase();
  expect(bytesIn(folder).includes(SECRET)).toBe(false);
  expect(storage.state.getState()).toMatchObject({
    keptFiles: [],
    startedAfresh: false,
  });
});

test('a file that cannot be deleted stays open and whole', async () => {
  const { host, journal } = await usedApp();
  host.remove = () => Promise.reject(new Error('EPERM'));
  await expect(journal.erase()).rejects.toThrow();
  expect(await journal.entry('a')).toMatchObject({ note: SECRET });
});

test('killed at any step, an erase leaves the whole journal or an empty one', async () => {
  const { folder, host, journal } = await usedApp();
  const leftByKills = [];
  for (const name of ['mark', 'remove', 'open']) {
    const step = host[name];
    host[name] = file => {
      leftByKills.push(scratchFolder());
      fs.cpSync(folder, leftByKills.at(-1), { recursive: true });
      return step(file);
    };
  }
  await journal.erase();

  let entryCounts = '';
  for (const left of leftByKills) {
    const next = await launch(left);
    expect(next.storage.state.getState()).toMatchObject({
      status: 'open',
      isNewInstall: false,
      keptFiles: [],
    });
    const { entryCount } = await next.journal.overview();
    expect(bytesIn(left).includes(SECRET)).toBe(entryCount > 0);
    if (entryCount > 0) {
      // An erase that never happened excuses no later loss.
      fs.rmSync(journalFileIn(left));
      expect((await launch(left)).status()).toBe('emptied');
    }
    entryCounts += entryCount;
  }
  expect(entryCounts).toMatch(/^1+0+$/);
});

test('if the new file cannot be made, trying again still carries the settings', async () => {
  const { host, journal, settings, storage, status } = await usedApp();
  host.intercept(failStatement(20, FAULTS.io));
  await journal.erase();
  expect(status()).toBe('failed');
  await storage.retry();
  expect(await settings.read()).toMatchObject({ lockEnabled: true });
  expect(await journal.entry('a')).toBeNull();
  expect(storage.state.getState().keptFiles).toEqual([]);
});
