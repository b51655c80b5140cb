import {
  answer,
  button,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  openApp,
} from './app';

export const NOW = '2026-06-15T18:00:00-07:00';

export const field = page =>
  page.getByRole('searchbox', { name: 'Search entries' });
export const count = page => page.getByTestId('result-count');
export const box = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });
export const row = (page, text) => entryRows(page).filter({ hasText: text });
export const marks = scope => scope.getByTestId('match');

export async function tick(page, filter, ...names) {
  await button(page, filter).click();
  for (const name of names) {
    await box(page, name).click();
  }
  await answer(page, 'Done');
}

export async function openSearchOn(page, rows) {
  await openApp(page, NOW);
  const journal = { ...journalOf(rows), schemaVersion: 2 };
  journal.entries.forEach((entry, n) => (entry.word = rows[n].word));
  await importJournal(page, journal);
  await goToTab(page, 'Search');
}

/** A handle on the statements that read a page of results, from here on. */
export const watchPageReads = page =>
  page.workers()[0].evaluateHandle(() => {
    const heard = [];
    globalThis.addEventListener('message', ({ data }) => {
      if (JSON.stringify(data).includes('AS is_cut')) {
        heard.push(data);
      }
    });
    return heard;
  });

export const at = date => `${date}T12:00:00.000-07:00`;

/** One entry a day. "Day 0." is today's, and "Day 399." the first, on 12 May 2025. */
export const DAILY = Array.from({ length: 400 }, (_, n) => ({
  emotionId: n % 2 ? 'calm' : 'lonely',
  occurredAt: at(
    new Date(Date.UTC(2026, 5, 15 - n)).toISOString().slice(0, 10),
  ),
  note: `Day ${n}. ${'A long commute. '.repeat(n % 5)}`,
}));

export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, n) => first + n);
