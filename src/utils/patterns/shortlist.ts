import { formatNumber } from '@/utils/time/format';

/** The top of a ranked list. */
export interface Shortlist<Item> {
  items: Item[];
  /** "and 3 more, twice each", if the list was cut between equals. */
  tieNote: string | null;
}

function times(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${formatNumber(count)} times`;
}

/** The first `limit` of a list that has its largest count first. */
export function shortlist<Item extends { count: number }>(
  ranked: Item[],
  limit: number,
): Shortlist<Item> {
  const items = ranked.slice(0, limit);
  const least = items[limit - 1]?.count ?? 0;
  const tied = ranked.slice(limit).filter(({ count }) => count === least);
  const each = tied.length > 1 ? ' each' : '';
  return {
    items,
    tieNote:
      tied.length > 0
        ? `and ${formatNumber(tied.length)} more, ${times(least)}${each}`
        : null,
  };
}
