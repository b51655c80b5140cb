const NOT_IN_HERMES = 'Hermes lacks it, and a browser test would not notice.';
const BROWSER_ONLY = 'Browser APIs belong in a .web file.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['dist/', 'android/', 'ios/', 'vendor/', '!.*.js'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['./*.js', './*.mjs', '{bin,dev,scripts,test}/**'],
      env: { node: true },
    },
    {
      // Playwright's fixtures have a `use` that is not React's.
      files: ['test/browser/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      files: ['App.tsx', './index.*', 'src/**', 'web/**'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
      excludedFiles: ['*.js', '*.mjs'],
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.web.ts', '*.web.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: NOT_IN_HERMES,
          })),
          ...[
            'window',
            'document',
            'navigator',
            'localStorage',
            'location',
          ].map(name => ({ name, message: BROWSER_ONLY })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy', 'throwIfAborted'].map(property => ({
            property,
            message: NOT_IN_HERMES,
          })),
          ...[
            'Segmenter',
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Locale',
          ].map(property => ({
            object: 'Intl',
            property,
            message: NOT_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['src/{screens,components,navigation,shell}/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Take colours from useTheme().',
          },
          {
            selector: 'JSXAttribute[name.name="defaultValue"]',
            message: 'Use value. A phone restores this when the style changes.',
          },
        ],
      },
    },
  ],
};
