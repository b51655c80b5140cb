import fs from 'node:fs';
import { button, importJournal, openApp } from './support/app';
import { readPicture } from './support/grid';
import {
  DAYS,
  isBlank,
  isSolid,
  isSplitRightly,
  JOURNAL,
  LEAVES,
  MISSING_DAYS,
  times,
  wrongDays,
} from './support/gridRules';
import { expect, test } from './support/test';

/** Where the 31 × 12 cells lie in each shape, in pixels. */
const PORTRAIT_GRID = { x: 182, y: 336, width: 31 * 38, height: 12 * 84 };
const STORY_GRID = { x: 257, y: 800, width: 31 * 33, height: 12 * 88 };

function chunkTypes(png) {
  const types = new Set();
  for (let at = 8; at < png.length; at += 12 + png.readUInt32BE(at)) {
    types.add(png.toString('latin1', at + 4, at + 8));
  }
  types.delete('sRGB');
  return [...types];
}

/** Shares the picture, which must be the preview's pixels and nothing more. */
async function sharePicture(page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Share picture').click();
  const file = await downloading;
  const png = fs.readFileSync(await file.path());
  expect(file.suggestedFilename()).toBe('huefelt-2024.png');
  expect(chunkTypes(png)).toEqual(['IHDR', 'IDAT', 'IEND']);

  const url = await page.locator('canvas').evaluate(it => it.toDataURL());
  const preview = readPicture(Buffer.from(url.split(',')[1], 'base64'));
  const picture = readPicture(png);
  expect(picture.pixels.equals(preview.pixels)).toBe(true);
  return picture;
}

test("the year picture's pixels follow the grid's rules, in both shapes and views", async ({
  page,
}) => {
  await openApp(page, '2025-01-15T12:00:00-08:00');
  await importJournal(page, JOURNAL);
  await page.reload();
  await button(page, 'Previous year').click();
  await button(page, 'Share year').click();

  const felt = DAYS.flatMap(day => day.felt);
  const shares = Object.keys(LEAVES).map(
    name => `${name} ${Math.round((100 * times(felt, name)) / felt.length)}%`,
  );
  await expect(page.getByTestId('year-picture')).toHaveAccessibleName(
    `2024. My year in feelings · 337 days. ${shares.join(' ')}`,
  );

  const portrait = await sharePicture(page);
  expect(portrait.area).toMatchObject({ width: 1440, height: 1800 });
  expect(portrait.pixels.toString('hex', 0, 4)).toBe('fefefeff');
  expect(wrongDays(portrait, PORTRAIT_GRID, isSplitRightly)).toEqual([]);
  expect(wrongDays(portrait, PORTRAIT_GRID, isBlank, MISSING_DAYS)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Dominant colours only').click();
  await button(page, 'Share year').click();
  await test.step('the new screen has the focus, and its radios take the arrow keys', async () => {
    await expect(
      page.getByRole('heading', { name: 'Share your year' }),
    ).toBeFocused();
    for (const key of ['Tab', 'ArrowRight', 'Tab', 'ArrowUp']) {
      await page.keyboard.press(key);
    }
    await expect(page.getByRole('radio', { checked: true })).toHaveText([
      'Story',
      'Dark',
    ]);
  });

  const story = await sharePicture(page);
  const logged = DAYS.filter(day => day.felt.length > 0);
  expect(story.area).toMatchObject({ width: 1440, height: 2560 });
  expect(story.pixels.toString('hex', 0, 4)).toBe('121212ff');
  expect(wrongDays(story, STORY_GRID, isSolid, logged)).toEqual([]);
});
