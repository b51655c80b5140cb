import type { Emotion, LeafCounts, Primary } from '@/types/emotion';
import { LEAVES, leavesOf, PRIMARIES } from '@/utils/emotions/catalogue';
import { shortlist, type Shortlist } from './shortlist';

export interface LeafTally {
  leaf: Emotion;
  count: number;
}

/** The most named first, and equals in the wheel's order. */
export function mostNamed(
  counts: LeafCounts,
  limit: number = 10,
): Shortlist<LeafTally> {
  return shortlist(
    LEAVES.map(leaf => ({ leaf, count: counts[leaf.id] ?? 0 }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
    limit,
  );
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
