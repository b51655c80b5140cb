import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import sharp from 'sharp';
import { FONT_FILES, manifest, read, ROOT } from './project';

const info = plist.parse(read('ios/Huefelt/Info.plist'));
const { objects } = parseProject(read('ios/Huefelt.xcodeproj/project.pbxproj'));

const inIos = file => path.join(ROOT, 'ios', file);
const all = kind => Object.values(objects).filter(({ isa }) => isa === kind);
const filesOf = phase =>
  all(phase)[0].files.map(id => objects[objects[id].fileRef].path);
const appSettings = all('XCBuildConfiguration')
  .map(({ buildSettings }) => buildSettings)
  .filter(settings => settings.PRODUCT_NAME);

test('debug and release share the bundle id, version and entitlements, and take their team from the environment', () => {
  const expected = expect.objectContaining({
    PRODUCT_BUNDLE_IDENTIFIER: 'app.huefelt',
    MARKETING_VERSION: manifest.version,
    CODE_SIGN_ENTITLEMENTS: 'Huefelt/Huefelt.entitlements',
    DEVELOPMENT_TEAM: '$(HUEFELT_APPLE_TEAM)',
  });
  expect(appSettings).toEqual([expected, expected]);
});

test('every source and resource is on disk, and the scene delegate is compiled', () => {
  const files = [
    ...filesOf('PBXSourcesBuildPhase'),
    ...filesOf('PBXResourcesBuildPhase'),
  ];
  expect(files.filter(file => !existsSync(inIos(file)))).toEqual([]);
  expect(files).toEqual(
    expect.arrayContaining([
      'Huefelt/SceneDelegate.swift',
      'Huefelt/PrivacyInfo.xcprivacy',
    ]),
  );
  expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain(
    '.SceneDelegate',
  );
  expect(read('ios/Huefelt/SceneDelegate.swift')).toContain(
    `withModuleName: "${JSON.parse(read('app.json')).name}"`,
  );
});

test("the theme's fonts and the icon font are bundled and declared", () => {
  expect(info.UIAppFonts).toEqual([...FONT_FILES, 'MaterialDesignIcons.ttf']);
  expect(
    filesOf('PBXResourcesBuildPhase').map(file => path.basename(file)),
  ).toEqual(expect.arrayContaining(FONT_FILES));
});

test('SQLite is built with FTS5 and kept where the adapter looks for it', () => {
  const [, pod] = read(
    'node_modules/react-native-nitro-sqlite/RNNitroSQLite.podspec',
  ).match(/s\.name\s*= "(\w+)"/);
  expect(read('ios/Podfile')).toMatch(
    new RegExp(
      `name == '${pod}'[^]+\\$\\(inherited\\)[^]+'SQLITE_ENABLE_FTS5=1'`,
    ),
  );
  expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});

test('the only purposes stated are Face ID, Save Image and the photo library that two libraries link', () => {
  const purposes = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(purposes)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining('unlock'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('does not use'),
  });
});

test('the entitlements and Info.plist name one iCloud container', () => {
  const container = ['iCloud.app.huefelt'];
  expect(Object.keys(info.NSUbiquitousContainers)).toEqual(container);
  expect(plist.parse(read('ios/Huefelt/Huefelt.entitlements'))).toEqual({
    'com.apple.developer.icloud-container-identifiers': container,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': container,
  });
});

test('the privacy manifest declares diagnostics, neither linked nor tracking', () => {
  const privacy = plist.parse(read('ios/Huefelt/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toMatchObject(
    ['CrashData', 'PerformanceData', 'ProductInteraction'].map(kind => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  );
});

test('the store icon is 1024 square and has no alpha channel', async () => {
  const icon = sharp(
    inIos('Huefelt/Images.xcassets/AppIcon.appiconset/icon.png'),
  );
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the shortcut is a link of the app’s own scheme, which the scene delegate takes at each way in', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['huefelt']);
  expect(info.UIApplicationShortcutItems).toMatchObject([
    {
      UIApplicationShortcutItemTitle: 'New entry',
      UIApplicationShortcutItemType: 'huefelt://new-entry',
    },
  ]);
  expect(read('ios/Huefelt/SceneDelegate.swift')).toMatch(
    /connectionOptions\.shortcutItem[^]+connectionOptions\.urlContexts[^]+openURLContexts[^]+performActionFor/,
  );
});

test('reminders are local: there is no push entitlement or background mode', () => {
  expect(read('ios/Huefelt/Huefelt.entitlements')).not.toContain(
    'aps-environment',
  );
  expect(info.UIBackgroundModes).toBeUndefined();
});
