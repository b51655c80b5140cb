import { buttonStarting } from './app';

export const LONELY = ['Sadness', 'Alone', 'Lonely'];

export const noteField = page => page.getByRole('textbox', { name: 'Note' });
export const tagField = page => page.getByRole('textbox', { name: 'Tag name' });
export const dateField = page => page.getByLabel('Date', { exact: true });
export const timeField = page => page.getByLabel('Time', { exact: true });

export const chip = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });

export const draftCards = page => buttonStarting(page, 'Continue your entry');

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
