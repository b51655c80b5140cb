import { EARLIEST_DATE, LATEST_DATE } from '@/constants/limits';
import type { LocalDate } from '@/types/time';
import {
  stampAt,
  stampFromWall,
  wallDate,
  wallTime,
} from '@/utils/time/stamps';
import type { PickerMode, PickerProps } from './types';

// The system's pickers deal in instants. `Date`'s local getters are never used
// on them, since Hermes keeps the old zone after a flight.

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

function noonOf(date: LocalDate): Date {
  return new Date(stampFromWall(date, '12:00') ?? `${date}T12:00:00Z`);
}

/**
 * A day is picked in the device's zone, so that the calendar marks the right
 * "today". A time is picked in UTC, where the picker cannot move a skipped one.
 */
export function toPicker({ mode, value, min, max }: PickerProps): PickerDates {
  const now = stampAt(Date.now());
  if (mode === 'time') {
    return {
      value: new Date(`2000-01-01T${value ?? wallTime(now)}:00Z`),
      timeZoneName: 'UTC',
    };
  }
  const last = max ?? LATEST_DATE;
  // The library throws on bounds that cross.
  const first = min && min <= last ? min : EARLIEST_DATE;
  const [, between = last] = [first, value ?? wallDate(now), last].sort();
  return {
    value: noonOf(between),
    minimumDate: noonOf(first),
    maximumDate: noonOf(last),
  };
}

export function fromPicker(mode: PickerMode, picked: Date): string {
  return mode === 'time'
    ? wallTime(picked.toISOString())
    : wallDate(stampAt(picked.getTime()));
}
