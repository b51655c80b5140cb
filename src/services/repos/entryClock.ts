import { FIRST_HOURS, NO_TIME_GIVEN } from '@/utils/time/partOfDay';

// SQL expressions over a row of `entries`. Each goes by the entry's own date and clock.

/** `2026-03`. */
export const MONTH = 'substr(entries.local_date, 1, 7)';

/** 0 for Sunday. */
export const WEEKDAY = "CAST(strftime('%w', entries.local_date) AS INTEGER)";

const WALL_TIME = 'substr(entries.occurred_at, 12, 8)';

const LATEST_PART_FIRST = Object.entries(FIRST_HOURS)
  .reverse()
  .map(
    ([part, hour]) =>
      `WHEN ${WALL_TIME} >= '${String(hour).padStart(2, '0')}' THEN '${part}'`,
  );

/** A `PartOfDay`, or NULL if no time was given. */
export const PART_OF_DAY = `CASE WHEN ${WALL_TIME} = '${NO_TIME_GIVEN}' THEN NULL
  ${LATEST_PART_FIRST.join(' ')} ELSE 'night' END`;
