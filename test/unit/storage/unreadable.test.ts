import { entryRepo } from '@/services/repos/EntryRepo';
import { yearRange } from '@/utils/time/calendar';
import { checkIn, launch } from '../../support/launch';
import { idsOf } from '../journal/support';

let journal, settings, storage, failures, bad;

const notice = () => storage.state.getState().damageNotice;

beforeEach(async () => {
  ({ journal, settings, storage, failures } = await launch());
  bad = (await journal.save(checkIn('bad', { word: 'homesick' }))).entry;
  await journal.save(checkIn('good', { newTagNames: ['work'] }));
});

const inEntry = change => `UPDATE entries SET ${change} WHERE id = 'bad'`;
const inNote = change => `UPDATE notes SET ${change} WHERE id = 1`;

describe.each([
  inNote(`note_json = '"cut off'`),
  inNote("note_json = '7'"),
  inNote("word_json = '{'"),
  inEntry("occurred_at = '2024-03-14T29:30:00.000+01:00'"),
  inEntry("created_at = '2023-02-29T00:00:00.000Z'"),
  inEntry("updated_at = '2924-03-14T09:30:00.000Z'"),
  inEntry("local_date = '2024-03-15'"),
  inEntry("emotion_id = 'lonelz'"),
])('after %s', damage => {
  beforeEach(() => storage.db.run(damage));

  test('a screen gets the other entries, and the damage is reported once', async () => {
    expect(idsOf(await journal.day('2024-03-14'))).toEqual(['good']);
    expect(notice()).toBe('shown');
    storage.dismissDamage();
    expect(await journal.entry('bad')).toBeNull();
    expect(await journal.cells(yearRange(2024))).toHaveLength(1);
    expect([notice(), failures]).toEqual(['dismissed', ['corrupt']]);
  });

  test('reading everything refuses, unless it is told to skip and count', async () => {
    const read = [];
    const onBatch = async batch => read.push(...idsOf(batch));
    const onUnreadable = jest.fn();
    await journal.readAll(onBatch, onUnreadable);
    expect([read, notice()]).toEqual([['good'], 'none']);
    expect(onUnreadable).toHaveBeenCalledTimes(1);
    await expect(journal.readAll(onBatch)).rejects.toMatchObject({
      code: 'corrupt',
    });
  });

  test('a good copy of the entry mends it', async () => {
    await storage.db.transaction(sql => entryRepo(sql).put([bad]));
    expect(await journal.entry('bad')).toMatchObject(bad);
    expect(await journal.leafCounts()).toEqual({ lonely: 2 });
  });
});

test.each(["'{'", "'{}'", "replace(form_json, 'T09', 'T99')"])(
  'a draft damaged to %s is reported, and hides no other',
  async json => {
    await journal.saveDraft(checkIn('a'));
    await journal.saveDraft(checkIn('b'));
    await storage.db.run(
      `UPDATE drafts SET form_json = ${json} WHERE id = 'a'`,
    );
    expect([idsOf(await journal.drafts()), notice()]).toEqual([['b'], 'shown']);
  },
);

test('a damaged setting is reported, and hides no other', async () => {
  await settings.update({ theme: 'dark', lockEnabled: true });
  await storage.db.run("UPDATE settings SET value = 'd' WHERE key = 'theme'");
  expect(await settings.read()).toMatchObject({
    theme: 'system',
    lockEnabled: true,
  });
  expect(notice()).toBe('shown');
});

test("a tag's damaged time does not spoil an export", async () => {
  await storage.db.run("UPDATE tags SET created_at = 'x'");
  expect(await journal.readAll(async () => {})).toMatchObject([
    { name: 'work', createdAt: '1970-01-01T00:00:00.000Z' },
  ]);
});

test('the notice can lead to a fresh start, which keeps the file', async () => {
  storage.showDamage();
  await storage.startAfresh();
  expect(storage.state.getState()).toMatchObject({
    status: 'open',
    damageNotice: 'none',
    startedAfresh: true,
    keptFiles: ['huefelt-1.sqlite'],
  });
  expect((await journal.overview()).entryCount).toBe(0);
});
