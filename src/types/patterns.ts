import type { Share } from './emotion';
import type { DateRange, LocalDate, LocalMonth, PartOfDay } from './time';

/** All that Patterns reads of an entry. */
export interface EntryFacts {
  date: LocalDate;
  /** On the clock where it was logged, as `HH:mm:ss`. */
  time: string;
  emotionId: string;
  tagIds: string[];
}

/** A number of entries, and how many of them are pleasant. The rest are hard. */
export interface Balance {
  count: number;
  pleasant: number;
}

/** Some entries, counted by family. */
export interface Breakdown extends Balance {
  /** In the wheel's order. A family with no entries is absent. */
  mix: Share[];
}

/** Something that an entry has or lacks. A weekday is 0 for Sunday. */
export type Factor =
  | { kind: 'tag'; id: string; name: string }
  | { kind: 'weekday'; weekday: number }
  | { kind: 'partOfDay'; part: PartOfDay };

/** A factor that goes with more pleasant, or more hard, feelings. */
export interface Finding {
  factor: Factor;
  side: 'pleasant' | 'hard';
  withFactor: Balance;
  withoutFactor: Balance;
  /** The days that have the factor. */
  dayCount: number;
  /** The leaf on that side whose share rises most with the factor. */
  leafId: string;
  /** The months that were compared. Every figure above is from these alone. */
  months: LocalMonth[];
  /** How many other months of the period have entries. */
  monthsLeftOut: number;
}

export type TimeUnit = 'day' | 'month' | 'quarter' | 'year';

/** One column of "Over time". */
export interface TimeColumn extends Breakdown {
  range: DateRange;
}

export interface TagBreakdown extends Breakdown {
  id: string;
  name: string;
}

/** What the entries of a period add up to. */
export interface Patterns {
  all: Breakdown;
  /** The days that have entries. */
  dayCount: number;
  /** The strongest first. */
  findings: Finding[];
  /** The kinds of factor that were on enough days to be tested. */
  testedKinds: Factor['kind'][];
  overTime: { unit: TimeUnit; columns: TimeColumn[] };
  /** The tags in use, the most used first. */
  byTag: TagBreakdown[];
  /** For each part of the day, the seven weekdays from Sunday. */
  byTimeOfWeek: Record<PartOfDay, Breakdown[]>;
}
