import { button, goToTab } from '../app';
import { text } from './landmarks';

export async function emptyInsights({ page, at }) {
  await goToTab(page, 'Insights');
  await at('insights-empty', text(page, 'Log entries to see your vocabulary'));
}

export async function insights({ page, at }) {
  await goToTab(page, 'Insights');
  const bar = button(page, /^\w+, \d+ entries$/).first();
  await at('insights', bar);
  await bar.click();
  await at('search-filtered', button(page, 'Clear filters'));
}
