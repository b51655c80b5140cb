import {
  button,
  buttonStarting,
  entryRows,
  openApp,
  startEntry,
  toast,
} from './support/app';
import {
  chip,
  chooseOnWheel,
  draftCards,
  LONELY,
  noteField,
  reloadOnceStored,
  wordField,
} from './support/form';
import { expect, test } from './support/test';

test("the finder's word stays with its leaf, and a typed one with the entry", async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'New entry').click();
  await page.getByRole('searchbox').fill('homesick');
  await buttonStarting(page, 'Lonely').click();
  await expect(wordField(page)).toHaveValue('homesick');

  await noteField(page).fill('Far from it all');
  await reloadOnceStored(page);
  await draftCards(page).click();
  await expect(wordField(page)).toHaveValue('homesick');
  await chooseOnWheel(page, 'Change emotion', ['Peace', 'Calm']);
  await expect(wordField(page)).toHaveValue('');

  await wordField(page).fill('😀'.repeat(31));
  await button(page, 'Write in full screen').click();
  await button(page, 'Save').click();
  await expect(
    toast(page, /^1 character over the limit of 30$/),
  ).toBeInViewport();
  await wordField(page).fill(' mellow ');
  await chooseOnWheel(page, 'Change emotion', ['Peace', 'Content']);
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([/^Content.*mellow/]);

  await entryRows(page).click();
  await expect(wordField(page)).toHaveValue('mellow');
  await expect(button(page, 'Also feeling')).toHaveCount(0);
  await wordField(page).clear();
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([/^Content(?!.*mellow)/]);
  await button(toast(page, 'Entry saved'), 'Undo').click();
  await expect(entryRows(page)).toHaveText([/mellow/]);
});

test('"Also feeling" saves an entry for each of four feelings, and Undo makes them one draft again', async ({
  page,
}) => {
  const added = buttonStarting(page, 'Remove');
  await openApp(page);
  await startEntry(page, LONELY);
  await chip(page, 'family').click();
  await noteField(page).fill('She has moved out');
  for (const path of [
    ['Joy', 'Hopeful'],
    ['Sadness', 'Lonely'],
    ['Joy', 'Proud'],
    ['Peace', 'Calm'],
  ]) {
    await chooseOnWheel(page, 'Also feeling', path);
  }
  await expect(added).toHaveText([/Hopeful/, /Proud/, /Calm/]);
  await expect(button(page, 'Also feeling')).toHaveCount(0);
  await button(page, 'Remove Calm').press('Enter');
  await chooseOnWheel(page, 'Also feeling', ['Peace', 'Relieved']);

  await button(page, 'Save').dblclick();
  await expect(entryRows(page)).toHaveText(Array(4).fill(/family/));
  await expect(entryRows(page).filter({ hasText: 'moved out' })).toHaveText([
    /^Lonely/,
  ]);

  await button(toast(page, 'Entry saved'), 'Undo').click();
  await expect(page.getByText('Log your first feeling')).toBeVisible();
  await draftCards(page).click();
  await expect(added).toHaveText([/Hopeful/, /Proud/, /Relieved/]);
  await expect(noteField(page)).toHaveValue('She has moved out');
  await expect(chip(page, 'family')).toBeChecked();
});
