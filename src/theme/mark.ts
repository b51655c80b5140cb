import { PRIMARIES } from '@/utils/emotions/catalogue';
import { arcOf, wedgePath } from '@/utils/wheel/ring';

/** The side of the square that the mark is drawn in. */
export const MARK_SIZE = 100;

const RING = { outer: MARK_SIZE / 2, inner: 20 };
const GAP = 4;
const CORNER = 4;

/** Huefelt's mark: the wheel's seven primaries, with Joy at the top. */
export const MARK = PRIMARIES.map(({ colorHex }, index) => ({
  path: wedgePath(RING, arcOf(index, PRIMARIES.length), GAP, CORNER),
  color: colorHex,
}));
