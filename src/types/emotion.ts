export type PrimaryId =
  'joy' | 'love' | 'peace' | 'sadness' | 'anger' | 'fear' | 'disgust';

/** A row of the bundled catalogue. Ids are stored in journals, so they never change. */
export interface Emotion {
  id: string;
  level: 1 | 2 | 3;
  name: string;
  parentId: string | null;
  colorHex: string;
  /** How it feels in the body. Leaves only. */
  description?: string;
}

export interface Primary extends Emotion {
  id: PrimaryId;
}

/** A number of entries that share a primary. */
export interface Share {
  primaryId: PrimaryId;
  count: number;
}

/** Entries by leaf id. A leaf with none is absent. */
export type LeafCounts = Record<string, number>;
