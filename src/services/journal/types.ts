import type { LeafCounts } from '@/types/emotion';
import type { MergeOptions, MergeSummary, Progress } from '@/types/import';
import type {
  DayCell,
  Draft,
  Entry,
  EntryInput,
  JournalData,
  JournalOverview,
  LastImport,
  ListedEntry,
  MoodMatch,
  Tag,
  TagSummary,
  TaughtWord,
} from '@/types/journal';
import type { Settings } from '@/types/settings';
import type { DateRange, LocalDate } from '@/types/time';

/** Emitted once after each commit. */
export type JournalChange =
  | 'draft'
  | 'entry-added'
  | 'entry-edited'
  | 'entry-deleted'
  | 'entry-restored'
  | 'save-undone'
  | 'tag-created'
  | 'tag-renamed'
  | 'tag-merged'
  | 'tag-deleted'
  | 'imported'
  | 'import-undone'
  | 'erased';

/** The two tags of a `tag-merged` change. */
export interface TagMerge {
  fromId: string;
  intoId: string;
}

export interface SaveResult {
  /** The entry of the form's first feeling. */
  entry: Entry;
  /**
   * Removes what the Save added, or brings back the version that it replaced. A new
   * entry with a note becomes a draft again. Null if the Save changed nothing.
   */
  undo: (() => Promise<void>) | null;
}

export interface JournalReads {
  entry(id: string): Promise<ListedEntry | null>;
  /** In time order. */
  day(date: LocalDate): Promise<ListedEntry[]>;
  /** The days that have entries, in order. */
  cells(range: DateRange): Promise<DayCell[]>;
  /** The cells of the same month and day in earlier years, the latest first. */
  onThisDay(date: LocalDate): Promise<DayCell[]>;
  overview(): Promise<JournalOverview>;
  /** For all time, unless a range is given. */
  leafCounts(range?: DateRange): Promise<LeafCounts>;
  /** The leaf of each of the last 150 entries, the newest first. */
  recentLeaves(): Promise<string[]>;
  /** The words that the user has given to entries, the latest first. A word from a file is not one. */
  taughtWords(): Promise<TaughtWord[]>;
  moodMatches(): Promise<MoodMatch[]>;
  /** Null if there is none, or nothing is left of it to remove. */
  lastImport(): Promise<LastImport | null>;
  /** A number that each change to entries or tags raises, in the same transaction. A new journal's is 0. */
  revision(): Promise<number>;
  /** How many entries were added or changed after a revision. */
  countChangedSince(revision: number): Promise<number>;
  /** The most recently used first. */
  tags(): Promise<Tag[]>;
  tagSummaries(): Promise<TagSummary[]>;
  /** The most recently edited first. */
  drafts(): Promise<Draft[]>;
  draft(id: string): Promise<Draft | null>;
  /**
   * Hands over every entry in time order, a batch at a time, and resolves to the
   * tags. Together they are the journal as it stood at one moment.
   *
   * It calls `onUnreadable` in place of each damaged entry, or without that rejects.
   */
  readAll(
    onBatch: (entries: Entry[], total: number, tags: Tag[]) => Promise<void>,
    onUnreadable?: () => void,
  ): Promise<Tag[]>;
}

/** Each is one transaction. Input that breaks a rule rejects with a `RuleError`. */
export interface JournalWrites {
  /** Adds an entry for each of the form's feelings, or changes the one with its id, and drops its draft. */
  save(input: EntryInput): Promise<SaveResult>;
  /** Resolves to what was deleted, which only the caller now holds. */
  deleteEntry(id: string): Promise<Entry | null>;
  /** Undoes a delete. */
  restoreEntry(entry: Entry): Promise<void>;
  saveDraft(input: EntryInput): Promise<void>;
  discardDraft(id: string): Promise<void>;
  createTag(name: string): Promise<Tag>;
  renameTag(id: string, name: string): Promise<void>;
  /** Moves the first tag's entries to the second, and deletes the first. */
  mergeTags(fromId: string, intoId: string): Promise<void>;
  deleteTag(id: string): Promise<void>;
  /** Removes the entries and tags that the last import added, but for those edited or used since. */
  undoImport(): Promise<void>;
  /** Removes everything but the settings, to which it makes these changes. It needs no free space. */
  erase(settingChanges?: Partial<Settings>): Promise<void>;
}

/** Import and restore. Both take data that has already been checked. */
export interface JournalMerge {
  /** In no particular order. */
  entryIds(): Promise<string[]>;
  previewMerge(data: JournalData, onProgress?: Progress): Promise<MergeSummary>;
  /** Unless the options say otherwise, it takes later versions and leaves what was edited in the file. */
  merge(
    data: JournalData,
    onProgress?: Progress,
    options?: MergeOptions,
  ): Promise<MergeSummary>;
}

export interface Journal extends JournalReads, JournalWrites, JournalMerge {
  subscribe(
    listener: (change: JournalChange, merged?: TagMerge) => void,
  ): () => void;
}
