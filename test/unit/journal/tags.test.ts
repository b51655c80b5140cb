import { RuleError } from '@/utils/errors';
import { TAG_NAME_TAKEN } from '@/utils/tags/tagName';
import { form, namesOf, openJournal } from './support';

let journal, changes, find, expectSound, work, job;

const log = (id, day, tags, emotionId = 'calm') =>
  journal
    .save(
      form(id, {
        emotionId,
        occurredAt: `2020-03-0${day}T12:00:00.000+00:00`,
        tagIds: tags.map(tag => tag.id),
      }),
    )
    .then(result => result.entry);

const tagNamesOf = async id => (await journal.entry(id)).tagNames;

beforeEach(async () => {
  ({ journal, changes, find, expectSound } = await openJournal());
  await journal.saveDraft(form('typed', { newTagNames: ['JOB', 'gym'] }));
  work = await journal.createTag('work');
  job = await journal.createTag(' job ');
  await journal.saveDraft(form('picked', { tagIds: [job.id, work.id] }));
  await log('first', 1, [work]);
  await log('both', 2, [job, work], 'lonely');
  await log('last', 3, [job], 'lonely');
  changes.length = 0;
});

afterEach(() => expectSound());

test('tags are listed by their latest entry, with counts and moods', async () => {
  await journal.createTag('unused');
  expect(namesOf(await journal.tags())).toEqual(['job', 'work', 'unused']);
  await log('later', 4, [work]);
  expect(await journal.tagSummaries()).toMatchObject([
    {
      ...work,
      entryCount: 3,
      lastUsedOn: '2020-03-04',
      mix: [
        { primaryId: 'peace', count: 2 },
        { primaryId: 'sadness', count: 1 },
      ],
    },
    { name: 'job', entryCount: 2, lastUsedOn: '2020-03-03' },
    { name: 'unused', entryCount: 0, lastUsedOn: null, mix: [] },
  ]);
});

test.each([
  ['WORK ', TAG_NAME_TAKEN],
  [' ', 'Enter a name'],
  ['x'.repeat(31), 'up to 30'],
  ['a\0b', "can't be saved"],
])('no tag can be created or renamed as %j', async (name, message) => {
  await expect(journal.createTag(name)).rejects.toThrow(message);
  await expect(journal.renameTag(job.id, name)).rejects.toThrow(message);
  expect(namesOf(await journal.tags())).toEqual(['job', 'work']);
  expect(changes).toEqual([]);
});

test.each(['123', '["a"]', 'a;b\\c"\'', '😀'.repeat(30)])(
  'the name %s is kept as typed',
  async name => {
    await journal.renameTag(job.id, name);
    expect(await tagNamesOf('last')).toEqual([name]);
  },
);

test('a change of case alone is a plain rename', async () => {
  await journal.renameTag(work.id, 'Work');
  expect(await tagNamesOf('first')).toEqual(['Work']);
});

test('a rename reaches entries, Search and drafts, and frees the old name', async () => {
  await journal.renameTag(job.id, 'office');
  expect(await tagNamesOf('both')).toEqual(['office', 'work']);
  expect(await find('office')).toEqual(['last', 'both']);
  expect(await find('job')).toEqual([]);
  expect(await journal.draft('typed')).toMatchObject({
    tagIds: [job.id],
    newTagNames: ['gym'],
  });
  await journal.createTag('job');
  expect(changes).toEqual(['tag-renamed', 'tag-created']);
});

test('a merge gives entries and drafts the other tag, once', async () => {
  await journal.mergeTags(job.id, work.id);
  expect(await journal.tagSummaries()).toMatchObject([
    { name: 'work', entryCount: 3 },
  ]);
  expect(await tagNamesOf('both')).toEqual(['work']);
  expect(await find('work')).toEqual(['last', 'both', 'first']);
  expect(await find('job')).toEqual([]);
  expect(await journal.drafts()).toMatchObject([
    { id: 'picked', tagIds: [work.id] },
    { id: 'typed', tagIds: [work.id], newTagNames: ['gym'] },
  ]);
  expect(changes).toEqual(['tag-merged']);
});

test('a delete keeps the entries and drafts that had the tag', async () => {
  await journal.deleteTag(job.id);
  expect(await tagNamesOf('both')).toEqual(['work']);
  expect(await tagNamesOf('last')).toEqual([]);
  expect(await find('job')).toEqual([]);
  expect(await journal.drafts()).toMatchObject([
    { id: 'picked', tagIds: [work.id] },
    { id: 'typed', tagIds: [], newTagNames: ['gym'] },
  ]);
  expect(changes).toEqual(['tag-deleted']);
});

test('a tag is not merged with itself, nor with one that has gone', async () => {
  for (const attempt of [
    () => journal.mergeTags(job.id, job.id),
    () => journal.mergeTags(job.id, 'gone'),
    () => journal.mergeTags('gone', job.id),
    () => journal.renameTag('gone', 'back'),
  ]) {
    await expect(attempt()).rejects.toThrow(RuleError);
  }
  expect(await tagNamesOf('last')).toEqual(['job']);
});
