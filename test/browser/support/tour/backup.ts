import { button, goToTab } from '../app';
import { text } from './landmarks';

export async function backup({ page, at, glance }) {
  await goToTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Cloud backup' }).click();
  await at('backup-failed', text(page, 'Cloud unavailable'));
  await glance('erase', button(page, 'Erase journal'));
}
