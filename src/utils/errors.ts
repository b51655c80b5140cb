/** Input that breaks a rule. Its message is written for the user. */
export class RuleError extends Error {
  override name = 'RuleError';
}

const STORAGE_MESSAGES = {
  full: 'This device is out of storage space. Free some up and try again.',
  io: "This device's storage could not be read or written. Try again.",
  corrupt:
    'The journal file is damaged. Restart Huefelt to see what you can do.',
  busy: 'The journal is busy. Try again in a moment.',
  readonly: "This device's storage is not accepting changes.",
  closed: 'The journal is not open. Restart Huefelt and try again.',
  unknown: 'The journal could not be reached. Try again.',
};

export type StorageCode = keyof typeof STORAGE_MESSAGES;

export const STORAGE_CODES = Object.keys(STORAGE_MESSAGES) as StorageCode[];

/** A failure of the database, by kind. SQLite's own words stay in `cause`. */
export class StorageError extends Error {
  override name = 'StorageError';
  readonly code: StorageCode;

  constructor(code: StorageCode, cause?: unknown) {
    super(STORAGE_MESSAGES[code], { cause });
    this.code = code;
  }
}

/** What to tell the user about a failure. */
export function explain(error: unknown): string {
  return error instanceof RuleError || error instanceof StorageError
    ? error.message
    : 'Something went wrong. Try again.';
}
