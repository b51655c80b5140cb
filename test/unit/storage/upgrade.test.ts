import fs from 'node:fs';
import { FAULTS } from '../../support/database';
import { launch } from '../../support/launch';
import { LOOKALIKES, version1Journal } from '../../support/version1Journal';
import { idsOf, openJournal } from '../journal/support';
import { launchWithPragma } from './launchWithPragma';
import { bytesIn, failStatement, folderWith, journalFileIn } from './support';

const upgraded = rows =>
  openJournal(journalFileIn(folderWith(version1Journal(rows))));

const isUntouched = (folder, bytes) =>
  fs.readFileSync(journalFileIn(folder)).equals(bytes);

describe('upgrading a 1.0.0 journal', () => {
  test('folds its notes by the rules of today', async () => {
    const { journal, find, expectSound } = await upgraded(LOOKALIKES);
    expect(await find('らーめん')).toEqual(['ramen']);
    expect(await find('امل')).toEqual(['hope']);
    expect(await find('hausarbeit')).toEqual(['chores']);
    for (const { id, note } of LOOKALIKES.entries) {
      expect(await journal.entry(id)).toMatchObject({ note });
    }
    await expectSound();
  });

  test('merges tags that look the same into the most used, with every link', async () => {
    const { journal } = await upgraded(LOOKALIKES);
    expect(idsOf(await journal.tags())).not.toContain('curly');
    for (const { id } of LOOKALIKES.entries) {
      expect((await journal.entry(id)).tagIds).toEqual(['straight']);
    }
    expect(await journal.draft('unsaved')).toMatchObject({
      note: 'half a thought',
      tagIds: ['straight'],
    });
  });

  test('mends the values that import would refuse', async () => {
    const { journal, contents, expectSound } = await upgraded({
      tags: [
        { id: 'a', name: '\u200b', createdAt: '1899-12-31T23:00:00.000Z' },
        { id: 'b', name: '\u200b\u200b' },
      ],
      entries: [
        { id: 'e', tagIds: ['a', 'b'], updatedAt: '2200-01-01T00:00:00.000Z' },
      ],
    });
    expect(await journal.entry('e')).toMatchObject({
      tagNames: ['Unnamed'],
      updatedAt: '2199-12-31T23:59:59.999Z',
    });
    expect((await contents()).tags[0].createdAt).toBe(
      '1900-01-01T00:00:00.000Z',
    );
    await expectSound();
  });

  test('is not stopped by a note that cannot be read', async () => {
    const bytes = version1Journal(LOOKALIKES);
    bytes.write('?', bytes.indexOf('"tea"'));
    const { journal, status } = await launch(folderWith(bytes));
    expect(status()).toBe('open');
    expect(await journal.entry('hope')).toMatchObject({ note: 'أمل' });
    expect(await journal.entry('plain')).toBeNull();
  });

  test('leaves no copy of what is deleted afterwards', async () => {
    const entries = Array.from({ length: 300 }, (_, n) => ({
      id: `e${n}`,
      note: `<note${n}> ${n % 3 ? 'ラーメン' : 'tea'} `.repeat(1 + (n % 40)),
    }));
    const folder = folderWith(version1Journal({ ...LOOKALIKES, entries }));
    const { journal, storage } = await launch(folder);
    await storage.db.run('PRAGMA synchronous = OFF');
    const isKept = n => n % 2 === 0;
    for (const { id } of entries.filter((_, n) => !isKept(n))) {
      await journal.deleteEntry(id);
    }
    await journal.deleteTag('curly');

    const text = bytesIn(folder).toString();
    const found = Array.from(text.matchAll(/<note(\d+)>/g), ([, n]) => +n);
    expect(new Set(found)).toEqual(new Set([...entries.keys()].filter(isKept)));
    expect(text).not.toContain('mum');
  });

  test('reports its progress in small steps', async () => {
    const entries = Array.from({ length: 6000 }, (_, n) => ({ id: `e${n}` }));
    const folder = folderWith(version1Journal({ entries }));
    const app = await launch(folder, failStatement(0, FAULTS.io));
    const seen = [];
    app.storage.state.subscribe(({ upgrade }) => seen.push(upgrade?.progress));
    await app.storage.retry();

    const steps = seen.filter(progress => progress !== undefined);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    expect([steps[0], steps.at(-1), seen.at(-1)]).toEqual([0, 1, undefined]);
    expect(new Set(steps).size).toBeGreaterThan(10);
  });
});

describe('an upgrade that cannot finish leaves the file as it was, and can be tried again', () => {
  const bytes = version1Journal(LOOKALIKES);

  test('whichever statement fails', async () => {
    const heard = [];
    await launch(folderWith(bytes), statement => heard.push(statement));
    const folder = folderWith(bytes);
    let app;
    for (let number = 0; number <= heard.indexOf('COMMIT'); number++) {
      const code = number % 2 ? 'io' : 'full';
      app = await launch(folder, failStatement(number, FAULTS[code]));
      expect(app.storage.state.getState()).toMatchObject({
        status: 'failed',
        error: { code },
      });
      expect(isUntouched(folder, bytes)).toBe(true);
    }
    await app.storage.retry();
    expect((await app.journal.entry('ramen')).tagNames).toEqual(["mum's"]);
  });

  test('at whichever page the disk fills', async () => {
    const folder = folderWith(bytes);
    let room = 0;
    for (; ; room++) {
      const pages = bytes.length / 4096 + room;
      const app = await launchWithPragma(folder, `max_page_count = ${pages}`);
      if (app.status() === 'open') {
        break;
      }
      expect(app.storage.state.getState()).toMatchObject({
        error: { code: 'full' },
        upgrade: { bytesNeeded: 2 * bytes.length },
      });
      expect(isUntouched(folder, bytes)).toBe(true);
    }
    expect(room).toBeGreaterThan(1);
    await (await openJournal(journalFileIn(folder))).expectSound();
  });
});
