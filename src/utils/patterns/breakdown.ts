import type { LeafCounts, PrimaryId } from '@/types/emotion';
import type { Balance, Breakdown, Finding } from '@/types/patterns';
import { leavesOf, PRIMARIES } from '@/utils/emotions/catalogue';
import { isPleasant } from '@/utils/emotions/sides';
import { countEntries, countOf, formatNumber } from '@/utils/time/format';

/** With fewer entries than this, no share is given and no bar is drawn. */
export const FEWEST_ENTRIES = 5;

const FAMILIES = PRIMARIES.map(({ id }) => ({ id, leaves: leavesOf(id) }));

const total = (items: { count: number }[]): number =>
  items.reduce((sum, { count }) => sum + count, 0);

export function breakdownOf(counts: LeafCounts): Breakdown {
  const mix = FAMILIES.map(({ id, leaves }) => ({
    primaryId: id,
    count: leaves.reduce((sum, leaf) => sum + (counts[leaf.id] ?? 0), 0),
  })).filter(({ count }) => count > 0);
  return {
    mix,
    count: total(mix),
    pleasant: total(mix.filter(({ primaryId }) => isPleasant(primaryId))),
  };
}

export function hasEnoughEntries({ count }: Balance): boolean {
  return count >= FEWEST_ENTRIES;
}

export function countOfFamily(id: PrimaryId, { mix }: Breakdown): number {
  return mix.find(({ primaryId }) => primaryId === id)?.count ?? 0;
}

/** The family with the most entries, or all that tie for it. None, if the entries are too few to say. */
export function commonestFamilies(breakdown: Breakdown): PrimaryId[] {
  const mix = hasEnoughEntries(breakdown) ? breakdown.mix : [];
  const most = Math.max(...mix.map(({ count }) => count));
  return mix.filter(({ count }) => count === most).map(each => each.primaryId);
}

/** "47%". A share that would round to none or to all is "<1%" or ">99%". */
export function formatShare(part: number, whole: number): string {
  const percent = Math.round((100 * part) / whole);
  if (percent === 0 && part > 0) {
    return `<${formatNumber(1)}%`;
  }
  return percent === 100 && part < whole
    ? `>${formatNumber(99)}%`
    : `${formatNumber(percent)}%`;
}

/** How many of the entries are on one side of the wheel. */
export function countOn(side: Finding['side'], balance: Balance): number {
  return side === 'pleasant'
    ? balance.pleasant
    : balance.count - balance.pleasant;
}

/** "52% pleasant · 371 entries", or only "3 entries" where that is too few for a share. */
export function describeBalance(
  balance: Balance,
  side: Finding['side'] = 'pleasant',
): string {
  const entries = countEntries(balance.count);
  return hasEnoughEntries(balance)
    ? `${formatShare(countOn(side, balance), balance.count)} ${side} · ${entries}`
    : entries;
}

/** "371 entries on 264 days". */
export function describeSpread(entries: number, days: number): string {
  return entries === 0
    ? 'No entries'
    : `${countEntries(entries)} on ${countOf(days, 'day')}`;
}
