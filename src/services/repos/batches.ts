/** Few enough rows that preparing or reading them does not hold up the screen. */
const BATCH_SIZE = 500;

export function batchesOf<Item>(
  items: readonly Item[],
  size = BATCH_SIZE,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );
}
