import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

jest.mock('react-native-nitro-modules', () =>
  require('../adapters/nitroModules'),
);
jest.mock('react-native-config', () => ({
  DIAGNOSTICS_URL: 'https://collector.test',
}));
jest.mock('@/services/platform/databaseHost', () => ({
  DATABASE_LOCATION: 'journal',
}));

let root;
const logFile = () => path.join(root, 'journal', 'diagnostics.sqlite');

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'huefelt-'));
  jest.useFakeTimers();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(root, { recursive: true });
});

/** A new process on the same phone. */
function boot(platform = { OS: 'ios', Version: '18.2.1' }) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: platform }));
  const { nativeSqlite, NitroModules } = require('react-native-nitro-modules');
  nativeSqlite.root = root;
  const binding = NitroModules.createHybridObject('NitroSQLite');
  binding.drop = name => {
    binding.close(name);
    fs.rmSync(logFile());
  };
  const { diagnosticsHost } = require('@/services/platform/diagnosticsHost');
  return { host: diagnosticsHost, nativeSqlite };
}

function startDiagnostics({ host }) {
  const subscribe = () => () => {};
  const diagnostics = require('@/services/diagnostics').createDiagnostics({
    diagnosticsHost: host,
    storage: { onOpen: subscribe, onFailure: subscribe },
    settings: { subscribe },
    journal: { subscribe },
    appActivity: { subscribe },
  });
  diagnostics.start();
}

const crashesIn = ({ host }) =>
  JSON.parse(host.store.read())
    .tallies.map(({ fact }) => fact)
    .filter(({ name }) => name === 'crash');

test.each([
  [{ OS: 'ios', Version: '18.2.1' }, 18],
  [
    {
      OS: 'android',
      Version: 35,
      constants: { Release: '15', Model: 'Pixel 9' },
    },
    15,
  ],
  [{ OS: 'android', Version: 36, constants: { Release: 'Baklava' } }, 0],
])('knows only the major version of %j', (platform, systemVersion) => {
  const { host } = boot(platform);
  expect(host.context).toEqual({
    appVersion: require('../../package.json').version,
    platform: platform.OS,
    systemVersion,
  });
  expect(host.collectorUrl).toBe('https://collector.test');
});

test('a fatal error is on the disk before React Native’s handler ends the process', () => {
  const error = Object.assign(new TypeError('Dear diary'), {
    stack:
      'TypeError: Dear diary\n    at save (address at /var/5D1C/Huefelt.app/main.jsbundle:1:2204)',
  });
  let atNextLaunch;
  const endProcess = jest.fn(() => {
    atNextLaunch = crashesIn(boot());
  });
  ErrorUtils.setGlobalHandler(endProcess);
  startDiagnostics(boot());
  ErrorUtils.reportFatalError(error);

  expect(endProcess).toHaveBeenCalledWith(error, true);
  expect(atNextLaunch).toMatchObject([
    {
      kind: 'fatal',
      frames: [{ bundle: 'main.jsbundle', line: 1, column: 2204 }],
    },
  ]);
  expect(fs.readFileSync(logFile(), 'latin1')).not.toMatch(/diary|5D1C/);
});

test('tracks rejections in a release, and leaves them to LogBox in development', () => {
  const track = HermesInternal.enablePromiseRejectionTracker;
  startDiagnostics(boot());
  expect(track).not.toHaveBeenCalled();

  jest.replaceProperty(globalThis, '__DEV__', false);
  const phone = boot();
  startDiagnostics(phone);
  const [{ allRejections, onUnhandled }] = track.mock.lastCall;
  onUnhandled(0, new RangeError('Dear diary'));
  expect(allRejections).toBe(true);
  expect(crashesIn(phone)).toMatchObject([
    { kind: 'promise', errorClass: 'RangeError' },
  ]);
});

test('what is overwritten is gone from the file', () => {
  const { store } = boot().host;
  expect(store.read()).toBeNull();
  store.write('earlier '.repeat(5000));
  store.write('later');
  expect(store.read()).toBe('later');
  expect(fs.readFileSync(logFile(), 'latin1')).not.toContain('earlier');
});

test('a full disk keeps what was stored, and the store works again afterwards', () => {
  const { host, nativeSqlite } = boot();
  host.store.write('kept');
  nativeSqlite.hook = () => {
    throw new Error('database or disk is full');
  };
  expect(() => host.store.write('lost')).toThrow(/full/);
  nativeSqlite.hook = null;
  expect(host.store.read()).toBe('kept');
});

test('a damaged file is replaced', () => {
  fs.mkdirSync(path.dirname(logFile()));
  fs.writeFileSync(logFile(), 'rubbish '.repeat(600));
  const { store } = boot().host;
  expect(() => store.read()).toThrow(/not a database/);
  store.write('new');
  expect(store.read()).toBe('new');
});
