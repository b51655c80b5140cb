import { Linking } from 'react-native';
import { fill, openApp, press, see } from '../../support/phoneTour';
import { journal, standIns } from './setUp';

test('the wheel and the finder', async () => {
  await openApp(standIns, journal);
  await press('New entry');
  see('How do you feel?');
  await press('Sadness');
  see('What kind of sadness?');
  await press('Alone');
  see('Which one does your body recognise?');
  await press(/^Lonely/, 'Change emotion');
  await fill('Find a feeling', 'calm');
  see(/^Nearest: Calm/);
  await press(/^Calm/);
  see('Save');
});

test("the support card dials the region's line, and says so if the phone cannot", async () => {
  standIns.locale.settings.region = 'AU';
  const { diagnostics } = await openApp(standIns);
  await press('New entry');
  const record = jest.spyOn(diagnostics, 'record');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await fill('Find a feeling', 'no reason to live');
  see(/Lifeline, Australia/);
  await press('Call 13 11 14', 'Text 0477 13 11 14');
  expect(openURL.mock.calls).toEqual([['tel:131114'], ['sms:0477131114']]);
  expect(record).not.toHaveBeenCalled();

  await press('Close', 'Settings');
  record.mockClear();
  openURL.mockRejectedValue(new Error('No dialler'));
  await press('Get support', 'Call 13 11 14');
  see('That did not open. Call 13 11 14 from any phone.');
  expect(record).not.toHaveBeenCalled();
});
