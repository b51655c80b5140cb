import {
  answer,
  button,
  buttonStarting,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  logEntry,
  openApp,
  toast,
} from './support/app';
import { expect, test } from './support/test';

const NOW = '2026-06-15T18:00:00-07:00';

const field = page => page.getByRole('searchbox', { name: 'Search entries' });
const count = page => page.getByTestId('result-count');
const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const row = (page, text) => entryRows(page).filter({ hasText: text });
const marks = scope => scope.getByTestId('match');

async function tick(page, filter, ...names) {
  await button(page, filter).click();
  for (const name of names) {
    await box(page, name).click();
  }
  await answer(page, 'Done');
}

async function openSearchOn(page, rows) {
  await openApp(page, NOW);
  await importJournal(page, journalOf(rows));
  await goToTab(page, 'Search');
}

const at = date => `${date}T12:00:00.000-07:00`;

/** One entry a day. "Day 0." is today's, and "Day 399." the first, on 12 May 2025. */
const DAILY = Array.from({ length: 400 }, (_, n) => ({
  emotionId: n % 2 ? 'calm' : 'lonely',
  occurredAt: at(
    new Date(Date.UTC(2026, 5, 15 - n)).toISOString().slice(0, 10),
  ),
  note: `Day ${n}. ${'A long commute. '.repeat(n % 5)}`,
}));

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

const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, n) => first + n);

test('acceptance 5: a keyword finds a note, whatever its case', async ({
  page,
}) => {
  await openApp(page);
  await goToTab(page, 'Search');
  await expect(page.getByText('Nothing to search yet')).toBeVisible();
  await goToTab(page, 'Home');
  await logEntry(page, ['Sadness', 'Alone', 'Lonely'], {
    note: 'long commute',
  });
  await logEntry(page, ['Peace', 'Restful', 'Calm'], { note: 'a walk' });

  await goToTab(page, 'Search');
  await expect(count(page)).toHaveText('2 entries');
  await field(page).fill('COMMUTE');
  await expect(entryRows(page)).toHaveText([/^Lonely.*long commute/]);
  await expect(marks(page)).toHaveText(['commute']);
  await expect(count(page)).toHaveText('1 entry');

  await field(page).fill('commuted');
  await expect(page.getByText('No matching entries')).toBeVisible();
  await page.reload();
  await goToTab(page, 'Search');
  await expect(field(page)).toHaveValue('');
});

test('acceptance 6: a tag filter shows only tagged entries, and filters combine', async ({
  page,
}) => {
  await openSearchOn(page, [
    { emotionId: 'lonely', occurredAt: at('2026-06-09'), tags: ['work'] },
    {
      emotionId: 'furious',
      occurredAt: at('2026-06-08'),
      tags: ['work', 'Café'],
    },
    { emotionId: 'drained', occurredAt: at('2025-12-31'), tags: ['work'] },
    { emotionId: 'calm', occurredAt: at('2025-03-01'), note: 'no work today' },
  ]);
  const expectRows = (...leaves) =>
    expect(entryRows(page)).toHaveText(
      leaves.map(leaf => new RegExp(`^${leaf}`)),
    );

  await tick(page, 'Tag filter', 'work');
  await expectRows('Lonely', 'Furious', 'Drained');

  const upright = page.viewportSize();
  await page.setViewportSize({ width: 740, height: 340 });
  await entryRows(page).first().scrollIntoViewIfNeeded();
  await expect(entryRows(page).first()).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize(upright);

  await expect(count(page)).toHaveText('3 entries');
  await button(page, 'Feelings in these entries: Sadness 2, Anger 1').click();
  await expect(page.getByRole('dialog')).toContainText('Sadness2 · 67%');
  await answer(page, 'Done');

  await button(page, 'Tag filter').click();
  await page.getByRole('searchbox', { name: 'Find a tag' }).fill('cafe');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await box(page, 'Café').press('Space');
  await answer(page, 'Done');
  await expectRows('Furious');

  await tick(page, 'Emotion filter', 'Sadness');
  await expect(
    page.getByText('These filters are on: Sadness · work · Café'),
  ).toBeVisible();
  await button(page, 'Remove Café').click();
  await expectRows('Lonely', 'Drained');
  await tick(page, 'Emotion filter', 'Lonely', 'Heated');
  await expectRows('Furious', 'Drained');

  await button(page, 'Date filter').click();
  await page.getByRole('radio', { name: 'Last year' }).click();
  await expectRows('Drained');
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await answer(page, 'Done');
  await expect(page.getByText('No matching entries')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(count(page)).toHaveText('4 entries');

  await button(page, 'Date filter').click();
  await page.getByLabel('From', { exact: true }).fill('2026-06-08');
  await page.getByLabel('To', { exact: true }).pressSequentially('12312025');
  await answer(page, 'Done');
  await expect(
    button(page, 'Remove Dec 31, 2025 to Jun 8, 2026'),
  ).toBeVisible();
  await expectRows('Furious', 'Drained');
});

test('a result shows why it matched, in the text as written', async ({
  page,
}) => {
  const filler = 'And so the day went on. '.repeat(60);
  await openSearchOn(page, [
    {
      emotionId: 'drained',
      occurredAt: at('2026-06-09'),
      note: `${filler}The <b>Café</b> was shut. ${filler}`,
      tags: ['Straße'],
    },
    { emotionId: 'calm', occurredAt: at('2026-03-14'), note: 'יום שקט' },
  ]);
  await expect(page.getByText('יום שקט')).toHaveCSS('text-align', 'right');

  await field(page).fill('cafe strasse sad');
  await expect(marks(page)).toHaveText(['Sad', 'Café', 'Straße']);
  await expect(entryRows(page)).toHaveText([/….{1,30}<b>Café<\/b> was shut/]);
  expect((await entryRows(page).boundingBox()).height).toBeLessThan(160);

  await field(page).fill('2026-03');
  await expect(entryRows(page)).toHaveText([/^Calm/]);
  await button(page, 'Sat, March 14, 2026').click();
  await expect(button(page, 'Add for this day')).toBeVisible();
  await expect(entryRows(page)).toHaveText([/^Calm/]);
  await button(page, 'Back').click();

  await field(page).fill(range(1, 201).join(' '));
  await expect(page.getByText('Search for up to 200 words')).toBeVisible();
  await button(page, 'Clear text').click();
  await expect(entryRows(page)).toHaveCount(2);
});

test('the history scrolls both ways from a jump, and never blinks as you type', async ({
  page,
}) => {
  await openSearchOn(page, DAILY);
  const jumpTo = async (name, day) => {
    await button(page, 'Jump to').click();
    await answer(page, name);
    await expect.poll(async () => (await daysInView(page))[0]).toBe(day);
  };

  await jumpTo('August 2025', 288);
  expect(await scrollToDay(page, 399)).toEqual(range(288, 399));
  await jumpTo('2025', 166);
  await jumpTo('February 2026', 107);
  expect((await scrollToDay(page, 0)).slice(0, 108)).toEqual(range(0, 107));
  await expect(count(page)).toHaveText('400 entries');

  await scrollToDay(page, 30);
  // A row can be recycled between being found and being read.
  await expect(async () => {
    const inPageOrder = (await entryRows(page).allTextContents()).map(text =>
      Number(/Day (\d+)/.exec(text)[1]),
    );
    expect(inPageOrder).toEqual(range(inPageOrder[0], inPageOrder.at(-1)));
  }).toPass();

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

test('another screen can open Search on a filter, and while hidden it reads nothing', async ({
  page,
}) => {
  await openSearchOn(page, [
    { emotionId: 'lonely', occurredAt: at('2026-06-09'), tags: ['work'] },
    { emotionId: 'calm', occurredAt: at('2026-06-08') },
  ]);
  await field(page).fill('calm');
  await expect(entryRows(page)).toHaveText([/^Calm/]);
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await buttonStarting(page, 'work').click();
  await expect(entryRows(page)).toHaveText([/^Lonely/]);
  await expect(field(page)).toHaveValue('');

  await button(page, 'Clear filters').click();
  await goToTab(page, 'Settings');
  await buttonStarting(page, 'work').click();
  await expect(button(page, 'Remove work')).toBeVisible();
  await expect(count(page)).toHaveText('1 entry');

  await goToTab(page, 'Settings');
  const searches = await page.workers()[0].evaluateHandle(() => {
    const heard = [];
    globalThis.addEventListener('message', ({ data }) => {
      if (JSON.stringify(data).includes('AS candidate')) {
        heard.push(data);
      }
    });
    return heard;
  });
  await button(page, 'Delete work').click();
  await answer(page, 'Delete');
  await expect(page.getByTestId('tag-row')).toHaveCount(0);
  expect(await searches.jsonValue()).toEqual([]);

  await goToTab(page, 'Search');
  await expect(count(page)).toHaveText('2 entries');
  await expect(button(page, /^Remove/)).toHaveCount(0);
  expect(await searches.jsonValue()).not.toEqual([]);
});

test('a row that is measured only after the results have shrunk throws nothing', async ({
  page,
}) => {
  await openApp(page, NOW);
  await importJournal(page, journalOf(DAILY.slice(0, 4)));
  await page.clock.pauseAt(Date.parse(NOW) + 3_600_000);
  await goToTab(page, 'Search');
  await row(page, 'Day 3.').hover();
  await page.getByRole('searchbox').fill('"Day 3"');
  await expect(entryRows(page)).toHaveCount(1);
  await page.clock.runFor(100);
  await expect(row(page, 'Day 3.')).toBeInViewport();
});
