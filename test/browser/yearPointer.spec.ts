import { setTextScale } from './support/access';
import {
  button,
  buttonStarting,
  entryRows,
  importJournal,
  journalOf,
  openApp,
} from './support/app';
import { clickDay, pointOf, yearGrid } from './support/grid';
import { expect, test } from './support/test';

const JOURNAL = journalOf([
  { emotionId: 'anxious', occurredAt: '2026-03-14T08:10:00.000-07:00' },
  { emotionId: 'calm', occurredAt: '2026-03-14T14:00:00.000-07:00' },
  { emotionId: 'calm', occurredAt: '2026-03-14T23:30:00.000-10:00' },
  { emotionId: 'proud', occurredAt: '2026-06-02T00:30:00.000+12:00' },
]);

const callout = page => page.getByTestId('day-callout');

async function openJournal(page) {
  await openApp(page, '2026-10-14T17:40:00-07:00');
  await importJournal(page, JOURNAL);
  await expect(page.getByText(/^2 days/)).toBeVisible();
  await expect(button(page, 'Log Calm again')).toBeInViewport();
}

async function expectDayAndGoBack(page, name) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(callout(page)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(yearGrid(page)).toBeVisible();
}

test('a mouse reads each day it passes over, and opens the nearest', async ({
  page,
}) => {
  const moveTo = async date => {
    const { x, y } = await pointOf(page, date);
    await page.mouse.move(x, y, { steps: 4 });
  };
  await openJournal(page);
  const changes = await yearGrid(page)
    .locator('svg')
    .evaluateHandle(cells => {
      const seen = [];
      new MutationObserver(({ length }) => seen.push(length)).observe(cells, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      return seen;
    });

  await moveTo('2026-03-14');
  await expect(callout(page)).toHaveText(/Sat, March 14.*Anxious.*Calm ×2/);
  for (const [date, text] of [
    ['2026-01-01', /January 1.*Nothing logged/],
    ['2026-06-02', /June 2.*Proud/],
    ['2026-12-31', /December 31.*Still to come/],
  ]) {
    await moveTo(date);
    await expect(callout(page)).toHaveText(text);
    await expect(callout(page)).toBeInViewport({ ratio: 1 });
  }
  await page.mouse.move(5, 5);
  await expect(callout(page)).toHaveCount(0);
  expect(await changes.jsonValue()).toEqual([]);

  await clickDay(page, '2026-02-31');
  await expectDayAndGoBack(page, 'Sat, February 28');

  await moveTo('2026-08-14');
  await page.mouse.down();
  await moveTo('2026-03-14');
  await expect(callout(page)).toContainText('March 14');
  await page.mouse.up();
  await expectDayAndGoBack(page, 'Sat, March 14');

  await moveTo('2026-06-02');
  await expect(callout(page)).toBeVisible();
  await page.mouse.wheel(0, 24);
  await expect(callout(page)).toHaveCount(0);
});

test.describe('on a touch screen', () => {
  test.use({
    hasTouch: true,
    isMobile: true,
    viewport: { width: 375, height: 667 },
  });

  test('a finger taps a day, slides over the days, or scrolls Home', async ({
    page,
    context,
  }) => {
    const devtools = await context.newCDPSession(page);
    let finger;
    const send = (type, point) => {
      finger = point;
      const touchPoints = point ? [point] : [];
      return devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    };
    const touch = async date => send('touchStart', await pointOf(page, date));
    const lift = () => send('touchEnd');
    const slideTo = async ({ x, y }) => {
      for (let left = 8; left > 0; left--) {
        await send('touchMove', {
          x: finger.x + (x - finger.x) / left,
          y: finger.y + (y - finger.y) / left,
        });
      }
    };
    const gridTop = async () => (await yearGrid(page).boundingBox()).y;
    await openJournal(page);
    const restingTop = await gridTop();

    await test.step('a tap opens the day, and presses nothing there', async () => {
      const { x, y } = await pointOf(page, '2026-03-14');
      const clicks = await page.evaluateHandle(() => {
        const seen = [];
        window.addEventListener(
          'click',
          ({ target }) => seen.push(target.closest('[aria-label]').role),
          true,
        );
        return seen;
      });
      await page.touchscreen.tap(x, y);
      await expect(entryRows(page)).toHaveCount(3);
      await expectDayAndGoBack(page, 'Sat, March 14');
      expect(await clicks.jsonValue()).toEqual(['img', 'button']);
    });

    await test.step('a fingertip on the 1st opens that day, and not the month beside it', async () => {
      const { x, y } = await pointOf(page, '2026-06-01');
      await send('touchStart', { x: x - 2, y, radiusX: 16, radiusY: 16 });
      await lift();
      await expectDayAndGoBack(page, 'Mon, June 1');
    });

    await test.step('held, it slides any way and opens where it lifts', async () => {
      await touch('2026-09-14');
      await expect(callout(page)).toContainText('September 14');
      await slideTo(await pointOf(page, '2026-03-14'));
      await expect(callout(page)).toContainText('Calm ×2');
      expect(await gridTop()).toBe(restingTop);
      const { y, height } = await callout(page).boundingBox();
      expect(y + height).toBeLessThan(finger.y - 24);
      await lift();
      await expectDayAndGoBack(page, 'Sat, March 14');
    });

    await test.step('sideways it needs no hold', async () => {
      const end = await pointOf(page, '2026-06-02');
      await touch('2026-06-28');
      await slideTo(end);
      await expect(callout(page)).toContainText('Proud');
      await lift();
      await expectDayAndGoBack(page, 'Tue, June 2');
    });

    await test.step('sliding off the grid opens nothing', async () => {
      await touch('2026-02-10');
      await expect(callout(page)).toBeVisible();
      await slideTo({ x: finger.x, y: restingTop - 60 });
      await expect(callout(page)).toHaveCount(0);
      await lift();
      await expect(yearGrid(page)).toBeVisible();
    });

    await test.step('a swipe up scrolls, and opens nothing', async () => {
      // With the clock stopped, a slow machine cannot turn the swipe into a hold.
      await page.clock.pauseAt(new Date('2026-10-14T18:00:00-07:00'));
      await touch('2026-09-14');
      await slideTo({ x: finger.x, y: finger.y - 160 });
      await lift();
      await page.clock.resume();
      await expect.poll(gridTop).toBeLessThan(restingTop - 50);
      await expect(callout(page)).toHaveCount(0);
      await expect(button(page, 'Share year')).toBeVisible();
    });
  });
});

test.describe('on a small British phone with 200% text', () => {
  test.use({ locale: 'en-GB', viewport: { width: 320, height: 568 } });

  /** The controls that are under 44 points, or run off the side. */
  const misfits = page =>
    page
      .getByRole('button')
      .or(page.getByRole('switch'))
      .evaluateAll(controls =>
        controls
          .filter(control => {
            const { left, right, width, height } =
              control.getBoundingClientRect();
            return Math.min(width, height) < 44 || left < 0 || right > 320;
          })
          .map(control => control.ariaLabel),
      );

  test('the year fits, a month gives each day a full target, and weeks start on Monday', async ({
    page,
  }) => {
    await setTextScale(page, 2);
    await openJournal(page);
    const grid = await yearGrid(page).boundingBox();
    expect(grid.x + grid.width).toBeLessThan(320);
    // The month labels are as high as the grid's rows.
    expect(await misfits(page)).toEqual(
      Array(12).fill(expect.stringMatching(/^\w+ 2026$/)),
    );

    await button(page, 'Mar 2026').click();
    const boxOf = day =>
      buttonStarting(page, `${day} March 2026`).boundingBox();
    const [sunday, monday] = [await boxOf(1), await boxOf(2)];
    expect(sunday.x - monday.x).toBeCloseTo(6 * monday.width);
    expect(await misfits(page)).toEqual([]);

    await button(page, '14 March 2026, 3 entries, mostly Peace').click();
    await expect(entryRows(page)).toContainText(['8:10', '14:00', '23:30']);
    expect(await misfits(page)).toEqual([]);
  });
});
