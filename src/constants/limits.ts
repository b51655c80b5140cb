/** In code points. */
export const NOTE_LIMIT = 5000;

/** In code points, after trimming. */
export const TAG_NAME_LIMIT = 30;

/** The span of days that an entry's place in time order can encode. */
export const EARLIEST_DATE = '1900-01-01';
export const LATEST_DATE = '2199-12-31';
