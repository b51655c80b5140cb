import type { LeafCounts } from '@/types/emotion';
import type {
  DayCell,
  Draft,
  Entry,
  EntryInput,
  JournalData,
  JournalOverview,
  ListedEntry,
  Tag,
  TagSummary,
} from '@/types/journal';
import type { DateRange, LocalDate } from '@/types/time';

/** Emitted once after each commit. */
export type JournalChange =
  | 'draft'
  | 'entry-added'
  | 'entry-edited'
  | 'entry-deleted'
  | 'entry-restored'
  | 'tag-created'
  | 'tag-renamed'
  | 'tag-merged'
  | 'tag-deleted'
  | 'imported'
  | 'erased';

export interface MergeCounts {
  added: number;
  updated: number;
  unchanged: number;
  tagsAdded: number;
}

export interface JournalReads {
  entry(id: string): Promise<ListedEntry | null>;
  /** In time order. */
  day(date: LocalDate): Promise<ListedEntry[]>;
  /** The days that have entries, in order. */
  cells(range: DateRange): Promise<DayCell[]>;
  overview(): Promise<JournalOverview>;
  /** For all time, unless a range is given. */
  leafCounts(range?: DateRange): Promise<LeafCounts>;
  /** Up to six leaf ids, by how recently and how often they were named. */
  familiarLeaves(): Promise<string[]>;
  /** The most recently used first. */
  tags(): Promise<Tag[]>;
  tagSummaries(): Promise<TagSummary[]>;
  /** The most recently edited first. */
  drafts(): Promise<Draft[]>;
  draft(id: string): Promise<Draft | null>;
  /**
   * Hands over every entry in time order, a batch at a time, and resolves to the
   * tags. Together they are the journal as it stood at one moment.
   */
  readAll(
    onBatch: (entries: Entry[], total: number) => Promise<void>,
  ): Promise<Tag[]>;
}

/** Each is one transaction. Input that breaks a rule rejects with a `RuleError`. */
export interface JournalWrites {
  /** Adds the entry, or changes the one with this id, and drops its draft. */
  saveEntry(input: EntryInput): Promise<Entry>;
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
  /** Removes every entry, tag and draft. */
  erase(): Promise<void>;
}

/** Import and restore. Both take data that has already been checked. */
export interface JournalMerge {
  previewMerge(data: JournalData): Promise<MergeCounts>;
  merge(
    data: JournalData,
    onProgress?: (fraction: number) => void,
  ): Promise<MergeCounts>;
}

export interface Journal extends JournalReads, JournalWrites, JournalMerge {
  subscribe(listener: (change: JournalChange) => void): () => void;
}
