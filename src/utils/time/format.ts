import { getWeekStartByLocale } from 'weekstart';
import type { DeviceLocale } from '@/types/locale';
import type { LocalDate, LocalMonth, Stamp } from '@/types/time';

const STYLES = {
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
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
  /** 5:40 PM */
  time: { hour: 'numeric', minute: '2-digit' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: 'numeric', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

const formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

/** Wall-clock values are read and written as UTC, so the device's zone cannot move them. */
function formatWall(wall: string, style: Style): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...STYLES[style],
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return formatters[style].format(Date.parse(wall));
}

export function formatDate(
  date: LocalDate | LocalMonth,
  style: Exclude<Style, `time${string}`>,
): string {
  return formatWall(date, style);
}

let uses24HourClock: DeviceLocale['uses24HourClock'] = () => null;

/** Has every time follow the device's 24-hour switch, which `Intl` does not see on a phone. */
export function followClockSetting(locale: DeviceLocale): void {
  uses24HourClock = locale.uses24HourClock;
}

/** The time on the clock where it was logged. */
export function formatTime(stamp: Stamp): string {
  const is24 = uses24HourClock();
  const style = is24 ? 'time24' : 'time12';
  return formatWall(
    `${stamp.slice(0, 16)}:00Z`,
    is24 === null ? 'time' : style,
  );
}

/** The day on which a locale's weeks begin, 0 for Sunday. The device's, unless one is given. */
export function firstWeekday(
  locale: string = new Intl.DateTimeFormat().resolvedOptions().locale,
): number {
  // The library would take an extension, such as `-u-ca-japanese`, for a region.
  return getWeekStartByLocale(locale.replace(/-\w-.*/, ''));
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
