import { createDiagnostics } from '@/services/diagnostics';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { createSignal } from '@/utils/signal';
import { createTestDiagnosticsHost } from '../../adapters/diagnosticsHost';
import { createTestFiles } from '../../adapters/files';
import { recordsOf } from '../../support/reports';

/** On a Saturday. */
export const NOON = Date.parse('2026-03-14T12:00:00Z');
export const DAY = 86_400_000;
export const WEEK = 7 * DAY;

/** Fake timers, and a `fetch` that answers 200 until told otherwise. */
export function fakeClockAndFetch() {
  const fetch = jest.spyOn(globalThis, 'fetch');
  beforeEach(() => {
    jest.useFakeTimers({ now: NOON });
    fetch.mockReset().mockImplementation(async () => new Response('{}'));
  });
  afterEach(() => jest.clearAllTimers());
  return fetch;
}

export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** What outlives a launch: the diagnostics store and the database's settings. */
export function createDevice(collectorUrl?: string) {
  return {
    host: createTestDiagnosticsHost(collectorUrl),
    saved: { ...DEFAULT_SETTINGS },
  };
}

/** Starts the service. The database stays closed until `open()`. */
export function launch(device = createDevice()) {
  // The last launch's timers died with it.
  jest.useFakeTimers({ now: Date.now() });
  const [journal, changed, opened, failed, presence] = Array.from(
    { length: 5 },
    createSignal,
  );
  const settings = {
    read: async () => device.saved,
    subscribe: changed.subscribe,
    update: jest.fn(async changes => {
      Object.assign(device.saved, changes);
      changed.emit(changes);
    }),
  };
  const files = createTestFiles();
  const diagnostics = createDiagnostics({
    diagnosticsHost: device.host,
    storage: { onOpen: opened.subscribe, onFailure: failed.subscribe },
    appActivity: { current: () => 'active', subscribe: presence.subscribe },
    settings,
    journal,
    files,
  });
  diagnostics.start();

  async function report() {
    await diagnostics.share();
    return files.shared.at(-1).text;
  }

  return {
    ...device,
    diagnostics,
    settings,
    report,
    records: async (name?: string) =>
      recordsOf(await report()).filter(record => !name || record.name === name),
    changeJournal: journal.emit,
    failStorage: failed.emit,
    setPresence: presence.emit,
    async open() {
      opened.emit(undefined);
      await settle();
    },
  };
}

/** An error as Hermes makes it, thrown at these bytecode offsets. */
export function errorAt(offsets: number[], message = 'Dear diary') {
  const frames = offsets.map(
    offset => `\n    at save (address at index.android.bundle:1:${offset})`,
  );
  return Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}${frames.join('')}`,
  });
}

/** A device whose last launch ended in a fatal crash. */
export function crashedDevice(collectorUrl = 'https://collector.test') {
  const device = createDevice(collectorUrl);
  launch(device).host.raise('fatal', errorAt([1]));
  return device;
}

/** A `fetch` that hangs until it is aborted. */
export function neverAnswer(_url, { signal }): Promise<Response> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', reject),
  );
}
