import type { PrimaryId, Share } from '@/types/emotion';
import type { DayCell } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { primaryOf } from '@/utils/emotions/catalogue';

/** Up to this many entries each have a stripe of their own. */
const MOST_EQUAL_STRIPES = 4;

/** Each primary's count, the largest first. Of two that tie, the one with the later entry comes first. */
function rankPrimaries(primaries: PrimaryId[]): Share[] {
  const shares: Share[] = [];
  for (const primaryId of [...primaries].reverse()) {
    const share = shares.find(each => each.primaryId === primaryId);
    if (share) {
      share.count += 1;
    } else {
      shares.push({ primaryId, count: 1 });
    }
  }
  return shares.sort((a, b) => b.count - a.count);
}

/** A day's cell, from the leaf of each of its entries in time order. */
export function dayCell(date: LocalDate, emotionIds: string[]): DayCell {
  const primaries = emotionIds.map(id => primaryOf(id).id);
  const shares = rankPrimaries(primaries);
  if (!shares[0]) {
    throw new RangeError('A day without entries has no cell');
  }
  return {
    date,
    segments:
      primaries.length > MOST_EQUAL_STRIPES
        ? shares
        : primaries.map(primaryId => ({ primaryId, count: 1 })),
    dominantPrimaryId: shares[0].primaryId,
    emotionIds,
  };
}

export function cellsByDate(cells: DayCell[]): Map<LocalDate, DayCell> {
  return new Map(cells.map(cell => [cell.date, cell]));
}
