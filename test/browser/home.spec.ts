import {
  button,
  buttonStarting,
  entryRows,
  logEntry,
  openApp,
  toast,
} from './support/app';
import { clickDay, coloursOf, pointOf, yearGrid } from './support/grid';
import { expect, test } from './support/test';

const NOW = '2026-10-14T17:40:00-07:00';
const TODAY = '2026-10-14';
const LONELY = ['Sadness', 'Alone', 'Lonely'];

const heading = (page, name) => page.getByRole('heading', { name });

const expectColours = (page, date, names) =>
  expect.poll(() => coloursOf(page, date)).toEqual(names);

async function expectTodayAt(page, date) {
  await expect(async () => {
    const { x, y } = await pointOf(page, date);
    const mark = await page.getByTestId('today-mark').boundingBox();
    const offBy = [mark.x + mark.width / 2 - x, mark.y + mark.height / 2 - y];
    expect(Math.hypot(...offBy)).toBeLessThan(2);
  }).toPass({ timeout: 15_000 });
}

/** Has the page count presses, and the cells that have begun to fill. */
const keepCount = page =>
  page.addInitScript(() => {
    const filled = new Set();
    let taps = 0;
    addEventListener('pointerdown', () => taps++, true);
    new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=filling-cell]')
        .forEach(cell => filled.add(cell)),
    ).observe(document, { childList: true, subtree: true });
    window.counts = () => ({ taps, fills: filled.size });
  });

const counts = page => page.evaluate(() => window.counts());

test('acceptance 1: a fresh install shows an empty grid and asks for no account', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, NOW);
  await expect(button(page, 'Log your first feeling')).toBeInViewport();
  await expect(page.getByText(/sign (in|up)|log in|password/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await expect(yearGrid(page)).toBeInViewport({ ratio: 1 });
  // One grey for the days gone by, and one for those to come.
  await expect(yearGrid(page).locator('path')).toHaveCount(2);
  await expectColours(page, TODAY, ['empty']);
  await expectTodayAt(page, TODAY);
  await expect(button(page, 'Next year')).toBeDisabled();
});

test('acceptance 2: five taps colour today, two log it again, and both outlast the browser', async ({
  playwright,
}, info) => {
  const visit = async steps => {
    const browser = await playwright.chromium.launchPersistentContext(
      info.outputPath('profile'),
    );
    try {
      const [page] = browser.pages();
      await keepCount(page);
      await openApp(page, NOW);
      await steps(page);
    } finally {
      await browser.close();
    }
  };

  await visit(async page => {
    await logEntry(page, LONELY);
    await expect(toast(page, 'Entry saved')).toBeVisible();
    await expect(page.getByTestId('filling-cell')).toHaveCount(0);
    expect(await counts(page)).toEqual({ taps: 5, fills: 1 });
    await expectColours(page, TODAY, ['Sadness']);
    await expect(button(page, 'Log your first feeling')).toHaveCount(0);

    await button(page, 'Log Lonely again').click();
    await button(page, 'Save').click();
    await expect(entryRows(page)).toContainText(['Lonely', 'Lonely']);
    expect(await counts(page)).toEqual({ taps: 5 + 2, fills: 2 });
  });

  await visit(async page => {
    await expect(entryRows(page)).toContainText(['Lonely', 'Lonely']);
    await expectColours(page, TODAY, ['Sadness']);
  });
});

test('acceptance 4: a second feeling splits the cell, and the day lists both', async ({
  page,
}) => {
  await openApp(page, NOW);
  await logEntry(page, ['Joy', 'Happy', 'Cheerful']);
  await logEntry(page, ['Fear', 'Worried', 'Anxious']);
  await expect(page.getByTestId('filling-cell')).toHaveCount(0);
  await expectColours(page, TODAY, ['Joy', 'Fear']);

  await clickDay(page, TODAY);
  await expect(heading(page, 'Wed, October 14')).toBeVisible();
  await expect(entryRows(page)).toContainText(['Cheerful', 'Anxious']);
  await expect(page.getByText('2 entries · Joy and Fear')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Joy 1, Fear 1' })).toBeVisible();

  await button(page, 'Next day').click();
  await expect(heading(page, 'Thu, October 15')).toBeVisible();
  await expect(heading(page, 'Nothing logged')).toBeVisible();
  await expect(button(page, 'Add for this day')).toBeDisabled();
  await button(page, 'Previous day').click({ clickCount: 2 });
  await expect(heading(page, 'Tue, October 13')).toBeVisible();
  await expect(button(page, 'Add for this day')).toBeEnabled();
});

test('a day of an earlier year is filled in, and Home then shows its cell', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(page, NOW);
  await buttonStarting(page, '2026').click();
  await button(page, '2024').click();
  await button(page, 'Dec 2024').click();
  await button(page, 'Next month').click({ clickCount: 12 });
  await button(page, 'December 31, 2025, No entries').click();
  await button(page, 'Add for this day').click();
  for (const name of [...LONELY, 'Save']) {
    await buttonStarting(page, name).click();
  }

  await expect(button(page, 'Log Lonely again')).toBeVisible();
  await expect(button(page, 'Dec 2025')).toBeInViewport({ ratio: 1 });
  await clickDay(page, '2025-12-31');
  await expect(heading(page, 'Wed, Dec 31, 2025')).toBeVisible();
  await expect(entryRows(page)).toContainText([/12:00\sPM/]);

  await button(page, 'Back').click();
  await button(page, 'Next year').click();
  await expect(page.getByText('Nothing logged in 2026')).toBeVisible();
  await expect(button(page, 'Log your first feeling')).toHaveCount(0);
});

test('today moves at midnight and New Year, and an entry left ahead still shows', async ({
  page,
}) => {
  await openApp(page, '2026-12-30T23:50:00-08:00');
  await logEntry(page, LONELY);
  await expect(entryRows(page)).toHaveCount(1);

  await page.clock.fastForward('10:00');
  await expectTodayAt(page, '2026-12-31');
  await expect(entryRows(page)).toHaveCount(0);

  await page.clock.fastForward('24:00:00');
  await expect(button(page, 'Jan 2027')).toBeVisible();
  await expectTodayAt(page, '2027-01-01');
  await button(page, 'Log Lonely again').click();
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveCount(1);

  // The clock goes back while the app is away.
  const setVisibility = value =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await page.clock.setSystemTime(new Date('2026-12-31T20:00:00-08:00'));
  await setVisibility('visible');
  await expectTodayAt(page, '2026-12-31');

  await button(page, 'Next year').click();
  await expect(button(page, 'Next year')).toBeDisabled();
  await expectColours(page, '2027-01-01', ['Sadness']);
  await clickDay(page, '2027-01-01');
  await expect(button(page, 'Add for this day')).toBeDisabled();
  await entryRows(page).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Flew west');
  await button(page, 'Save').click();
  await expect(entryRows(page)).toContainText(['Flew west']);
});

test('a keyboard alone logs a feeling and finds it again, with reduced motion', async ({
  page,
}) => {
  const press = async (control, key = 'Enter') => {
    await expect(control).toBeVisible();
    const isFocused = () => control.evaluate(it => it.matches(':focus'));
    for (let tabs = 0; tabs < 50 && !(await isFocused()); tabs++) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await keepCount(page);
  await openApp(page, '2027-01-02T09:00:00-08:00');

  for (const name of ['New entry', ...LONELY, 'Save']) {
    await press(buttonStarting(page, name));
  }
  await press(button(page, 'Sadness'), 'Space');
  await expect(page.getByText('Sadness on 1 day')).toBeVisible();
  await press(button(page, 'Dominant colours only'), 'Space');
  await expect(page.getByText('Sadness dominant on 1 day')).toBeVisible();
  await press(button(page, 'Log Lonely again'));
  await press(button(page, 'Save'));

  await press(button(page, 'Jan 2027'));
  await expect(heading(page, 'January 2027')).toBeFocused();
  await press(button(page, 'January 2, 2027, 2 entries, Sadness'));
  await expect(button(page, 'Add for this day')).toBeVisible();
  await press(entryRows(page).first());
  await expect(button(page, 'Delete')).toBeVisible();
  expect(await counts(page)).toEqual({ taps: 0, fills: 0 });
});

test('a year, a month or a day that cannot be read says so, and is tried again', async ({
  page,
}) => {
  await openApp(page, NOW);
  const disk = await page.workers()[0].evaluateHandle(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { read } = prototype;
    const state = { isFailing: false };
    prototype.read = function (...given) {
      if (state.isFailing) {
        throw new DOMException('No disk', 'InvalidStateError');
      }
      return read.apply(this, given);
    };
    return state;
  });
  const setFailing = isFailing =>
    disk.evaluate((state, change) => Object.assign(state, change), {
      isFailing,
    });

  for (const [step, onward] of [
    ['Previous year', 'Jun 2025'],
    ['Previous month', 'May 2, 2025, No entries'],
    ['Previous day', 'Add for this day'],
  ]) {
    await expect(
      page
        .getByText(/^(No entries|Every day gets a colour)$/)
        .filter({ visible: true }),
    ).toBeVisible();
    await setFailing(true);
    await button(page, step).click();
    await expect(heading(page, 'This could not be loaded')).toBeVisible();
    await expect(button(page, onward)).toHaveCount(0);
    await setFailing(false);
    await button(page, 'Try again').click();
    await button(page, onward).click();
  }
});
