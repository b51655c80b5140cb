import {
  button,
  buttonStarting,
  entryRows,
  goToTab,
  logEntry,
  openApp,
  startEntry,
} from './support/app';
import { expect, test } from './support/test';
import { cards, finder, options, title } from './support/wheel';

const supportCard = page => page.getByTestId('support-card');

test('the finder leads to counted leaf cards, or back to the wheel, and Change keeps the note', async ({
  page,
}) => {
  await openApp(page);
  await logEntry(page, ['Fear', 'Anxious']);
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
  await expect(title(page, 'Change the feeling')).toBeVisible();
  await finder(page).fill('thankful');
  await cards(page).filter({ visible: true }).click();
  await expect(title(page, 'Grateful')).toBeVisible();
  await expect(note).toHaveValue('After the swim');
});

test("the finder keeps the user's word, and next time leads from it to their leaf", async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, []);
  await finder(page).fill('stressed');
  await expect(cards(page)).toHaveText([/^Overwhelmed/, /^Anxious/]);
  await cards(page).last().click();
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([/^Anxious.*stressed/]);

  await startEntry(page, []);
  await finder(page).fill('Stressed');
  await expect(cards(page)).toHaveText([/^Anxious/, /^Overwhelmed/]);
});

test('words of self-harm bring the helpline, offline too, and block nothing', async ({
  page,
  context,
}) => {
  await openApp(page);
  await startEntry(page, []);
  await finder(page).fill('dying of laughter');
  await expect(page.getByRole('status')).toHaveText(/No match|Nearest/);
  await expect(supportCard(page)).toBeHidden();

  await context.setOffline(true);
  await finder(page).fill('no reason to live');
  await expect(supportCard(page)).toContainText('United States');
  await expect(cards(page)).toHaveText([/^Helpless/, /^Numb/]);
  await expect(button(page, 'Call 988')).toBeVisible();

  await page.evaluate(() => {
    window.opened = [];
    window.open = url => window.opened.push(url);
  });
  await button(page, 'Text 988').click();
  await button(page, /another country/).press('Enter');
  expect(await page.evaluate(() => window.opened)).toEqual([
    'sms:988',
    'https://findahelpline.com/',
  ]);

  await buttonStarting(page, 'Helpless').click();
  await expect(button(page, 'Save')).toBeVisible();
});

test('support is a tap away from a sentence that the finder cannot read', async ({
  page,
}) => {
  await openApp(page);
  await startEntry(page, []);
  await finder(page).fill('the hour has come at last');
  await button(page, 'Need to talk to someone?').click();
  await expect(button(page, 'Call 988')).toBeVisible();
});

for (const [locale, buttons, country] of [
  ['en-GB', ['Call 116 123', 'in another country'], 'United Kingdom'],
  ['de-DE', ['Find a helpline'], 'your country'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("Settings has the region's helpline, and the address does not show the visit", async ({
      page,
    }) => {
      await openApp(page);
      await goToTab(page, 'Settings');
      await button(page, 'Get support').click();
      await expect(supportCard(page)).toContainText(country);
      await expect(supportCard(page).getByRole('button')).toHaveText(
        buttons.map(name => new RegExp(name)),
      );
      await expect(page).toHaveURL(/settings$/);
    });
  });
}
