import { button, goToTab, logEntry, openApp, startEntry } from './support/app';
import { writeJournalFile } from './support/journalFile';
import {
  addSensor,
  leaveFor,
  lockSwitch,
  setVisibility,
  turnLockOn,
} from './support/lock';
import { expect, test } from './support/test';

const NOW = '2026-10-14T17:40:00-07:00';
const LONELY = ['Sadness', 'Alone', 'Lonely'];

async function expectLocked(page, action) {
  await expect(button(page, action)).toBeVisible();
  await expect(button(page, action)).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('button', { includeHidden: true })).toHaveCount(
    1,
  );
  expect(await page.locator('body').innerHTML()).not.toMatch(
    /Lonely|secret|year-grid/,
  );
}

test('acceptance 9: after 61 s away the journal is locked, and cancelling keeps it hidden', async ({
  page,
}) => {
  const sensor = await addSensor(page);
  await openApp(page, NOW);
  await logEntry(page, LONELY, { note: 'a saved secret' });
  await turnLockOn(page);
  await goToTab(page, 'Home');
  await startEntry(page, LONELY);
  await page.getByRole('textbox', { name: 'Note' }).fill('an unsaved secret');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await test.step('a short absence only covers the screen, dialog and all', async () => {
    await setVisibility(page, 'hidden');
    await page.getByTestId('cover').click({ trial: true });
    await leaveFor(page, 20);
    await button(page, 'Keep editing').click({ trial: true });
  });

  await leaveFor(page, 61);
  await expectLocked(page, 'Unlock');
  await sensor('setUserVerified', { isUserVerified: false });
  await button(page, 'Unlock').click();
  await expectLocked(page, 'Try again');
  await button(page, 'Try again').click();
  await expectLocked(page, 'Try again');
  await page.goBack();
  await expectLocked(page, 'Try again');

  await test.step('unlocking goes to Home, which offers the draft', async () => {
    await sensor('setUserVerified', { isUserVerified: true });
    await button(page, 'Try again').click();
    await expect(page.getByTestId('year-grid')).toBeVisible();
    await expect(page.getByText('an unsaved secret')).toBeVisible();
  });
});

test('the lock holds from launch, fails closed, and outlives a lost credential', async ({
  page,
}) => {
  await openApp(page, NOW);
  await goToTab(page, 'Settings');
  await expect(lockSwitch(page)).toBeDisabled();
  await expect(lockSwitch(page)).toHaveAccessibleDescription(/Set up a face/);
  const sensor = await addSensor(page);
  await leaveFor(page, 1);
  await turnLockOn(page);

  await test.step('nothing is drawn at launch, even with one flag lost', async () => {
    await page.addInitScript(() =>
      new MutationObserver(() => {
        window.sawTabs ||= !!document.querySelector('[role=tab]');
      }).observe(document, { childList: true, subtree: true }),
    );
    await page.evaluate(() => localStorage.removeItem('huefelt.lockEnabled'));
    await page.reload();
    await expectLocked(page, 'Unlock');
    expect(await page.evaluate(() => window.sawTabs)).toBe(false);
  });

  await test.step('an answer that did not verify the user is refused', async () => {
    await sensor('setResponseOverrideBits', { isBadUV: true });
    await button(page, 'Unlock').click();
    await expectLocked(page, 'Try again');
    await sensor('setResponseOverrideBits', { isBadUV: false });
  });

  await test.step('a lost credential is enrolled again', async () => {
    await sensor('clearCredentials');
    await button(page, 'Try again').click();
    await goToTab(page, 'Settings');
    expect((await sensor('getCredentials')).credentials).toHaveLength(1);
  });

  await test.step('once turned off, it stays off', async () => {
    await lockSwitch(page).click();
    await expect(lockSwitch(page)).not.toBeChecked();
    await openApp(page);
  });

  await test.step("a damaged journal's screen is behind it", async () => {
    await turnLockOn(page);
    await writeJournalFile(page, Buffer.from('not a database'.repeat(100)));
    await page.goto('/');
    await expectLocked(page, 'Unlock');
    await button(page, 'Unlock').click();
    await expect(button(page, 'Share the file')).toBeVisible();
  });

  await test.step('it stays shut when the sensor has gone', async () => {
    await sensor('removeVirtualAuthenticator');
    await page.reload();
    await button(page, 'Unlock').click();
    await expectLocked(page, 'Try again');
  });
});
