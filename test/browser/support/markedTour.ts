import { expect } from '@playwright/test';
import {
  answer,
  button,
  buttonStarting,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  logEntry,
  toast,
} from './app';
import { noteField, tagField, wordField } from './form';
import { leaveFor, turnLockOn } from './lock';
import { chooseImport, exportAs } from './transfer';

// A tour of the whole app, on 14 March 2026, that leaves marker words wherever it can type.

export const MARKERS =
  /zebra|quokka|wombat|support|7331373|9191991|2026-03-01|2019-07/i;

/** Lines that pass for stack frames on each engine, even in the app's real bundle. */
export async function markedText(page) {
  const bundle = await page.evaluate(
    () => document.querySelector('script[src]').src,
  );
  return [
    'zebra felt Lonely',
    `    at zebra (${bundle}:7331373:9191991)`,
    `    at Anxious (${new URL('quokka.js', bundle)}:1:2)`,
    '    at zebra (address at index.android.bundle:1:7331373)',
    `quokka@${bundle}:7331373:9191991`,
  ].join('\n');
}

export async function save(page) {
  await button(page, 'Save').click();
  await expect(noteField(page)).toBeHidden();
}

export async function logByEveryRoute(page, note) {
  await logEntry(page, ['Peace', 'Settled', 'Content'], {
    note,
    tags: ['zebra'],
  });
  await button(page, 'Log Content again').click();
  await wordField(page).fill('wombat');
  await save(page);
  await button(page, 'New entry').click();
  const finder = page.getByRole('searchbox', { name: 'Find a feeling' });
  await finder.fill('quokka');
  await finder.fill('I want to be dead');
  await expect(page.getByTestId('support-card')).toBeVisible();
  await finder.fill('safe');
  await buttonStarting(page, 'Safe').click();
  await save(page);
  await goToTab(page, 'Insights');
  await buttonStarting(page, 'Cheerful').click();
  await save(page);
}

export async function reviewAndEdit(page, note) {
  await button(page, 'Mar 2026').click();
  await buttonStarting(page, 'March 14, 2026').click();
  await entryRows(page).last().click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await button(toast(page, 'Entry deleted'), 'Undo').click();

  await goToTab(page, 'Search');
  await page
    .getByRole('searchbox', { name: 'Search entries' })
    .fill('quokka lonely');
  await expect(page.getByTestId('result-count')).toHaveText('2 entries');
  await entryRows(page).first().click();
  await noteField(page).fill(`${note}\nquokka`);
  await save(page);

  await goToTab(page, 'Insights');
  await page.getByRole('radio', { name: 'Patterns' }).click();
  await button(page, 'Share summary').click();
  await expect(button(page, 'Share PDF')).toBeVisible();
  await button(page, 'Back').click();
}

export async function goThroughSettings(page, note) {
  await importJournal(
    page,
    journalOf([
      {
        emotionId: 'present',
        occurredAt: '2019-07-04T09:00:00.000+09:00',
        note,
        tags: ['quokka'],
      },
    ]),
  );
  await goToTab(page, 'Settings');
  await chooseImport(page, note);
  await answer(page, 'Close');
  await button(page, 'Tags').click();
  await button(page, 'Rename zebra').click();
  await tagField(page).fill('zebra Joy');
  await answer(page, 'Save');
  await button(page, 'Back').click();
  for (const name of ['About', 'Reminders', 'Get support']) {
    await button(page, name).click();
    await button(page, 'Back').click();
  }

  for (const format of ['JSON', 'CSV']) {
    const { text } = await exportAs(page, format);
    expect(text).toMatch(MARKERS);
    expect(text).not.toMatch(/screen_opened|RangeError/);
  }
  await page.getByRole('switch', { name: 'Cloud backup' }).click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await turnLockOn(page);
  await leaveFor(page, 61);
  await button(page, 'Unlock').click();
}
