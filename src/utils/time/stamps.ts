import type { LocalDate, Stamp } from '@/types/time';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/**
 * A formatted hour as 0 to 23. A phone may ignore `hourCycle`: an iPhone's 12-hour
 * setting can outrank it, and Hermes asks Android for hours that run from 1 to 24.
 */
function hourOfDay(hour: number, clockText: string): number {
  const half = /[ap]m/.exec(clockText.toLowerCase())?.[0];
  return half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour % 24;
}

/**
 * Reads the device zone's offset, in minutes, at any instant. On Hermes `Date`
 * keeps the old zone after a flight, while a new `Intl.DateTimeFormat` sees the
 * new one, so a reader is made for each question.
 */
export function offsetReader(): (instant: number) => number {
  const clock = new Intl.DateTimeFormat('en-US', {
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return instant => {
    const text = clock.format(instant);
    const [month = NaN, day, year = NaN, hour = NaN, minute] =
      text.match(/\d+/g)?.map(Number) ?? [];
    const wall = Date.UTC(year, month - 1, day, hourOfDay(hour, text), minute);
    return wall / MINUTE - Math.floor(instant / MINUTE);
  };
}

/** Writes an instant as the clocks `offset` minutes east of UTC showed it. */
export function stampWithOffset(instant: number, offset: number): Stamp {
  const wall = new Date(instant + offset * MINUTE).toISOString().slice(0, -1);
  const size = new Date(Math.abs(offset) * MINUTE).toISOString().slice(11, 16);
  return `${wall}${offset < 0 ? '-' : '+'}${size}`;
}

/** An instant in the device's zone. */
export function stampAt(instant: number): Stamp {
  return stampWithOffset(instant, offsetReader()(instant));
}

/**
 * The moment the device's clocks showed `time` (`HH:mm`) on `date`, or null if
 * they skipped it. Of two such moments it is the one nearer to `near`, or else
 * the first.
 */
export function stampFromWall(
  date: LocalDate,
  time: string,
  near?: Stamp,
  offsetAt = offsetReader(),
): Stamp | null {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const instantAt = (offset: number): number => wall - offset * MINUTE;
  const distance = (offset: number): number =>
    Math.abs(instantAt(offset) - (near ? Date.parse(near) : wall - DAY));
  const [offset] = [offsetAt(wall - DAY), offsetAt(wall + DAY)]
    .filter(candidate => offsetAt(instantAt(candidate)) === candidate)
    .sort((a, b) => distance(a) - distance(b));
  return offset === undefined
    ? null
    : stampWithOffset(instantAt(offset), offset);
}

/** A stamp's offset, in minutes east of UTC. */
export function offsetOf(stamp: Stamp): number {
  return (Date.parse(stamp.replace(OFFSET, 'Z')) - Date.parse(stamp)) / MINUTE;
}

/** Another day and time (`HH:mm`) at a stamp's offset. */
export function withWallClock(
  stamp: Stamp,
  date: LocalDate,
  time: string,
): Stamp {
  return `${date}T${time}:00.000${OFFSET.exec(stamp)?.[0]}`;
}

/** The day on the clock where it was logged. */
export function wallDate(stamp: Stamp): LocalDate {
  return stamp.slice(0, 10);
}

/** The time on the clock where it was logged, as `HH:mm`. */
export function wallTime(stamp: Stamp): string {
  return stamp.slice(11, 16);
}

export function today(): LocalDate {
  return wallDate(stampAt(Date.now()));
}
