import { act } from '@testing-library/react-native';
import { openApp, press, see } from '../../support/phoneTour';
import { complaints, journal, standIns } from './setUp';

test('Diagnostics and About', async () => {
  await openApp(standIns, journal);
  await press('Settings', 'Dark', 'Diagnostics', 'Exact payload');
  see('Exactly what is recorded');
  await press('Back', 'About', 'Licences');
  see('react-native');
});

test('the lock', async () => {
  await openApp(standIns, journal);
  await press('Settings', 'Biometric lock', 'Erase journal');
  await act(async () => {
    standIns.appActivity.moveTo('background');
    jest.setSystemTime(Date.now() + 61_000);
    standIns.appActivity.moveTo('active');
  });
  see('Your journal is locked');
  await press('Unlock');
  see('Year in Pixels');
});

test('a screen that fails to draw', async () => {
  const services = await openApp(standIns);
  jest.spyOn(services.journal, 'day').mockResolvedValueOnce([{}]);
  await press('Mar 2026', /^March 12, 2026/);
  see('Something went wrong');
  // React reports what its boundary caught.
  expect(complaints.splice(0)).toHaveLength(1);
  await press('Try again');
  see('Year in Pixels');
});
