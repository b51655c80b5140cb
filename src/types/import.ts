import type { MoodMatch } from './journal';
import type { DateRange, LocalDate } from './time';

/** Hears how much of a job is done, from 0 to 1. It cancels the job by throwing. */
export type Progress = (fraction: number) => void;

/** Which of a file's entries may replace the journal's own. */
export interface MergeChoices {
  /** Those with a later `updatedAt`. */
  takeLater: boolean;
  /** Those that differ with the same `updatedAt`, and so were edited in the file. */
  takeEdited: boolean;
}

export interface MergeOptions extends Partial<MergeChoices> {
  /** Makes it the import that "Undo this import" takes back. */
  isUndoable?: boolean;
  /** The user's matches, to be kept for the next import. */
  moodMatches?: MoodMatch[];
}

/** What a merge did. In a preview, what it would do with every choice taken. */
export interface MergeSummary {
  added: number;
  /** Entries replaced by a later version. */
  updated: number;
  /** Entries replaced by what was edited in the file. */
  edited: number;
  /** Entries that differ, and of which the journal has the later version. */
  outdated: number;
  /** Entries of the journal that only gain tags. */
  relinked: number;
  tagsAdded: number;
  /** The names of the tags that those entries gain. */
  returningTags: string[];
  /** Entries to be written that are dated more than two days ahead. */
  ahead: number;
  /** The last day on which an entry is added. */
  lastDate: LocalDate | null;
}

/** Which comes first in a date such as 03/04/2026. */
export type DateOrder = 'dayFirst' | 'monthFirst';

export type ColumnRole = 'date' | 'time' | 'mood' | 'tags' | 'note';

/** Which column of a spreadsheet holds what, by index, and how its dates read. */
export interface TableChoices extends Partial<Record<ColumnRole, number>> {
  order?: DateOrder;
}

/** A date of a file that fits both orders, and what it would be in each. */
export interface OrderQuestion extends Record<DateOrder, LocalDate | null> {
  written: string;
}

/** One distinct mood of another app's file. */
export interface Mood {
  key: string;
  name: string;
  count: number;
  /** The leaf that it comes matched with. */
  leafId: string | null;
  /** The leaves that it most likely means. A neutral mood has several. */
  likely: string[];
}

/** The leaves that the user chose, by the key of the mood. */
export type ChosenLeaves = Record<string, string>;

export interface UnreadableRow {
  /** "Line 7", or "Entry 7" in JSON. */
  place: string;
  cause: string;
}

/** What another app's file would add to the journal. */
export interface ImportPreview {
  appName: string;
  entryCount: number;
  /** Entries that the journal has already. */
  knownCount: number;
  span: DateRange | null;
  /** The unmatched first, and then the commonest. */
  moods: Mood[];
  /** False where the moods are only numbers. */
  keepsWords: boolean;
  /** A year to draw, with the keys of each day's moods in time order. */
  picture: { year: number; days: Map<LocalDate, string[]> } | null;
  newTagCount: number;
  shortened: { full: string; short: string }[];
  /** Notes that go on in a further entry. */
  longNoteCount: number;
  unreadable: UnreadableRow[];
  leftBehind: string[];
}
