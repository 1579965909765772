import {NativeModules} from 'react-native';

/** Stands in below Firebase's JavaScript, which runs as it does on a phone. */
export function installFirebase({configured = true} = {}) {
  const apps = configured
    ? [{appConfig: {name: '[DEFAULT]'}, options: {}}]
    : [];
  const crashlytics = {
    logPromise: jest.fn(async () => {}),
    setAttribute: jest.fn(async () => {}),
    recordErrorPromise: jest.fn(async _report => {}),
    crashWithStackPromise: jest.fn(async () => {}),
  };
  NativeModules.NativeRNFBTurboApp = {
    getConstants: () => ({NATIVE_FIREBASE_APPS: apps, FIREBASE_RAW_JSON: '{}'}),
    addListener: () => {},
    removeListeners: () => {},
  };
  NativeModules.NativeRNFBTurboUtils = {getConstants: () => ({})};
  NativeModules.NativeRNFBTurboCrashlytics = {
    ...crashlytics,
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
  };
  return crashlytics;
}
