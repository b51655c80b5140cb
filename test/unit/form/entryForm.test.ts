import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { isUnsaved, toInput, withTag } from '@/utils/entry/entryForm';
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
  ['STRASSE', ['Work', 'Straße']],
])('with "%s" typed, the chosen tags are %j', async (typed, expected) => {
  await forms.journal.createTag('Straße');
  const { tags } = await forms.start();
  expect(withTag(['Work'], typed, tags)).toEqual(expected);
});

test('a tag that an Undo removes while a form is open is saved all the same', async () => {
  const first = await forms.start();
  const values = { ...first.values, tagNames: ['rain'] };
  const { undo } = await forms.journal.save(toInput(values, first));
  const second = await forms.start();
  await undo();
  await second.save({ tagNames: ['rain'] });
  expect((await forms.journal.entry(second.id)).tagNames).toEqual(['rain']);
});

test('tags made in a discarded form go with it', async () => {
  const form = await forms.start();
  await form.keep({ tagNames: ['secret'] });
  await forms.journal.discardDraft(form.id);
  expect(await tagNames()).toEqual([]);
  expect(await forms.reopen(form.id)).toBeNull();
});

test.each(['wo', 'x'.repeat(31)])(
  'a draft leaves "%s" in the tag field',
  async typedTag => {
    const form = await forms.start();
    await form.keep({ typedTag });
    expect((await forms.reopen(form.id)).values).toEqual({
      ...form.values,
      typedTag,
    });
  },
);

test('a draft of 1.0.0 puts a name that is too long back in the tag field', async () => {
  const form = await forms.start();
  const typedTag = 'x'.repeat(31);
  await form.keep({ tagNames: ['rain', typedTag], typedTag: undefined });
  expect((await forms.reopen(form.id)).values).toMatchObject({
    tagNames: ['rain'],
    typedTag,
  });
});

test('a draft gives back any note, with its feelings and its old and new tags', async () => {
  await forms.journal.createTag('old');
  const form = await forms.start();
  const feelings = {
    emotionId: 'calm',
    word: 'mellow',
    isWordFromFinder: true,
    alsoFeeling: [{ id: randomUUID(), emotionId: 'guilty', word: 'sheepish' }],
  };
  const notes = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('😀'.repeat(5200), ' two\r\n\n  lines '),
  );
  await fc.assert(
    fc.asyncProperty(
      notes,
      fc.subarray(['old', 'new']),
      async (note, names) => {
        const edits = { note, tagNames: names, feelings };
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
      { feelings: { ...form.values.feelings, emotionId: 'calm' } },
      { feelings: { ...form.values.feelings, word: 'homesick' } },
      { feelings: { ...form.values.feelings, alsoFeeling: [{}] } },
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

  test('from a resumed draft, but not from a fresh form, even with a word', async () => {
    const fresh = await forms.start(undefined, 'homesick');
    expect(isUnsaved(fresh.values, fresh)).toBe(false);

    await fresh.keep({ note: 'half a thought' });
    const resumed = await forms.reopen(fresh.id);
    expect(isUnsaved(resumed.values, resumed)).toBe(true);
  });
});
