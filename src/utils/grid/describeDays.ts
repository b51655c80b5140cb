import type { LeafCounts } from '@/types/emotion';
import type { DayCell } from '@/types/journal';
import { emotionOf } from '@/utils/emotions/catalogue';
import { countEntries, countOf } from '@/utils/time/format';

/** A day in a phrase or two: "2 entries", "mostly Fear". */
export function describeDay(cell: DayCell | undefined): string[] {
  if (!cell) {
    return ['No entries'];
  }
  const count = cell.emotionIds.length;
  const { name } = emotionOf(cell.dominantPrimaryId);
  return [countEntries(count), count === 1 ? name : `mostly ${name}`];
}

/** "259 days · 352 entries". */
export function describeDays(cells: DayCell[]): string {
  const entries = cells.reduce((sum, cell) => sum + cell.emotionIds.length, 0);
  return entries === 0
    ? 'No entries'
    : `${countOf(cells.length, 'day')} · ${countEntries(entries)}`;
}

/** Keyed in the order in which each leaf was first named. */
export function countLeaves(cells: DayCell[]): LeafCounts {
  const counts: LeafCounts = {};
  for (const id of cells.flatMap(cell => cell.emotionIds)) {
    counts[id] = (counts[id] ?? 0) + 1;
  }
  return counts;
}
