module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {root: ['./src'], extensions: ['.ts', '.tsx']}],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ...(api.env('production') ? ['transform-remove-console'] : []),
    'react-native-worklets/plugin',
  ],
});
