import { button, goToTab } from '../app';
import { choose } from '../insights';
import { text } from './landmarks';

export async function emptyInsights({ page, at }) {
  await goToTab(page, 'Insights');
  await at('insights-empty', text(page, 'Log entries to see your vocabulary'));
}

export async function insights({ page, at, glance }) {
  async function scrollTo(name, landmark) {
    await landmark.evaluate(element => element.scrollIntoView());
    await at(name, landmark);
  }
  const heading = name => page.getByRole('heading', { name, exact: true });

  await goToTab(page, 'Insights');
  const bar = button(page, /^\w+, \d+ entries$/).first();
  await at('insights', bar);
  await bar.click();
  await at('search-filtered', button(page, 'Clear filters'));

  await goToTab(page, 'Insights');
  await choose(page, 'Patterns', 'Year');
  await at('patterns', page.getByTestId('finding').first());
  await scrollTo('patterns-over-time', heading('Over time'));
  await button(page, 'Before and after…').click();
  await page.getByRole('dialog').getByLabel('Date').fill('2026-05-01');
  await at('before-and-after', button(page, /^After,/));
  await page.keyboard.press('Escape');
  await glance('patterns-tags', button(page, /^Show all \d+ tags$/));
  await scrollTo('patterns-week', heading('By time of week'));

  await choose(page, '30 days');
  await button(page, 'Share summary').click();
  await at('summary', page.getByTestId('summary'));
  await scrollTo('summary-mix', heading('Mix'));
  await page.getByRole('switch', { name: 'Notes' }).click();
  await scrollTo('summary-entries', heading('Entries'));
}
