import { lookOf } from '@/theme';
import { lightPalette } from '@/theme/palettes';
import { joinPatches, type Ink } from '@/utils/grid/cellShapes';
import { LABEL_SIZE } from '@/utils/summary/drawings';
import type { Drawing, DrawingLabel } from '@/utils/summary/types';
import { escapeText } from './escapeText';

/** On paper a blank day is an outline, since a grey one would look like a feeling in black and white. */
function paintOf(ink: Ink): string {
  return ink === 'empty' || ink === 'ahead'
    ? `fill="none" stroke-width="0.4" stroke="${ink === 'empty' ? lightPalette.outline : lightPalette.border}"`
    : `fill="${lookOf(ink).color}"`;
}

function toText({ text, x, y, anchor, on }: DrawingLabel): string {
  const look = on
    ? `fill="${lookOf(on).onColor}" font-weight="bold"`
    : `fill="${lightPalette.textSecondary}"`;
  return `<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${anchor}" ${look}>${escapeText(text)}</text>`;
}

/** A drawing as SVG markup, which the preview and the PDF both show. */
export function toSvg({ width, height, patches, labels }: Drawing): string {
  const paths = joinPatches(patches).map(
    ({ ink, path }) => `<path d="${path}" ${paintOf(ink)}/>`,
  );
  return `<svg viewBox="0 0 ${width} ${height}">${paths.join('')}<g font-family="sans-serif" font-size="${LABEL_SIZE}">${labels.map(toText).join('')}</g></svg>`;
}
