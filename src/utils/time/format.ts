import { getWeekStartByLocale } from 'weekstart';
import type { DeviceLocale } from '@/types/locale';
import type { LocalDate, LocalMonth, Stamp } from '@/types/time';
import { wallTime } from './stamps';

const DATE_STYLES = {
  /** January 7, 2027 */
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Jan 7, 2027 */
  short: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Thu, January 7, 2027 */
  heading: { weekday: 'short', year: 'numeric', month: 'long', day: 'numeric' },
  /** Thu, January 7 */
  day: { weekday: 'short', month: 'long', day: 'numeric' },
  /** Thu, Jan 7 */
  dayShort: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thu, Jan 7, 2027 */
  dayAndYear: {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  },
  /** Jan 7 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES = {
  ...DATE_STYLES,
  /** The clock that is usual in the locale. */
  clock: { hour: 'numeric', minute: '2-digit' },
  /** 5:40 PM */
  clock12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  /** 17:40 */
  clock24: { hour: 'numeric', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

/** The end of a language tag, such as `-u-ca-japanese`. */
const EXTENSIONS = /-\w-.*/;

/** Hebrew, Arabic and the scripts between them. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

const formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};
let languageTag: string | undefined;
let uses24HourClock: DeviceLocale['uses24HourClock'] = () => null;

/** Has every time follow the device's 24-hour switch, which `Intl` does not see on a phone. */
export function followClockSetting(locale: DeviceLocale): void {
  uses24HourClock = locale.uses24HourClock;
}

function deviceLanguageTag(): string {
  return (languageTag ??= new Intl.DateTimeFormat().resolvedOptions().locale);
}

/**
 * The device's language and digits, with the grid's calendar. That is named in
 * the tag because the `calendar` option has no effect in Hermes on iOS.
 */
function gregorianLanguageTag(): string {
  const tag = deviceLanguageTag();
  const digits = /-nu-\w+/.exec(tag)?.[0] ?? '';
  return `${tag.replace(EXTENSIONS, '')}-u-ca-gregory${digits}`;
}

/**
 * Wraps right-to-left text in Unicode's isolate marks, so that it keeps its order
 * in an English label. The first mark keeps a label that starts with it left to right.
 */
function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2067${text}\u2069` : text;
}

/** Formats a wall-clock value. It is read and written as UTC, so the device's zone cannot move it. */
function formatWall(wall: string, style: Style): string {
  formatters[style] ??= new Intl.DateTimeFormat(gregorianLanguageTag(), {
    ...STYLES[style],
    timeZone: 'UTC',
  });
  return isolate(formatters[style].format(Date.parse(wall)));
}

export function formatDate(
  date: LocalDate | LocalMonth,
  style: keyof typeof DATE_STYLES,
): string {
  return formatWall(date, style);
}

/** Turns "24:30", which is how Hermes on Android writes the day's first hour, into "00:30". */
function withHourZero(clockText: string): string {
  const inDigits = (n: number): string => n.toLocaleString(deviceLanguageTag());
  return clockText.replace(/\p{Nd}+/u, hour =>
    hour === inDigits(24) ? inDigits(0).repeat(2) : hour,
  );
}

/** A time of day, `HH:mm`, as the device's clock shows it. */
export function formatClock(time: string): string {
  const is24Hour = uses24HourClock();
  const chosen = is24Hour ? 'clock24' : 'clock12';
  const text = formatWall(
    `2000-01-01T${time}:00Z`,
    is24Hour === null ? 'clock' : chosen,
  );
  return time.startsWith('00') ? withHourZero(text) : text;
}

/** The time on the clock where it was logged. */
export function formatTime(stamp: Stamp): string {
  return formatClock(wallTime(stamp));
}

/** An offset in minutes east of UTC: "UTC−8", "UTC+5:45". */
export function formatOffset(offset: number): string {
  const size = Math.abs(offset);
  const minutes = size % 60 ? `:${String(size % 60).padStart(2, '0')}` : '';
  const sign = offset < 0 ? '−' : '+';
  return offset === 0 ? 'UTC' : `UTC${sign}${Math.floor(size / 60)}${minutes}`;
}

/** The day on which a locale's weeks begin, 0 for Sunday. The device's, unless one is given. */
export function firstWeekday(locale: string = deviceLanguageTag()): number {
  // The library would take an extension for a region.
  return getWeekStartByLocale(locale.replace(EXTENSIONS, ''));
}

export function formatNumber(count: number): string {
  return count.toLocaleString();
}

/** "1 day", "1,204 days". */
export function countOf(
  count: number,
  one: string,
  many: string = `${one}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

export function countEntries(count: number): string {
  return countOf(count, 'entry', 'entries');
}
