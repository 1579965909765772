import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
// Hermes' Promise and its tracker are a private copy of this package.
import HermesPromise from 'promise';
import rejectionTracking from 'promise/lib/rejection-tracking';

import {Button} from 'components/Button';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {ServicesContext} from 'services';
import {CrashBoundary} from 'services/native/CrashBoundary';

import {installFirebase} from './standIns/firebase';

const crashlytics = installFirebase();
const reactNativeHandler = jest.fn();
ErrorUtils.setGlobalHandler(reactNativeHandler);
global.HermesInternal = {
  enablePromiseRejectionTracker: rejectionTracking.enable,
};
const crashReporter =
  require('services/native/crashReporter').startCrashReporter();

function awardPoint(): never {
  throw new TypeError(
    'Marta Kowalska cannot serve at 24–23\n    at Kowalska (set.js:24:23)',
    {
      cause: 'Marta Kowalska',
    },
  );
}

const Scoreboard = () => awardPoint();

async function expectAnonymousReport(code, {crashes}) {
  await waitFor(() => {
    expect(crashlytics.recordErrorPromise).toHaveBeenCalledTimes(1);
    expect(reactNativeHandler).toHaveBeenCalledTimes(crashes ? 1 : 0);
  });
  const [report] = crashlytics.recordErrorPromise.mock.lastCall;
  expect(report.message).toBe(code);

  const everythingSent = JSON.stringify([
    Object.values(crashlytics).map(call => call.mock.calls),
    reactNativeHandler.mock.calls.map(([error]) => [
      error,
      error.message,
      error.stack,
      error.cause,
    ]),
  ]);
  expect(everythingSent).not.toMatch(/Marta|Kowalska|24–23|set\.js/);
  return report.frames.map(frame => frame.fn);
}

beforeEach(() => {
  jest.clearAllMocks();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
});

test('an error in a handler crashes the app, with frames and no text', async () => {
  await render(<Button label="Point us" onPress={() => awardPoint()} />);
  await fireEvent
    .press(screen.getByRole('button'))
    .catch(ErrorUtils.reportFatalError);
  expect(await expectAnonymousReport('uncaught', {crashes: true})).toContain(
    'awardPoint',
  );
  expect(reactNativeHandler.mock.lastCall[1]).toBe(true);
});

test('a thrown string is not logged either', async () => {
  ErrorUtils.reportFatalError('Marta Kowalska 24–23');
  await expectAnonymousReport('uncaught', {crashes: true});
});

test('an error that React Native survives is not filed as a crash', async () => {
  ErrorUtils.applyWithGuard(awardPoint);
  await expectAnonymousReport('uncaught', {crashes: false});
  expect(crashlytics.setAttribute).not.toHaveBeenCalled();
});

test('a rejected promise is reported, with frames and no text', async () => {
  HermesPromise.resolve().then(() => awardPoint());
  expect(
    await expectAnonymousReport('unhandled-rejection', {crashes: false}),
  ).toContain('awardPoint');
});

test("a screen's render error is reported, with frames and no text", async () => {
  await render(
    <ServicesContext value={{crashReporter, Gradient: () => null}}>
      <ErrorBoundary>
        <Scoreboard />
      </ErrorBoundary>
    </ServicesContext>,
  );
  expect(await expectAnonymousReport('render', {crashes: false})).toContain(
    'awardPoint',
  );
});

test('a render error outside every screen crashes through our handler', async () => {
  await render(
    <CrashBoundary>
      <Scoreboard />
    </CrashBoundary>,
  );
  expect(await expectAnonymousReport('uncaught', {crashes: true})).toContain(
    'awardPoint',
  );
});
