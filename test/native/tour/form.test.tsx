import { today } from '@/utils/time/stamps';
import { fill, openApp, press, see } from '../../support/phoneTour';
import { journal, openAndClosePicker, standIns } from './setUp';

test('the form', async () => {
  const services = await openApp(standIns, journal);
  await press('New entry', 'Peace', 'Restful', /^Calm/);
  await fill('Your word', 'mellow');
  await press('Also feeling', 'Joy', /^Proud/, /Change time$/);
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
  await press('Continue your entry', 'New tag');
  await fill('Tag name', 'allot');
  await press('Save');
  see('Which tag did you mean?');
  await press('Use “allotment”');
  see('Entry saved, with 1 more feeling');
  const tagNames = ['allotment'];
  expect(await services.journal.day(today())).toMatchObject([
    { emotionId: 'proud', tagNames, note: '' },
    { emotionId: 'calm', tagNames, word: 'mellow', note: 'Dug all afternoon' },
  ]);
  await press('Undo');
  see('Continue your entry');
  expect(await services.journal.day(today())).toEqual([]);
});
