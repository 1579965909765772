import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {anonymiseError} from '../anonymiseError';
import type {CrashReporter} from '../types';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

function reportUncaughtErrors(reporter: CrashReporter): void {
  // Crashlytics' handler, which passes the error on to React Native's own.
  // Both send its message, and the first files every error as a crash.
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) {
      crash(anonymiseError('uncaught', error), true);
    } else {
      reporter.report('uncaught', error);
    }
  });
}

// Crashlytics watches only a Promise polyfill that Hermes does not use.
function reportUnhandledRejections(reporter: CrashReporter): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) =>
      reporter.report('unhandled-rejection', reason),
  });
}

export function startCrashReporter(): CrashReporter {
  // A build without Firebase's config file has no app, and a debug build
  // collects nothing. Both keep React Native's handling, messages included.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return {report: () => {}};
  }
  const reporter: CrashReporter = {
    report: (code, error) =>
      recordError(crashlytics, anonymiseError(code, error)),
  };
  reportUncaughtErrors(reporter);
  reportUnhandledRejections(reporter);
  return reporter;
}
