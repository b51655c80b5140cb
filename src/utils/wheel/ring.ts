// Angles are in turns, clockwise from the top. A ring fills a square whose
// corner is the origin, and its first wedge is centred on the top.

export interface Ring {
  outer: number;
  inner: number;
}

export interface Arc {
  middle: number;
  span: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A wedge by its index, the hole in the middle, or nothing. */
export type RingPart = number | 'hub' | null;

const TURN = 2 * Math.PI;

export function arcOf(index: number, count: number): Arc {
  return { middle: index / count, span: 1 / count };
}

/**
 * Where a wedge lies when the whole ring is folded into one arc, like a fan.
 * The wedges keep their order, so none crosses another as the fan opens.
 */
export function foldedArc(index: number, count: number, into: Arc): Arc {
  const first = Math.round(into.middle * count - (count - 1) / 2);
  const laps = Math.floor((index - first) / count);
  const place = index - first - laps * count;
  const span = into.span / count;
  return {
    middle: laps + into.middle + (place - (count - 1) / 2) * span,
    span,
  };
}

export function pointAt(ring: Ring, angle: number, radius: number): Point {
  'worklet';
  return {
    x: ring.outer + radius * Math.sin(angle * TURN),
    y: ring.outer - radius * Math.cos(angle * TURN),
  };
}

/** What lies under a point. A gap counts as the nearer wedge. */
export function partAt(ring: Ring, count: number, { x, y }: Point): RingPart {
  const right = x - ring.outer;
  const up = ring.outer - y;
  const radius = Math.hypot(right, up);
  if (radius > ring.outer) {
    return null;
  }
  return radius < ring.inner
    ? 'hub'
    : Math.round((Math.atan2(right, up) / TURN + 1) * count) % count;
}

/** The SVG path of a wedge of up to half a turn, with rounded corners and an even gap to its neighbours. */
export function wedgePath(
  ring: Ring,
  { middle, span }: Arc,
  gap: number,
  corner: number,
): string {
  'worklet';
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
