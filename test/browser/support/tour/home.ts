import { button, buttonStarting, entryRows } from '../app';
import { text } from './landmarks';

export async function emptyHome({ page, at, glance }) {
  await at('home-empty', text(page, 'Log your first feeling'));
  await glance('bring-journal', button(page, 'Bring my journal'));
}

export async function home({ page, at, glance }) {
  await at('home', text(page, 'Log again'));
  await glance('years', buttonStarting(page, '2026'));
  await glance('pins', button(page, 'Pin feelings'));
  await button(page, 'Peace').click();
  await at('home-isolated', page.getByRole('button', { pressed: true }));
  await button(page, 'Peace').click();
  await button(page, 'Share year').click();
  await at('year-picture', page.getByTestId('year-picture'));
  await button(page, 'Back').click();
  await button(page, 'On this day').click();
  await at('on-this-day', page.getByRole('switch', { name: 'On this day' }));
  await button(page, 'Back').click();
  await button(page, 'Nov 2026').click();
  await at('month', buttonStarting(page, 'November 20, 2026, \\d+'));
  await buttonStarting(page, 'November 20, 2026').click();
  await at('day', entryRows(page).first());
}
