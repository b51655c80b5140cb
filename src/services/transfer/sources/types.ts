import type { LocalDate, Stamp } from '@/types/time';

/** When a row happened, as far as its file says. */
export interface Moment {
  date: LocalDate;
  /** The wall clock, as `HH:mm`. */
  time?: string;
  /** In minutes east of UTC. */
  offset?: number;
  /** Gives the time where the wall clock is missing, if it falls on `date`. */
  instant?: number;
}

/** What a row says, in the file's own words. */
export interface RowContent {
  moods: string[];
  tags: string[];
  note: string;
  /** The entry's id and exact time, which only Huefelt's own CSV has. */
  id?: string;
  stamp?: Stamp;
}

/** One row of any app's file. */
export type SourceRow = Moment & RowContent;

/** An app that files come from. */
export interface SourceApp {
  /** Entries' ids are derived from it, so it must never change. */
  id: string;
  /** As it reads after "From". */
  name: string;
  /** The leaves that a mood most likely means, the likeliest first. */
  likelyLeaves(mood: string): string[];
  /** How its files are ordered, where their dates cannot show it. */
  isNewestFirst?: boolean;
  /** Its formats name a mood in different ways, and one of them may lack the time. */
  formatsDisagree?: boolean;
}

/** A JSON file that a source has recognised. */
export interface JsonJournal {
  app: SourceApp;
  records: unknown[];
  /** Null for a record that is no entry. It throws for one that cannot be read. */
  read(record: unknown, leaveBehind: LeaveBehind): SourceRow | null;
}

/** Notes something that is not imported: `('weather')`, or with a number, `('photo', 2)`. */
export type LeaveBehind = (thing: string, count?: number) => void;

/** Null for a file that is not this source's. */
export type JsonSource = (json: unknown) => JsonJournal | null;

/** A row's value in the named column, or '' if there is no such column. */
export type Cell = (column: string) => string;

/** A kind of CSV file. Columns are named in lower case, by their letters and digits alone. */
export interface TableSource {
  app: SourceApp;
  /** The columns by which it is recognised. */
  needs: string[];
  /** The other columns that are read or only repeat those. The rest stay behind. */
  knows?: RegExp;
  /** Its notes are exact, so that a carriage return in one is the user's. */
  isExact?: boolean;
  /** The date as written, with or without a time. */
  date(cell: Cell): string;
  time?(cell: Cell): string;
  read(cell: Cell): RowContent;
}
