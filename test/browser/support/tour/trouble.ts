import { version1Journal } from '../../../support/version1Journal';
import { button, goToTab } from '../app';
import { crashWhileWriting } from '../diagnostics';
import { writeJournalFile } from '../journalFile';
import { turnLockOn } from '../lock';
import {
  fillDisk,
  openWithWorkerScript,
  resume,
  stallAfter,
} from '../sqliteWorker';

export async function trouble({ page, at }) {
  await turnLockOn(page);
  await goToTab(page, 'Home');
  await crashWhileWriting(page, 'Half a thought');
  await at('crash', button(page, 'Try again'));

  await writeJournalFile(page, Buffer.alloc(4096, 'not a database'));
  await page.goto('/');
  await at('lock', button(page, 'Unlock'));
  await button(page, 'Unlock').click();
  await at('damaged', button(page, 'Start afresh'));

  const bytes = version1Journal();
  bytes.write('?', bytes.indexOf('"An unsaved edit'));
  await writeJournalFile(page, bytes);
  await openWithWorkerScript(page, fillDisk);
  await button(page, 'Unlock').click();
  await at('upgrade-failed', button(page, 'Try again'));

  const worker = await openWithWorkerScript(page, stallAfter, 60);
  await at('upgrade', page.getByRole('progressbar'));
  await resume(worker);
  await button(page, 'Unlock').click();
  await at('unreadable', button(page, 'Carry on'));
}
