import emotions from '../../src/assets/emotions.json';
import { setTextScale } from './support/access';
import {
  button,
  buttonStarting,
  entryRows,
  openApp,
  startEntry,
} from './support/app';
import { expect, test } from './support/test';
import { cards, finder, options, title } from './support/wheel';

const PRIMARIES = [
  'Joy',
  'Love',
  'Peace',
  'Sadness',
  'Anger',
  'Fear',
  'Disgust',
];

const namesOf = buttons =>
  buttons.evaluateAll(all => all.map(each => each.ariaLabel));

/** Touches the ring so many turns from its top, and so far from its middle to its rim. */
async function touchRing(page, turns, out) {
  const { x, y, width } = await page.getByTestId('wheel-ring').boundingBox();
  const angle = 2 * Math.PI * turns;
  await page.touchscreen.tap(
    x + (width / 2) * (1 + out * Math.sin(angle)),
    y + (width / 2) * (1 - out * Math.cos(angle)),
  );
}

/** The app undoes the step in history, so that there is one left for the next press. */
async function browserBackWithinWheel(page) {
  await page.goBack();
  await expect(page).toHaveURL(/wheel$/);
}

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

test('acceptance 3: seven primaries have 3 secondaries each, and those 2 described leaves, 42 in all', async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, []);
  await expect.poll(() => namesOf(options(page))).toEqual(PRIMARIES);

  const lines = new Map();
  for (const primary of PRIMARIES) {
    await button(page, primary).press('Enter');
    await expect(options(page)).toHaveCount(3 + 6);
    const names = await namesOf(options(page));
    for (const at of [0, 3, 6]) {
      const [secondary, ...leaves] = names.slice(at, at + 3);
      await button(page, secondary).press('Enter');
      await expect(options(page)).toHaveText(
        leaves.map(name => new RegExp(`^${name}Never named.{30,}\\.$`)),
      );
      for (const text of await cards(page).allInnerTexts()) {
        const [name, , line] = text.split('\n');
        lines.set(name, line);
      }
      await button(page, 'Back').press('Enter');
    }
    await button(page, 'Back').press('Enter');
  }
  expect(new Set(lines.values()).size).toBe(42);
});

test('each of the 42 feelings is saved in four taps, and in five by the cards', async ({
  page,
}) => {
  test.slow();
  const byId = id => emotions.find(emotion => emotion.id === id);
  const tapsToSave = async (...path) => {
    await page.evaluate(() => (window.taps = 0));
    await startEntry(page, path);
    await button(page, 'Save').click();
    await expect(entryRows(page).first()).toContainText(path.at(-1));
    return page.evaluate(() => window.taps);
  };
  await openApp(page, '2026-06-15T12:30:00-07:00');
  await page.evaluate(() =>
    addEventListener('pointerdown', () => window.taps++, true),
  );

  const taps = [];
  for (const leaf of emotions.filter(({ level }) => level === 3)) {
    taps.push(
      await tapsToSave(byId(byId(leaf.parentId).parentId).name, leaf.name),
    );
  }
  expect(taps).toEqual(Array(42).fill(4));
  expect(await tapsToSave('Sadness', 'Alone', 'Lonely')).toBe(5);
});

test('a double tap does not choose on the next level, though a later or further tap does', async ({
  page,
  context,
}) => {
  await openApp(page);
  await startEntry(page, []);
  const devtools = await context.newCDPSession(page);
  const { x, y, width } = await page.getByTestId('wheel-ring').boundingBox();
  // The touches' times must lie in the past, yet after the page began.
  const start = Date.now();
  await page.waitForTimeout(2500);
  // Each touch carries its own time, so the machine's speed does not matter.
  const tapAt = async (ms, across) => {
    const timestamp = (start + ms) / 1000;
    const touchPoints = [{ x: x + width * across, y: y + width * 0.55 }];
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp,
    });
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };

  await tapAt(0, 0.9);
  await expect(title(page, 'Peace')).toBeVisible();
  await tapAt(200, 0.91);
  await tapAt(250, 0.3);
  await expect(title(page, 'Peace · Grounded')).toBeVisible();

  await button(page, 'Back').press('Enter');
  await button(page, 'Back').press('Enter');
  await tapAt(2000, 0.9);
  await expect(title(page, 'Peace')).toBeVisible();
  await tapAt(2320, 0.9);
  await expect(title(page, 'Content')).toBeVisible();
});

test('Back from an untouched form returns to where the leaf was chosen', async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, ['Sadness', 'Lonely', 'Cancel']);
  await expect(title(page, 'Sadness')).toBeVisible();
  await expect(button(page, 'Lonely')).toBeFocused();

  await button(page, 'Alone').click();
  await buttonStarting(page, 'Rejected').click();
  await expect(button(page, 'Save')).toBeVisible();
  await page.goBack();
  await expect(title(page, 'Sadness · Alone')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await finder(page).fill('homesick');
  await cards(page).first().click();
  await button(page, 'Cancel').click();
  await expect(finder(page)).toHaveValue('homesick');
});

test('every corner of a wedge chooses it, and each way back goes up one level', async ({
  page,
}) => {
  await openApp(page, '2026-06-15T17:39:00-07:00');
  await startEntry(page, ['Sadness', 'Alone']);
  await browserBackWithinWheel(page);
  await expect(title(page, 'Sadness')).toBeVisible();
  await browserBackWithinWheel(page);
  await expect(title(page, 'How do you feel?')).toBeVisible();

  for (const [index, name] of PRIMARIES.entries()) {
    for (const [across, out] of [
      [-0.45, 0.95],
      [0.45, 0.95],
      [-0.4, 0.43],
      [0.4, 0.43],
    ]) {
      await touchRing(page, (index + across) / 7, out);
      await expect(title(page, name)).toBeVisible();
      await touchRing(page, 0, 0);
      await expect(finder(page)).toBeVisible();
    }
  }
  await expect(page.getByText(/^5:\d\d\sPM$/)).toBeVisible();
  await touchRing(page, 3 / 7, 0.95);
  await touchRing(page, 0.49, 0.6);
  await expect(cards(page)).toHaveText([/^Lonely/, /^Rejected/]);
  await page.clock.resume();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.goBack();
  await expect(button(page, 'New entry')).toBeVisible();
  await startEntry(page, ['Close']);
  await expect(button(page, 'New entry')).toBeVisible();
});

test('a keyboard alone names a feeling, and the focus follows the levels', async ({
  page,
}) => {
  const press = async (...keys) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
  await openApp(page);
  await button(page, 'New entry').press('Enter');
  await expect(button(page, 'Joy')).toBeFocused();
  await press('Tab', 'Tab', 'Tab', 'Enter');
  await expect(button(page, 'Hurt')).toBeFocused();
  await expect(
    page.getByRole('group').locator('path[stroke="#1A1A1A"]'),
  ).toBeVisible();
  await expect(button(page, 'Hurt')).toHaveAccessibleDescription(
    'Disappointed Grieving',
  );
  await press('Tab');
  await expect(button(page, 'Disappointed')).toBeFocused();
  await press('Tab', 'Tab', 'Space');
  await expect(buttonStarting(page, 'Lonely')).toBeFocused();
  await press('Shift+Tab', 'Enter');
  await expect(button(page, 'Alone')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Sadness')).toBeFocused();

  // The ring comes and goes under the field while this is typed.
  await finder(page).pressSequentially('I feel so tierd');
  await expect(finder(page)).toHaveValue('I feel so tierd');
  await expect(cards(page)).toHaveText([/^Drained/]);
  await press('Enter', 'Tab', 'Tab', 'Enter');
  await expect(title(page, 'Drained')).toBeVisible();
  await expect(button(page, 'Save')).toBeVisible();
});

test('at 200% text on a small, short screen, every name is whole and in reach', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await setTextScale(page, 2);
  await openApp(page);
  await startEntry(page, []);
  for (const name of ['Love', 'Warmhearted', 'Compassionate']) {
    const option = buttonStarting(page, name);
    const words = await option.getByText(name, { exact: true }).boundingBox();
    const frame = await option.boundingBox();
    expect(words.height).toBeGreaterThan(30);
    expect(words.height).toBeLessThan(60);
    expect(words.x + words.width).toBeLessThan(frame.x + frame.width);
    expect(frame.x + frame.width).toBeLessThan(320);
    await option.press('Enter');
  }
  await expect(button(page, 'Save')).toBeVisible();
});
