import { sampleJournal } from '../../../dev/sample';
import { goToTab, importJournal, openApp } from './app';

const NOW = '2026-10-14T18:00:00-07:00';

/** Nearly two years, with the sample's planted patterns. */
export const fullJournal = () =>
  sampleJournal({ entries: 1200, perDay: 2, seed: 7, lastDate: '2026-10-13' });

/** Chooses halves and periods of Insights, by name. */
export async function choose(page, ...names) {
  for (const name of names) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
}

export async function openInsights(page, journal, ...choices) {
  await openApp(page, NOW);
  await importJournal(page, journal);
  await goToTab(page, 'Insights');
  await choose(page, ...choices);
}
