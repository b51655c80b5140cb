import { button, goToTab } from '../app';

export async function settings({ page, at, glance }) {
  await goToTab(page, 'Settings');
  await button(page, 'Reminders').click();
  await at('reminders-empty', page.getByText('No reminders'));
  await button(page, 'Add reminder').click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await at('reminders', button(page, 'Add to calendar'));
  await button(page, 'Back').click();
  await button(page, 'Diagnostics').click();
  await at('diagnostics', button(page, 'Share report'));
  await button(page, 'Back').click();
  await button(page, 'About').click();
  await at('about', button(page, 'Licences'));
  await glance('licences', button(page, 'Licences'));
  await button(page, 'Back').click();
}
