import { MersenneTwister19937, Random } from 'random-js';

export type { Random };

export function seeded(seed: number): Random {
  return new Random(MersenneTwister19937.seed(seed));
}

/** Favours the start of the list. The higher the skew, the rarer its end. */
export function pickSkewed<Item>(
  random: Random,
  items: readonly Item[],
  skew = 1,
): Item {
  const rank = (items.length + 1) ** (random.realZeroToOneExclusive() ** skew);
  return items[Math.floor(rank) - 1] as Item;
}
