import type { Stamp } from '@/types/time';
import { offsetReader, stampWithOffset, wallDate } from '@/utils/time/stamps';
import type { Moment } from '../sources/types';
import { memoize } from './memoize';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

/** What stands for "no time given". */
const NOON = '12:00';

/**
 * Gives a function that writes a moment with its date and minute unchanged. An
 * offset that the file lacks is the device zone's on that date.
 */
export function stampMaker(): (moment: Moment) => Stamp {
  const offsetAt = offsetReader();
  const offsetOnDay = memoize((day: number) => offsetAt(day * DAY));

  /** A time that the clocks skipped or repeated has the offset from before they changed. */
  function deviceOffset(wall: number): number {
    const day = Math.floor(wall / DAY);
    const [before, after] = [offsetOnDay(day - 1), offsetOnDay(day + 2)];
    const fits = (offset: number): boolean =>
      offsetAt(wall - offset * MINUTE) === offset;
    return before !== after && !fits(before) && fits(after) ? after : before;
  }

  return ({ date, time = NOON, offset, instant = NaN }) => {
    const wall = Date.parse(`${date}T${time}:00Z`);
    if (Math.abs(instant - wall) < 2 * DAY) {
      const minute = Math.floor(instant / MINUTE) * MINUTE;
      const stamp = stampWithOffset(minute, offsetAt(minute));
      if (wallDate(stamp) === date) {
        return stamp;
      }
    }
    const minutes = offset ?? deviceOffset(wall);
    return stampWithOffset(wall - minutes * MINUTE, minutes);
  };
}
