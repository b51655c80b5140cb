import { setTextScale } from './support/access';
import {
  answer,
  button,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  logEntry,
  openApp,
  startEntry,
  toast,
} from './support/app';
import {
  changeTime,
  chip,
  dateField,
  draftCards,
  LONELY,
  noteField,
  reloadOnceStored,
  stallDatabase,
  tagField,
  timeChip,
  timeField,
} from './support/form';
import { expect, test } from './support/test';

const heightOf = async locator => (await locator.boundingBox()).height;

test('an entry is saved once, moved in time, deleted and brought back', async ({
  page,
}) => {
  await openApp(page, '2026-03-10T09:30:00-07:00');
  await startEntry(page, LONELY);
  // A space bar that is held repeats, and still counts once.
  await chip(page, 'sleep').focus();
  await page.keyboard.down('Space');
  await page.keyboard.press('Space');
  await expect(chip(page, 'sleep')).toBeChecked();
  await page.keyboard.press('Space');
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('alert', { name: 'Entry saved' })).toBeVisible();
  // One more tap of the same burst, now that a tab lies under it.
  await page.mouse.down({ clickCount: 3 });
  await page.mouse.up({ clickCount: 3 });
  await expect(button(page, 'New entry')).toBeVisible();
  await goToTab(page, 'Search');
  await expect(page.getByTestId('result-count')).toHaveText('1 entry');

  await button(page, 'Date filter').dblclick({ delay: 50 });
  await button(page, 'Done').dblclick({ delay: 50 });
  await expect(page.getByRole('dialog')).toBeHidden();

  await entryRows(page).click();
  for (const [date, time, message] of [
    ['2026-03-10', '11:00', "Time can't be in the future"],
    ['2026-03-08', '02:30', 'The clocks went forward'],
    ['2026-03-08', '', 'Enter a date and a time'],
  ]) {
    await changeTime(page, { date, time });
    await button(page, 'Write in full screen').click();
    await button(page, 'Save').click();
    await expect(page.getByText(message)).toBeInViewport();
    await expect(timeField(page)).toHaveValue(time);
  }
  await dateField(page).pressSequentially('12312025');
  await timeField(page).pressSequentially('1159P');
  await button(page, 'Save').click();
  await expect(page.getByTestId('result-count')).toBeVisible();
  await expect(entryRows(page)).toHaveText([/11:59\sPM/]);

  await entryRows(page).click();
  await expect(timeChip(page)).toContainText('Dec 31, 2025');
  await noteField(page).fill('An afterthought');
  await button(page, 'Delete').click();
  await answer(page, 'Cancel');
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(entryRows(page)).toHaveCount(0);
  await button(toast(page, 'Entry deleted'), 'Undo').click();
  await expect(entryRows(page)).toHaveText([/11:59\sPM$/]);
  await goToTab(page, 'Home');
  await expect(draftCards(page)).toHaveText(/unsaved edit.*An afterthought/);
});

test('a Save under way cannot be discarded, and waits for no timer', async ({
  page,
}) => {
  await openApp(page, '2026-03-10T09:30:00-07:00');
  await page.clock.pauseAt('2026-03-10T10:00:00-07:00');
  await startEntry(page, LONELY);
  await noteField(page).fill('Said and done');
  const resume = await stallDatabase(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await resume();
  await expect(entryRows(page)).toContainText(['Said and done']);
});

test('300 tags take a few rows that keep still, and the rest are a search away', async ({
  page,
}) => {
  const chips = page.getByRole('checkbox');
  const places = () =>
    chips.evaluateAll(all =>
      all.map(one => [one.ariaLabel, one.offsetLeft, one.offsetTop]),
    );
  await openApp(page);
  await importJournal(
    page,
    journalOf(
      Array.from({ length: 300 }, (_, n) => ({
        emotionId: 'calm',
        occurredAt: new Date(Date.UTC(2024, 0, 1 + n, 12)).toISOString(),
        tags: [['Straße', 'Café'][n] ?? `tag ${n}`],
      })),
    ),
  );
  await button(page, 'Log Calm again').click();
  await expect(chips.first()).toHaveAccessibleName('tag 299');
  const before = await places();
  expect(new Set(before.map(([, , top]) => top)).size).toBeLessThanOrEqual(3);
  await chip(page, 'tag 298').press('Space');
  await expect(chip(page, 'tag 298')).toBeChecked();
  expect(await places()).toEqual(before);

  await button(page, `${300 - before.length} more`).click();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter a name for the tag')).toBeVisible();
  await page.keyboard.type('STRASSE\n<b>new</b>\ncafe');
  await expect(chips).toHaveCount(1);
  await chip(page, 'Café').click();
  await expect(tagField(page)).toHaveValue('');
  await expect(chip(page, 'Straße')).toBeChecked();

  await tagField(page).fill('x'.repeat(31));
  await button(page, 'Save').click();
  await expect(page.getByText('up to 30 characters')).toBeVisible();
  await expect(tagField(page)).toBeFocused();
  await tagField(page).fill('never entered');
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([
    /tag 298StraßeCafé<b>new<\/b>never entered$/,
  ]);
});

test('a long note grows its field, is counted and is never cut', async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, LONELY);
  const resting = await heightOf(noteField(page));

  await noteField(page).focus();
  await page.keyboard.insertText('word '.repeat(1040));
  await expect(
    page.getByText('200 characters over the limit of 5,000'),
  ).toBeInViewport();
  await expect(button(page, 'Save')).toBeDisabled();
  expect(await noteField(page).inputValue()).toHaveLength(5200);
  expect(await heightOf(noteField(page))).toBeGreaterThan(4 * resting);

  // As when a phone's keyboard takes half of the page.
  await page.setViewportSize({ width: 390, height: 420 });
  await page.keyboard.type('\nend');
  const field = await noteField(page).boundingBox();
  const save = await button(page, 'Save').boundingBox();
  expect(field.y + field.height).toBeLessThan(save.y);
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });

  await button(page, 'Write in full screen').click();
  await expect(noteField(page)).toBeFocused();
  await expect(button(page, 'New tag')).toBeHidden();
  await noteField(page).fill('😀'.repeat(5000));
  await expect(page.getByText('5,000 / 5,000')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(button(page, 'New tag')).toBeVisible();
  await button(page, 'Save').click();
  await entryRows(page).click();
  await expect(noteField(page)).toHaveValue('😀'.repeat(5000));

  await noteField(page).fill('يوم طويل');
  await expect(noteField(page)).toHaveCSS('text-align', 'right');
});

test('Save asks about half a tag, and the starters stay on offer', async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, LONELY);
  await button(page, 'New tag').click();
  await tagField(page).fill('wo');
  await reloadOnceStored(page);
  await draftCards(page).click();
  await button(page, 'Save').click();
  await answer(page, 'Keep editing');
  await expect(tagField(page)).toHaveValue('wo');
  await button(page, 'Save').click();
  await answer(page, 'Use “work”');
  await expect(entryRows(page)).toHaveText([/work$/]);

  await entryRows(page).click();
  await button(page, 'New tag').click();
  await tagField(page).fill('ex');
  await button(page, 'Save').click();
  await answer(page, 'Add “ex” as a new tag');
  await button(page, 'Log Lonely again').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    'ex',
    'work',
    'family',
    'sleep',
    'friends',
    'health',
    'exercise',
  ]);
});

test("a delete's Undo outlasts the next Save, and waits while it has the focus", async ({
  page,
}) => {
  await openApp(page, '2026-03-10T09:30:00-07:00');
  await logEntry(page, LONELY);
  await logEntry(page, ['Peace', 'Calm']);
  await page.clock.pauseAt('2026-03-10T10:00:00-07:00');
  await entryRows(page).filter({ hasText: 'Lonely' }).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await button(page, 'Log Calm again').click();
  await button(page, 'Save').click();
  await expect(toast(page, 'Undo')).toHaveText([
    /Entry saved/,
    /Entry deleted/,
  ]);

  await button(toast(page, 'Entry deleted'), 'Undo').focus();
  await page.clock.fastForward(9000);
  await expect(toast(page, 'Undo')).toHaveText([/Entry deleted/]);
  await page.keyboard.press('Enter');
  await expect(entryRows(page)).toHaveCount(3);
});

test('a saved entry opens at its note, on a small phone with large text too', async ({
  page,
}) => {
  await setTextScale(page, 2);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await logEntry(page, LONELY, { note: 'Read me. '.repeat(200) });
  await entryRows(page).click();
  const note = await noteField(page).boundingBox();
  const save = await button(page, 'Save').boundingBox();
  expect(note.y).toBeGreaterThan(0);
  expect(save.y - note.y).toBeGreaterThan(66);
});
