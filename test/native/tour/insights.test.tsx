import { openApp, press, see } from '../../support/phoneTour';
import { journal, standIns } from './setUp';

test('Insights in an empty journal', async () => {
  await openApp(standIns);
  await press('Insights');
  see('Log entries to see your vocabulary');
});

test('Insights', async () => {
  await openApp(standIns, journal);
  await press('Insights');
  see('Most named');
});
