const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    {
      displayName: 'reference',
      testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${untranspiled.join('|')})/)`,
      ],
    },
  ],
};
