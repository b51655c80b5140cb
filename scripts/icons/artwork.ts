import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { MARK, MARK_SIZE } from '@/theme/mark';
import { lightPalette } from '@/theme/palettes';

/** The widths of the mark and of the white disc behind it, as shares of an icon's. */
export const MARK_SHARE = 0.68;
export const DISC_SHARE = 0.78;

const { brandFrom, brandTo, onBrand } = lightPalette;
const CENTRE = MARK_SIZE / 2;

export const svg = (body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${body}</svg>\n`;

/** The mark, centred, in its own colours or in one. */
export function mark(share: number, ink?: string): string {
  const margin = (CENTRE * (1 - share)).toFixed(2);
  const wedges = MARK.map(
    ({ path: d, color }) => `<path d="${d}" fill="${ink ?? color}"/>`,
  );
  return `<g transform="translate(${margin} ${margin}) scale(${share})">${wedges.join('')}</g>`;
}

/** The app's icon. Systems cut their own corners, so only ours are `rounded`. */
export function icon({ rounded = false } = {}): string {
  return (
    `<linearGradient id="brand" x2="1" y2="1"><stop stop-color="${brandFrom}"/><stop offset="1" stop-color="${brandTo}"/></linearGradient>` +
    `<rect width="100%" height="100%" rx="${rounded ? 22 : 0}" fill="url(#brand)"/>` +
    `<circle cx="50%" cy="50%" r="${CENTRE * DISC_SHARE}" fill="${onBrand}"/>` +
    mark(MARK_SHARE)
  );
}

/** App stores refuse an icon with an alpha channel, so that one is `opaque`. */
export function png(
  body: string,
  pixels: number,
  { opaque = false } = {},
): Promise<Buffer> {
  const image = sharp(Buffer.from(svg(body))).resize(pixels);
  return (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toBuffer();
}

export const json = (value: unknown): string =>
  `${JSON.stringify(value, null, 2)}\n`;

export async function writeAll(
  folder: string,
  files: Record<string, string | Promise<Buffer>>,
): Promise<void> {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, await content);
    console.log(file);
  }
}
