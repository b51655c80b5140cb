import type { LeafCounts } from '@/types/emotion';
import type { DayCell } from '@/types/journal';
import { primaryOf } from '@/utils/emotions/catalogue';
import { countEntries, countOf } from '@/utils/time/format';

/**
 * A day's primaries in words: "Joy" if there is no other, "mostly Joy" for more
 * than half, "Joy and Anger" for half each, and otherwise "mixed".
 */
export function describeFeelings({ emotionIds }: DayCell): string {
  const names = emotionIds.map(id => primaryOf(id).name);
  const distinct = [...new Set(names)];
  const majority = distinct.find(
    name => 2 * names.filter(each => each === name).length > names.length,
  );
  if (majority && distinct.length > 1) {
    return `mostly ${majority}`;
  }
  return distinct.length > 2 ? 'mixed' : distinct.join(' and ');
}

/** A day in a phrase or two: "2 entries", "mostly Fear". */
export function describeDay(cell: DayCell | undefined): string[] {
  return cell
    ? [countEntries(cell.emotionIds.length), describeFeelings(cell)]
    : ['No entries'];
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
