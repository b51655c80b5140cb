import { readdirSync, readFileSync } from 'node:fs';
import { createServices } from '@/services/createServices';
import { sampleJournal } from '../../../dev/sample';
import { startDemo } from '../../../dev/startDemo';
import { createStandIns } from '../../adapters';
import { scratchFolder } from '../../support/scratchFolder';

beforeEach(() =>
  jest.useFakeTimers({
    now: Date.parse('2026-10-14T12:00Z'),
    advanceTimers: true,
  }),
);
afterEach(() => jest.useRealTimers());

describe('a sample journal', () => {
  const sample = sampleJournal({ entries: 2000 });

  test('depends on its seed, and not on the device', () => {
    setTimeZone('Pacific/Auckland');
    expect(sampleJournal({ entries: 2000 })).toEqual(sample);
    expect(sampleJournal({ entries: 1, seed: 2 }).entries).not.toEqual(
      sampleJournal({ entries: 1 }).entries,
    );
  });

  test('has every feeling, notes of every length, and several scripts and zones', () => {
    const kinds = pick => new Set(sample.entries.map(pick)).size;
    expect(kinds(entry => entry.emotionId)).toBe(42);
    expect(kinds(entry => entry.occurredAt.slice(-6))).toBeGreaterThan(2);
    const wanted = [
      /^$/,
      /^.{2000}/s,
      /\p{sc=Han}/u,
      /\p{sc=Arabic}/u,
      /\p{Emoji_Presentation}/u,
    ];
    expect(
      wanted.filter(kind => sample.entries.some(({ note }) => kind.test(note))),
    ).toEqual(wanted);
  });

  test('imports, and exports again as it was', async () => {
    const adapters = createStandIns();
    const { transfer } = createServices(adapters);
    adapters.files.chosen = JSON.stringify(sample);
    await (await transfer.planImport()).apply();
    await transfer.exportAs('json');
    const { entries } = JSON.parse(adapters.files.shared[0].text);
    expect(entries).toHaveLength(2000);
    expect(entries).toEqual(sample.entries);
  });

  test.each([
    { entries: -1 },
    { entries: NaN },
    { entries: 5, perDay: 0 },
    { entries: 5, lastDate: '2026-02-30' },
    { entries: 500, lastDate: '1900-01-05' },
  ])('is refused for %j', options => {
    expect(() => sampleJournal(options)).toThrow(RangeError);
  });
});

test('the demo leaves nothing in a later journal, and will not start beside one', async () => {
  const folder = scratchFolder();
  const adapters = createStandIns(folder);
  const demo = await startDemo(adapters, () => {});
  await new Promise(resolve => demo.journal.subscribe(resolve));
  expect((await demo.journal.overview()).entryCount).toBeGreaterThan(1000);
  await demo.lock.setEnabled(true);

  const real = createServices(adapters);
  expect((await real.journal.overview()).entryCount).toBe(0);
  await jest.advanceTimersByTimeAsync(0);
  expect(real.lock.state.getState()).toMatchObject({
    status: 'unlocked',
    isEnabled: false,
  });

  const files = () =>
    Buffer.concat(
      readdirSync(folder).map(name => readFileSync(`${folder}/${name}`)),
    );
  const before = files();
  expect(await startDemo(adapters, () => {})).toBeNull();
  expect(files().equals(before)).toBe(true);
});
