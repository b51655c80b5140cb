const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|react-error-boundary|uuid|@exodus/bytes|p-retry|is-network-error|htmlparser2|entities|dom[a-z-]+)/)',
  ],
};

const phone = {
  ...shared,
  preset: '@react-native/jest-preset',
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/seedProperties.js',
    '<rootDir>/test/support/nativeSetup.js',
  ],
};

module.exports = {
  // With a cold cache, a test that opens a screen also compiles it.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/seedProperties.js'],
    },
    {
      ...phone,
      displayName: 'native',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    },
    {
      ...phone,
      displayName: 'android',
      // The preset alone resolves files as iOS does.
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/native/{tour,reminders}/*.test.tsx'],
    },
    {
      ...shared,
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
    },
  ],
};
