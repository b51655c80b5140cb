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
    production: { plugins: ['transform-remove-console'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
