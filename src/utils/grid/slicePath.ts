export interface RoundedBox {
  x: number;
  y: number;
  width: number;
  height: number;
  /** No more than a fifth of the height, or half the width. */
  radius: number;
}

type Span = [from: number, to: number];

interface Corner {
  x: number;
  y: number;
  /** Whether an arc leads to it, or a line. */
  isCurved: boolean;
}

const brief = (value: number): number => Math.round(value * 1000) / 1000;

/** A slice's outline as relative path data, which starts from the box's top left. */
function outlineOf(
  { width, height, radius }: RoundedBox,
  [left, right]: Span,
  [top, bottom]: Span,
): string {
  const intoCorner = (x: number): number =>
    Math.max(0, radius - x, x - (width - radius));

  /** Clockwise along a level edge, which the corners pull `inwards` (down is 1). */
  const edge = (stops: number[], y: number, inwards: number): Corner[] =>
    stops.map((x, index) => {
      const dip =
        radius - Math.sqrt(Math.abs(radius ** 2 - intoCorner(x) ** 2));
      const last = stops[index - 1];
      const isCurved =
        inwards !== 0 && last !== undefined && intoCorner((last + x) / 2) > 0;
      return { x: brief(x), y: brief(y + inwards * dip), isCurved };
    });

  const bends = [radius, width - radius].filter(x => left < x && x < right);
  const corners = [
    ...(top === 0
      ? edge([left, ...bends, right], top, 1)
      : edge([left, right], top, 0)),
    ...(bottom === height
      ? edge([left, ...bends, right].reverse(), bottom, -1)
      : edge([right, left], bottom, 0)),
  ];

  const arc = `a${brief(radius)} ${brief(radius)} 0 0 1 `;
  const steps = corners.map(({ x, y, isCurved }, index) => {
    const last = corners[index - 1];
    return last
      ? `${isCurved ? arc : 'l'}${brief(x - last.x)} ${brief(y - last.y)}`
      : `m${x} ${y}`;
  });
  return `${steps.join('')}z`;
}

/** A year has over a thousand slices, in about a hundred shapes. */
const outlines = new Map<string, string>();

/** SVG path data for the part of a box between two distances from its left, and two from its top. */
export function slicePath(box: RoundedBox, across: Span, down: Span): string {
  const shape = `${box.width} ${box.height} ${box.radius} ${across[0]} ${across[1]} ${down[0]} ${down[1]}`;
  let outline = outlines.get(shape);
  if (!outline) {
    outline = outlineOf(box, across, down);
    outlines.set(shape, outline);
  }
  return `M${brief(box.x)} ${brief(box.y)}${outline}`;
}
