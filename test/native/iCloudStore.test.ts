import fs from 'node:fs';
import path from 'node:path';
import { NativeModules } from 'react-native';
import { brokenWriter, readWhole, writerOf } from '../adapters/files';
import { cachedTexts, home } from '../adapters/phoneFiles';

const OWN = 'huefelt-backup-own.json';
const OTHER = 'huefelt-backup-other.json';
const UNCLAIMED = { name: null, superseded: [] };

const at = (name, scope = 'documents') => path.join(home, scope, name);
const placeholder = name => at(`.${name}.icloud`);
const listing = () => fs.readdirSync(at(''));

/** The library's native half. A file in the cloud arrives 3 s after it is asked for. */
const iCloud = (NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => true,
  createDirectory: async (...where) =>
    fs.mkdirSync(at(...where), { recursive: true }),
  listFiles: async (...where) => fs.readdirSync(at(...where)),
  fileExists: async (...where) => fs.existsSync(at(...where)),
  statFile: async (...where) => fs.statSync(at(...where)),
  deleteFile: async (...where) => fs.unlinkSync(at(...where)),
  createFile: async (name, text, scope) =>
    fs.writeFileSync(at(name, scope), text),
  downloadFile: async (name, to, scope) =>
    fs.copyFileSync(at(name, scope), to, fs.constants.COPYFILE_EXCL),
  async triggerSync(name) {
    fs.accessSync(placeholder(name));
    setTimeout(() => fs.renameSync(placeholder(name), at(name)), 3000);
  },
});

const { backupStore } = require('@/services/platform/backupStore');

const write = (content, superseded = []) =>
  backupStore.write({ name: OWN, content, superseded });

function keepInCloud(name, text) {
  fs.mkdirSync(at(''), { recursive: true });
  fs.writeFileSync(placeholder(name), text);
}

async function inTime(promise) {
  await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(200_000)]);
  return promise;
}

beforeEach(() => {
  jest.useFakeTimers();
  fs.rmSync(at(''), { recursive: true, force: true });
});

it('is unavailable while iCloud is signed out', async () => {
  jest.spyOn(iCloud, 'isCloudAvailable').mockResolvedValue(false);
  const off = { obstacle: 'icloud-off' };
  await expect(backupStore.latest(UNCLAIMED)).rejects.toMatchObject(off);
  await expect(write(writerOf('mine'))).rejects.toMatchObject(off);
});

it('keeps one file, starting from a container with no folder', async () => {
  expect(await backupStore.latest(UNCLAIMED)).toBeNull();
  await write(writerOf('first'));
  await write(writerOf('今日は', ' 😭'));
  expect(listing()).toEqual([OWN]);
  expect(await backupStore.read(OWN, readWhole)).toBe('今日は 😭');
  expect(cachedTexts()).toEqual([]);
});

it('finds, reads and replaces a snapshot that is only a placeholder', async () => {
  keepInCloud(OTHER, 'theirs');
  keepInCloud(OWN, 'evicted');
  const found = await inTime(backupStore.latest({ name: OWN, superseded: [] }));
  expect(await backupStore.read(found.name, readWhole)).toBe('theirs');
  await inTime(write(writerOf('mine'), [found]));
  expect(listing()).toEqual([OWN]);
});

it('fails, and does not say "none", when a snapshot never arrives', async () => {
  keepInCloud(OTHER, 'theirs');
  jest.spyOn(iCloud, 'triggerSync').mockResolvedValue();
  await expect(inTime(backupStore.latest(UNCLAIMED))).rejects.toThrow(
    'Cloud unavailable',
  );
});

it('keeps the last snapshot when a write fails', async () => {
  await write(writerOf('whole'));
  await expect(write(brokenWriter)).rejects.toThrow('broken');
  const full = { code: 'ERR_WRITE_ERROR' };
  jest.spyOn(iCloud, 'createFile').mockRejectedValue(full);
  await expect(write(writerOf('mine'))).rejects.toMatchObject(full);
  expect(fs.readFileSync(at(OWN), 'utf8')).toBe('whole');
});
