import { createPatterns } from '@/services/patterns';
import { sampleJournal } from '../../../dev/sample';
import { checkIn, launch } from '../../support/launch';

const SIZE = 2500;
const ALL_TIME = { from: '2020-01-01', to: '2025-12-31' };

let app;
let patterns;
let statements;

beforeAll(async () => {
  app = await launch();
  const { entries, tags } = sampleJournal({ entries: SIZE });
  await app.journal.merge({
    tags,
    entries: entries.map(entry => ({ ...entry, note: '' })),
  });
  patterns = createPatterns({ db: app.storage.db, journal: app.journal });
});

/** Records the statements from now on, and calls `onSlice` with the number of each slice of entries. */
function watch(onSlice = () => {}) {
  let slices = 0;
  statements = [];
  app.host.intercept(statement => {
    statements.push(statement);
    if (statement.includes('AS slice')) {
      onSlice(++slices);
    }
  });
}

test('it reads no note', async () => {
  watch();
  expect((await patterns.read(ALL_TIME)).all.count).toBe(SIZE);
  expect(statements.join()).toContain('FROM entries');
  expect(statements.join()).not.toContain('note');
});

test('it stops at the next slice when it is no longer wanted', async () => {
  const controller = new AbortController();
  const onSlice = jest.fn(() => controller.abort());
  watch(onSlice);
  await expect(patterns.read(ALL_TIME, controller.signal)).rejects.toThrow(
    'cancelled',
  );
  expect(onSlice).toHaveBeenCalledTimes(2);
});

test('a save goes ahead of the next slice, and is counted in the answer', async () => {
  const events = [];
  const earliest = checkIn('new', {
    occurredAt: '2020-01-01T09:00:00.000+00:00',
  });
  app.journal.subscribe(change => events.push(change));
  watch(slice => {
    events.push(slice);
    if (slice === 1) {
      void app.journal.save(earliest);
    }
  });
  expect((await patterns.read(ALL_TIME)).all.count).toBe(SIZE + 1);
  expect(events.indexOf('entry-added')).toBeLessThan(events.indexOf(3));
});
