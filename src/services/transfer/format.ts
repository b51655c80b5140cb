import { formatNumber } from '@/utils/time/format';

/** The version of the JSON format. It is not the database's. */
export const SCHEMA_VERSION = 2;

/** Ten years of the longest notes come to about 170 MB. */
export const IMPORT_LIMIT_MB = 250;

/**
 * What a file may hold besides. A small file of an odd shape could otherwise
 * take gigabytes of memory. A 250 MB export stays under each of them.
 */
export const IMPORT_LIMITS = {
  /** Lists and objects inside one another. */
  depth: 32,
  /** Lists and objects in all. */
  containers: 3_000_000,
  /** Lists and objects in each kilobyte, on average. A journal has fewer than 50. */
  density: 100,
  /** JSON values, or a table's cells. */
  values: 15_000_000,
  /** The rows of another app's file, and the entries that they make. */
  rows: 500_000,
  /** The characters in one line of a table. */
  lineLength: 2_000_000,
  /** The different moods to match. */
  moods: 1000,
};

/** Why import would refuse this many bytes of text, or null. */
export function sizeProblem(bytes: number): string | null {
  const megabytes = Math.ceil(bytes / 1e6);
  return megabytes > IMPORT_LIMIT_MB
    ? `This file is too large: ${formatNumber(megabytes)} MB, and the limit is ${IMPORT_LIMIT_MB} MB.`
    : null;
}

/** What the id of an entry or a tag may be. Huefelt's own are UUIDs. */
export const ID_PATTERN = /^[\w-]{1,64}$/;
