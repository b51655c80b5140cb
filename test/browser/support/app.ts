import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** A button by its exact name, or by a pattern. */
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

/** A button whose name begins with these words. */
export const buttonStarting = (scope, words) =>
  button(scope, new RegExp(`^${words}\\b`));

export const entryRows = page =>
  page.getByTestId('entry-row').filter({ visible: true });

export const toast = (page, text) =>
  page.getByRole('alert').filter({ hasText: text });

export const goToTab = (page, name) => page.getByRole('tab', { name }).click();

/** Presses a button of the open dialog or sheet. */
export const answer = (page, name) =>
  button(page.getByRole('dialog'), name).click();

/** Opens Home. With `now`, the page's clock starts at that moment and runs on. */
export async function openApp(page, now?) {
  if (now) {
    await page.clock.install({ time: new Date(now) });
  }
  await page.goto('/');
  await expect(button(page, 'New entry')).toBeVisible();
}

/** Taps each in turn, and pauses where two taps would be so close as to count as a double tap. */
export async function tapThroughWheel(page, path) {
  let last = [Infinity, Infinity];
  for (const name of path) {
    const choice = buttonStarting(page, name);
    await choice.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await choice.boundingBox();
    const spot = [x + width / 2, y + height / 2];
    if (Math.hypot(spot[0] - last[0], spot[1] - last[1]) < 40) {
      await page.waitForTimeout(350);
    }
    await choice.click();
    last = spot;
  }
}

/** From Home through the wheel to the form: `['Sadness', 'Alone', 'Lonely']`. */
export async function startEntry(page, path) {
  await button(page, 'New entry').click();
  await tapThroughWheel(page, path);
}

export async function logEntry(page, path, { note = '', tags = [] } = {}) {
  await startEntry(page, path);
  if (tags.length > 0) {
    await button(page, 'New tag').click();
  }
  for (const tag of tags) {
    await page.getByRole('textbox', { name: 'Tag name' }).fill(tag);
    await page.keyboard.press('Enter');
  }
  if (note) {
    await page.getByRole('textbox', { name: 'Note' }).fill(note);
  }
  await button(page, 'Save').click();
  await expect(button(page, 'New entry')).toBeVisible();
}

/** An export file from rows of `{ emotionId, occurredAt, note?, tags? }`, with tags by name. */
export function journalOf(rows) {
  const createdAt = '2020-01-01T00:00:00.000Z';
  const names = new Set(rows.flatMap(row => row.tags ?? []));
  const tags = [...names].map(name => ({ id: randomUUID(), name, createdAt }));
  const entries = rows.map(
    ({ emotionId, occurredAt, note = '', tags: own = [] }) => ({
      id: randomUUID(),
      emotionId,
      occurredAt,
      localDate: occurredAt.slice(0, 10),
      note,
      tagIds: tags.filter(tag => own.includes(tag.name)).map(tag => tag.id),
      createdAt,
      updatedAt: createdAt,
    }),
  );
  return { schemaVersion: 1, exportedAt: createdAt, entries, tags };
}

/** Imports a journal as a user would, and goes back to Home. */
export async function importJournal(page, journal) {
  await goToTab(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import JSON').click();
  const buffer = Buffer.from(JSON.stringify(journal));
  await (
    await chooser
  ).setFiles({ name: 'journal.json', mimeType: 'application/json', buffer });
  await answer(page, 'Import');
  await expect(toast(page, /Imported/)).toBeVisible({ timeout: 100_000 });
  await goToTab(page, 'Home');
}
