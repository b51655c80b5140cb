import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { bytesIn } from '../storage/support';
import { edit, fileEntries, form, openJournal } from './support';

let folder, db, journal;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'huefelt-'));
  ({ db, journal } = await openJournal(join(folder, 'journal.db')));
  // The same bytes are written, without a wait for the disk after each commit.
  await db.run('PRAGMA synchronous = OFF');
});

afterEach(async () => {
  await db.close();
  rmSync(folder, { recursive: true });
});

describe('no file holds even a letter of', () => {
  // No other text has these letters, so a piece of one in the index counts too.
  const SECRET = '𐌰𐌱𐌲𐌳𐌴𐌵𐌶';
  const lettersOnDisk = () => {
    const bytes = bytesIn(folder);
    return [...SECRET].filter(letter => bytes.includes(letter)).join('');
  };

  const inNote = () =>
    journal.save(form('a', { note: SECRET })).then(result => result.entry);
  const inLongNote = () =>
    journal
      .save(form('a', { note: SECRET.repeat(700) }))
      .then(result => result.entry);
  const inWord = () =>
    journal
      .save(form('a', { word: SECRET, note: 'kept' }))
      .then(result => result.entry);
  const inSave = () =>
    journal.save(form('a', { word: SECRET, newTagNames: [SECRET] }));
  const inEdit = () => journal.save(form('e1', { note: SECRET }));
  const inTag = async () => {
    const newTagNames = [SECRET, 'other'];
    await journal.saveDraft(form('b', { newTagNames }));
    return journal
      .save(form('a', { newTagNames }))
      .then(result => result.entry);
  };
  const inDraft = () =>
    journal.saveDraft(form('e1', { note: SECRET, newTagNames: [SECRET] }));
  const inAll = async () => {
    await inDraft();
    await journal.save(form('a', { note: SECRET, newTagNames: [SECRET] }));
  };

  const updatedAt = '2190-01-01T00:00:00.000Z';
  const importOver = others => saved =>
    journal.merge({
      entries: [
        { ...saved, note: 'newer', updatedAt },
        ...fileEntries(others, () => ({ updatedAt })),
      ],
      tags: [],
    });

  test.each([
    ['a deleted note', inNote, () => journal.deleteEntry('a')],
    ['a long deleted note', inLongNote, () => journal.deleteEntry('a')],
    [
      'a rewritten note',
      inNote,
      e => journal.save(edit(e, { note: '' })).then(result => result.entry),
    ],
    ['a note that a small import replaced', inNote, importOver(0)],
    ['a note that a large import replaced', inNote, importOver(100)],
    ["a deleted entry's word", inWord, () => journal.deleteEntry('a')],
    [
      'a removed word',
      inWord,
      e => journal.save(edit(e, { word: '' })).then(result => result.entry),
    ],
    ['an undone Save', inSave, ({ undo }) => undo()],
    ['an undone edit', inEdit, ({ undo }) => undo()],
    ["a tag's old name", inTag, e => journal.renameTag(e.tagIds[0], 'new')],
    ['a merged tag', inTag, e => journal.mergeTags(...e.tagIds)],
    ['a deleted tag', inTag, e => journal.deleteTag(e.tagIds[0])],
    ['a rewritten draft', inDraft, () => journal.saveDraft(form('e1'))],
    ['a discarded draft', inDraft, () => journal.discardDraft('e1')],
    [
      "a saved entry's draft",
      inDraft,
      () => journal.save(form('e1')).then(result => result.entry),
    ],
    ["a deleted entry's draft", inDraft, () => journal.deleteEntry('e1')],
    ['an erased journal', inAll, () => journal.erase()],
  ])('%s', async (_, write, remove) => {
    const entries = fileEntries(300, n => ({ note: `ordinary day ${n}` }));
    await journal.merge({ entries, tags: [] });
    const written = await write();
    // Enough later saves for the index to merge its segments.
    for (let n = 0; n < 20; n++) {
      await journal.save(form(`later${n}`, { note: `later on ${n}` }));
    }
    expect(lettersOnDisk()).toBe(SECRET);
    await remove(written);
    expect(lettersOnDisk()).toBe('');
  });
});

test('no copy is left by the page splits and merges of long use', async () => {
  const lives = fc.sample(
    fc.noBias(
      fc.record({
        minute: fc.nat(1e6),
        isKept: fc.boolean(),
      }),
    ),
    1500,
  );
  const ids = [];
  for (const [n, { minute }] of lives.entries()) {
    const textOf = kind =>
      `<${kind}${n}> `.repeat(1 + ((minute % 100) / 100) ** 3 * 80);
    const { tagIds } = (
      await journal.save(
        form(`e${n}`, {
          occurredAt: new Date(1e12 + minute * 60_000).toISOString(),
          note: textOf('note'),
          newTagNames: n % 3 ? [] : [`${minute}<tag${n}>`],
        }),
      )
    ).entry;
    ids.push(tagIds[0]);
    if (n % 30 === 0) {
      await journal.saveDraft(form(`d${n}`, { note: textOf('draft') }));
    }
  }

  for (const [n, { isKept }] of lives.entries()) {
    if (!isKept) {
      await journal.deleteEntry(`e${n}`);
      await journal.discardDraft(`d${n}`);
      await journal.deleteTag(ids[n] ?? 'none');
    }
  }

  const marks = bytesIn(folder)
    .toString('latin1')
    .matchAll(/<(?:note|tag|draft)(\d+)>/g);
  const found = new Set(Array.from(marks, ([, n]) => Number(n)));
  expect([...found].sort((a, b) => a - b)).toEqual(
    lives.flatMap(({ isKept }, n) => (isKept ? n : [])),
  );
});
