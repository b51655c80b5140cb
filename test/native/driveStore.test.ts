import fs from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { startDriveServer } from '../adapters/driveServer';
import { brokenWriter, readWhole, writerOf } from '../adapters/files';
import { cachedTexts } from '../adapters/phoneFiles';

const GOOGLE = 'https://www.googleapis.com';
const SCOPE = `${GOOGLE}/auth/drive.appdata`;
const OWN = 'huefelt-backup-own.json';
const OTHER = 'huefelt-backup-other.json';
const UNCLAIMED = { name: null, superseded: [] };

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

const write = (text, superseded = []) =>
  backupStore.write({ name: OWN, content: writerOf(text), superseded });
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
    expect(backupStore.latest(UNCLAIMED)).rejects.toMatchObject({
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
  expect(await backupStore.latest(UNCLAIMED)).toBeNull();
});

it('keeps one file, which another install finds and reads', async () => {
  await write('first');
  await write('今日は 😭');
  expect(stored()).toEqual([[OWN, '今日は 😭']]);
  expect(await backupStore.latest({ name: OWN, superseded: [] })).toBeNull();
  const { name } = await backupStore.latest(UNCLAIMED);
  expect(await backupStore.read(name, readWhole)).toBe('今日は 😭');
});

it('finds the newest snapshot on the last page, and replaces only that', async () => {
  const names = [...'abcde'].map(letter => `huefelt-backup-${letter}.json`);
  names.forEach(name => drive.add(name, 'theirs'));
  const found = await backupStore.latest(UNCLAIMED);
  expect(found).toEqual({ name: names[4], savedAt: 5000 });
  await write('mine', [found]);
  expect(stored().map(([name]) => name)).toEqual([...names.slice(0, 4), OWN]);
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
    const found = await backupStore.latest(UNCLAIMED);
    expect(await backupStore.read(found.name, readWhole)).toBe('theirs');
    await write('mine', [found]);
    expect(stored()).toEqual([[OWN, 'mine']]);
  }
  expect(requests).toBeGreaterThan(10);
});

it('is signed out when a new token is refused too', async () => {
  account.issue = () => 'revoked';
  await expect(write('mine')).rejects.toMatchObject({ obstacle: 'signed-out' });
  expect(fetch).toHaveBeenCalledTimes(2);
});

it('keeps the last snapshot when a write fails', async () => {
  drive.add(OWN, 'whole');
  drive.add(OTHER, 'theirs');
  const superseded = [await backupStore.latest(UNCLAIMED)];
  await expect(
    backupStore.write({ name: OWN, content: brokenWriter, superseded }),
  ).rejects.toThrow('broken');
  drive.before = ({ method }) => method === 'PATCH' && 403;
  await expect(write('mine', superseded)).rejects.toThrow('HTTP 403');
  expect(stored()).toEqual([
    [OWN, 'whole'],
    [OTHER, 'theirs'],
  ]);
});

it('does not take an interrupted first upload for a snapshot', async () => {
  drive.before = ({ method }) => method === 'PATCH' && 503;
  await expect(write('mine')).rejects.toThrow('HTTP 503');
  expect(await backupStore.latest(UNCLAIMED)).toBeNull();
  drive.before = undefined;
  await write('mine');
  expect(stored()).toEqual([[OWN, 'mine']]);
});

describe('when a name repeats', () => {
  it('reads and writes the real file, not an empty one in front of it', async () => {
    for (const name of [OWN, OTHER]) {
      ['', '', 'real'].forEach(text => drive.add(name, text));
    }
    const { name } = await backupStore.latest({ name: OWN, superseded: [] });
    expect(await backupStore.read(name, readWhole)).toBe('real');
    await write('mine');
    expect(stored()).toEqual([
      [OWN, 'mine'],
      [OTHER, 'real'],
    ]);
  });

  it('offers each of two real files in turn', async () => {
    drive.add(OTHER, 'one');
    drive.add(OTHER, 'two');
    const superseded = [await backupStore.latest(UNCLAIMED)];
    await write('mine', superseded);
    await write('mine', superseded);
    const { name } = await backupStore.latest({ name: OWN, superseded });
    expect(await backupStore.read(name, readWhole)).toBe('two');
  });
});

it('waits for a slow answer, but not for ever', async () => {
  drive.before = () => jest.advanceTimersByTime(59_000);
  expect(await backupStore.latest(UNCLAIMED)).toBeNull();
  drive.before = () => jest.advanceTimersByTime(60_000);
  await expect(backupStore.latest(UNCLAIMED)).rejects.toThrow(/aborted/);
});
