import type { SqlValue } from '@/services/db/types';
import type { SearchFilters } from '@/types/search';
import type { PositionBounds } from '../position';

/** One keyword or filter. An entry that has any of its parts meets it. */
export interface Condition {
  /** Folded text, anywhere in the note or the user's own word. */
  text?: string;
  tagIds?: string[];
  leafIds?: string[];
  dates?: PositionBounds | null;
}

/** All that a search asks of an entry, bar its date range. */
export interface Criteria extends Pick<
  SearchFilters,
  'withoutTagIds' | 'months' | 'weekdays' | 'partsOfDay'
> {
  conditions: Condition[];
}

export type Direction = 'older' | 'newer';

/** The part of the journal that is still to be read, and which way. */
export interface Range extends PositionBounds {
  direction: Direction;
}

/** Adds a parameter to the statement being written, and gives its placeholder. */
export type Bind = (value: SqlValue) => string;
