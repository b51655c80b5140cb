import { needsAttention } from '@/services/backup/status';
import * as format from '@/services/transfer/format';
import { readExport } from '@/services/transfer/readExport';
import { sourceOf } from '../../adapters/files';
import { backedUp, finished, inputOf, notesIn, wait } from './support';

// A snapshot replaces the last one only if import would accept all of it.

afterEach(() => jest.restoreAllMocks());

const restored = text => finished(readExport(sourceOf(text)));

it.each([
  [
    'time',
    "UPDATE entries SET updated_at = 'soon' WHERE id = 'hurt'",
    { entry: 1, tag: 0 },
  ],
  [
    'note',
    `UPDATE notes SET note_json = '"cut' WHERE note_json = '"second"'`,
    { entry: 1, tag: 0 },
  ],
  ['tag', "UPDATE tag_names SET name = ''", { entry: 0, tag: 1 }],
])(
  'stops at a damaged %s, says so at once, and exports the rest',
  async (_, damage, leftOut) => {
    const { backup, cloud, files, journal, status, storage, transfer } =
      await backedUp();
    await journal.save({ ...inputOf('second', 'hurt'), newTagNames: ['work'] });
    await storage.db.run(damage);
    await finished(backup.backUpNow());
    expect(notesIn(cloud)).toEqual([['first']]);
    expect(status().state).toEqual({ name: 'stopped', fault: 'damaged' });
    expect(needsAttention(status(), Date.now(), true)).toBe(true);

    expect(await finished(transfer.exportAs('json'))).toEqual({
      shared: true,
      leftOut,
    });
    expect((await restored(files.shared[0].text)).entries).toHaveLength(
      2 - leftOut.entry,
    );
    await finished(transfer.exportAs('csv'));
    expect(files.shared[1].text).toContain('"first"');
  },
);

it('stops at the size that import refuses', async () => {
  const { backup, cloud, log, state } = await backedUp();
  const [{ size }] = await cloud.latest();
  const { sizeProblem, IMPORT_LIMIT_MB } = format;
  // As if the journal had just reached the limit.
  jest
    .spyOn(format, 'sizeProblem')
    .mockImplementation(bytes =>
      sizeProblem(bytes - size + IMPORT_LIMIT_MB * 1e6),
    );
  await finished(backup.backUpNow());
  expect(state().name).toBe('up-to-date');

  await log('second');
  await finished(backup.backUpNow());
  expect(state()).toEqual({ name: 'stopped', fault: 'too-large' });
  expect(notesIn(cloud)).toEqual([['first']]);
});

it('backs up an edit of an entry that was last changed at the end of time', async () => {
  const { cloud, journal, log } = await backedUp();
  const entry = await log('second');
  await finished(
    journal.merge({
      entries: [{ ...entry, updatedAt: '2199-12-31T23:59:59.999Z' }],
      tags: [],
    }),
  );
  await log('edited', entry.id);
  await wait(30_000);
  const [{ text }] = cloud.files.values();
  expect((await restored(text)).entries).toContainEqual(
    expect.objectContaining({
      note: 'edited',
      updatedAt: '2199-12-31T23:59:59.999Z',
    }),
  );
});

it('keeps the last snapshot when only part of the next one arrives', async () => {
  const { backup, cloud, log, state } = await backedUp();
  const [good] = cloud.files.keys();
  await log('second');
  cloud.afterUpload = name => (cloud.files.get(name).text = '{');
  await finished(backup.backUpNow());
  expect(state().name).toBe('failed');
  expect(cloud.files.has(good)).toBe(true);

  cloud.afterUpload = undefined;
  await finished(backup.backUpNow());
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});
