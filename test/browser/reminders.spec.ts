import ICAL from 'ical.js';
import { button, entryRows, goToTab, logEntry, openApp } from './support/app';
import { addSensor, turnLockOn } from './support/lock';
import { expect, test } from './support/test';
import { download } from './support/transfer';

const finder = page => page.getByRole('searchbox', { name: 'Find a feeling' });

async function openReminders(page) {
  await goToTab(page, 'Settings');
  await button(page, 'Reminders').click();
}

async function calendarEvent(page) {
  const { text } = await download(page, 'Add to calendar');
  return new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent');
}

test('a reminder goes to the calendar, whose link opens the wheel with the familiar feelings', async ({
  page,
}) => {
  await openApp(page, '2026-03-14T12:00:00-07:00');
  await logEntry(page, ['Peace', 'Restful', 'Calm']);
  await openReminders(page);
  await button(page, 'Add reminder').click();
  await expect(page.getByText('cannot skip a day')).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('07:45');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await expect(async () =>
    expect((await calendarEvent(page)).toString()).toMatch(
      /DTSTART:20260316T074500\r[^]*BYDAY=MO,TU,WE,TH,FR,SA\r/,
    ),
  ).toPass();

  await page.goto((await calendarEvent(page)).getFirstPropertyValue('url'));
  await expect(finder(page)).toBeVisible();
  await button(page, 'Log Calm again').click();
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveCount(2);

  await page.reload();
  await openReminders(page);
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('07:45');
  await button(page, 'Remove reminder 1').click();
  await expect(page.getByText('No reminders')).toBeVisible();
});

test('a web app installed on iOS leaves the link out', async ({ page }) => {
  await page.addInitScript(() => (navigator.standalone = true));
  await openApp(page);
  await openReminders(page);
  await button(page, 'Add reminder').click();
  expect((await calendarEvent(page)).toString()).not.toMatch(/URL|http/);
});

test('the installed app’s shortcut opens the wheel over Home, after the lock', async ({
  page,
  request,
}) => {
  const manifest = await (await request.get('/manifest.webmanifest')).json();
  expect(manifest.shortcuts).toMatchObject([{ name: 'New entry' }]);
  await addSensor(page);
  await openApp(page);
  await goToTab(page, 'Settings');
  await turnLockOn(page);

  await page.goto(manifest.shortcuts[0].url);
  await expect(button(page, 'Unlock')).toBeVisible();
  await expect(finder(page)).toHaveCount(0);
  await button(page, 'Unlock').click();
  await expect(finder(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});
