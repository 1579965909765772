import {render, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {AppRegistry, NativeModules} from 'react-native';

import {installFirebase} from './standIns/firebase';

// Launch uses neither.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

const getValues = jest.fn(async (_database, keys) =>
  keys.map(key => ({key, value: null})),
);
const initialWindowMetrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
Object.assign(NativeModules, {
  RNAsyncStorage: {
    getValues,
    getKeys: async () => [],
    setValues: async () => [],
  },
  RNCSafeAreaContext: {getConstants: () => ({initialWindowMetrics})},
  RNDocumentPicker: {},
  RNLocalize: {getLocales: () => [{languageTag: 'pl-PL'}]},
  RNShare: {getConstants: () => ({})},
});
installFirebase({configured: false});

const reactNativeHandler = ErrorUtils.getGlobalHandler();
const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [name, getRoot] = register.mock.lastCall;

test.each([
  'android/app/src/main/java/app/rallywheel/MainActivity.kt',
  'ios/Rallywheel/SceneDelegate.swift',
])('the entry registers the name that %s starts', path => {
  expect(readFileSync(path, 'utf8')).toContain(`"${name}"`);
});

test("the app starts without Firebase's config", async () => {
  const Root = getRoot();
  await render(<Root />);
  expect(
    await screen.findByRole(
      'button',
      {name: 'Create your first team'},
      {timeout: 30_000},
    ),
  ).toBeOnTheScreen();
  expect(getValues).toHaveBeenCalledWith('rallywheel', expect.any(Array));
  expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler);
});
