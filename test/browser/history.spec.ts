import {
  answer,
  button,
  entryRows,
  goToTab,
  logEntry,
  toast,
} from './support/app';
import {
  count,
  DAILY,
  field,
  openSearchOn,
  range,
  row,
  tick,
  watchPageReads,
} from './support/search';
import { expect, test } from './support/test';

/** The numbers of the days in view, from the top down. */
const daysInView = page =>
  page.getByTestId('results').evaluate(list => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=entry-row]')]
      .map(each => [each.getBoundingClientRect(), each.textContent])
      .filter(([{ top, bottom }]) => bottom > frame.top && top < frame.bottom)
      .sort(([a], [b]) => a.top - b.top)
      .map(([, text]) => Number(/Day (\d+)/.exec(text)?.[1]));
  });

/** Scrolls a list of days `step` apart a screen at a time, until one is in view. Gives the days seen. */
async function scrollToDay(page, day, step = 1) {
  const seen = new Set();
  let days = await daysInView(page);
  const [edge, block] = day > days[0] ? [-1, 'start'] : [0, 'end'];
  for (;;) {
    days.forEach(each => seen.add(each));
    if (seen.has(day)) {
      return [...seen].sort((a, b) => a - b);
    }
    const reached = days.at(edge);
    // Newer rows that arrive above can undo a scroll made at that moment.
    await expect(async () => {
      await row(page, `Day ${reached}.`).evaluate(
        (each, side) => each.scrollIntoView({ block: side }),
        block,
      );
      days = await daysInView(page);
      expect(days).toContain(reached);
      expect(days).toEqual(days.map((_, n) => days[0] + n * step));
      expect(days.at(edge)).not.toBe(reached);
    }).toPass({ intervals: [10], timeout: 15_000 });
  }
}

test('the history scrolls both ways from a jump, and never blinks as you type', async ({
  page,
}) => {
  await openSearchOn(page, DAILY);
  const jumpTo = async (name, day) => {
    await button(page, 'Jump to').click();
    await answer(page, name);
    await expect.poll(async () => (await daysInView(page))[0]).toBe(day);
  };

  await jumpTo('Aug 2025', 288);
  expect(await scrollToDay(page, 399)).toEqual(range(288, 399));
  await jumpTo('2025', 166);
  await goToTab(page, 'Search');
  await expect(row(page, 'Day 0.')).toBeInViewport();
  await jumpTo('Feb 2026', 107);
  expect((await scrollToDay(page, 0)).slice(0, 108)).toEqual(range(0, 107));
  await expect(count(page)).toHaveText('400 entries');

  await scrollToDay(page, 30);
  // A row can be recycled between being found and being read.
  await expect(async () => {
    const inPageOrder = (await entryRows(page).allTextContents()).map(text =>
      Number(/Day (\d+)/.exec(text)[1]),
    );
    // The list may keep a spare row far out of view, so the days need not be unbroken.
    expect(inPageOrder).toEqual(
      [...new Set(inPageOrder)].sort((a, b) => a - b),
    );
    expect(inPageOrder).toEqual(expect.arrayContaining(await daysInView(page)));
  }).toPass({ timeout: 15_000 });

  const frames = await page.evaluateHandle(() => {
    const tally = { drawn: 0, blank: 0 };
    const look = () => {
      const isDrawn = [
        ...document.querySelectorAll('[data-testid=entry-row]'),
      ].some(each => {
        const { top } = each.getBoundingClientRect();
        return (
          top > 0 &&
          top < innerHeight &&
          each.checkVisibility({ opacityProperty: true })
        );
      });
      tally[isDrawn ? 'drawn' : 'blank']++;
      requestAnimationFrame(look);
    };
    look();
    return tally;
  });
  await field(page).pressSequentially('commute calm', { delay: 40 });
  await expect(count(page)).toHaveText('160 entries');
  expect((await daysInView(page)).slice(0, 3)).toEqual([1, 3, 7]);
  const { drawn, blank } = await frames.jsonValue();
  expect(drawn).toBeGreaterThan(5);
  expect(blank).toBe(0);
});

test('coming back finds the search as it was, with the change showing', async ({
  page,
}) => {
  await openSearchOn(page, DAILY);
  await field(page).fill('day');
  await tick(page, 'Emotion filter', 'Peace');
  await expect(count(page)).toHaveText('200 entries');
  await scrollToDay(page, 101, 2);
  const opened = row(page, 'Day 101.');
  await opened.evaluate(each => each.scrollIntoView({ block: 'center' }));
  await opened.hover();
  const { y } = await opened.boundingBox();
  const expectInItsPlace = text =>
    expect
      .poll(async () => (await row(page, text).boundingBox()).y)
      .toBeCloseTo(y, -1);

  await opened.click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Day 101. Rewritten');
  await button(page, 'Save').click();
  await expectInItsPlace('Rewritten');
  await expect(field(page)).toHaveValue('day');
  await expect(button(page, 'Remove Peace')).toBeVisible();

  await opened.click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(count(page)).toHaveText('199 entries');
  await expectInItsPlace('Day 103.');
  await button(toast(page, 'Entry deleted'), 'Undo').click();
  await expectInItsPlace('Rewritten');

  await field(page).fill('');
  await expect(row(page, 'Day 1.')).toBeInViewport();
  await goToTab(page, 'Home');
  await logEntry(page, ['Peace', 'Restful', 'Calm'], { note: 'Just now' });
  await goToTab(page, 'Search');
  await expect(row(page, 'Just now')).toBeInViewport({ ratio: 1 });
});

test('Jump to offers only the months that have results', async ({ page }) => {
  await openSearchOn(page, DAILY);
  await field(page).fill('"Day 30');
  await expect(count(page)).toHaveText('11 entries');
  await button(page, 'Jump to').click();
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: / 20/, disabled: false }),
  ).toHaveText(['May', 'Aug']);
  await answer(page, 'Oldest');
  await expect(row(page, 'Day 309.')).toBeInViewport();
});

test('a long scroll lets go of far pages, and loses no entry either way', async ({
  page,
}) => {
  await openSearchOn(page, DAILY);
  await expect(row(page, 'Day 0.')).toBeInViewport();
  expect(await scrollToDay(page, 399)).toEqual(range(0, 399));

  const reads = await watchPageReads(page);
  await row(page, 'Day 398.').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Day 398. Rewritten');
  await button(page, 'Save').click();
  await expect(row(page, 'Rewritten')).toBeInViewport();
  expect(await reads.jsonValue()).toHaveLength(4);

  const seen = await scrollToDay(page, 180);
  expect(seen).toEqual(range(seen[0], seen.at(-1)));
  await goToTab(page, 'Search');
  await expect(row(page, 'Day 0.')).toBeInViewport();
});
