import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';

// The native half of react-native-fs, over a temporary folder. Import this first.

export const home = fs.mkdtempSync(path.join(os.tmpdir(), 'huefelt phone-'));
export const caches = path.join(home, 'Caches');

/** The text of every file in the cache folder. */
export const cachedTexts = () =>
  fs
    .readdirSync(caches, { recursive: true })
    .map(name => path.join(caches, name))
    .filter(file => fs.statSync(file).isFile())
    .map(file => fs.readFileSync(file, 'utf8'));

export const nativeFs = {
  RNFSCachesDirectoryPath: caches,
  // As on Android. On iOS it is a folder of its own.
  RNFSTemporaryDirectoryPath: caches,
  addListener() {},
  removeListeners() {},
  mkdir: folder => fs.promises.mkdir(folder, { recursive: true }),
  writeFile: (file, data) => fs.promises.writeFile(file, data, 'base64'),
  appendFile: (file, data) => fs.promises.appendFile(file, data, 'base64'),
  copyFile: (from, to) => fs.promises.copyFile(from, to),
  moveFile: (from, to) => fs.promises.rename(from, to),
  unlink: file => fs.promises.rm(file, { recursive: true }),
  stat: file => fs.promises.stat(file),
  readDir: async folder =>
    fs
      .readdirSync(folder)
      .map(name => ({ name, path: path.join(folder, name) })),
  read(file, length, position) {
    const end = length || Platform.OS !== 'ios' ? position + length : undefined;
    return fs.promises
      .readFile(file)
      .then(bytes => bytes.toString('base64', position, end));
  },
};
NativeModules.RNFSManager = nativeFs;

beforeEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(caches, { recursive: true, force: true });
  fs.mkdirSync(caches);
  // React Native's `fetch` reads local files. Any other address throws here.
  global.fetch = jest.fn(
    async url => new Response(fs.readFileSync(fileURLToPath(url))),
  );
});

afterAll(() => fs.rmSync(home, { recursive: true }));
