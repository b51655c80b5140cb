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
export interface EntryInput {
  id: string;
  emotionId: string;
  occurredAt: Stamp;
  word?: string;
  note: string;
  tagIds: string[];
  newTagNames: string[];
  /** More feelings of the same moment. Save makes an entry of each. */
  alsoFeeling?: Pick<Entry, 'id' | 'emotionId' | 'word'>[];
}

/** An edited, unsaved form. It may break the limits that Save enforces. */
export interface Draft extends EntryInput {
  /** Whether it changes an entry that is already in the journal. */
  isEdit: boolean;
  updatedAt: string;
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
