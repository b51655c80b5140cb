import type {
  Diagnostics,
  DiagnosticsHost,
} from '@/services/diagnostics/types';

/** A device for diagnostics. Give the same one to a second service to relaunch. */
export function createTestDiagnosticsHost(collectorUrl?: string) {
  const host = {
    /** What is on the disk. */
    stored: null as string | null,
    /** When set, the store throws it. */
    failure: null as Error | null,
    /** Plays an error that nothing caught. */
    raise: (() => {}) as Diagnostics['crash'],

    context: {
      appVersion: '1.0.0',
      platform: 'android' as const,
      systemVersion: 15,
    },
    collectorUrl,
    headers: {},
    bundles: () => ['index.android.bundle'],
    onCrash(listener) {
      host.raise = listener;
    },
    store: {
      read() {
        if (host.failure) {
          throw host.failure;
        }
        return host.stored;
      },
      write(text) {
        if (host.failure) {
          throw host.failure;
        }
        host.stored = text;
      },
    },
  };
  return host satisfies DiagnosticsHost;
}
