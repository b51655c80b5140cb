import { button, buttonStarting, entryRows } from '../app';
import { text } from './landmarks';

export async function emptyHome({ page, at }) {
  await at('home-empty', text(page, 'Log your first feeling'));
}

export async function home({ page, at, glance }) {
  await at('home', text(page, 'Log again'));
  await glance('years', buttonStarting(page, '2026'));
  await button(page, 'Peace').click();
  await at('home-isolated', page.getByRole('button', { pressed: true }));
  await button(page, 'Peace').click();
  await button(page, 'November 2026').click();
  await at('month', buttonStarting(page, 'November 20, 2026, \\d+'));
  await buttonStarting(page, 'November 20, 2026').click();
  await at('day', entryRows(page).first());
}
