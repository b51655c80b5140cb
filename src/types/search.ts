import type { LocalDate, LocalMonth, PartOfDay } from './time';

/** An entry must pass every filter. An empty list or a null is no filter. */
export interface SearchFilters {
  /** Ids at any level. An entry needs one of them. */
  emotionIds: string[];
  /** An entry needs all of them. */
  tagIds: string[];
  /** An entry must have none of them. */
  withoutTagIds: string[];
  from: LocalDate | null;
  to: LocalDate | null;
  /** An entry's own date is in one of them. */
  months: LocalMonth[];
  /** 0 is Sunday. An entry's own date is on one of them. */
  weekdays: number[];
  /** An entry's own clock is in one of them. Null stands for "no time given". */
  partsOfDay: (PartOfDay | null)[];
}

export interface SearchQuery extends SearchFilters {
  text: string;
}
