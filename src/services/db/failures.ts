import { StorageError, type StorageCode } from '@/utils/errors';

// The phone's binding passes on SQLite's message but not its result code.
const WORDINGS: readonly (readonly [StorageCode, RegExp])[] = [
  ['full', /database or disk is full|QuotaExceededError|ENOSPC/],
  ['io', /disk I\/O error|unable to open database file/],
  [
    'corrupt',
    /disk image is malformed|file is not a database|malformed database schema|unsupported file format|vtable constructor failed|fts5: (corrupt|missing row)|invalid fts5 file format/,
  ],
  ['busy', /database (table )?is locked/],
  ['readonly', /attempt to write a readonly database/],
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) {
    return error;
  }
  const known = WORDINGS.find(([, wording]) => wording.test(String(error)));
  return new StorageError(known?.[0] ?? 'unknown', error);
}

/** SQLite ends a transaction by itself after some failures, and then refuses `ROLLBACK`. */
export function isAlreadyRolledBack(error: unknown): boolean {
  return String(error).includes('no transaction is active');
}
