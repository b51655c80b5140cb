import { readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { FONT_FILES, read, ROOT } from './project';

const MAIN = path.join(ROOT, 'android/app/src/main');

const xml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(path.join(MAIN, file)), true);

const { manifest } = xml('AndroidManifest.xml');
const gradle = read('android/app/build.gradle');

test('SQLite is built with FTS5, by the property that the library reads', () => {
  expect(
    read('node_modules/react-native-nitro-sqlite/android/build.gradle'),
  ).toContain("rootProject.properties['nitroSqliteFlags']");
  expect(read('android/gradle.properties')).toMatch(
    /^nitroSqliteFlags=-DSQLITE_ENABLE_FTS5=1$/m,
  );
});

test('the build has its id, fonts, settings file and the Android version that the lock needs', () => {
  expect(gradle).toContain('applicationId "app.huefelt"');
  expect(gradle).toContain('/dotenv.gradle');
  expect(gradle.match(/Pretendard-\w+\.otf/g)).toEqual(FONT_FILES);
  expect(read('android/build.gradle')).toContain('minSdkVersion = 30');
});

test('a release is signed from the environment, never with a debug key', () => {
  expect(gradle).toContain('storePassword System.getenv(');
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ["']/);
});

test("the system's cloud backup takes nothing, and a new phone gets the journal", () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [, folder] = read('src/services/platform/databaseHost.ts').match(
    /DATABASE_LOCATION = '(\w+)'/,
  );
  expect(
    xml('res/xml/data_extraction_rules.xml')['data-extraction-rules'],
  ).toEqual({
    'cloud-backup': {
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    },
    'device-transfer': { include: { domain: 'file', path: folder } },
  });
});

test('the activity restores screens safely and is covered in the app switcher', () => {
  const activity = read(`${MAIN}/java/app/huefelt/MainActivity.kt`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)[^]+super\.onCreate/);
  expect(activity).toMatch(
    /setRecentsScreenshotEnabled\(false\)[^]+FLAG_SECURE/,
  );
});

test('every resource is well formed, and each one referred to exists', () => {
  const files = readdirSync(MAIN, { recursive: true }).filter(file =>
    file.endsWith('.xml'),
  );
  const defined = files.flatMap(file => {
    const { resources } = xml(file);
    return resources
      ? Object.entries(resources).flatMap(([kind, items]) =>
          [items].flat().map(({ name }) => `@${kind}/${name}`),
        )
      : file.replace(/^res.([a-z]+).*\b(\w+)\.xml$/, '@$1/$2');
  });
  const used = files.flatMap(
    file => read(path.join(MAIN, file)).match(/@[a-z]+\/\w+/g) ?? [],
  );
  expect(used).toContain('@drawable/ic_launcher_monochrome');
  // AppCompat brings the abc_ ones.
  expect(
    used.filter(name => !defined.includes(name) && !name.includes('/abc_')),
  ).toEqual([]);
});

test('leaving the activity schedules a declared job, whose task the app registers', () => {
  expect(read(`${MAIN}/java/app/huefelt/MainActivity.kt`)).toMatch(
    /super\.onStop\(\)\s+FinishBackupJob\.schedule/,
  );
  expect([manifest.application.service].flat()).toContainEqual({
    name: '.FinishBackupJob',
    permission: 'android.permission.BIND_JOB_SERVICE',
    exported: 'false',
  });
  const [, task] = read(`${MAIN}/java/app/huefelt/FinishBackupJob.kt`).match(
    /HeadlessJsTaskConfig\("(\w+)"/,
  );
  expect(read('index.js')).toMatch(
    new RegExp(`registerHeadlessTask\\(\\s*'${task}'`),
  );
});

test('the shortcut and the link go through an activity in a task of its own, which passes on a bare link', () => {
  const [main, trampoline] = manifest.application.activity;
  expect(main['meta-data'].resource).toBe('@xml/shortcuts');
  expect(xml('res/xml/shortcuts.xml').shortcuts.shortcut.intent).toMatchObject({
    targetPackage: 'app.huefelt',
    targetClass: `app.huefelt${trampoline.name}`,
  });
  expect(trampoline).toMatchObject({
    taskAffinity: '',
    'intent-filter': { data: { scheme: 'huefelt', host: 'new-entry' } },
  });
  expect(read(`${MAIN}/java/app/huefelt/NewEntryActivity.kt`)).toContain(
    'Uri.parse("huefelt://new-entry")',
  );
});

test('reminders have their icon, and no foreground service', () => {
  const [, icon] = read('src/services/platform/reminderHost.ts').match(
    /smallIcon: '(\w+)'/,
  );
  expect(xml(`res/drawable/${icon}.xml`).vector.width).toBe('24dp');
  expect([manifest.application.service].flat()).toContainEqual({
    name: 'app.notifee.core.ForegroundService',
    node: 'remove',
  });
});

test('the PDF library, as installed, writes no document to the log', () => {
  const folder = path.join(
    ROOT,
    'node_modules/react-native-html-to-pdf/android/src',
  );
  const logged = readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.kt'))
    .flatMap(file => read(path.join(folder, file)).match(/Log\.\w\(.*/g) ?? []);
  expect(logged).not.toEqual([]);
  expect(logged.filter(line => /\$\{?\w*(options|html)/i.test(line))).toEqual(
    [],
  );
});
