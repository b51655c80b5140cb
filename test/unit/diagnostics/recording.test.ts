import { COUNT_RANGES, rangeOf } from '@/services/diagnostics/ranges';
import {
  CRASH_LIMIT,
  KEPT_WEEKS,
  USAGE_LIMIT,
} from '@/services/diagnostics/tallies';
import { everyEvent } from './everyEvent';
import {
  createDevice,
  DAY,
  errorAt,
  launch,
  NOON,
  settle,
  fakeClockAndFetch,
  WEEK,
} from './support';

fakeClockAndFetch();

const SAVED = { name: 'entry_saved', route: 'wheel' } as const;

test('a report is an OTLP logs request that dates each record to its week’s Monday, in UTC', async () => {
  expect(JSON.parse(await launch().report())).toEqual({
    resourceLogs: [
      {
        resource: {
          attributes: [
            { key: 'service.name', value: { stringValue: 'huefelt' } },
            { key: 'service.version', value: { stringValue: '1.0.0' } },
            { key: 'os.name', value: { stringValue: 'android' } },
            { key: 'os.version', value: { stringValue: '15' } },
          ],
        },
        scopeLogs: [
          {
            logRecords: [
              {
                timeUnixNano: '1773014400000000000',
                severityNumber: 9,
                body: { stringValue: 'app_opened' },
                attributes: [{ key: 'count', value: { stringValue: '1' } }],
              },
            ],
          },
        ],
      },
    ],
  });
});

test('counts and timings leave as ranges', async () => {
  const app = launch();
  for (const ms of [12, 99.9, 100, 4321]) {
    app.diagnostics.record(SAVED);
    app.diagnostics.time('save', ms);
  }
  expect(await app.records('entry_saved')).toEqual([
    { ...SAVED, count: '2 to 5' },
  ]);
  expect(await app.records('timing')).toMatchObject([
    { operation: 'save', duration: '0.1 to 0.3 s', count: '1' },
    { operation: 'save', duration: 'over 3 s', count: '1' },
    { operation: 'save', duration: 'under 0.1 s', count: '2 to 5' },
  ]);
  expect([5, 6, 20, 21, 100, 101].map(n => rangeOf(n, COUNT_RANGES))).toEqual([
    '2 to 5',
    '6 to 20',
    '6 to 20',
    '21 to 100',
    '21 to 100',
    'over 100',
  ]);
});

test('drops whatever is not on the list, from a caller or from the disk', async () => {
  const device = createDevice();
  const first = launch(device);
  for (const event of [
    { name: 'secret' },
    { name: 'screen_opened', screen: 'secret' },
    { ...SAVED, note: 'secret' },
    null,
  ]) {
    first.diagnostics.record(event);
  }
  first.diagnostics.time('secret', 1);
  first.diagnostics.crash('secret', new Error());
  first.diagnostics.crash('render', errorAt([1], 'secret'));
  expect(device.host.stored).not.toContain('secret');

  device.host.stored = device.host.stored.replace('TypeError', 'secret');
  expect(await launch(device).records()).toEqual([
    { name: 'app_opened', count: '2 to 5' },
  ]);
  expect(device.host.stored).not.toContain('secret');
});

test('hears the journal, the settings and storage, but no setting’s value', async () => {
  const app = launch();
  ['draft', 'entry-deleted', 'tag-merged'].forEach(app.changeJournal);
  await app.settings.update({ theme: 'dark', lastBackupAt: 'noon' });
  app.failStorage('full');
  expect(await app.records()).toMatchObject([
    { name: 'app_opened' },
    { name: 'entry_deleted' },
    { name: 'setting_changed', setting: 'theme' },
    { name: 'tag_changed', action: 'merged' },
    { name: 'crash', kind: 'storage', code: 'full' },
  ]);
  expect(await app.report()).not.toMatch(/dark|noon/);
});

test('nothing stored or shared tells on which days of a week the entries were saved', async () => {
  async function afterSavingOn(days) {
    jest.setSystemTime(Date.parse(`2026-03-${days[0]}T00:00:00Z`));
    const app = launch();
    for (const day of days) {
      jest.setSystemTime(Date.parse(`2026-03-${day}T23:59:00Z`));
      app.diagnostics.record(SAVED);
      app.diagnostics.time('save', 5);
      app.host.raise('promise', errorAt([1]));
    }
    return [await app.report(), app.host.stored];
  }
  const early = await afterSavingOn(['09', '10', '11']);
  expect(await afterSavingOn(['13', '15', '15'])).toEqual(early);
  expect(await afterSavingOn(['13', '15', '16'])).not.toEqual(early);
});

test('the daily counts that 1.0.0 stored become weekly ones, and what was sent stays sent', async () => {
  const device = createDevice();
  const tally = { context: device.host.context, fact: SAVED };
  device.host.stored = JSON.stringify({
    enabled: true,
    tallies: [
      { day: '2026-03-08', ...tally, count: 1, sent: 1 },
      { day: '2026-03-10', ...tally, count: 2, sent: 2 },
      { day: '2026-03-13', ...tally, count: 4, sent: 0 },
    ],
  });
  launch(device);
  await settle(2000);
  expect(JSON.parse(device.host.stored).tallies.slice(0, -1)).toEqual([
    { week: '2026-03-02', ...tally, count: 1, sent: 1 },
    { week: '2026-03-09', ...tally, count: 6, sent: 2 },
  ]);
});

test('erasing the journal clears the report, and counts only that', async () => {
  const app = launch();
  app.diagnostics.record(SAVED);
  app.host.raise('promise', errorAt([1]));
  app.diagnostics.record(SAVED);
  app.changeJournal('erased');
  expect(app.host.stored).not.toMatch(/entry_saved|crash/);
  expect(await app.records()).toEqual([{ name: 'journal_erased', count: '1' }]);
});

test('a fatal crash is there at the next launch, with its screen and last events', async () => {
  const device = createDevice();
  const { diagnostics, changeJournal } = launch(device);
  diagnostics.record({ name: 'screen_opened', screen: 'Year' });
  diagnostics.record(SAVED);
  diagnostics.record({ name: 'screen_opened', screen: 'Day' });
  changeJournal('entry-deleted');
  changeJournal('entry-restored');
  device.host.raise('fatal', errorAt([366, 63]));

  expect(await launch(device).records('crash')).toEqual([
    {
      name: 'crash',
      kind: 'fatal',
      'exception.type': 'TypeError',
      'exception.stacktrace':
        'index.android.bundle:1:366\nindex.android.bundle:1:63',
      screen: 'Day',
      trail:
        'screen_opened entry_saved screen_opened entry_deleted entry_restored',
      count: '1',
    },
  ]);
});

test('a repeated crash is counted, in another week or with another message too', async () => {
  const app = launch();
  app.host.raise('promise', errorAt([1], 'one'));
  jest.setSystemTime(NOON + WEEK);
  app.diagnostics.record(SAVED);
  app.host.raise('promise', errorAt([1], 'two'));
  app.host.raise('promise', errorAt([2]));
  expect(await app.records('crash')).toMatchObject([
    { count: '2 to 5' },
    { count: '1' },
  ]);
});

test('stays bounded in size, keeping the newest', async () => {
  const app = launch();
  const deep = offset => errorAt(Array(50).fill(10_000_000 + offset));
  for (let day = 0; day < 25; day += 1) {
    jest.setSystemTime(NOON + day * DAY);
    app.host.context = { ...app.host.context, systemVersion: day };
    everyEvent().forEach(app.diagnostics.record);
    app.host.raise('uncaught', deep(day));
    app.host.raise('promise', deep(day));
  }
  expect(await app.records()).toHaveLength(CRASH_LIMIT + USAGE_LIMIT);
  expect(await app.report()).toContain(':10000024');
  expect(app.host.stored.length).toBeLessThan(100_000);
});

test.each([
  ['in its last week', KEPT_WEEKS - 1, 1],
  ['once it is too old', KEPT_WEEKS, 0],
  ['after a clock that was years ahead is put right', -130, 0],
])('is bounded in age: a crash %s', async (_when, weeks, left) => {
  const device = createDevice();
  launch(device).host.raise('fatal', errorAt([1]));
  jest.setSystemTime(NOON + weeks * WEEK);
  expect(await launch(device).records('crash')).toHaveLength(left);
});

test('a save never waits for the store, which is written later or on leaving', async () => {
  const app = launch();
  app.diagnostics.record(SAVED);
  app.failStorage('io');
  expect(app.host.stored).toBeNull();
  await settle(2000);
  expect(app.host.stored).toContain('entry_saved');

  app.changeJournal('entry-deleted');
  app.setPresence('background');
  expect(app.host.stored).toContain('entry_deleted');
});

test('a failing store or a hostile error fails no caller, and a report can still be shared', async () => {
  const device = createDevice();
  device.host.failure = new Error('database or disk is full');
  const app = launch(device);
  app.host.raise('uncaught', errorAt([1]));
  app.host.raise(
    'uncaught',
    Object.defineProperty(new Error(), 'stack', {
      get() {
        throw new Error('no stack');
      },
    }),
  );
  expect(await app.records('crash')).toHaveLength(1);

  device.host.failure = null;
  app.diagnostics.flush();
  expect(await launch(device).records('crash')).toHaveLength(1);
});

test.each(['', '{"enabled":true,"tall', 'null', '[]'])(
  'starts again from a damaged store: %p',
  async stored => {
    const device = createDevice();
    device.host.stored = stored;
    expect(await launch(device).records()).toHaveLength(1);
    expect(device.host.stored).toContain('app_opened');
  },
);

test('two installs that do the same things give the same report, whatever the zone, hour and order', async () => {
  async function reportOf(zone, hour, events) {
    setTimeZone(zone);
    jest.setSystemTime(Date.parse(`2026-03-14T${hour}:17:43Z`));
    const app = launch();
    app.host.raise('render', errorAt([5], zone));
    events.forEach(app.diagnostics.record);
    return app.report();
  }
  expect(await reportOf('Pacific/Honolulu', '01', everyEvent())).toBe(
    await reportOf('Pacific/Auckland', '22', everyEvent().reverse()),
  );
});
