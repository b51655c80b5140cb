import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { answer, button, toast } from './app';

/**
 * The system's folder dialog cannot be driven, so it answers with a real, private
 * folder. Call it before opening the app.
 */
export const offerFolder = page =>
  page.addInitScript(() => {
    window.showDirectoryPicker = async () => {
      const root = await navigator.storage.getDirectory();
      return root.getDirectoryHandle('synced', { create: true });
    };
  });

/** Presses a button, and gives the name and text of what it downloads. */
export async function download(page, buttonName) {
  const downloading = page.waitForEvent('download');
  await button(page, buttonName).click();
  const file = await downloading;
  return {
    name: file.suggestedFilename(),
    text: fs.readFileSync(await file.path(), 'utf8'),
  };
}

export const exportAs = (page, format) => download(page, `Export ${format}`);

export const sampleFile = name =>
  fs.readFileSync(path.join(__dirname, '../../fixtures/imports', name));

export async function chooseImport(page, text, buttonName = 'Import JSON') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const chooser = await choosing;
  await chooser.setFiles({
    name: 'journal.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function eraseJournal(page) {
  await button(page, 'Erase journal').click();
  await page
    .getByRole('textbox', { name: 'Type ERASE to confirm' })
    .fill('erase');
  await answer(page, 'Erase');
  await expect(toast(page, 'Journal erased')).toBeVisible();
}
