import { fill, openApp, press, see } from '../../support/phoneTour';
import { journal, openAndClosePicker, standIns } from './setUp';

test('Search and Tags in an empty journal', async () => {
  await openApp(standIns);
  await press('Search');
  see('Nothing to search yet');
  await press('Settings', 'Tags');
  see('No tags yet');
});

test('Search with its sheets', async () => {
  await openApp(standIns, journal);
  await press('Search');
  see('14 entries');
  for (const [opener, title] of [
    ['Emotion filter', 'Emotions'],
    ['Tag filter', 'Tags'],
    ['Jump to', 'Newest'],
    [/^Feelings in these entries/, 'How it felt'],
  ]) {
    await press(opener);
    see(title);
    await press('Done');
  }
  await press('Date filter');
  see('Dates');
  await openAndClosePicker('From', 'Date');
  await press('Last year', 'Morning', 'Done');
  see('These filters are on: Morning · Last year');
  see('No matching entries');
});

test('Tags, and a filter that follows a merge', async () => {
  const [{ name: first }, { name: second }] = journal.tags;
  await openApp(standIns, journal);
  await press('Search', 'Tag filter', first, 'Done', 'Settings', 'Tags');
  await fill('Filter tags', first);
  await press(`Rename ${first}`);
  see(`Rename “${first}”`);
  await fill('Tag name', second);
  await press('Save');
  see(`Merge into “${second}”?`);
  await press('Merge', 'Search', `Remove ${second}`);
  see('14 entries');
  await press('Settings', `Delete ${second}`);
  see(`Delete “${second}”?`);
});
