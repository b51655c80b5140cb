import { setTextScale } from './support/access';
import {
  button,
  buttonStarting,
  logEntry,
  openApp,
  startEntry,
} from './support/app';
import { expect, test } from './support/test';

const PRIMARIES = [
  'Joy',
  'Love',
  'Peace',
  'Sadness',
  'Anger',
  'Fear',
  'Disgust',
];

const options = page => page.getByRole('group').getByRole('button');
const namesOf = buttons =>
  buttons.evaluateAll(all => all.map(each => each.ariaLabel));
const cards = page => page.getByTestId('leaf-card');
const finder = page => page.getByRole('searchbox', { name: 'Find a feeling' });
const title = (page, name) => page.getByRole('heading', { name, exact: true });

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

test.use({ hasTouch: true });

test('acceptance 3: seven primaries have 3 secondaries each, and those 2 described leaves, 42 in all', async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, []);
  await expect.poll(() => namesOf(options(page))).toEqual(PRIMARIES);

  const lines = new Map();
  for (const primary of PRIMARIES) {
    await button(page, primary).press('Enter');
    await expect(options(page)).toHaveCount(3);
    for (const secondary of await options(page).all()) {
      const [, ...hinted] = (await secondary.innerText()).split('\n');
      await secondary.press('Enter');
      await expect(cards(page)).toHaveText(
        hinted.map(name => new RegExp(`^${name}Never named.{30,}\\.$`)),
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

test('every corner of a wedge chooses it, even before the ring has opened, and each way back goes up one level', async ({
  page,
}) => {
  await openApp(page, '2026-06-15T17:39:00-07:00');
  await startEntry(page, ['Sadness', 'Alone']);
  await browserBackWithinWheel(page);
  await expect(title(page, 'Sadness')).toBeVisible();
  await browserBackWithinWheel(page);
  await expect(title(page, 'How do you feel?')).toBeVisible();

  // With the clock stopped, every animation stays on its first frame.
  await page.clock.pauseAt('2026-06-15T17:50:00-07:00');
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
  await expect(page.getByText(/^5:50\sPM$/)).toBeVisible();
  await touchRing(page, 3 / 7, 0.95);
  await touchRing(page, 0.49, 0.95);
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
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await button(page, 'New entry').press('Enter');
  await expect(button(page, 'Joy')).toBeFocused();
  await press('Tab', 'Tab', 'Tab', 'Enter');
  await expect(button(page, 'Hurt')).toBeFocused();
  await expect(page.getByRole('group').locator('path').first()).toHaveAttribute(
    'stroke',
    '#1A1A1A',
  );
  await expect(button(page, 'Hurt')).toHaveAccessibleDescription(
    'Disappointed Grieving',
  );
  await press('Tab', 'Space');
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

test('the finder leads to counted leaf cards, or back to the wheel, and Change keeps the note', async ({
  page,
}) => {
  await openApp(page);
  await logEntry(page, ['Fear', 'Worried', 'Anxious']);
  await startEntry(page, []);
  await finder(page).fill('stressed');
  await expect(cards(page)).toHaveText([
    /^OverwhelmedNever named.*Fear · Worried, for “stressed”$/,
    /^Anxious1 time/,
  ]);
  await expect(page.getByRole('status')).toHaveText(
    'Nearest: Overwhelmed, Anxious',
  );
  await expect(options(page)).toHaveCount(0);

  await finder(page).fill('suicidal');
  await expect(
    page.getByText(/emergency number or a crisis line/),
  ).toBeVisible();

  await finder(page).fill('qwerty');
  await expect(page.getByRole('status')).toHaveText(
    'No match. Start from the wheel.',
  );
  await expect(options(page)).toHaveCount(7);

  await finder(page).fill('jaw');
  await buttonStarting(page, 'Relaxed').click();
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('After the swim');
  await button(page, 'Change emotion').click();
  await button(page, 'Joy').click();
  await browserBackWithinWheel(page);
  await expect(title(page, 'Change the feeling')).toBeVisible();
  await finder(page).fill('thankful');
  await cards(page).click();
  await expect(title(page, 'Grateful')).toBeVisible();
  await expect(note).toHaveValue('After the swim');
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
    await option.tap();
  }
  await expect(button(page, 'Save')).toBeVisible();
});
