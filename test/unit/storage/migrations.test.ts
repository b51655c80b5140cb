import { prepare, schemaVersion } from '@/services/db/prepare';
import { MIGRATIONS } from '@/services/db/migrations';
import { createJournal } from '@/services/journal';
import { FAULTS, openTestDatabase } from '../../support/database';
import { checkIn, launch } from '../../support/launch';
import { scratchFolder } from '../../support/scratchFolder';

const running = statements => async sql => {
  for (const statement of statements) {
    await sql.run(statement);
  }
};

const LATER = [
  ...MIGRATIONS,
  running([
    'ALTER TABLE tags ADD COLUMN colour TEXT',
    "UPDATE tags SET colour = 'grey'",
    'CREATE TABLE places (name TEXT)',
  ]),
];

function failStatement(number, message) {
  let seen = 0;
  return () => {
    if (seen++ === number) {
      throw new Error(message);
    }
  };
}

const snapshot = async db => ({
  version: await schemaVersion(db),
  schema: await db.all('SELECT sql FROM sqlite_schema'),
  tags: await db.all('SELECT * FROM tags'),
});

describe.each(['io', 'full'])(
  'with each statement failing in turn (%s)',
  code => {
    test('a first launch says so, and the next one succeeds', async () => {
      const whole = await snapshot(await openTestDatabase());
      let number = 0;
      for (; ; number++) {
        const folder = scratchFolder();
        const first = await launch(folder, failStatement(number, FAULTS[code]));
        if (first.status() === 'open') {
          break;
        }
        expect(first.storage.state.getState()).toMatchObject({
          status: 'failed',
          error: { code },
        });
        expect(await snapshot((await launch(folder)).storage.db)).toEqual(
          whole,
        );
      }
      expect(number).toBeGreaterThan(MIGRATIONS.flat().length);
    });

    test('a later migration leaves the journal wholly before or wholly after', async () => {
      const db = await openTestDatabase();
      const journal = createJournal({ db });
      const entry = await journal.saveEntry(
        checkIn('a', { newTagNames: ['work'] }),
      );
      const before = await snapshot(db);

      for (let number = 0; ; number++) {
        db.intercept(failStatement(number, FAULTS[code]));
        const error = await prepare(db, LATER, before.version).catch(e => e);
        db.intercept(null);
        if ((await schemaVersion(db)) > before.version) {
          break;
        }
        expect(error.code).toBe(code);
        expect(await snapshot(db)).toEqual(before);
      }
      expect(await snapshot(db)).toMatchObject({
        version: LATER.length,
        tags: [{ colour: 'grey' }],
      });
      expect(await journal.entry('a')).toMatchObject(entry);
    });
  },
);
