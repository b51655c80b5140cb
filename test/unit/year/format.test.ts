import fc from 'fast-check';
import {
  countEntries,
  countOf,
  firstWeekday,
  formatOffset,
} from '@/utils/time/format';
import { anyDate, ZONES } from './support';

const { DateTimeFormat } = Intl;

/** What each engine makes of the options. Hermes's are read from its source. */
const ENGINES = {
  'a browser': options => options,
  // It hands "gregory" to NSCalendar, which knows no such name.
  'Hermes on iOS': options => ({ ...options, calendar: undefined }),
  // It writes every 24-hour clock with ICU's `k`.
  'Hermes on Android': (options, locale) =>
    new DateTimeFormat(locale, options).resolvedOptions().hourCycle === 'h23'
      ? { ...options, hourCycle: 'h24' }
      : options,
};

/** The module as a device with this locale would load it. */
function formatsFor(locale, engine = 'a browser') {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (asked = locale, options) =>
        new DateTimeFormat(asked, ENGINES[engine](options, asked)),
    );
  jest.resetModules();
  return require('@/utils/time/format');
}

afterEach(() => jest.restoreAllMocks());

describe.each(ZONES)('in %s', zone => {
  beforeEach(() => setTimeZone(zone));

  test('a date shows as the same day', () => {
    const { formatDate } = formatsFor('ja-JP');
    fc.assert(
      fc.property(anyDate, date => {
        expect(formatDate(date, 'long').match(/\d+/g).map(Number)).toEqual(
          date.split('-').map(Number),
        );
      }),
      { examples: [['2011-12-30'], ['1994-12-31']] },
    );
    expect(formatDate('2027-01', 'month')).toBe('2027年1月');
  });

  test('a time shows as the clock did where it was logged', () => {
    const { formatTime } = formatsFor('en-US');
    expect(formatTime('2026-03-01T20:00:00.000-08:00')).toMatch(/^8:00\sPM$/);
    expect(formatTime('2026-06-02T00:30:00.000+12:00')).toMatch(/^12:30\sAM$/);
    expect(formatTime('2026-03-28T23:30:59.999-10:00')).toMatch(/^11:30\sPM$/);
  });
});

test.each([
  ['en-US', 'January 7, 2027', /^5:40\sPM$/, 0],
  ['en-GB', '7 January 2027', /^17:40$/, 1],
  ['de-DE', '7. Januar 2027', /^17:40$/, 1],
  // Its usual calendar is the Buddhist one, whose years are not the grid's.
  ['th-TH', '2027', /^17:40/, 0],
  ['ar-EG', '٧ يناير ٢٠٢٧', /٥:٤٠/, 6],
])('dates, times and weeks follow %s', (locale, date, time, weekday) => {
  const formats = formatsFor(locale);
  expect(formats.formatDate('2027-01-07', 'long')).toContain(date);
  expect(formats.formatTime('2027-01-07T17:40:00.000+09:00')).toMatch(time);
  expect(formats.firstWeekday()).toBe(weekday);
});

describe.each(Object.keys(ENGINES))('in %s', engine => {
  test.each([
    ['th-TH', /^7 มกราคม.* 2027$/],
    ['fa-IR', /۷ ژانویه.* ۲۰۲۷/],
    ['fa-IR-u-nu-latn', /7 ژانویه.* 2027/],
    ['ja-JP-u-ca-japanese', /^2027年1月7日$/],
  ])('a date in %s is Gregorian', (locale, date) => {
    const { formatDate } = formatsFor(locale, engine);
    expect(formatDate('2027-01-07', 'long')).toMatch(date);
  });

  test.each([
    ['en-US', true, /^17:40$/, /^00:24$/],
    ['en-US', false, /^5:40\sPM$/, /^12:24\sAM$/],
    ['en-GB', false, /^5:40\spm$/, /^12:24\sam$/],
    ['en-GB', null, /^17:40$/, /^00?:24$/],
    ['ar-EG', true, /١٧:٤٠/, /٠٠:٢٤/],
  ])(
    'a time in %s follows a 24-hour switch of %s',
    (locale, is24, ...times) => {
      const { followClockSetting, formatClock } = formatsFor(locale, engine);
      followClockSetting({ uses24HourClock: () => is24 });
      expect(formatClock('17:40')).toMatch(times[0]);
      expect(formatClock('00:24')).toMatch(times[1]);
    },
  );
});

test.each([
  ['fr-FR', 1],
  ['fr-CA', 0],
  ['pt-BR', 0],
  ['zh-Hant-TW', 0],
  ['es-419', 1],
  ['ja-u-ca-japanese', 0],
  ['fa-IR-u-nu-latn', 6],
  ['und', 1],
])('weeks in %s begin on day %i', (locale, weekday) => {
  expect(firstWeekday(locale)).toBe(weekday);
});

test('an offset is written short', () => {
  expect([-480, -210, 0, 345, 780].map(formatOffset)).toEqual([
    'UTC−8',
    'UTC−3:30',
    'UTC',
    'UTC+5:45',
    'UTC+13',
  ]);
});

test('counts take the right noun', () => {
  expect([0, 1, 2].map(countEntries)).toEqual([
    '0 entries',
    '1 entry',
    '2 entries',
  ]);
  expect(countOf(12408, 'day')).toMatch(/^12\D408 days$/);
});
