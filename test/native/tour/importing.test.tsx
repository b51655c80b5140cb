import { sampleJournal } from '../../../dev/sample';
import { openApp, press, see } from '../../support/phoneTour';
import { journal, standIns } from './setUp';

test('importing JSON', async () => {
  await openApp(standIns, journal);
  standIns.files.chosen = 'not a journal';
  await press('Settings', 'Import JSON');
  see('Nothing was imported');
  standIns.files.chosen = JSON.stringify(
    sampleJournal({ entries: 3, seed: 2 }),
  );
  await press('Close', 'Import JSON');
  see('Import into your journal?');
  await press('Import');
  see('Imported 3 entries');
});
