import fc from 'fast-check';
import {
  stampAt,
  stampFromWall,
  stampWithOffset,
  today,
  wallDate,
  wallTime,
} from '@/utils/time/stamps';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Each with a moment near one of its clock changes, forward and back. */
const ZONES = {
  'America/Los_Angeles': ['2026-03-08T10:00Z', '2026-11-01T09:00Z'],
  'America/Nuuk': ['2026-03-29T01:00Z', '2026-10-25T01:00Z'],
  'America/St_Johns': ['2026-03-08T05:30Z', '2026-11-01T04:30Z'],
  'Asia/Kathmandu': ['1985-12-31T18:30Z'],
  'Australia/Lord_Howe': ['2026-10-03T15:30Z', '2026-04-04T15:00Z'],
  'Europe/London': ['2026-03-29T01:00Z', '2026-10-25T01:00Z'],
  'Pacific/Apia': ['2011-12-30T10:00Z', '2012-03-31T14:00Z'],
};

const pad = number => String(number).padStart(2, '0');

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a stamp', () => {
  test.each([
    ['Pacific/Auckland', '2026-03-13T11:30Z', '2026-03-14T00:30:00.000+13:00'],
    ['Pacific/Honolulu', '2026-03-15T09:30Z', '2026-03-14T23:30:00.000-10:00'],
    ['Asia/Kathmandu', '2026-03-13T18:15Z', '2026-03-14T00:00:00.000+05:45'],
    ['America/St_Johns', '2026-03-15T02:29Z', '2026-03-14T23:59:00.000-02:30'],
    ['UTC', '2026-03-14T12:00:01.234Z', '2026-03-14T12:00:01.234+00:00'],
  ])('lands on its own local day in %s', (zone, instant, stamp) => {
    setTimeZone(zone);
    jest.useFakeTimers({ now: Date.parse(instant) });
    expect(stampAt(Date.parse(instant))).toBe(stamp);
    expect(today()).toBe('2026-03-14');
  });

  test.each(Object.keys(ZONES))('reads the same in %s', zone => {
    setTimeZone(zone);
    const stamp = '2026-03-01T20:00:00.000-08:00';
    expect([wallDate(stamp), wallTime(stamp)]).toEqual(['2026-03-01', '20:00']);
  });

  test("follows a new zone though Date's own is stale", () => {
    setTimeZone('America/Los_Angeles');
    const instant = Date.parse('2026-03-02T04:00Z');
    expect(stampAt(instant)).toBe('2026-03-01T20:00:00.000-08:00');

    setTimeZone('Asia/Tokyo');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480);
    jest.spyOn(Date.prototype, 'getHours').mockReturnValue(20);
    expect(stampAt(instant)).toBe('2026-03-02T13:00:00.000+09:00');
    expect(stampFromWall('2026-03-02', '13:00')).toBe(stampAt(instant));
  });

  test('keeps its instant at any offset', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) }),
        fc.integer({ min: -12 * 60, max: 14 * 60 }),
        (instant, offset) =>
          Date.parse(stampWithOffset(instant, offset)) === instant,
      ),
    );
  });
});

describe('a time on the clock', () => {
  test.each([
    ['America/Nuuk', '2026-03-28', '23:30'],
    ['America/Los_Angeles', '2026-03-08', '02:00'],
    ['Australia/Lord_Howe', '2026-10-04', '02:29'],
    ['Pacific/Apia', '2011-12-30', '12:00'],
  ])('that %s skipped, %s %s, is no moment', (zone, date, time) => {
    setTimeZone(zone);
    expect(stampFromWall(date, time)).toBeNull();
  });

  test('that came twice is the first, unless the second is nearer', () => {
    setTimeZone('America/Los_Angeles');
    const at = near => stampFromWall('2026-11-01', '01:30', near);
    expect(at()).toBe('2026-11-01T01:30:00.000-07:00');
    expect(at('2026-11-01T01:40:00.000-07:00')).toBe(at());
    expect(at('2026-11-01T01:40:00.000-08:00')).toBe(
      '2026-11-01T01:30:00.000-08:00',
    );
  });
});

describe.each(Object.entries(ZONES))('in %s', (zone, changes) => {
  const instants = fc.oneof(
    fc.integer({ min: Date.UTC(1975, 0), max: Date.UTC(2037, 0) }),
    fc
      .tuple(fc.constantFrom(...changes), fc.nat(6 * HOUR))
      .map(([change, shift]) => Date.parse(change) - 3 * HOUR + shift),
  );

  test('a stamp holds the instant and what the clocks showed', () => {
    setTimeZone(zone);
    fc.assert(
      fc.property(instants, instant => {
        const stamp = stampAt(instant);
        const clock = new Date(instant);
        expect(Date.parse(stamp)).toBe(instant);
        expect(wallDate(stamp)).toBe(
          `${clock.getFullYear()}-${pad(clock.getMonth() + 1)}-${pad(clock.getDate())}`,
        );
        expect(wallTime(stamp)).toBe(
          `${pad(clock.getHours())}:${pad(clock.getMinutes())}`,
        );
      }),
    );
  });

  test('what the clocks showed leads back to the same minute', () => {
    setTimeZone(zone);
    fc.assert(
      fc.property(instants, instant => {
        const stamp = stampAt(instant - (instant % MINUTE));
        expect(stampFromWall(wallDate(stamp), wallTime(stamp), stamp)).toBe(
          stamp,
        );
      }),
    );
  });
});

test.each(['h11', 'h12', 'h24'])(
  'every hour is read rightly where the system insists on the cycle %s',
  hourCycle => {
    const { DateTimeFormat } = Intl;
    const imposed = { hourCycle, timeZone: 'Asia/Kathmandu' };
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) =>
          new DateTimeFormat(locale, { ...options, ...imposed }),
      );
    for (let hour = 0; hour < 24; hour++) {
      const stamp = `2026-03-14T${pad(hour)}:05:00.000+05:45`;
      expect(stampAt(Date.parse(stamp))).toBe(stamp);
    }
  },
);
