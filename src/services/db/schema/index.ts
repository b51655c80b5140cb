import { SEARCH_INDEX } from './searchIndex';
import { TABLES } from './tables';
import { TEXTS } from './texts';
import { TOTALS } from './totals';

/**
 * A database's version is the number of these that it has run. Each string is
 * one statement. A migration that has been released never changes.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [...TABLES, ...TEXTS, ...TOTALS, ...SEARCH_INDEX],
];
