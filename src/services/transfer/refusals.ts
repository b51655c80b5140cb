import { RuleError } from '@/utils/errors';
import { formatNumber } from '@/utils/time/format';
import { IMPORT_LIMITS } from './format';

export const NOT_A_JOURNAL =
  "This isn't a journal that Huefelt can read. Choose an export from Huefelt, Daylio, How We Feel, Pixels or Pixy, or a CSV file with dates and moods.";

export const NOT_UNICODE =
  "This file isn't UTF-8 text. If it is a spreadsheet, save it as CSV UTF-8 and choose that file.";

export const IS_WORKBOOK =
  'This file is a workbook. Save its sheet as CSV UTF-8 and choose that file.';

const LIMIT_NAMES: Record<keyof typeof IMPORT_LIMITS, string> = {
  depth: 'levels of nesting',
  containers: 'lists and objects',
  density: 'lists and objects in a kilobyte',
  values: 'values',
  rows: 'entries',
  lineLength: 'characters in one line',
  moods: 'different moods',
};

/** Refuses the file if `count` is past that limit. */
export function checkLimit(
  limit: keyof typeof IMPORT_LIMITS,
  count: number,
): void {
  if (count > IMPORT_LIMITS[limit]) {
    throw new RuleError(
      `This file is past the limit of ${formatNumber(IMPORT_LIMITS[limit])} ${LIMIT_NAMES[limit]}.`,
    );
  }
}

const QUOTE_LIMIT = 40;

/** A value from a file, short enough to show. */
export function clipped(value: unknown): string {
  const text = String(value);
  return text.length > QUOTE_LIMIT ? `${text.slice(0, QUOTE_LIMIT)}…` : text;
}

export function quoted(value: unknown): string {
  return `“${clipped(value)}”`;
}
