import fc from 'fast-check';
import { RuleError } from '@/utils/errors';
import { stampWithOffset } from '@/utils/time/stamps';
import { byTime, form, idsOf, namesOf, openJournal } from './support';

const WORDS = ['work', 'Work', 'home', 'HOME', 'gym', 'rain', 'homework'];

const word = fc.constantFrom(...WORDS);
const anyForm = fc.record({
  id: fc.constantFrom(...'abcdef'),
  emotionId: fc.constantFrom('calm', 'lonely', 'cheerful'),
  occurredAt: fc
    .tuple(fc.constantFrom(0, 1, 500, 1000, 9e7), fc.constantFrom(0, -480))
    .map(([ms, offset]) => stampWithOffset(Date.UTC(2020, 2, 2) + ms, offset)),
  note: fc.array(word, { maxLength: 2 }).map(words => words.join(' ')),
  newTagNames: fc.array(word, { maxLength: 3 }),
});

const step = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyStep = fc.oneof(
  { weight: 4, arbitrary: step('save', anyForm) },
  step('draft', anyForm),
  step('remove', anyForm),
  step('undo'),
  step('createTag', word),
  step('renameTag', fc.nat(), word),
  step('mergeTags', fc.nat(), fc.nat()),
  step('deleteTag', fc.nat()),
);

/** Does each step to the journal and to plain objects, in which entries and drafts hold their tags. */
function modelOf(journal) {
  const model = { tags: [], entries: new Map(), drafts: new Map() };
  let deleted = null;

  const named = name =>
    model.tags.find(tag => tag.name.toLowerCase() === name.toLowerCase());
  const pick = n => model.tags[n % model.tags.length];
  const idOf = async ({ name }) =>
    (await journal.tags()).find(tag => tag.name === name).id;
  const ensure = name =>
    named(name) ?? model.tags[model.tags.push({ name }) - 1];

  function replace(tag, successors) {
    model.tags = model.tags.filter(other => other !== tag);
    for (const holder of [
      ...model.entries.values(),
      ...model.drafts.values(),
    ]) {
      holder.tags = holder.tags.flatMap(t => (t === tag ? successors : t));
    }
  }

  const steps = {
    async save({ newTagNames, ...fields }) {
      const { createdAt } = (
        await journal.save(form(fields.id, { ...fields, newTagNames }))
      ).entry;
      model.entries.set(fields.id, {
        createdAt,
        ...model.entries.get(fields.id),
        ...fields,
        localDate: fields.occurredAt.slice(0, 10),
        tags: newTagNames.map(ensure),
      });
    },
    async draft({ id, note, newTagNames }) {
      const draft = { id: `draft-${id}`, note };
      const tags = newTagNames.flatMap(name => named(name) ?? []);
      const tagIds = await Promise.all(tags.map(idOf));
      await journal.saveDraft(form(draft.id, { note, tagIds }));
      model.drafts.delete(draft.id);
      model.drafts.set(draft.id, { ...draft, tags });
    },
    async remove({ id }) {
      const entry = await journal.deleteEntry(id);
      deleted = entry && { entry, modelled: model.entries.get(id) };
      model.entries.delete(id);
    },
    async undo() {
      if (deleted) {
        const { entry, modelled } = deleted;
        await journal.restoreEntry(entry);
        const tags = modelled.tags.filter(tag => model.tags.includes(tag));
        if (!model.entries.has(entry.id)) {
          model.entries.set(entry.id, { ...modelled, tags });
        }
      }
    },
    async createTag(name) {
      const creating = journal.createTag(name);
      await (named(name)
        ? expect(creating).rejects.toThrow(RuleError)
        : creating);
      ensure(name);
    },
    async renameTag(n, name) {
      const tag = pick(n);
      if (!tag) {
        return;
      }
      const renaming = journal.renameTag(await idOf(tag), name);
      if (named(name) && named(name) !== tag) {
        await expect(renaming).rejects.toThrow(RuleError);
      } else {
        await renaming;
        tag.name = name;
      }
    },
    async mergeTags(n, m) {
      const [from, into] = [pick(n), pick(m)];
      if (from !== into) {
        await journal.mergeTags(await idOf(from), await idOf(into));
        replace(from, [into]);
      }
    },
    async deleteTag(n) {
      if (pick(n)) {
        await journal.deleteTag(await idOf(pick(n)));
        replace(pick(n), []);
      }
    },
  };
  return { model, steps };
}

test('random changes leave the journal, its drafts and Search as a plain model has them', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { maxLength: 40, size: 'max' }),
      async script => {
        const { db, journal, contents, find, expectSound } =
          await openJournal();
        const { model, steps } = modelOf(journal);
        for (const [name, ...args] of script) {
          await steps[name](...args);
        }

        const { entries, tags } = await contents();
        const nameOf = id => tags.find(tag => tag.id === id).name;
        const actual = item => ({
          ...item,
          tags: item.tagIds.map(nameOf).sort(),
        });
        const expected = item => ({
          ...item,
          tags: namesOf([...new Set(item.tags)]).sort(),
        });
        const inOrder = [...model.entries.values()].sort(byTime).map(expected);

        expect(namesOf(tags).sort()).toEqual(namesOf(model.tags).sort());
        expect(entries.map(actual)).toMatchObject(inOrder);
        expect((await journal.drafts()).map(actual)).toMatchObject(
          [...model.drafts.values()].reverse().map(expected),
        );
        for (const text of ['work', 'home', 'gym', 'ai']) {
          const holders = inOrder.filter(entry =>
            [entry.note, ...entry.tags].join().toLowerCase().includes(text),
          );
          expect(await find(text)).toEqual(idsOf(holders).reverse());
        }
        for (const { id, name, entryCount } of await journal.tagSummaries()) {
          const holders = inOrder.filter(entry => entry.tags.includes(name));
          expect(entryCount).toBe(holders.length);
          expect(await find('', { tagIds: [id] })).toEqual(
            idsOf(holders).reverse(),
          );
        }
        await expectSound();
        await db.close();
      },
    ),
  );
});
