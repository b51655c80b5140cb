import type { Emotion, LeafCounts, Primary } from '@/types/emotion';
import type { DateRange, LocalDate } from '@/types/time';
import { lastDays, yearOf, yearRange } from '@/utils/time/calendar';
import { LEAVES, leavesOf, PRIMARIES } from '@/utils/emotions/catalogue';

export type Period = 'recent' | 'year' | 'all';

export interface LeafTally {
  leaf: Emotion;
  count: number;
}

const MOST_BARS = 10;

/** The days that a period covers. All time has no ends. */
export function rangeOf(
  period: Period,
  today: LocalDate,
): DateRange | undefined {
  if (period === 'all') {
    return undefined;
  }
  return period === 'year' ? yearRange(yearOf(today)) : lastDays(30, today);
}

/** The most named first, and equals in the wheel's order. */
export function topLeaves(counts: LeafCounts): LeafTally[] {
  return LEAVES.map(leaf => ({ leaf, count: counts[leaf.id] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_BARS);
}

/** The leaves with no entry, under each primary that has any. */
export function neverNamed(
  counts: LeafCounts,
): { primary: Primary; leaves: Emotion[] }[] {
  return PRIMARIES.map(primary => ({
    primary,
    leaves: leavesOf(primary.id).filter(({ id }) => !counts[id]),
  })).filter(({ leaves }) => leaves.length > 0);
}

export function countNamed(counts: LeafCounts): number {
  return LEAVES.filter(({ id }) => counts[id]).length;
}
