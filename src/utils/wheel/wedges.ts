// Where the wheel's wedges lie, in a square that is scaled to fit the screen.
import {
  arcOf,
  pointAt,
  TURN,
  wedgePath,
  type Arc,
  type Point,
  type Ring,
} from './ring';

export const SIZE = 360;

const CENTRE = SIZE / 2;
/** Leaves room for a line around a wedge. */
const RIM = CENTRE - 2;
const GAP = 4;

export interface Wedge extends Ring, Arc {
  /** The radius of its corners. */
  corner: number;
}

/** A wedge by its index, the hole in the middle, or nothing. */
export type RingPart = number | 'hub' | null;

/** The seven primaries, with the first centred on the top. */
export const PRIMARY_WEDGES = [0, 1, 2, 3, 4, 5, 6].map((index): Wedge => ({
  ...arcOf(index, 7),
  centre: CENTRE,
  inner: 70,
  outer: RIM,
  corner: 12,
}));

/** The radius of the disc inside a primary's own wheel. */
export const FAMILY_HUB = 46;

/** A primary's own wheel: each secondary on the inside, followed by its two leaves on the outside. */
export const FAMILY_WEDGES = [0, 1 / 3, 2 / 3].flatMap((middle): Wedge[] => {
  const secondary = {
    centre: CENTRE,
    inner: FAMILY_HUB + GAP,
    outer: 112,
    middle,
    span: 1 / 3,
    corner: 5,
  };
  const leaf = {
    ...secondary,
    inner: secondary.outer + GAP,
    outer: RIM,
    span: 1 / 6,
  };
  return [
    secondary,
    { ...leaf, middle: middle - 1 / 12 },
    { ...leaf, middle: middle + 1 / 12 },
  ];
});

export function centreOf(wedge: Wedge): Point {
  return pointAt(wedge, wedge.middle, (wedge.inner + wedge.outer) / 2);
}

/** What lies under a point. A gap counts as the nearer wedge. */
export function partAt(wedges: Wedge[], { x, y }: Point): RingPart {
  const radius = Math.hypot(x - CENTRE, CENTRE - y);
  const angle = Math.atan2(x - CENTRE, CENTRE - y) / TURN;
  const index = wedges.findIndex(
    ({ inner, outer, middle, span }) =>
      radius >= inner - GAP / 2 &&
      radius <= outer + GAP / 2 &&
      Math.abs(angle - middle - Math.round(angle - middle)) <=
        span / 2 + Number.EPSILON,
  );
  if (index >= 0) {
    return index;
  }
  return radius < RIM ? 'hub' : null;
}

export function outlinePath(wedge: Wedge): string {
  return wedgePath(wedge, wedge, GAP, wedge.corner);
}

/**
 * The arc for a wedge's name to stand on, with capitals of this height. In the
 * wheel's lower half it runs anticlockwise, so that no name is upside down.
 */
export function baselinePath(wedge: Wedge, capHeight: number): string {
  const { inner, outer, middle, span } = wedge;
  const way = Math.cos(middle * TURN) < -0.01 ? -1 : 1;
  const radius = (inner + outer - way * capHeight) / 2;
  const end = (side: number): string => {
    const { x, y } = pointAt(wedge, middle + (side * way * span) / 2, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return `M${end(-1)}A${radius} ${radius} 0 0 ${way > 0 ? 1 : 0} ${end(1)}`;
}
