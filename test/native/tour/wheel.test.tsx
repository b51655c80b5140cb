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
