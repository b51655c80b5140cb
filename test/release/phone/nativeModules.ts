import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { nativeSqlite, NitroModules } from '../../adapters/nitroModules';
import { WINDOW } from './fabric';

/** The modules from which the app needs no answer. */
const QUIET_MODULES = {
  both: [
    'I18nManager',
    'KeyboardController',
    'NativeDOMCxx',
    'ReactNativeBiometrics',
    'RNEncryptedStorage',
    'RNGestureHandlerModule',
    'RNHapticFeedback',
    'RNSModule',
    'StatusBarManager',
  ],
  android: [
    'AccessibilityInfo',
    'DeviceEventManager',
    'IntentAndroid',
    'NativeAnimatedModule',
    'SoundManager',
  ],
  ios: [
    'AccessibilityManager',
    'KeyboardObserver',
    'LinkingManager',
    'NativeAnimatedTurboModule',
  ],
};

/** A module with these constants and answers. Its other methods do nothing. */
function nativeModule(constants = {}, answers = {}) {
  return new Proxy(
    { ...constants, getConstants: () => constants, ...answers },
    { get: (known, name) => (name in known ? known[name] : async () => null) },
  );
}

function coreModules(platform, global) {
  return {
    PlatformConstants: nativeModule({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...{
        android: { Version: 35, Release: '15' },
        ios: { osVersion: '18.2' },
      }[platform],
    }),
    DeviceInfo: nativeModule({
      Dimensions: { window: WINDOW, screen: WINDOW },
    }),
    AppState: nativeModule({ initialAppState: 'active' }),
    Appearance: nativeModule({}, { getColorScheme: () => 'light' }),
    SourceCode: nativeModule({ scriptURL: 'file:///app/main.jsbundle' }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: run =>
        global.setTimeout(run, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: clearTimeout,
    },
  };
}

function fileSystem(folder) {
  const { mkdir, rename, rm, stat, writeFile } = fs.promises;
  return nativeModule(
    {
      RNFSCachesDirectoryPath: path.join(folder, 'Caches'),
      RNFSTemporaryDirectoryPath: path.join(folder, 'Caches'),
      RNFSLibraryDirectoryPath: folder,
      RNFSDocumentDirectoryPath: nativeSqlite.root,
    },
    {
      mkdir: name => mkdir(name, { recursive: true }),
      readDir: async parent =>
        fs
          .readdirSync(parent)
          .map(name => ({ name, path: path.join(parent, name) })),
      stat,
      moveFile: (from, to) => rename(from, to),
      read: async (name, length, start) =>
        fs
          .readFileSync(name.replace('content://', ''))
          .toString('base64', start, start + length),
      unlink: name => rm(name, { recursive: true }),
      writeFile: (name, data) => writeFile(name, data, 'base64'),
    },
  );
}

/** A picker in which the user chooses the folder's file `chosen`. */
function documentPicker(folder) {
  const chosen = path.join(folder, 'chosen');
  return {
    pick: async () => [
      { uri: `content://${chosen}`, size: fs.statSync(chosen).size },
    ],
    keepLocalCopy: async () => [
      { status: 'success', localUri: `file://${chosen}` },
    ],
  };
}

/** An object that a library's C++ gives JavaScript. No worklet runs, so nothing is animated. */
const hostObject = (answers = {}) =>
  new Proxy(answers, { get: (known, name) => known[name] ?? (() => ({})) });

function libraryModules(global, folder) {
  nativeSqlite.root = path.join(folder, 'Application Support');
  fs.mkdirSync(path.join(folder, 'Caches'), { recursive: true });
  const install = globals => () => !!Object.assign(global, globals);
  return {
    NitroModules: {
      install() {
        global.NitroModulesProxy = NitroModules;
      },
    },
    WorkletsModule: nativeModule(
      {},
      {
        installTurboModule: install({
          __workletsModuleProxy: hostObject({
            synchronizableGetDirty: () => false,
          }),
        }),
      },
    ),
    ReanimatedModule: {
      installTurboModule: install({ __reanimatedModuleProxy: hostObject() }),
    },
    RNCConfigModule: { getConfig: () => ({ config: {} }) },
    NotifeeApiModule: nativeModule(
      { ANDROID_API_LEVEL: 35 },
      {
        getTriggerNotificationIds: async () => [],
        getNotificationSettings: async () => ({ authorizationStatus: 0 }),
      },
    ),
    RNCNetInfo: nativeModule(
      {},
      { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    ),
    RNCSafeAreaContext: nativeModule({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    RNDocumentPicker: documentPicker(folder),
    RNFSManager: fileSystem(folder),
    RNGetRandomValues: {
      getRandomBase64: size => randomBytes(size).toString('base64'),
    },
    RNLocalize: { getCountry: () => 'US', uses24HourClock: () => false },
  };
}

/** The native modules that a platform has, by name. Asking for any other fails, as on a phone. */
export function createNativeModules(platform, global, folder) {
  const quiet = [...QUIET_MODULES.both, ...QUIET_MODULES[platform]];
  return {
    ...Object.fromEntries(quiet.map(name => [name, nativeModule()])),
    ...coreModules(platform, global),
    ...libraryModules(global, folder),
  };
}
