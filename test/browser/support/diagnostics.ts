import { expect } from '@playwright/test';
import { button, goToTab, startEntry } from './app';
import { changeTime, noteField } from './form';
import { download } from './transfer';

export const diagnosticsSwitch = page =>
  page.getByRole('switch', { name: 'Share diagnostics' });

export const storedDiagnostics = page =>
  page.evaluate(() => localStorage.getItem('huefelt.diagnostics'));

export async function openDiagnostics(page) {
  await goToTab(page, 'Settings');
  await button(page, 'Diagnostics').click();
}

export async function shareReport(page) {
  return (await download(page, 'Share report')).text;
}

/** From Home, writes a note and changes the date, which the form then fails to draw. */
export async function crashWhileWriting(page, note, message = 'Broken') {
  await startEntry(page, ['Fear', 'Worried', 'Anxious']);
  await noteField(page).fill(note);
  const mend = await page.evaluateHandle(text => {
    const { prototype } = Intl.DateTimeFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, 'format');
    const broken = {
      get() {
        // Dates are drawn in UTC. Reading the device's clock goes on working.
        if (this.resolvedOptions().timeZone === 'UTC') {
          throw new RangeError(text);
        }
        return working.get.call(this);
      },
    };
    // Broken only as the date changes, so that no earlier redraw can trip on it.
    addEventListener(
      'input',
      () => Object.defineProperty(prototype, 'format', broken),
      { capture: true, once: true },
    );
    return () => {
      Object.defineProperty(prototype, 'format', working);
    };
  }, message);
  await changeTime(page, { date: '2026-03-01' });
  await expect(button(page, 'Try again')).toBeVisible();
  await mend.evaluate(run => run());
}

/** An uncaught error and an unhandled rejection, each as an error and as bare text. */
export async function throwUnhandled(page, message = 'Broken') {
  await page.evaluate(async text => {
    const heard = type =>
      new Promise(resolve => addEventListener(type, resolve, { once: true }));
    const named = Object.assign(new Error(text), { name: text });
    for (const thrown of [new TypeError(text), named, text]) {
      const both = Promise.all([heard('error'), heard('unhandledrejection')]);
      queueMicrotask(() => {
        throw thrown;
      });
      Promise.reject(thrown);
      await both;
    }
  }, message);
}
