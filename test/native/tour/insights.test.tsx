import { sampleJournal } from '../../../dev/sample';
import { fill, openApp, press, see } from '../../support/phoneTour';
import { journal, openAndClosePicker, standIns } from './setUp';

test('Insights in an empty journal', async () => {
  await openApp(standIns);
  await press('Insights');
  see('Log entries to see your vocabulary');
});

test('both halves of Insights, and their sheets', async () => {
  const { diagnostics } = await openApp(
    standIns,
    sampleJournal({ entries: 500, perDay: 2, lastDate: '2026-03-12' }),
  );
  await press('Insights');
  see('Most named');
  const record = jest.spyOn(diagnostics, 'record');
  await press('All time', 'Patterns');
  see(/feelings are more common/);
  see('By time of week');
  await press(/^Show all \d+ tags/);
  await fill('Find a tag', 'nothing like it');
  see(/No tag of this period/);
  await press('Done', 'Before and after…');
  see(/when something changed/);
  await openAndClosePicker(/^Date/, 'Date');
  expect(record.mock.calls).toEqual([[{ name: 'patterns_opened' }]]);
});

test('the summary', async () => {
  await openApp(standIns, journal);
  await press('Insights', 'Share summary');
  see('Calendar');
  await openAndClosePicker(/^From/, 'Date');
  await press('Notes');
  see('Entries');
  await press('Share PDF');
  const [{ html, signal }] = standIns.printer.printed;
  expect(html.match(/<article/g)).toHaveLength(journal.entries.length);
  expect(signal.aborted).toBe(false);
  await press('Back');
  expect(signal.aborted).toBe(true);
});
