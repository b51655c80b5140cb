import { PNG } from 'pngjs';

/** The light theme's colours, by what they stand for. */
const COLOURS = Object.entries({
  Joy: 'FFCD40',
  Love: 'F46A82',
  Peace: '18BDA1',
  Sadness: '5384D1',
  Anger: 'C72828',
  Fear: '7F32A4',
  Disgust: '93A01E',
  empty: 'EDEDF2',
}).map(([name, hex]) => ({ name, channels: Buffer.from(hex, 'hex') }));

const nameOf = pixel =>
  COLOURS.find(({ channels }) =>
    channels.every((level, n) => Math.abs(level - pixel[n]) <= 2),
  )?.name;

export const yearGrid = page => page.getByTestId('year-grid');

/** A day's part of a 31 × 12 area. The day need not exist. */
export function slotOf(date, { x = 0, y = 0, width, height }) {
  const [, month, day] = date.split('-').map(Number);
  return {
    x: x + ((day - 1) * width) / 31,
    y: y + ((month - 1) * height) / 12,
    width: width / 31,
    height: height / 12,
  };
}

/** The middle of a day's cell, on the page. */
export async function pointOf(page, date) {
  const slot = slotOf(date, await yearGrid(page).boundingBox());
  return { x: slot.x + slot.width / 2, y: slot.y + slot.height / 2 };
}

export async function clickDay(page, date) {
  const { x, y } = await pointOf(page, date);
  await page.mouse.click(x, y);
}

/** `['a', 'a', 'b']` as `[{ name: 'a', size: 2 }, { name: 'b', size: 1 }]`. */
export function runsOf(names) {
  const runs = [];
  for (const name of names) {
    if (runs.at(-1)?.name === name) {
      runs.at(-1).size += 1;
    } else {
      runs.push({ name, size: 1 });
    }
  }
  return runs;
}

/**
 * Reads a PNG. `across` and `down` give the runs of the colours above along a
 * line, placed by a fraction of an area's height or width. With `withGaps`, any
 * other colour between two of them is a run of `gap`.
 */
export function readPicture(png) {
  const image = PNG.sync.read(png);
  const line = (length, pixelAt, withGaps) => {
    const names = Array.from({ length }, (_, step) => {
      const [x, y] = pixelAt(step).map(Math.floor);
      return nameOf(image.data.subarray(4 * (y * image.width + x)));
    });
    return runsOf(
      names
        .slice(names.findIndex(Boolean), names.findLastIndex(Boolean) + 1)
        .flatMap(name => name ?? (withGaps ? 'gap' : [])),
    );
  };
  return {
    pixels: image.data,
    area: { x: 0, y: 0, width: image.width, height: image.height },
    across: ({ x, y, width, height }, at, withGaps?) =>
      line(width, step => [x + step, y + at * height], withGaps),
    down: ({ x, y, width, height }, at, withGaps?) =>
      line(height, step => [x + at * width, y + step], withGaps),
  };
}

export const photograph = async element =>
  readPicture(await element.screenshot());

/** The colours of a day's cell, from left to right. */
export async function coloursOf(page, date) {
  const { area, across } = await photograph(yearGrid(page));
  return across(slotOf(date, area), 0.4).map(({ name }) => name);
}
