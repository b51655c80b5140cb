import { openApp, press, see } from '../../support/phoneTour';
import { journal, standIns } from './setUp';

test('an empty Home', async () => {
  await openApp(standIns);
  see('Log your first feeling');
});

test('Home, a month, a day and an entry', async () => {
  await openApp(standIns, journal);
  await press('Joy');
  see(/^Joy on \d+ days?$/);
  await press('2026, choose a year');
  see('Choose a year');
  await press('Done', 'March 2026');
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
