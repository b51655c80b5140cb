// Angles are in turns, clockwise from the top.

export interface Ring {
  outer: number;
  inner: number;
  /** Its centre's x and y. Without this, the ring fills a square at the origin. */
  centre?: number;
}

export interface Arc {
  middle: number;
  span: number;
}

export interface Point {
  x: number;
  y: number;
}

export const TURN = 2 * Math.PI;

/** One of a ring's equal wedges. The first is centred on the top. */
export function arcOf(index: number, count: number): Arc {
  return { middle: index / count, span: 1 / count };
}

export function pointAt(
  { outer, centre = outer }: Ring,
  angle: number,
  radius: number,
): Point {
  return {
    x: centre + radius * Math.sin(angle * TURN),
    y: centre - radius * Math.cos(angle * TURN),
  };
}

/** The SVG path of a wedge of up to half a turn, with rounded corners and an even gap to its neighbours. */
export function wedgePath(
  ring: Ring,
  { middle, span }: Arc,
  gap: number,
  corner: number,
): string {
  const { outer, inner } = ring;
  const at = (radius: number, side: number, along: number): string => {
    const inset = Math.asin((gap / 2 + along) / radius) / TURN;
    const angle = middle + side * Math.max(0, span / 2 - inset);
    const { x, y } = pointAt(ring, angle, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return [
    `M${at(outer - corner, -1, 0)}`,
    `Q${at(outer, -1, 0)} ${at(outer, -1, corner)}`,
    `A${outer} ${outer} 0 0 1 ${at(outer, 1, corner)}`,
    `Q${at(outer, 1, 0)} ${at(outer - corner, 1, 0)}`,
    `L${at(inner + corner, 1, 0)}`,
    `Q${at(inner, 1, 0)} ${at(inner, 1, corner)}`,
    `A${inner} ${inner} 0 0 0 ${at(inner, -1, corner)}`,
    `Q${at(inner, -1, 0)} ${at(inner + corner, -1, 0)}Z`,
  ].join('');
}
