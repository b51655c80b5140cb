import type { PrimaryId } from '@/types/emotion';
import type { DayCell } from '@/types/journal';
import type { Breakdown, Patterns } from '@/types/patterns';
import type { DateRange } from '@/types/time';
import type { Patch } from '@/utils/grid/cellShapes';

/** What is read from the journal for a summary's first page. */
export interface SummaryFigures {
  range: DateRange;
  cells: DayCell[];
  patterns: Patterns;
  /** The period before it. */
  previous: Breakdown & { range: DateRange };
}

/** What the user lets into a summary. */
export interface SummaryChoices {
  tags: boolean;
  list: boolean;
  /** Notes and own words, which go in the list. */
  notes: boolean;
}

/** A word or a letter in a drawing. `y` is its baseline. */
export interface DrawingLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle';
  /** The family whose colour it lies on. */
  on?: PrimaryId;
}

/** A picture, in points. It is stretched to the width that it is given. */
export interface Drawing {
  width: number;
  height: number;
  patches: Patch[];
  labels: DrawingLabel[];
  /** For a screen reader. Without one, the text beside the drawing says as much. */
  description?: string;
}

/** A line of a section, and what goes under it. */
export interface SummaryRow {
  /** A small drawing that leads the line. */
  badge?: Drawing;
  label?: string;
  /** At the end of the line. Two or more are set as columns. */
  figures?: string[];
  drawing?: Drawing;
  /** With it, the label is a headline. */
  detail?: string;
}

export interface SummarySection {
  heading: string;
  /** Takes the page's whole width, and not half. */
  isWide?: boolean;
  rows: SummaryRow[];
  note?: string | null;
}

/** An entry in the list. What is switched off, or absent, is empty. */
export interface SummaryEntry {
  id: string;
  when: string;
  badge: Drawing;
  feeling: string;
  tags: string;
  note: string;
}

/** All that a summary shows. The preview and the PDF are drawn from this and nothing else. */
export interface SummaryDocument {
  range: DateRange;
  title: string;
  subtitle: string;
  sections: SummarySection[];
  footnote: string;
  list: { heading: string; entries: SummaryEntry[] } | null;
}
