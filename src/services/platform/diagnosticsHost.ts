import { Platform } from 'react-native';
import { DIAGNOSTICS_URL } from '@/config/buildSettings';
import { APP_VERSION } from '@/config/version';
import type { DiagnosticsHost } from '@/services/diagnostics/types';
import { diagnosticsStore } from './diagnosticsStore';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(id: number): void;
  }): void;
};

// On Android, `Version` is the API level.
const release =
  Platform.OS === 'android' ? Platform.constants.Release : Platform.Version;

export const diagnosticsHost: DiagnosticsHost = {
  context: {
    appVersion: APP_VERSION,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    systemVersion: parseInt(String(release), 10) || 0,
  },
  store: diagnosticsStore,
  collectorUrl: DIAGNOSTICS_URL,
  // iOS would name its exact build.
  headers: { 'User-Agent': 'Huefelt' },
  bundles: () => ['index.android.bundle', 'main.jsbundle'],

  onCrash(listener) {
    const passOn = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(isFatal ? 'fatal' : 'uncaught', error);
      passOn(error, isFatal);
    });
    // Hermes takes one tracker, and in development it is React Native's LogBox.
    if (!__DEV__) {
      HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_id, reason) => listener('promise', reason),
        onHandled() {},
      });
    }
  },
};
