import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { manifest, reactNative, read, ROOT } from './project';
import { scratchFolder } from '../support/scratchFolder';

const GOOGLE = '@react-native-google-signin/google-signin';
const output = scratchFolder();
const nativeLibraries = Object.keys(manifest.dependencies).filter(name =>
  readdirSync(path.join(ROOT, 'node_modules', name)).some(
    file => file.endsWith('.podspec') && name !== 'react-native',
  ),
);

let linked;
const linkedOn = platform =>
  Object.values(linked).filter(({ platforms }) => platforms[platform]);

beforeAll(async () => {
  linked = JSON.parse((await reactNative('config')).stdout).dependencies;
});

test("every native library is linked on both platforms, but Google's on Android alone", () => {
  const names = platform =>
    linkedOn(platform)
      .map(({ name }) => name)
      .sort();
  expect(names('android')).toEqual(nativeLibraries);
  expect(names('ios')).toEqual(nativeLibraries.filter(name => name !== GOOGLE));
});

test("with the libraries' manifests merged in, Android asks for seven permissions, and no exact alarms", () => {
  const requests = [
    'android/app',
    ...linkedOn('android').map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map(folder => path.resolve(ROOT, folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => [
      ...read(file).matchAll(/<uses-permission[^>]+permission\.(\w+)[^>]*>/g),
    ]);
  const removed = requests
    .filter(([tag]) => tag.includes('"remove"'))
    .map(([, name]) => name);
  const kept = requests
    .map(([, name]) => name)
    .filter(name => !removed.includes(name));
  expect(new Set(kept)).toEqual(
    new Set([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'USE_BIOMETRIC',
      'VIBRATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ]),
  );
});

test.each(['ios', 'android'])(
  "codegen writes each linked library's interface for %s",
  async platform => {
    const folder = path.join(output, platform);
    await reactNative(
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      folder,
    );
    const written = readdirSync(folder, { recursive: true }).join('\n');
    const interfaces = linkedOn(platform).flatMap(
      ({ root }) =>
        JSON.parse(read(`${root}/package.json`)).codegenConfig?.name ?? [],
    );
    expect(interfaces).toContain('rnsvg');
    expect(interfaces.filter(name => !written.includes(name))).toEqual([]);
  },
  300_000,
);
