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

test('importing a spreadsheet, and undoing it', async () => {
  const services = await openApp(standIns);
  standIns.files.chosen =
    'Day,Feeling\n03/04/2020,zzq\n04/04/2020,meh\nsoon,meh';
  await press('Settings', 'Import from another app', 'Feeling for mood');
  see('Which day is 03/04/2020?');
  await press(/^Day first/, 'Continue');
  see('1 row could not be read');
  await press('Choose a feeling for zzq', /^Sadness/, /^Alone/, /^Lonely/);
  await press('Import');
  see('Imported 2 entries');
  expect(await services.journal.day('2020-04-03')).toMatchObject([
    { emotionId: 'lonely', word: 'zzq' },
  ]);
  await press('Settings', 'Undo this import');
  see('Undo this import?');
  await press('Undo import');
  see('Import undone');
});
