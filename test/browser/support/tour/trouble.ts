import { button, goToTab } from '../app';
import { crashWhileWriting } from '../diagnostics';
import { writeJournalFile } from '../journalFile';
import { turnLockOn } from '../lock';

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
}
