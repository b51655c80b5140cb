const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|react-error-boundary|uuid|jsonriver|@exodus/bytes)/)',
  ],
  // It exports itself for `import` only.
  moduleNameMapper: { '^jsonriver$': '<rootDir>/node_modules/jsonriver' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/seedProperties.js'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/seedProperties.js',
        '<rootDir>/test/support/nativeSetup.js',
      ],
    },
    {
      ...shared,
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
    },
  ],
};
