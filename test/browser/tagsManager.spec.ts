import {
  answer,
  button,
  buttonStarting,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  openApp,
  toast,
} from './support/app';
import { expect, test } from './support/test';

const rows = page => page.getByTestId('tag-row').filter({ visible: true });
const dialog = page => page.getByRole('dialog');
const nameField = page => page.getByRole('textbox', { name: 'Tag name' });
const filter = page => page.getByRole('searchbox', { name: 'Filter tags' });

const entry = (day, emotionId, ...tags) => ({
  emotionId,
  tags,
  occurredAt: `2025-03-0${day}T12:00:00.000-08:00`,
});

async function openTags(page, entries) {
  await openApp(page);
  if (entries) {
    await importJournal(page, journalOf(entries));
  }
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
}

async function enterName(page, name) {
  await nameField(page).fill(name);
  await page.keyboard.press('Enter');
}

test('a new tag needs a name that is not empty, too long or taken', async ({
  page,
}) => {
  await openTags(page);
  await expect(page.getByText('No tags yet')).toBeVisible();
  await button(page, 'Create a tag').click();
  await expect(nameField(page)).toBeFocused();
  await enterName(page, '  Straße ');
  await expect(button(page, 'Straße, No entries')).toBeVisible();

  await button(page, 'New tag').click();
  for (const [name, problem] of [
    ['  ', 'Enter a name for the tag'],
    ['😀'.repeat(31), "A tag's name can have up to 30 characters"],
    ['STRASSE', 'You already have a tag with this name'],
  ]) {
    await enterName(page, name);
    await expect(dialog(page).getByRole('alert')).toHaveText(problem);
    await expect(nameField(page)).toHaveValue(name);
  }
  await nameField(page).fill("<b>x</b>'); DROP--");
  await answer(page, 'Save');
  await expect(rows(page).getByText("<b>x</b>'); DROP--")).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
  await expect(button(page, 'New tag')).toBeFocused();
});

test('tags are renamed, merged and deleted, and their entries stay', async ({
  page,
}) => {
  await openTags(page, [
    entry(1, 'anxious', 'work'),
    entry(2, 'anxious', 'work', 'job'),
    entry(3, 'proud', 'job'),
    entry(4, 'calm', 'café'),
  ]);
  await expect(
    button(page, 'work, 2 entries, Last used Mar 2, 2025, Fear 2'),
  ).toBeVisible();

  await test.step('a change of case is a plain rename', async () => {
    await button(page, 'Rename work').click();
    await enterName(page, 'Work');
    await expect(toast(page, 'Tag renamed')).toBeVisible();
    await expect(button(page, 'Rename Work')).toBeFocused();
  });

  await test.step("another tag's name offers a merge", async () => {
    await button(page, 'Rename job').click();
    await enterName(page, 'WORK');
    await expect(dialog(page)).toContainText(
      '2 entries tagged “job” will be tagged “Work” instead',
    );
    await answer(page, 'Cancel');
    await expect(nameField(page)).toHaveValue('WORK');
    await answer(page, 'Save');
    await answer(page, 'Merge');
    await expect(rows(page)).toHaveCount(2);
    await button(
      page,
      'Work, 3 entries, Last used Mar 3, 2025, Fear 2, Joy 1',
    ).click();
    await expect(entryRows(page)).toHaveText([/Work/, /Work/, /Work/]);
  });

  await test.step('a delete says what it will do', async () => {
    await goToTab(page, 'Settings');
    await button(page, 'Delete Work').click();
    await expect(dialog(page)).toContainText(
      '3 entries will lose this tag. The entries themselves are kept.',
    );
    await answer(page, 'Cancel');
    await button(page, 'Delete Work').click();
    await answer(page, 'Delete');
    await expect(rows(page)).toHaveText([/^café/]);
    await page.reload();
    await goToTab(page, 'Search');
    await expect(entryRows(page)).toHaveCount(4);
    await expect(entryRows(page).filter({ hasText: /work|job/i })).toHaveCount(
      0,
    );
  });
});

test('of 300 tags only those near the screen are drawn, and each is a filter or a Tab away', async ({
  page,
}) => {
  const names = Array.from({ length: 299 }, (_, n) => `place ${n + 1}`);
  await openTags(
    page,
    ['Café', ...names].map(name => entry(1, 'calm', name)),
  );
  await expect(
    page.getByText('300 tags').filter({ visible: true }),
  ).toBeVisible();
  await expect(buttonStarting(page, 'place 2')).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(60);

  const first = button(page, /^Café,/);
  await button(page, 'Delete place 1').click();
  await answer(page, 'Delete');
  await expect(
    page.getByText('299 tags').filter({ visible: true }),
  ).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  await expect(first).toBeInViewport();

  await first.focus();
  for (const name of names.slice(1, 25)) {
    for (let control = 0; control < 3; control++) {
      await page.keyboard.press('Tab');
    }
    await expect(buttonStarting(page, name)).toBeFocused();
  }

  await button(page, 'New tag').click();
  await enterName(page, 'swimming');
  await expect(buttonStarting(page, 'swimming')).toBeInViewport();

  await filter(page).fill('CAFE');
  await expect(rows(page)).toHaveText([/^Café/]);
  await button(page, 'Rename Café').click();
  await enterName(page, 'tea room');
  await expect(buttonStarting(page, 'tea room')).toBeInViewport();

  await filter(page).fill('zoo');
  await expect(page.getByText('No matching tags')).toBeVisible();
  await button(page, 'Create a tag').click();
  await answer(page, 'Save');
  await expect(rows(page)).toHaveText([/^zoo/]);
});
