import { AppRegistry, Linking, NativeModules } from 'react-native';
import { createStandIns } from '../../adapters';
import { createNotificationSystem } from '../../adapters/notifyKit';

/** A phone whose notifications and journal outlive each process of the app. */
export function createPhone(folder?) {
  const system = createNotificationSystem();
  const { secureStore } = createStandIns();
  let linkListeners = [];

  NativeModules.NotifeeApiModule = system.module;
  Linking.openSettings = system.openSettings;
  Linking.addEventListener = (_type, listener) => {
    linkListeners.push(listener);
    return { remove() {} };
  };
  AppRegistry.registerHeadlessTask = (name, task) => {
    system.headlessTasks[name] = task;
  };

  return {
    system,
    openLink: url => linkListeners.forEach(listener => listener({ url })),

    /** Ends the running process, and gives the adapters of a new one. */
    startProcess(url = null) {
      system.endProcess();
      jest.clearAllTimers();
      linkListeners = [];
      Linking.getInitialURL = async () => url;
      const adapters = { ...createStandIns(folder), secureStore };
      // Only the adapters and their library are loaded anew.
      const loaded = Object.create(require('react-native'), {
        AppRegistry: { value: AppRegistry },
      });
      jest.isolateModules(() => {
        jest.doMock('react-native', () => loaded);
        const links = require('@/services/platform/wheelLinks');
        links.listenForReminders();
        adapters.wheelLinks = links.wheelLinks;
        adapters.reminderHost =
          require('@/services/platform/reminderHost').reminderHost;
      });
      return adapters;
    },
  };
}
