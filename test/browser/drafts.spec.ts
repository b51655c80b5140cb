import {
  answer,
  button,
  buttonStarting,
  entryRows,
  openApp,
  startEntry,
  toast,
} from './support/app';
import {
  changeTime,
  chip,
  chooseOnWheel,
  draftCards,
  LONELY,
  noteField,
  reloadOnceStored,
  setDiskFull,
  tagField,
  timeChip,
  wouldWarn,
} from './support/form';
import { expect, test } from './support/test';

const feeling = (page, name) =>
  page.getByRole('heading', { name, exact: true });

test('a reload in the middle of a note gives all of it back', async ({
  page,
}) => {
  const note = 'First line  with two spaces 😀\n\nand half a sente';
  await openApp(page);
  await startEntry(page, LONELY);
  await changeTime(page, { date: '2024-02-29', time: '20:15' });
  await chip(page, 'sleep').click();
  await noteField(page).pressSequentially(note);
  await chooseOnWheel(page, 'Change emotion', ['Peace', 'Calm']);
  await expect(noteField(page)).toHaveValue(note);

  await reloadOnceStored(page);
  await expect(draftCards(page)).toHaveText(/Calm.*half a sente/);

  await startEntry(page, LONELY);
  await noteField(page).fill('A second draft');
  await button(page, 'Cancel').click();
  await answer(page, 'Keep as draft');
  await expect(draftCards(page)).toHaveText([/A second draft/, /half a sente/]);

  await draftCards(page).last().click();
  await expect(feeling(page, 'Calm')).toBeVisible();
  await button(page, 'Write in full screen').click();
  await page.keyboard.type('nce');
  await page.keyboard.press('Escape');
  await expect(noteField(page)).toHaveValue(`${note}nce`);
  await expect(timeChip(page)).toContainText(/Feb 29, 2024, 8:15\sPM/);
  await expect(chip(page, 'sleep')).toBeChecked();
  await button(page, 'Save').click();
  await expect(toast(page, 'Entry saved')).toBeVisible();
  await expect(button(page, 'Feb 2024')).toBeVisible();
  await expect(draftCards(page)).toHaveText([/A second draft/]);

  await draftCards(page).click();
  await button(page, 'Cancel').click();
  await answer(page, 'Discard');
  await expect(button(page, 'New entry')).toBeVisible();
  await expect(draftCards(page)).toHaveCount(0);

  await expect(page).toHaveURL('/');
  await page.goForward();
  await expect(page.getByText('This entry is no longer here')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'New entry')).toBeVisible();
});

test('every way out of an edited form asks first', async ({ page }) => {
  const question = page.getByRole('dialog', { name: 'Discard this entry?' });
  await openApp(page);
  await startEntry(page, LONELY);
  await noteField(page).fill('Taken back');
  await noteField(page).clear();
  await button(page, 'Cancel').click();

  // An untouched form goes back to where its leaf was chosen.
  await expect(page.getByTestId('leaf-card')).toHaveCount(2);
  await buttonStarting(page, 'Rejected').press('Enter');
  await expect(page).toHaveURL('/entry');
  await page.goBack();
  await buttonStarting(page, 'Lonely').press('Enter');
  await button(page, 'New tag').click();
  await tagField(page).fill('fleeting');
  await tagField(page).press('Enter');
  await noteField(page).fill('Still here');
  await chooseOnWheel(page, 'Change emotion', ['Peace', 'Calm']);

  await expect(page).toHaveURL('/entry');
  await page.goForward();
  await button(page, 'Close').click();
  await expect(feeling(page, 'Calm')).toBeVisible();

  await button(page, 'Write in full screen').click();
  await expect(page).toHaveURL('/entry');
  await page.goBack();
  await expect(chip(page, 'fleeting')).toBeVisible();

  await button(page, 'Cancel').click();
  await expect(question).toBeVisible();
  await expect(button(question, 'Discard')).not.toBeFocused();
  await page.keyboard.press('Escape');
  for (const choice of ['Keep editing', 'Keep editing', 'Discard']) {
    await expect(noteField(page)).toHaveValue('Still here');
    await expect(page).toHaveURL('/entry');
    await page.goBack();
    await answer(page, choice);
  }
  await expect(button(page, 'New entry')).toBeVisible();

  await expect(page).toHaveURL('/');
  await page.evaluate(() => globalThis.history.go(2));
  await expect(noteField(page)).toHaveValue('');
  await expect(chip(page, 'fleeting')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveCount(1);
  await expect(draftCards(page)).toHaveCount(0);
});

test('on a full disk the form says why, keeps its text and saves later', async ({
  page,
}) => {
  const note = 'Words that must not be lost';
  await openApp(page);
  await startEntry(page, LONELY);
  await setDiskFull(page, true);
  await noteField(page).fill(note);
  await expect(toast(page, /Draft not stored.*out of storage/)).toBeVisible();
  expect(await wouldWarn(page)).toBe(true);

  await button(page, 'Cancel').click();
  await answer(page, 'Keep as draft');
  await button(page, 'Save').click();
  await expect(toast(page, /Not saved.*out of storage/)).toBeVisible();
  await expect(noteField(page)).toHaveValue(note);

  await setDiskFull(page, false);
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([new RegExp(note)]);
  await expect(draftCards(page)).toHaveCount(0);
});
