import type { Direction } from '@/services/repos/search/types';
import type { Share } from '@/types/emotion';
import type { ListedEntry } from '@/types/journal';
import type { SearchQuery } from '@/types/search';
import type { LocalDate, LocalMonth } from '@/types/time';

/** Where a page begins, and which way it reads. It outlives any entry. */
export interface Cursor {
  direction: Direction;
  position: number;
}

/** A date means the end of that day, and null the newest entry. */
export type PageStart = Cursor | LocalDate | null;

export interface PageOptions {
  start?: PageStart;
  limit?: number;
  signal?: AbortSignal;
}

export interface SearchPage {
  /** Newest first, whichever way the page was read. */
  entries: ListedEntry[];
  /** Null once that end is known to be reached. The page it opens may be empty. */
  older: Cursor | null;
  newer: Cursor | null;
}

export interface SearchSummary {
  count: number;
  mix: Share[];
}

/**
 * Each call reads in short batches, so other reads and writes get their turn,
 * and rejects at the next batch once `signal` is aborted.
 */
export interface Search {
  /** If nothing matches on or before a start date, gives the first match after it. */
  page(query: SearchQuery, options?: PageOptions): Promise<SearchPage>;
  summary(query: SearchQuery, signal?: AbortSignal): Promise<SearchSummary>;
  /** The months that have a match, oldest first. */
  months(query: SearchQuery, signal?: AbortSignal): Promise<LocalMonth[]>;
}
