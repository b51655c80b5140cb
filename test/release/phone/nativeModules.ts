import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { nativeSqlite, NitroModules } from '../../adapters/nitroModules';
import { WINDOW } from './fabric';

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
      ...{ android: { Version: 35, Release: '15' }, ios: { osVersion: '18.2' } }[platform],
    }),
    DeviceInfo: nativeModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    AppState: nativeModule({ initialAppState: 'active' }),
    Appearance: nativeModule({}, { getColorScheme: () => 'light' }),
    SourceCode: nativeModule({ scriptURL: 'file:///app/main.jsbundle' }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: run => global.setTimeout(run, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: clearTimeout,
    },
  };
}

function libraryModules(global, folder) {
  nativeSqlite.root = folder;
  return {
    NitroModules: { install: () => void (global.NitroModulesProxy = NitroModules) },
    RNGetRandomValues: { getRandomBase64: size => randomBytes(size).toString('base64') },
  };
}

export function createNativeModules(platform, global, folder) {
  const all = { ...coreModules(platform, global), ...libraryModules(global, folder) };
  return new Proxy(all, {get(t, n) { if (!(n in t)) { console.log('ASKED', n); t[n] = /FeatureFlags|Performance|^UIManager/.test(n) ? null : nativeModule(); } return t[n]; }});
}
