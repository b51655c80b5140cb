import fc from 'fast-check';
import {
  describeWhen,
  foreignOffset,
  latestDate,
  shortcutsAt,
  stampOf,
  whenOf,
} from '@/utils/entry/entryTime';
import { stampAt } from '@/utils/time/stamps';
import { openForms, travelTo } from './support';

const LOS_ANGELES = 'America/Los_Angeles';
const FUTURE = "Time can't be in the future";

let forms;
beforeEach(async () => {
  forms = await openForms();
});
afterEach(() => jest.restoreAllMocks());

test('logged in Los Angeles and edited in Tokyo, an entry is still March 1, 20:00', async () => {
  travelTo(LOS_ANGELES, '2026-03-01T20:00:12.345-08:00');
  const { id } = await (await forms.start()).save();

  travelTo('Asia/Tokyo', '2026-03-05T09:00+09:00');
  const edit = await forms.reopen(id);
  expect(edit.values.when).toEqual({ date: '2026-03-01', time: '20:00' });
  expect(await edit.save({ note: 'from Tokyo' })).toMatchObject({
    occurredAt: '2026-03-01T20:00:12.345-08:00',
    localDate: '2026-03-01',
  });
  expect(foreignOffset(edit.times)).toBe(-480);
  expect(
    await edit.save({ when: { date: '2026-03-01', time: '19:30' } }),
  ).toMatchObject({
    occurredAt: '2026-03-01T19:30:00.000-08:00',
    localDate: '2026-03-01',
  });
});

test('logged in Auckland and corrected by ten minutes in Vancouver, it moves by ten minutes', async () => {
  travelTo('Pacific/Auckland', '2026-03-02T19:00+13:00');
  const { id } = await (await forms.start()).save();

  travelTo('America/Vancouver', '2026-03-02T13:00-08:00');
  const edit = await forms.reopen(id);
  expect(latestDate(edit.times, '2026-03-02')).toBe('2026-03-03');
  const when = { date: '2026-03-02', time: '19:10' };
  expect((await edit.save({ when })).occurredAt).toBe(
    '2026-03-02T19:10:00.000+13:00',
  );
});

test('between any two zones, a correction moves an entry by just that much', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
    'UTC',
    'America/St_Johns',
    LOS_ANGELES,
  );
  // In June, when no zone's clocks change.
  const minute = fc.nat(28 * 1440).map(n => Date.UTC(2026, 5, 1, 0, n));
  fc.assert(
    fc.property(zone, zone, minute, minute, (from, to, logged, meant) => {
      setTimeZone(from);
      const [saved, corrected] = [stampAt(logged), stampAt(meant)];
      setTimeZone(to);
      expect(stampOf(whenOf(corrected), { opened: saved, saved })).toBe(
        corrected,
      );
    }),
  );
});

test("an entry of the device's own zone follows its summer time to another date", async () => {
  travelTo(LOS_ANGELES, '2026-03-01T20:00-08:00');
  const { id } = await (await forms.start()).save();

  travelTo(LOS_ANGELES, '2026-04-01T09:00-07:00');
  const edit = await forms.reopen(id);
  expect(foreignOffset(edit.times)).toBeNull();
  const when = { date: '2026-03-20', time: '20:00' };
  expect((await edit.save({ when })).occurredAt).toBe(
    '2026-03-20T20:00:00.000-07:00',
  );
});

test('"This morning" is 08:00, from 10:00 on, and "Last night" is 22:00 yesterday', () => {
  const lastNight = {
    label: 'Last night',
    when: { date: '2025-12-31', time: '22:00' },
  };
  expect(shortcutsAt('2026-01-01T09:59:59.000+13:00')).toEqual([lastNight]);
  expect(shortcutsAt('2026-01-01T10:00:00.000+13:00')).toEqual([
    { label: 'This morning', when: { date: '2026-01-01', time: '08:00' } },
    lastNight,
  ]);
});

test.each([
  ['2026-03-01', '17:40', /^Today, 5:40\sPM$/],
  ['2026-02-28', '22:00', /^Yesterday, 10:00\sPM$/],
  ['2026-03-02', '09:00', /^Mon, Mar 2, 9:00\sAM$/],
  ['2025-03-01', '00:05', /^Mar 1, 2025, 12:05\sAM$/],
  ['2026-02-30', '09:00', /^No time$/],
  ['2026-03-01', null, /^No time$/],
])('on 1 March 2026, %s %s reads %s', (date, time, words) => {
  expect(describeWhen({ date, time }, '2026-03-01')).toMatch(words);
});

test.each([
  ['Pacific/Auckland', '2026-03-14T00:30+13:00'],
  ['Pacific/Honolulu', '2026-03-14T23:30-10:00'],
])('an entry made in %s at %s is on its local day', async (zone, moment) => {
  travelTo(zone, moment);
  await (await forms.start()).save();
  setTimeZone('UTC');
  expect(await forms.journal.day('2026-03-14')).toHaveLength(1);
});

test.each([
  ['Pacific/Auckland', '+13:00'],
  [LOS_ANGELES, '-08:00'],
])(
  'opened at 23:59 and saved at 00:01 in %s, it is on the first day',
  async (zone, offset) => {
    travelTo(zone, `2026-12-31T23:59${offset}`);
    const form = await forms.start();
    travelTo(zone, `2027-01-01T00:01${offset}`);
    expect(await form.save()).toMatchObject({
      occurredAt: `2026-12-31T23:59:00.000${offset}`,
      localDate: '2026-12-31',
    });
  },
);

test('an entry for a past day starts at noon, and one for today starts now', async () => {
  travelTo(LOS_ANGELES, '2026-03-14T08:15:30-07:00');
  const startOf = async date =>
    (await (await forms.start(date)).save()).occurredAt;
  expect(await startOf('2026-03-01')).toBe('2026-03-01T12:00:00.000-08:00');
  expect(await startOf('2026-03-14')).toBe('2026-03-14T08:15:30.000-07:00');
  expect(await startOf('2026-03-15')).toBe('2026-03-14T08:15:30.000-07:00');
});

test.each(['-07:00', '-08:00'])(
  'an untouched time keeps its instant in the repeated hour, at %s',
  async offset => {
    const moment = `2026-11-01T01:30:45.678${offset}`;
    travelTo(LOS_ANGELES, moment);
    const { id, occurredAt } = await (await forms.start()).save();
    expect(occurredAt).toBe(moment);

    travelTo(LOS_ANGELES, '2026-11-02T12:00-08:00');
    const edit = await forms.reopen(id);
    expect((await edit.save({ note: 'later' })).occurredAt).toBe(moment);

    const when = { date: '2026-11-01', time: '01:20' };
    expect((await edit.save({ when })).occurredAt).toBe(
      `2026-11-01T01:20:00.000${offset}`,
    );
  },
);

test("a time changed in a draft and changed back is the entry's own again", async () => {
  travelTo(LOS_ANGELES, '2026-03-01T20:00:12.345-08:00');
  const entry = await (await forms.start()).save();
  travelTo('Asia/Tokyo', '2026-03-05T09:00+09:00');
  const edit = await forms.reopen(entry.id);
  await edit.keep({ when: { date: '2026-03-01', time: '19:00' } });

  const resumed = await forms.reopen(entry.id);
  expect(resumed.values.when.time).toBe('19:00');
  expect(await resumed.save({ when: edit.values.when })).toEqual(entry);
});

test.each([
  ['2026-03-28', '23:30', /^The clocks went forward/],
  ['2026-04-01', '12:01', FUTURE],
  ['2026-04-02', '00:00', FUTURE],
  ['2027-03-27', '23:30', FUTURE],
  ['9999-12-31', '23:59', FUTURE],
  ['1899-12-31', '12:00', "Date can't be before 1900"],
  ['0002-03-14', '12:00', "Date can't be before 1900"],
  ['0202-03-14', '12:00', "Date can't be before 1900"],
  ['2026-02-30', '12:00', 'Enter a date and a time'],
  [null, '12:00', 'Enter a date and a time'],
  ['2026-03-14', null, 'Enter a date and a time'],
])(
  'in Nuuk on April 1 at noon, %s %s is refused: %s',
  async (date, time, message) => {
    travelTo('America/Nuuk', '2026-04-01T12:00:30-01:00');
    const form = await forms.start();
    expect(form.problem({ date, time })).toMatch(message);

    await form.keep({ when: { date, time }, note: 'kept all the same' });
    expect((await forms.reopen(form.id)).values.note).toBe('kept all the same');
  },
);

test('the minutes either side of a skipped hour are accepted', async () => {
  travelTo('America/Nuuk', '2026-04-01T12:00-01:00');
  const { problem } = await forms.start();
  expect(problem({ date: '2026-03-28', time: '22:59' })).toBeNull();
  expect(problem({ date: '2026-03-29', time: '00:00' })).toBeNull();
  expect(problem({ date: '1900-01-01', time: '00:00' })).toBeNull();
});

test('a day whose noon was skipped opens on that day, and asks for another time', async () => {
  travelTo('Africa/Khartoum', '2026-04-01T12:00+02:00');
  const form = await forms.start('2000-01-15');
  expect(form.values.when).toEqual({ date: '2000-01-15', time: '12:00' });
  expect(form.problem()).toMatch(/^The clocks went forward/);
});

test.each([
  ['a flight west', LOS_ANGELES, '2026-03-01T18:00-08:00'],
  ['the clock is set back', 'Asia/Tokyo', '2026-02-20T09:00+09:00'],
])(
  'after %s, an entry that lies ahead can be edited, but not moved into the future',
  async (_, zone, moment) => {
    travelTo('Asia/Tokyo', '2026-03-02T09:00+09:00');
    const { id, occurredAt } = await (await forms.start()).save();

    travelTo(zone, moment);
    const edit = await forms.reopen(id);
    expect(edit.problem()).toBeNull();
    expect(await edit.save({ note: 'edited' })).toMatchObject({
      occurredAt,
      note: 'edited',
    });
    expect(edit.problem({ date: '2026-03-02', time: '11:01' })).toBe(FUTURE);
  },
);
