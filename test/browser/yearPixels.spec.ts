import { button, buttonStarting, importJournal, openApp } from './support/app';
import { photograph, yearGrid } from './support/grid';
import {
  agrees,
  DAYS,
  isBlank,
  isSolid,
  isSplitRightly,
  JOURNAL,
  LEAVES,
  MISSING_DAYS,
  ranked,
  times,
  wrongDays,
} from './support/gridRules';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: 3 });

test('every cell of a year with 0 to 12 entries a day has the right pixels, in each view', async ({
  page,
}) => {
  const expectEveryDay = async (isRight, days = DAYS) => {
    const photo = await photograph(yearGrid(page));
    expect(wrongDays(photo, photo.area, isRight, days)).toEqual([]);
  };
  const count = isCounted => DAYS.filter(({ felt }) => isCounted(felt)).length;
  const dominantOnly = button(page, 'Dominant colours only');

  await openApp(page, '2025-01-15T12:00:00-08:00');
  await importJournal(page, JOURNAL);

  await test.step('split cells, a path for each colour', async () => {
    await button(page, 'Previous year').click();
    await expect(page.getByText('337 days · 2,185 entries')).toBeVisible();
    await expectEveryDay(isSplitRightly);
    await expect(yearGrid(page).locator('path')).toHaveCount(7 + 1);
  });

  await test.step('a day that does not exist has no cell', () =>
    expectEveryDay(isBlank, MISSING_DAYS));

  await test.step('one primary alone', async () => {
    await button(page, 'Fear').click();
    await expect(button(page, 'Fear')).toHaveAttribute('aria-pressed', 'true');
    const days = count(felt => felt.includes('Fear'));
    await expect(page.getByText(`Fear on ${days} days`)).toBeVisible();
    await expectEveryDay(({ down }, slot, felt) => {
      const share = times(felt, 'Fear') / felt.length || 0;
      const size = share % 1 ? Math.min(0.8, Math.max(0.2, share)) : share;
      const wanted = [
        { name: 'empty', size: 1 - size },
        { name: 'Fear', size },
      ];
      // The bar's outline takes a few pixels.
      return agrees(
        down(slot, 0.5),
        wanted.filter(run => run.size > 0),
        3,
      );
    });
  });

  await test.step('dominant colours only', async () => {
    await dominantOnly.click();
    const days = count(felt => ranked(felt)[0] === 'Fear');
    await expect(page.getByText(`Fear dominant on ${days} days`)).toBeVisible();
    await button(page, 'Fear').click();
    await expectEveryDay(isSolid);
    await page.reload();
    await expect(dominantOnly).toHaveAttribute('aria-pressed', 'true');
  });

  await test.step('a month follows that choice, at full size, and has its mix', async () => {
    await button(page, 'Previous year').click();
    const february = DAYS.filter(({ date }) => date.startsWith('2024-02'));

    const expectTiles = async isRight => {
      await button(page, 'Feb 2024').click();
      await expect(button(page, /^February \d+, 2024/)).toHaveCount(29);
      for (const day of [8, 12]) {
        const { felt } = february[day - 1];
        const name = `February ${day}, 2024, ${felt.length} entries`;
        const photo = await photograph(
          buttonStarting(page, name).locator('svg'),
        );
        expect(isRight(photo, photo.area, felt)).toBe(true);
      }
    };
    await expectTiles(isSolid);
    await button(page, 'Back').click();
    await dominantOnly.click();
    await expectTiles(isSplitRightly);

    const all = february.flatMap(({ felt }) => felt);
    for (const name of Object.keys(LEAVES)) {
      await expect(
        button(page, `${name}, ${times(all, name)} entries`),
      ).toBeVisible();
    }
    await buttonStarting(page, 'Love').click();
    await expect(page.getByTestId('result-count')).toHaveText(
      `${times(all, 'Love')} entries`,
    );
  });
});
