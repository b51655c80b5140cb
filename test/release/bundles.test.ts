import { statSync } from 'node:fs';
import path from 'node:path';
import { reactNative, read, ROOT, run } from './project';
import { scratchFolder } from '../support/scratchFolder';

const HERMESC = `node_modules/hermes-compiler/hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`;

const output = scratchFolder();

describe.each([
  ['ios', 'backupStore.ts'],
  ['android', 'backupStore.android.ts'],
])('the %s release bundle', (platform, backupStore) => {
  const bundle = path.join(output, `${platform}.js`);
  let sources;

  beforeAll(async () => {
    await reactNative(
      ...`bundle --platform ${platform} --entry-file index.js --dev false --minify false`.split(
        ' ',
      ),
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    );
    sources = JSON.parse(read(`${bundle}.map`)).sources.map(file =>
      path.relative(ROOT, file).replaceAll(path.sep, '/'),
    );
  }, 900_000);

  test("holds its own platform's adapters, and nothing of test/, dev/ or the browser's", () => {
    expect(
      sources.filter(file => file.includes('platform/backupStore')),
    ).toEqual([`src/services/platform/${backupStore}`]);
    expect(
      sources.filter(file =>
        /^(test|dev|web)\/|^src\/.*\.web\.|\/(react-native-web|sqlite-wasm)\//.test(
          file,
        ),
      ),
    ).toEqual([]);
  });

  test('compiles with hermesc', async () => {
    await run(HERMESC, ['-emit-binary', '-w', '-out', `${bundle}.hbc`, bundle]);
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(1_000_000);
  }, 600_000);
});
