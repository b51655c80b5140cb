import type { PrimaryId, Share } from './emotion';
import type { LocalDate, Stamp } from './time';

export interface Entry {
  id: string;
  /** Always a leaf. */
  emotionId: string;
  occurredAt: Stamp;
  localDate: LocalDate;
  /** The user's own word for the feeling. Without one, the key is absent. */
  word?: string;
  note: string;
  tagIds: string[];
  /** UTC, as `toISOString` writes it. */
  createdAt: string;
  updatedAt: string;
}

/** An entry as lists show it. `tagNames` runs parallel to `tagIds`. */
export interface ListedEntry extends Entry {
  tagNames: string[];
}

/** What the form holds. A name in `newTagNames` becomes a tag only on Save. */
export interface EntryInput extends Omit<
  Entry,
  'localDate' | 'createdAt' | 'updatedAt'
> {
  newTagNames: string[];
  /** More feelings of the same moment. Save makes an entry of each. */
  alsoFeeling?: Pick<Entry, 'id' | 'emotionId' | 'word'>[];
  /** For a draft: whether the finder filled in `word`, so that it goes if the feeling changes. */
  isWordFromFinder?: boolean;
  /** For a draft: the text left in the tag field. */
  typedTag?: string;
}

/** An edited, unsaved form. It may break the limits that Save enforces. */
export interface Draft extends EntryInput {
  /** Whether it changes an entry that is already in the journal. */
  isEdit: boolean;
  updatedAt: string;
}

/** A word of the user's own, with the leaf that they last gave it. */
export interface TaughtWord {
  word: string;
  emotionId: string;
}

/** A mood of another app, with the leaf that the user matched it to. */
export type MoodMatch = [mood: string, leafId: string];

/** The last import, and what undoing it would remove. */
export interface LastImport {
  importedAt: string;
  entryCount: number;
  tagCount: number;
}

export interface Tag {
  id: string;
  name: string;
  createdAt: string;
}

export interface TagSummary extends Tag {
  entryCount: number;
  lastUsedOn: LocalDate | null;
  mix: Share[];
}

export interface DayCell {
  date: LocalDate;
  /** The stripes, left to right. Each is as wide as its share of the day. */
  segments: Share[];
  dominantPrimaryId: PrimaryId;
  /** The leaf of each entry, in time order. */
  emotionIds: string[];
}

export interface JournalOverview {
  entryCount: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

export interface JournalData {
  entries: Entry[];
  tags: Tag[];
}
