import { today } from '@/utils/time/stamps';
import { fill, openApp, press, see } from '../../support/phoneTour';
import { journal, openAndClosePicker, standIns } from './setUp';

test('the form', async () => {
  const services = await openApp(standIns, journal);
  await press('New entry', 'Peace', 'Restful', /^Calm/);
  await openAndClosePicker('Date', 'Date');
  await openAndClosePicker('Time', 'Time');
  await press('New tag');
  await fill('Tag name', 'allotment');
  await press('Add “allotment”', 'Write in full screen');
  await fill('Note', 'Dug all afternoon');
  see('Calm');
  await press('Leave full screen', 'Cancel');
  see('Discard this entry?');
  await press('Keep as draft');
  see('Continue your entry');
  await press('Continue your entry', 'Save');
  see('Entry saved');
  expect(await services.journal.day(today())).toMatchObject([
    { emotionId: 'calm', tagNames: ['allotment'] },
  ]);
});
