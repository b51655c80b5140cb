import { openApp, press, see } from '../../support/phoneTour';
import { journal, standIns } from './setUp';

test('an empty Home', async () => {
  await openApp(standIns);
  see('Log your first feeling');
  await press('Bring my journal');
  see('Restore a backup');
  await press('Done', 'Log your first feeling');
  see('How do you feel?');
});

test('pins, On this day and the year picture', async () => {
  const [first] = journal.entries;
  first.localDate = '2024-03-14';
  first.occurredAt = '2024-03-14T09:00:00.000+00:00';
  const { settings } = await openApp(standIns, journal);
  await press('Pin feelings', 'Scornful');
  see('Other feelings');
  await press('Done');
  expect((await settings.read()).logAgainPlaces).toContain('scornful');
  await press('On this day');
  see('Thu, March 14, 2024');
  await press('Back', 'Share year', 'Story');
  see('Share picture');
});

test('Home, a month, a day and an entry', async () => {
  await openApp(standIns, journal);
  await press('Joy');
  see(/^Joy on \d+ days?$/);
  await press('2026, choose a year');
  see('Choose a year');
  await press('Done', 'Mar 2026');
  see("The month's mix");
  await press(/^March 12, 2026/);
  see('Add for this day');
  await press(/^\d+:\d\d/);
  see('Edit entry');
  await press('Delete');
  see('Delete this entry?');
  await press('Delete');
  see('Entry deleted');
});
