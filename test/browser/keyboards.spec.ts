import {
  button,
  entryRows,
  goToTab,
  logEntry,
  openApp,
  startEntry,
} from './support/app';
import { chip, LONELY, noteField, tagField } from './support/form';
import { addSafariKeyboard, inputMethodOf } from './support/keyboards';
import { expect, test } from './support/test';

async function openRenameDialog(page) {
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await button(page, 'Rename work').click();
  await tagField(page).focus();
}

test('composing Korean and Japanese is never interrupted', async ({ page }) => {
  const input = await inputMethodOf(page);
  async function compose(...steps) {
    for (const text of steps) {
      await input.compose(text);
      // Long enough for a draft to be stored in the middle of the letter.
      await page.clock.runFor(400);
    }
  }

  await openApp(page, '2026-03-10T09:30:00-07:00');
  await startEntry(page, LONELY);
  const starts = await page.evaluateHandle(() => {
    const seen = [];
    globalThis.addEventListener('compositionstart', () => seen.push(1));
    return seen;
  });
  await noteField(page).focus();
  await compose('ㅎ', '하', '한');
  await input.commit('한');
  await compose('ㄱ', '그', '글');
  await input.commit('글');
  await expect(noteField(page)).toHaveValue('한글');

  await button(page, 'New tag').click();
  await compose('し', 'しご', 'しごと', '仕事');
  await input.takeKey('Enter');
  await input.commit('仕事');
  await expect(tagField(page)).toHaveValue('仕事');
  await expect(chip(page, '仕事')).toHaveCount(0);
  await page.keyboard.press('Enter');
  expect(await starts.jsonValue()).toHaveLength(3);

  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([/한글仕事$/]);
});

test('Escape during a composition ends only the composition', async ({
  page,
}) => {
  const input = await inputMethodOf(page);
  const take = key => () => input.takeKey(key);
  const end = () => input.compose('');
  const orders = [
    [take('Escape'), end],
    [take('Process'), end],
    [end, take('Escape')],
    [take('Escape'), end, () => page.keyboard.down('Escape')],
  ];

  /** `layer` outlasts a cancelled composition, in each order of events, and closes on a plain Escape. */
  async function expectOnlyPlainEscapeCloses(layer) {
    for (const steps of orders) {
      await input.compose('しご');
      for (const step of steps) {
        await step();
      }
      await input.releaseEscape();
      await expect(layer).toBeVisible();
    }
    await page.keyboard.press('Escape');
    await expect(layer).toBeHidden();
  }

  await openApp(page);
  await logEntry(page, LONELY, { tags: ['work'] });
  await entryRows(page).click();
  await button(page, 'Write in full screen').click();
  await expectOnlyPlainEscapeCloses(button(page, 'Leave full screen'));
  await button(page, 'Cancel').click();

  await openRenameDialog(page);
  await expectOnlyPlainEscapeCloses(page.getByRole('dialog'));

  await goToTab(page, 'Search');
  await button(page, 'Tag filter').click();
  await expectOnlyPlainEscapeCloses(page.getByRole('dialog'));
});

test("Safari's keyboard hides no Save, however it pans the page", async ({
  page,
}) => {
  const leaveInView = await addSafariKeyboard(page);
  async function expectAboveKeyboard(...controls) {
    for (const top of [0, 260, 90]) {
      await leaveInView({ top, height: 420 });
      for (const control of controls) {
        const { y, height } = await control.boundingBox();
        expect(y).toBeGreaterThanOrEqual(top);
        expect(y + height).toBeLessThanOrEqual(top + 420);
      }
    }
    await leaveInView({ top: 0, height: 844 });
  }

  await openApp(page);
  await startEntry(page, LONELY);
  await chip(page, 'work').click();
  const save = button(page, 'Save');
  const resting = await save.boundingBox();
  await noteField(page).focus();
  await expectAboveKeyboard(save, noteField(page));
  expect(await save.boundingBox()).toEqual(resting);
  await save.click();

  await openRenameDialog(page);
  await expectAboveKeyboard(save, tagField(page));
});
