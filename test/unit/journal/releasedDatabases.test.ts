import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSettings } from '@/services/settings';
import { fold } from '@/utils/text/fold';
import { tagKey } from '@/utils/tags/tagName';
import { openTestDatabase } from '../../support/database';
import { openJournal } from './support';

const FIXTURES = path.join(__dirname, '../../fixtures');

const releases = fs
  .readdirSync(FIXTURES)
  .flatMap(name => /^(database-.+)\.sqlite$/.exec(name)?.[1] ?? []);

async function schemaOf(db) {
  const rows = await db.all('SELECT sql FROM sqlite_schema ORDER BY name');
  return rows.map(({ sql }) => sql?.replace(/\s+/g, ' '));
}

describe.each(releases)('%s', release => {
  const held = require(path.join(FIXTURES, `${release}.json`));
  let folder, db, journal, contents, find, expectSound;

  beforeEach(async () => {
    setTimeZone('Pacific/Chatham');
    folder = fs.mkdtempSync(path.join(tmpdir(), 'huefelt-'));
    const copy = path.join(folder, 'journal.sqlite');
    fs.copyFileSync(path.join(FIXTURES, `${release}.sqlite`), copy);
    ({ db, journal, contents, find, expectSound } = await openJournal(copy));
  });

  afterEach(async () => {
    await db.close();
    fs.rmSync(folder, { recursive: true });
  });

  test('opens whole', async () => {
    expect({
      ...(await contents()),
      drafts: await journal.drafts(),
      settings: await createSettings({ db }).read(),
      taughtWords: await journal.taughtWords(),
      moodMatches: await journal.moodMatches(),
      lastImport: await journal.lastImport(),
    }).toMatchObject(held);
    await expectSound();
  });

  test('is migrated to the schema of a new journal', async () => {
    expect(await schemaOf(db)).toEqual(
      await schemaOf(await openTestDatabase()),
    );
  });

  test('has its notes and tag names folded as they would be today', async () => {
    for (const { id, note, word } of held.entries) {
      const [{ folded_text: stored }] = await db.all(
        'SELECT folded_text FROM entries JOIN notes ON notes.id = note_id WHERE entries.id = ?',
        [id],
      );
      expect(stored).toBe(word ? `${fold(note)}\n${fold(word)}` : fold(note));
    }
    for (const row of await db.all('SELECT * FROM named_tags')) {
      expect(row.name_key).toBe(tagKey(row.name));
    }
    for (const text of ['LODZ strasse', 'еще', '仕事が', 'يوم', '😭']) {
      expect(await find(text)).toHaveLength(1);
    }
  });

  test('can have its drafts saved and its entries deleted', async () => {
    for (const draft of await journal.drafts()) {
      await journal.save(draft);
    }
    for (const { id } of held.entries) {
      await journal.deleteEntry(id);
    }
    const added = held.drafts
      .filter(({ isEdit }) => !isEdit)
      .flatMap(draft => [draft, ...(draft.alsoFeeling ?? [])]);
    expect((await journal.overview()).entryCount).toBe(added.length);
    await expectSound();
  });
});
