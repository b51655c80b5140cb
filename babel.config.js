module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: { '@': './src' },
        cwd: __dirname,
        extensions: ['.ts', '.tsx', '.js'],
      },
    ],
    // zod ships `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Metro keeps all that a package exports. Paper's plugin imports only what is used.
      plugins: ['transform-remove-console', 'react-native-paper/babel'],
    },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
