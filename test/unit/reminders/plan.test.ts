import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { PENDING_LIMIT, planReminders } from '@/utils/reminders/plan';
import { stampAt, stampFromWall } from '@/utils/time/stamps';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

const daily = time => ({ id: time, time, weekdays: WEEK });

function plan(zone, now, reminders, entryTimes = []) {
  setTimeZone(zone);
  return planReminders({
    reminders,
    entries: entryTimes.map(occurredAt => ({
      occurredAt,
      localDate: occurredAt.slice(0, 10),
    })),
    now: stampAt(new Date(now).getTime()),
    zone: stampFromWall,
  });
}

const walls = (moments, count) =>
  moments.slice(0, count).map(moment => moment.slice(5, 16));

test.each([
  [
    'America/New_York',
    '2026-03-08T05:00Z',
    '02:30',
    '03-08T03:30',
    '03-09T02:30',
  ],
  ['America/Nuuk', '2026-03-28T12:00Z', '23:30', '03-29T00:30', '03-29T23:30'],
  // Ten minutes into the day that it was moved to.
  ['America/Nuuk', '2026-03-29T01:10Z', '23:30', '03-29T00:30', '03-29T23:30'],
])(
  'in %s at %s, a skipped %s comes an hour later',
  (zone, now, time, ...next) => {
    expect(walls(plan(zone, now, [daily(time)]), 2)).toEqual(next);
  },
);

test('a repeated time comes once, also when planned between the two', () => {
  const from = now => plan('America/New_York', now, [daily('01:30')]);
  const [first, second] = from('2026-11-01T04:00Z');
  expect(first).toBe('2026-11-01T01:30:00.000-04:00');
  expect(second).toBe('2026-11-02T01:30:00.000-05:00');
  expect(from('2026-11-01T06:10Z')[0]).toBe(second);
});

test.each([
  ['the only one, by any entry that day', ['20:00'], '10T00:05', ['11T20:00']],
  ['the only one, not by yesterday’s', ['20:00'], '09T23:55', ['10T20:00']],
  [
    'two at one time, as one',
    ['20:00', '20:00'],
    '10T00:05',
    ['11T20:00', '12T20:00'],
  ],
  [
    'one of several, two hours before',
    ['02:05', '20:00'],
    '10T00:05',
    ['10T20:00'],
  ],
  [
    'one of several, not a minute sooner',
    ['02:06', '20:00'],
    '10T00:05',
    ['10T02:06'],
  ],
  [
    'one of several, across midnight',
    ['00:30', '20:00'],
    '09T23:00',
    ['10T20:00'],
  ],
])('skips %s', (_what, times, entry, next) => {
  const moments = plan('UTC', '2026-06-10T00:10Z', times.map(daily), [
    `2026-06-${entry}:00.000+00:00`,
  ]);
  expect(walls(moments, next.length)).toEqual(next.map(wall => `06-${wall}`));
});

test('five a day are whole for five days, and then one a day to the end of four weeks', () => {
  const times = ['08:00', '11:00', '14:00', '17:00', '20:00'];
  const moments = plan('UTC', '2026-06-01T00:00Z', times.map(daily));
  expect(walls(moments.slice(23), 4)).toEqual([
    '06-05T17:00',
    '06-05T20:00',
    '06-06T20:00',
    '06-07T20:00',
  ]);
  expect(moments.at(-1)).toMatch(/^2026-06-29T20:00/);
});

/** Zones, each at a moment when its clocks change or its day turns. */
const TURNS = [
  ['America/New_York', '2026-03-08T07:00Z'],
  ['America/New_York', '2026-11-01T06:00Z'],
  ['Europe/Berlin', '2026-03-29T01:00Z'],
  ['Europe/Berlin', '2026-10-25T01:00Z'],
  ['America/Nuuk', '2026-03-29T01:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
  ['Asia/Kathmandu', '2026-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2028-02-28T10:00Z'],
];

const situations = fc.record({
  turn: fc.constantFrom(...TURNS),
  minutesOff: fc.integer({ min: -4000, max: 200 }),
  reminders: fc.array(
    fc.record({
      time: fc
        .tuple(
          fc.constantFrom('00', '01', '02', '03', '12', '20', '23'),
          fc.constantFrom('00', '15', '59'),
        )
        .map(parts => parts.join(':')),
      weekdays: fc.oneof(fc.constant(WEEK), fc.subarray(WEEK)),
    }),
    { maxLength: 5 },
  ),
});

test('every plan is in the future, in order, within the limit, on the wall clock, and misses no day', () => {
  fc.assert(
    fc.property(situations, ({ turn: [zone, at], minutesOff, reminders }) => {
      const now = Date.parse(at) + minutesOff * MINUTE;
      const instants = plan(zone, now, reminders).map(Date.parse);
      /** The wall clock by another library, as if it were UTC. */
      const wallOf = instant =>
        instant - new TZDate(instant, zone).getTimezoneOffset() * MINUTE;
      const isSetFor = wall =>
        reminders.some(
          ({ time, weekdays }) =>
            new Date(wall).toISOString().includes(`T${time}:00`) &&
            weekdays.includes(new Date(wall).getUTCDay()),
        );

      expect(instants.length).toBeLessThanOrEqual(PENDING_LIMIT);
      const days = instants.flatMap((instant, index) => {
        expect(instant).toBeGreaterThan(instants[index - 1] ?? now);
        const wall = wallOf(instant);
        const hourEarlier = wall - 60 * MINUTE;
        const followsSkip = wallOf(instant - 60 * MINUTE) < hourEarlier;
        const meant = [wall, ...(followsSkip ? [hourEarlier] : [])].filter(
          isSetFor,
        );
        expect(meant).not.toEqual([]);
        return meant.map(one => Math.floor(one / DAY));
      });
      expect(new Set(instants.map(wallOf)).size).toBe(instants.length);

      for (let ahead = 1; ahead <= 28; ahead += 1) {
        const day = Math.floor(wallOf(now) / DAY) + ahead;
        const weekday = new Date(day * DAY).getUTCDay();
        expect(days.includes(day)).toBe(
          reminders.some(({ weekdays }) => weekdays.includes(weekday)),
        );
      }
    }),
    { numRuns: 120 },
  );
});

test('planning again later drops none of the next days’, and repeats none that came', () => {
  fc.assert(
    fc.property(
      situations,
      fc.integer({ min: 1, max: 3000 }),
      ({ turn: [zone, at], minutesOff, reminders }, minutesLater) => {
        const now = Date.parse(at) + minutesOff * MINUTE;
        const later = now + minutesLater * MINUTE;
        const again = plan(zone, later, reminders);
        const near = plan(zone, now, reminders).filter(
          moment => Date.parse(moment) < now + 4 * DAY,
        );
        for (const moment of near) {
          expect(walls(again).includes(moment.slice(5, 16))).toBe(
            Date.parse(moment) > later,
          );
        }
      },
    ),
    { numRuns: 60 },
  );
});
