import { PRIMARIES } from '@/utils/emotions';

/** The side of the square that the mark is drawn in. */
export const MARK_SIZE = 100;

const OUTER = 50;
const INNER = 20;
const GAP = 4;

/** Each wedge is stroked this wide in its own colour, with round joins, to soften its corners. */
export const MARK_STROKE = 8;

function wedge(index: number): string {
  const step = (2 * Math.PI) / PRIMARIES.length;
  const corner = (radius: number, side: 1 | -1): string => {
    const inset = Math.asin((GAP + MARK_STROKE) / 2 / radius);
    const angle = index * step + side * (step / 2 - inset);
    return [Math.sin(angle), -Math.cos(angle)]
      .map(unit => (MARK_SIZE / 2 + unit * radius).toFixed(2))
      .join(' ');
  };
  const outer = OUTER - MARK_STROKE / 2;
  const inner = INNER + MARK_STROKE / 2;
  return `M${corner(outer, -1)}A${outer} ${outer} 0 0 1 ${corner(outer, 1)}L${corner(inner, 1)}A${inner} ${inner} 0 0 0 ${corner(inner, -1)}Z`;
}

/** Huefelt's mark: the wheel's seven primaries, with Joy at the top. */
export const MARK = PRIMARIES.map(({ colorHex }, index) => ({
  path: wedge(index),
  color: colorHex,
}));
