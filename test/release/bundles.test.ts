import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { openApp } from './phone/app';
import { reactNative, read, ROOT, run } from './project';
import { scratchFolder } from '../support/scratchFolder';

const HERMESC = `node_modules/hermes-compiler/hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`;

/** Its colour as each phone is told it: ARGB, which Android wants signed. */
const SADNESS = { ios: 0xff5384d1, android: 0xff5384d1 - 2 ** 32 };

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

  test('starts, draws Home, logs an entry, and has it after a restart', async () => {
    const folder = scratchFolder();
    await openApp(bundle, platform, folder, async app => {
      await app.see('Log your first feeling');
      await app.tap('New entry', 'Sadness', 'Lonely', 'Save');
      await app.see('Entry saved');
    });
    await openApp(bundle, platform, folder, async app => {
      await app.see('Lonely');
      expect(
        app.withId('year-grid').map(({ props }) => props.fill?.payload),
      ).toContain(SADNESS[platform]);
      await app.tap('Search');
      await app.see('1 entry');
      await app.tap('Insights', 'Patterns', 'Share summary');
      await app.see('Share PDF');
    });
  }, 180_000);

  // An iPhone reads the file another way, and then runs the same code.
  if (platform === 'android') {
    test.each([
      'export-1.0.0.json',
      'imports/backup.daylio',
      'imports/daylio-old.csv',
    ])(
      'imports %s without what Hermes lacks',
      async file => {
        const folder = scratchFolder();
        copyFileSync(
          path.join(ROOT, 'test/fixtures', file),
          path.join(folder, 'chosen'),
        );
        await openApp(bundle, platform, folder, async app => {
          await app.tap('Settings', 'Import from another app');
          await app.see('Import');
          await app.tap('Import');
          await app.see(/^Imported \d+ entries$/);
        });
      },
      180_000,
    );
  }

  test('compiles with hermesc', async () => {
    await run(HERMESC, ['-emit-binary', '-w', '-out', `${bundle}.hbc`, bundle]);
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(1_000_000);
  }, 600_000);
});
