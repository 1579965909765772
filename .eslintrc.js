const outsideSource = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', 'react-native-web'],
  message: 'The app ships without dev/, test/ and bench/.',
};
const nativeServices = {
  group: ['services/native', 'services/native/**', './native', './native/**'],
  message: 'Only the phone entry hands in the native services.',
};
const screens = {
  group: ['scenes', 'scenes/**'],
  message: 'Imports run from scenes to data to volleyball.',
};
const frameworks = {
  group: [
    'react*',
    '@react*/**',
    '@reduxjs/**',
    'redux*',
    'components/**',
    'data/**',
    'features/**',
    'i18n',
    'services',
    'theme',
  ],
  message: 'The game knows nothing of React, Redux, storage or wording.',
};
const barrels = ['date-fns', 'lodash'].map(name => ({
  name,
  message: 'Metro keeps unused exports, so import the one function.',
}));

const forbidImports = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {paths: barrels, patterns}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'test-results/'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['dev/**', 'test/**', 'bench/**', '*.mjs'],
      env: {browser: true, node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours come from the theme.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      // Papaparse's types bring Node's along, so the compiler accepts these.
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'process',
          'crypto',
          'structuredClone',
        ],
      },
    },
    forbidImports(['src/**'], [outsideSource, nativeServices]),
    forbidImports(
      ['src/{components,data,features,i18n,services,theme}/**'],
      [outsideSource, nativeServices, screens],
    ),
    forbidImports(['src/volleyball/**'], [outsideSource, screens, frameworks]),
  ],
};
