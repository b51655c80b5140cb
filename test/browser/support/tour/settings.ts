import { button, goToTab } from '../app';

export async function settings({ page, at, glance }) {
  await goToTab(page, 'Settings');
  await button(page, 'Diagnostics').click();
  await at('diagnostics', button(page, 'Share report'));
  await button(page, 'Back').click();
  await button(page, 'About').click();
  await at('about', button(page, 'Licences'));
  await glance('licences', button(page, 'Licences'));
  await button(page, 'Back').click();
}
