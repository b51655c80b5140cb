import { button, buttonStarting, goToTab } from '../app';
import { tick } from '../search';
import { searchbox, text } from './landmarks';

export async function emptySearch({ page, at }) {
  await goToTab(page, 'Search');
  await at('search-empty', page.getByRole('heading', { level: 2 }));
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await at('tags-empty', text(page, 'No tags yet'));
}

export async function search({ page, at, glance }) {
  await goToTab(page, 'Search');
  await at('history', text(page, '3,000 entries'));
  await glance('jump', button(page, 'Jump to'));
  for (const kind of ['Emotion', 'Tag', 'Date']) {
    await glance(
      `filter-${kind.toLowerCase()}`,
      button(page, `${kind} filter`),
    );
  }
  await searchbox(page, 'Search entries').fill('commute');
  await at('search', text(page, /^\d{1,3} entries$/));
  await glance('search-mix', buttonStarting(page, 'Feelings in these'));
  await tick(page, 'Date filter', 'Mon', 'Tue', 'Wed', 'Morning', 'Afternoon');
  await at('search-filtered', button(page, 'Remove Mon, Tue, Wed'));
  await searchbox(page, 'Search entries').fill('quokka');
  await at('search-none', text(page, 'No matching entries'));
}

export async function tags({ page, at, glance }) {
  await goToTab(page, 'Settings');
  await button(page, 'Tags').click();
  await at('tags', buttonStarting(page, 'Rename').first());
  await glance('tag-rename', buttonStarting(page, 'Rename').first());
  await glance('tag-delete', buttonStarting(page, 'Delete').first());
}
