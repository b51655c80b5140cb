import { emotionOf } from '@/utils/emotions/catalogue';

export const CHIP_GAP = 6;

/** At the usual text size, a chip needs this much for each letter, and for its dot and ends. */
const LETTER_WIDTH = 7.1;
const CHIP_ENDS = 29;

/** A chip is given this much more than it needs, if its row can spare it. */
const SPARE = 10;

/** A name counts as at least this long, as a short one may have wide letters. */
const LEAST_LETTERS = 6;

interface PlacedChip {
  id: string;
  name: string;
  /** Its share of the row. */
  flex: number;
}

/**
 * Puts leaves in rows of three, or of two or one where three would not fit.
 * Chips share a row equally, unless a long name needs more than its share.
 */
export function layOutChips(
  leafIds: string[],
  room: number,
  textScale: number,
  columns: number = 3,
): PlacedChip[][] {
  const chips = leafIds.map(emotionOf).map(({ id, name }) => {
    const letters = Math.max(name.length, LEAST_LETTERS);
    return { id, name, flex: letters * LETTER_WIDTH * textScale + CHIP_ENDS };
  });
  const rows = Array.from(
    { length: Math.ceil(chips.length / columns) },
    (_, row) => chips.slice(row * columns, (row + 1) * columns),
  );
  const shared = room - CHIP_GAP * (columns - 1);
  const isTooWide = (row: PlacedChip[]): boolean =>
    row.reduce((sum, { flex }) => sum + flex, 0) > shared;

  if (columns > 1 && rows.some(isTooWide)) {
    return layOutChips(leafIds, room, textScale, columns - 1);
  }
  return rows.map(row =>
    row.every(({ flex }) => flex + SPARE <= shared / columns)
      ? row.map(chip => ({ ...chip, flex: 1 }))
      : row,
  );
}
