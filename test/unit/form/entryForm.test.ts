import fc from 'fast-check';
import { isUnsaved } from '@/utils/entry/entryForm';
import { openForms } from './support';

let forms;
beforeEach(async () => {
  forms = await openForms();
});

const tagNames = async () =>
  (await forms.journal.tags()).map(({ name }) => name).sort();

test('saving one form twice at once stores one entry', async () => {
  const form = await forms.start();
  const edits = { tagNames: ['new'] };
  await Promise.all([form.save(edits), form.save(edits)]);
  expect((await forms.journal.overview()).entryCount).toBe(1);
  expect(await tagNames()).toEqual(['new']);
});

test.each([
  ['  commute ', ['Work', 'commute']],
  ['WORK', ['Work']],
  ['STRASSE', ['Straße', 'Work']],
  ['   ', ['Work']],
])('"%s", typed without Enter, is saved as %j', async (typedTag, expected) => {
  await forms.journal.createTag('Straße');
  const form = await forms.start();
  await form.save({ tagNames: ['Work'], typedTag });
  expect((await forms.journal.entry(form.id)).tagNames).toEqual(expected);
});

test('tags made in a discarded form go with it', async () => {
  const form = await forms.start();
  await form.keep({ tagNames: ['secret'] });
  await forms.journal.discardDraft(form.id);
  expect(await tagNames()).toEqual([]);
  expect(await forms.reopen(form.id)).toBeNull();
});

test('a draft gives back a name that was still being typed, even one too long', async () => {
  const form = await forms.start();
  await form.keep({ typedTag: 'commu' });
  expect((await forms.reopen(form.id)).values.tagNames).toEqual(['commu']);

  const typedTag = 'x'.repeat(31);
  await form.keep({ typedTag });
  expect((await forms.reopen(form.id)).values).toMatchObject({
    tagNames: [],
    typedTag,
  });
});

test('a draft gives back any note, with old and new tags', async () => {
  await forms.journal.createTag('old');
  const form = await forms.start();
  const notes = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('😀'.repeat(5200), ' two\r\n\n  lines '),
  );
  await fc.assert(
    fc.asyncProperty(
      notes,
      fc.subarray(['old', 'new']),
      async (note, names) => {
        const edits = { note, tagNames: names, emotionId: 'calm' };
        await form.keep(edits);
        const { values } = await forms.reopen(form.id);
        expect(values).toEqual({ ...form.values, ...edits });
      },
    ),
  );
});

describe('leaving would lose something', () => {
  test('after any edit, but not once it is undone', async () => {
    const { id } = await (await forms.start()).save({ tagNames: ['a', 'b'] });
    const form = await forms.reopen(id);
    const after = edits => isUnsaved({ ...form.values, ...edits }, form);

    for (const edits of [
      { emotionId: 'calm' },
      { when: { ...form.values.when, date: '2020-01-01' } },
      { when: { ...form.values.when, time: null } },
      { tagNames: ['a'] },
      { tagNames: ['a', 'c'] },
      { typedTag: 'c' },
      { note: ' ' },
    ]) {
      expect([edits, after(edits)]).toEqual([edits, true]);
    }
    expect(after({})).toBe(false);
    expect(after({ tagNames: ['b', 'a'], typedTag: ' ' })).toBe(false);
  });

  test('from a resumed draft, but not from a fresh form', async () => {
    const fresh = await forms.start();
    expect(isUnsaved(fresh.values, fresh)).toBe(false);

    await fresh.keep({ note: 'half a thought' });
    const resumed = await forms.reopen(fresh.id);
    expect(isUnsaved(resumed.values, resumed)).toBe(true);
  });
});
