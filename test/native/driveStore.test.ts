import fs from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { startDriveServer } from '../adapters/driveServer';
import { cachedTexts } from '../adapters/phoneFiles';
import { STORE_CONTRACT, plainCalls } from '../support/storeContract';

const GOOGLE = 'https://www.googleapis.com';
const SCOPE = `${GOOGLE}/auth/drive.appdata`;
const OWN = 'huefelt-backup-own.json';
const OTHER = 'huefelt-backup-other.json';

const realFetch = global.fetch;
let drive;
let account;

// Like Play services, it hands out a cached token until that one is cleared.
NativeModules.RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' }),
  configure: async ({ scopes }) => (account.asked = scopes),
  playServicesAvailable: async () => true,
  signIn: async () =>
    account.agrees
      ? (account.user = { scopes: account.asked })
      : Promise.reject({ code: '12501' }),
  signInSilently: async () => account.user ?? Promise.reject({ code: '4' }),
  signOut: async () => (account.user = null),
  getTokens: async () => ({ accessToken: (account.token ??= account.issue()) }),
  clearCachedAccessToken: async () => (account.token = null),
};

async function transfer(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    const message = `Error for path ${url}: HTTP ${response.status}: `;
    throw Object.assign(new Error(message), { code: 'ERR_NETWORK_ERROR' });
  }
  return response.text();
}

NativeModules.CloudStorageLocalFileSystem = {
  uploadFile: (file, url, { method, headers }) =>
    transfer(url, { method, headers, body: fs.readFileSync(file) }),
  downloadFile: async (url, file, options) =>
    fs.writeFileSync(file, await transfer(url, options)),
};

const { backupStore } = require('@/services/platform/backupStore.android');

const store = plainCalls(backupStore);
const write = text => store.write(OWN, [text]);
const stored = () => drive.files.map(({ name, text }) => [name, text]);

beforeEach(async () => {
  drive = await startDriveServer();
  account = { user: { scopes: [SCOPE] }, issue: () => drive.token };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers();
  // Every request goes to the local server, whatever host it names.
  fetch.mockImplementation((url, options) => {
    const { origin, pathname, search } = new URL(url);
    expect(origin).toBe(GOOGLE);
    return realFetch(drive.origin + pathname + search, options);
  });
});

afterEach(() => {
  jest.useRealTimers();
  drive.close();
  expect(cachedTexts()).toEqual([]);
});

it('asks for the app-data scope, and is signed out without it', async () => {
  const expectSignedOut = () =>
    expect(backupStore.latest()).rejects.toMatchObject({
      obstacle: 'signed-out',
    });
  account.user = { scopes: ['email'] };
  await expectSignedOut();
  await backupStore.disconnect();
  expect(await backupStore.connect()).toBe(false);
  await expectSignedOut();
  expect(fetch).not.toHaveBeenCalled();

  account.agrees = true;
  expect(await backupStore.connect()).toBe(true);
  expect(account.asked).toEqual([SCOPE]);
  expect(await backupStore.latest()).toEqual([]);
});

it.each(Object.entries(STORE_CONTRACT))('%s', (_, check) => {
  const cloud = {
    put(name, text) {
      cloud.delete(name);
      drive.add(name, text);
    },
    delete: name =>
      (drive.files = drive.files.filter(file => file.name !== name)),
    names: () => drive.files.map(({ name }) => name),
    lapse: () => (account.user = null),
  };
  return check({ store, cloud, expect });
});

it('renews a token that expires at any request', async () => {
  let requests = Infinity;
  for (let expiry = 1; expiry <= requests; expiry++) {
    requests = 0;
    drive.files = [];
    drive.add(OTHER, 'theirs');
    drive.before = () => {
      if (++requests === expiry) {
        drive.token = `token-${expiry}`;
      }
    };
    const [{ name }] = await store.latest();
    expect(await store.read(name)).toBe('theirs');
    await write('mine');
    await store.remove(name);
    expect(stored()).toEqual([[OWN, 'mine']]);
  }
  expect(requests).toBeGreaterThan(10);
});

it('is signed out when a new token is refused too', async () => {
  account.issue = () => 'revoked';
  await expect(write('mine')).rejects.toMatchObject({ obstacle: 'signed-out' });
  expect(fetch).toHaveBeenCalledTimes(2);
});

it('lists an interrupted upload as empty', async () => {
  drive.before = ({ method }) => method === 'PATCH' && 503;
  await expect(write('mine')).rejects.toThrow('HTTP 503');
  expect(await store.latest()).toMatchObject([{ name: OWN, size: 0 }]);
});

describe('when a name repeats', () => {
  it('lists and reads the real file, not an empty one in front of it', async () => {
    ['', '', 'real'].forEach(text => drive.add(OTHER, text));
    expect(await store.latest()).toMatchObject([{ name: OTHER, size: 4 }]);
    expect(await store.read(OTHER)).toBe('real');
  });

  it('lists each of two real files in turn', async () => {
    drive.add(OTHER, 'one');
    drive.add(OTHER, 'two');
    const before = await store.latest();
    await store.remove(OTHER);
    expect(await store.latest()).not.toEqual(before);
    expect(await store.read(OTHER)).toBe('two');
  });
});

it('waits for a slow answer, but not for ever', async () => {
  drive.before = () => jest.advanceTimersByTime(59_000);
  expect(await backupStore.latest()).toEqual([]);
  drive.before = () => jest.advanceTimersByTime(60_000);
  await expect(backupStore.latest()).rejects.toThrow(/aborted/);
});
