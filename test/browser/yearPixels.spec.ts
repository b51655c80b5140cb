import { seeded } from '../../dev/sample/random';
import {
  button,
  buttonStarting,
  importJournal,
  journalOf,
  openApp,
} from './support/app';
import { photograph, runsOf, slotOf, yearGrid } from './support/grid';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: 3 });

const LEAVES = {
  Joy: ['cheerful', 'proud'],
  Love: ['tender', 'grateful'],
  Peace: ['calm', 'safe'],
  Sadness: ['lonely', 'numb'],
  Anger: ['annoyed', 'furious'],
  Fear: ['anxious', 'helpless'],
  Disgust: ['revolted', 'guilty'],
};

const random = seeded(2024);

/** Every day of a leap year, with the primaries of its 0 to 12 entries in time order. */
const DAYS = Array.from({ length: 366 }, (_, n) => ({
  date: new Date(Date.UTC(2024, 0, 1 + n)).toISOString().slice(0, 10),
  felt: Array.from({ length: n % 13 }, () => random.pick(Object.keys(LEAVES))),
}));

const JOURNAL = journalOf(
  random.shuffle(
    DAYS.flatMap(({ date, felt }) =>
      felt.map((name, n) => ({
        emotionId: random.pick(LEAVES[name]),
        occurredAt: `${date}T${10 + n}:00:00.000-08:00`,
      })),
    ),
  ),
);

const times = (felt, name) => felt.filter(each => each === name).length;

/** The most felt first. Of two that tie, the one felt later. */
const ranked = felt =>
  [...new Set(felt)].sort(
    (a, b) =>
      times(felt, b) - times(felt, a) ||
      felt.lastIndexOf(b) - felt.lastIndexOf(a),
  );

const whole = (name = 'empty') => [{ name, size: 1 }];

const stripesOf = felt =>
  felt.length > 4
    ? ranked(felt).map(name => ({ name, size: times(felt, name) }))
    : runsOf(felt.length ? felt : ['empty']);

const total = runs => runs.reduce((sum, { size }) => sum + size, 0);

/** The same colours in the same order, each in proportion to within `slack` pixels. */
const agrees = (seen, wanted, slack = 1) =>
  seen.length === wanted.length &&
  wanted.every(
    ({ name, size }, n) =>
      seen[n].name === name &&
      Math.abs(seen[n].size - (size * total(seen)) / total(wanted)) <= slack,
  );

function isSplitRightly({ across, down }, slot, felt) {
  const [dominant] = ranked(felt);
  const upright = down(slot, 0.5);
  const stripe = upright[0]?.name;
  return (
    agrees(across(slot, 0.4), stripesOf(felt)) &&
    agrees(across(slot, 0.82), whole(dominant)) &&
    agrees(
      upright,
      runsOf([stripe, stripe, stripe, stripe, dominant ?? 'empty']),
    )
  );
}

test('every cell of a year with 0 to 12 entries a day has the right pixels, in each view', async ({
  page,
}) => {
  const expectEveryDay = async (isRight, days = DAYS) => {
    const photo = await photograph(yearGrid(page));
    expect(
      days.filter(
        ({ date, felt }) => !isRight(photo, slotOf(date, photo.area), felt),
      ),
    ).toEqual([]);
  };
  const count = isCounted => DAYS.filter(({ felt }) => isCounted(felt)).length;
  const dominantOnly = page.getByRole('switch', {
    name: 'Dominant colours only',
  });

  await openApp(page, '2025-01-15T12:00:00-08:00');
  await importJournal(page, JOURNAL);

  await test.step('split cells, a path for each colour', async () => {
    await button(page, 'Previous year').click();
    await expect(page.getByText('337 days · 2,185 entries')).toBeVisible();
    await expectEveryDay(isSplitRightly);
    await expect(yearGrid(page).locator('path')).toHaveCount(7 + 1);
  });

  await test.step('a day that does not exist has no cell', () =>
    expectEveryDay(
      ({ across }, slot) => across(slot, 0.5).length === 0,
      ['02-30', '02-31', '04-31', '06-31', '09-31', '11-31'].map(day => ({
        date: `2024-${day}`,
      })),
    ));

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
    await expect(page.getByText(`Mostly Fear on ${days} days`)).toBeVisible();
    await button(page, 'Fear').click();
    await expectEveryDay(({ across, down }, slot, felt) =>
      [across(slot, 0.4), down(slot, 0.5)].every(runs =>
        agrees(runs, whole(ranked(felt)[0])),
      ),
    );
    await page.reload();
    await expect(dominantOnly).toBeChecked();
  });

  await test.step('a month, with full-size split cells and its mix', async () => {
    await button(page, 'Previous year').click();
    await button(page, 'March 2024').click();
    await button(page, 'Previous month').click();
    const february = DAYS.filter(({ date }) => date.startsWith('2024-02'));
    await expect(button(page, /^February \d+, 2024/)).toHaveCount(29);

    for (const day of [8, 12]) {
      const { felt } = february[day - 1];
      const name = `February ${day}, 2024, ${felt.length} entries, mostly ${ranked(felt)[0]}`;
      const photo = await photograph(button(page, name).locator('svg'));
      expect(isSplitRightly(photo, photo.area, felt)).toBe(true);
    }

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
