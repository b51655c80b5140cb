import type { Migration } from '../prepare';
import { toVersion1 } from './version1';
import { toVersion2 } from './version2';

/**
 * Every migration, in order. A database's version is the number that it has run.
 * A released one is frozen: it is never edited, and imports nothing but types.
 */
export const MIGRATIONS: readonly Migration[] = [toVersion1, toVersion2];
