import type { LocalDate } from './time';

export interface SearchFilters {
  /** Ids at any level. An entry needs one of them. */
  emotionIds: string[];
  /** An entry needs all of them. */
  tagIds: string[];
  from: LocalDate | null;
  to: LocalDate | null;
}

export interface SearchQuery extends SearchFilters {
  text: string;
}
