import type { PartOfDay } from '@/types/time';

/** The hour at which each part of the day begins. Night runs on past midnight. */
export const FIRST_HOURS: Record<PartOfDay, number> = {
  morning: 5,
  afternoon: 12,
  evening: 17,
  night: 22,
};

export const PARTS_OF_DAY = Object.keys(FIRST_HOURS) as PartOfDay[];

export const PART_OF_DAY_NAMES: Record<PartOfDay, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

/** The wall time of an entry that was given a day but no time. */
export const NO_TIME_GIVEN = '12:00:00';

/** The part of the day that holds a wall time (`HH:mm:ss`), or null if no time was given. */
export function partOfDayAt(time: string): PartOfDay | null {
  if (time === NO_TIME_GIVEN) {
    return null;
  }
  const hour = Number(time.slice(0, 2));
  return (
    PARTS_OF_DAY.filter(part => FIRST_HOURS[part] <= hour).pop() ?? 'night'
  );
}
