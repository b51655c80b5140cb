import { expect } from '@playwright/test';
import { button, buttonStarting } from './app';

export const LONELY = ['Sadness', 'Alone', 'Lonely'];

export const noteField = page => page.getByRole('textbox', { name: 'Note' });
export const tagField = page => page.getByRole('textbox', { name: 'Tag name' });
export const wordField = page =>
  page.getByRole('textbox', { name: 'Your word' });
export const timeChip = page => button(page, /, Change time$/);
export const dateField = page => page.getByLabel('Date', { exact: true });
export const timeField = page => page.getByLabel('Time', { exact: true });

export const chip = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });

export const draftCards = page => buttonStarting(page, 'Continue your entry');

/** Fills in the date, the time or both, opening their fields if they are closed. */
export async function changeTime(page, { date, time }) {
  if ((await timeChip(page).getAttribute('aria-expanded')) === 'false') {
    await timeChip(page).click();
  }
  if (date !== undefined) {
    await dateField(page).fill(date);
  }
  if (time !== undefined) {
    await timeField(page).fill(time);
  }
}

/** Opens the wheel with one of the form's buttons, and follows a path to a leaf. */
export async function chooseOnWheel(page, opener, path) {
  await button(page, opener).click();
  for (const name of path) {
    await buttonStarting(page, name).press('Enter');
  }
}

/** Whether the page would ask before closing, which it does until its draft is stored. */
export const wouldWarn = page =>
  page.evaluate(
    () =>
      !globalThis.dispatchEvent(
        new Event('beforeunload', { cancelable: true }),
      ),
  );

export async function reloadOnceStored(page) {
  await expect.poll(() => wouldWarn(page)).toBe(false);
  await page.reload();
}

/** Makes the journal's disk refuse every write, or accept them again. */
export function setDiskFull(page, isFull) {
  return page.workers()[0].evaluate(full => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    prototype.roomyWrite ??= prototype.write;
    prototype.write = full
      ? () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        }
      : prototype.roomyWrite;
  }, isFull);
}

/** Keeps every request from the database until the function that it gives is called. */
export async function stallDatabase(page) {
  const resume = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      held.push(() => postMessage.apply(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      held.forEach(send => send());
    };
  });
  return () => resume.evaluate(run => run());
}
