import { expect } from '@playwright/test';
import { leaveApp } from './journalFile';

/**
 * Opens the app, running `script` in its SQLite worker before that reaches the
 * journal. Another tab holds the journal until then. Resolves to the worker.
 */
export async function openWithWorkerScript(page, script, argument?) {
  await leaveApp(page);
  const holder = await page.context().newPage();
  await leaveApp(holder);
  await holder.evaluate(
    () =>
      new Promise(held =>
        navigator.locks.request('huefelt-journal', () => new Promise(held)),
      ),
  );
  const starting = page.waitForEvent('worker');
  await page.goto('/');
  await expect(page.getByText('open in another tab')).toBeVisible();
  const worker = await starting;
  await worker.evaluate(script, argument);
  await holder.close();
  return worker;
}

/** A worker script: no file can grow until `resume` is called. */
export function fillDisk() {
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  prototype.write = function (bytes, options) {
    if (options.at + bytes.byteLength > this.getSize()) {
      throw new DOMException('', 'QuotaExceededError');
    }
    return write.call(this, bytes, options);
  };
  self.resume = () => (prototype.write = write);
}

/** A worker script: after this many answers, it gives no more until `resume` is called. */
export function stallAfter(answers) {
  const post = self.postMessage.bind(self);
  const resumed = new Promise(resolve => (self.resume = resolve));
  self.postMessage = (...answer) =>
    answers-- > 0 ? post(...answer) : resumed.then(() => post(...answer));
}

export const resume = worker => worker.evaluate(() => self.resume());
