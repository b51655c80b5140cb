import { createJournal } from '@/services/journal';
import { FAULTS } from '../../support/database';
import { edit, form, idsOf, openJournal, setClock } from './support';

let db, journal;

beforeEach(async () => {
  ({ db, journal } = await openJournal());
});

afterEach(() => jest.useRealTimers());

const typed = form('a', { note: 'half a thought', newTagNames: ['work'] });

test('a draft outlasts a restart, and says whether it is an edit', async () => {
  const { entry: saved } = await journal.save(form('b'));
  await journal.saveDraft(typed);
  await journal.saveDraft(edit(saved, { note: 'more' }));
  expect(await createJournal({ db }).drafts()).toMatchObject([
    { id: 'b', note: 'more', isEdit: true },
    { ...typed, isEdit: false },
  ]);
  expect((await journal.entry('b')).note).toBe('');
});

test('the draft edited last comes first, even if the clock went back', async () => {
  setClock('2026-06-01');
  for (const id of ['a', 'b', 'c']) {
    await journal.saveDraft(form(id));
  }
  setClock('2026-01-01');
  await journal.saveDraft(form('b', { note: 'again' }));
  expect(idsOf(await journal.drafts())).toEqual(['b', 'c', 'a']);
});

test('discarding a draft leaves no tag of its own, and the other drafts as they are', async () => {
  await journal.saveDraft(typed);
  await journal.saveDraft(form('b'));
  await journal.discardDraft('a');
  expect(await journal.draft('a')).toBeNull();
  expect(idsOf(await journal.drafts())).toEqual(['b']);
  expect(await journal.tags()).toEqual([]);
});

test("the form's writes on either side of Save leave no draft", async () => {
  await Promise.all([
    journal.saveDraft({ ...typed, note: 'half' }),
    journal.save(typed),
    journal.saveDraft(typed),
  ]);
  expect(await journal.drafts()).toEqual([]);
});

test("the form's writes on either side of Delete leave no draft", async () => {
  const edited = edit((await journal.save(typed)).entry, { note: 'regret' });
  await Promise.all([
    journal.saveDraft(edited),
    journal.deleteEntry('a'),
    journal.saveDraft(edited),
  ]);
  expect(await journal.drafts()).toEqual([]);
});

test('an entry that was deleted and brought back takes drafts again', async () => {
  const { entry: saved } = await journal.save(typed);
  await journal.restoreEntry(await journal.deleteEntry('a'));
  await journal.saveDraft(edit(saved, { note: 'back' }));
  expect(await journal.draft('a')).toMatchObject({ note: 'back' });
});

test('an edit that is typed back to what was saved is a draft no more', async () => {
  const { entry: saved } = await journal.save(typed);
  await journal.saveDraft(edit(saved, { note: 'other' }));
  await journal.saveDraft(edit(saved));
  expect(await journal.drafts()).toEqual([]);
});

describe.each(['BEGIN IMMEDIATE', 'COMMIT'])(
  'a draft that a full disk refuses at %s',
  failing => {
    const refused = { ...typed, note: 'half a thought, and the rest' };

    beforeEach(async () => {
      await journal.saveDraft(typed);
      await journal.saveDraft(form('b'));
      db.intercept(statement => {
        if (statement === failing) {
          throw new Error(FAULTS.full);
        }
      });
      await expect(journal.saveDraft(refused)).rejects.toThrow(/storage space/);
    });

    test('is offered in place of the stored one, even after a failed Save', async () => {
      await expect(journal.save(refused)).rejects.toThrow(/storage space/);
      expect(await journal.draft('a')).toMatchObject(refused);
      expect(await journal.drafts()).toMatchObject([
        { ...refused, isEdit: false },
        { id: 'b' },
      ]);
    });

    test('goes when it is discarded, even if that fails too', async () => {
      await Promise.allSettled([
        journal.saveDraft(refused),
        journal.discardDraft('a'),
      ]);
      expect(await journal.draft('a')).toMatchObject(typed);
    });

    test.each([
      ['a later draft', () => journal.saveDraft(typed)],
      ['Save', () => journal.save(typed)],
      ['Delete', () => journal.deleteEntry('a')],
      ['erasing', () => journal.erase()],
    ])('has gone by the time a screen hears of %s', async (_, write) => {
      db.intercept(null);
      let refreshed;
      journal.subscribe(() => (refreshed = journal.draft('a')));
      await write();
      expect((await refreshed)?.note).not.toBe(refused.note);
    });
  },
);
