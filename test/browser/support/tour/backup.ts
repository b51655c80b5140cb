import { answer, button, goToTab, journalOf } from '../app';
import { putSnapshot } from '../backupFolder';
import { offerFolder } from '../transfer';
import { text } from './landmarks';

export async function restoreOffer({ page, at }) {
  await button(page, 'Bring my journal').click();
  await answer(page, 'Restore a backup');
  await at('restore-offer', button(page, 'Choose folder'));
}

export async function backup({ page, at, glance }) {
  await offerFolder(page);
  await page.reload();
  await putSnapshot(page, 'other', journalOf([]));
  await goToTab(page, 'Settings');
  await glance('erase', button(page, 'Erase journal'));

  const toggle = page.getByRole('switch', { name: 'Cloud backup' });
  await toggle.click();
  await at('backup-found', button(page, 'Restore backup'));
  await goToTab(page, 'Home');
  await at('backup-notice', page.getByTestId('backup-notice'));
  await button(page, 'Replace backup').click();
  await at('backup-replace', page.getByRole('dialog'));
  await answer(page, 'Replace');
  await goToTab(page, 'Settings');
  await at('backup-done', text(page, 'Up to date'));
  await toggle.click();
  await button(page, 'Back up now').waitFor({ state: 'hidden' });
}
