import { AppRegistry, Platform } from 'react-native';
import { createServices } from '@/services/createServices';
import { createPhone } from './phone';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@/services/platform', () => ({}));
jest.mock('../../../App', () => ({}));
jest.mock('@/services/createServices', () => ({ createServices: jest.fn() }));

test('the services start when a window opens, and not for a reminder in the background', async () => {
  const checkLaunch = jest.fn();
  createServices.mockReturnValue({ wheelRequests: { checkLaunch } });
  const warn = jest.spyOn(console, 'warn');
  const { system } = createPhone();
  AppRegistry.registerComponent = jest.fn();

  require('../../../index');
  expect('app.notifee.notification-event' in system.headlessTasks).toBe(
    Platform.OS === 'android',
  );
  system.shown.push({ id: 'tonight' });
  await system.tap();
  expect(createServices).not.toHaveBeenCalled();
  // The library warns if it has no handler for the background.
  expect(warn).not.toHaveBeenCalled();

  const [, openWindow] = AppRegistry.registerComponent.mock.lastCall;
  openWindow();
  openWindow();
  expect(createServices).toHaveBeenCalledTimes(1);
  expect(checkLaunch).toHaveBeenCalledTimes(2);
});
