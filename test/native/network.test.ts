import { DeviceEventEmitter, NativeModules } from 'react-native';

let connection = { type: 'wifi', isConnected: true };

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => connection,
};
const probe = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('no'));

const { network } = require('@/services/platform/network');

function change(type, isConnected) {
  connection = { type, isConnected };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
}

it('follows the connection without asking any server', async () => {
  expect(await network.isOnline()).toBe(true);
  change('unknown', null);
  expect(await network.isOnline()).toBe(true);
  change('none', false);
  expect(await network.isOnline()).toBe(false);

  const listener = jest.fn();
  network.onOnline(listener);
  expect(listener).not.toHaveBeenCalled();
  change('cellular', true);
  expect(listener).toHaveBeenCalled();
  expect(probe).not.toHaveBeenCalled();
});
