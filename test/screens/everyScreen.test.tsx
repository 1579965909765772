import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {View} from 'react-native';

import {App} from 'App';
import type {Services} from 'services/types';

import {inventMatches, startMatch} from '../../dev/demo/matches';
import {play, toScore} from '../support/play';
import {seededDatabase} from '../support/seed';

// These run the libraries' phone code, which the browser build never loads.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
configure({asyncUtilTimeout: 20_000});

const keepAwake = {activate: jest.fn(), deactivate: jest.fn()};
const report = jest.fn();

async function launchApp(harm = (_rows: Map<string, string>) => {}) {
  const database = await seededDatabase({
    matches: [play(startMatch(), toScore(23, 2)), ...inventMatches(2)],
  });
  harm(database.rows);
  const services: Services = {
    database,
    files: {create: jest.fn(), pick: jest.fn()},
    crashReporter: {report},
    billing: null,
    keepAwake,
    language: 'en-GB',
    Gradient: ({style}) => <View style={style} />,
    DatePicker: ({label}) => <View aria-label={label} />,
  };
  await render(<App services={services} />);
}

/** Presses each control in turn, and expects the text on what opens. */
async function visit(controls: (string | RegExp)[], text: string | RegExp) {
  for (const name of controls) {
    const [control] = await screen.findAllByRole(
      /^(button|radio|checkbox|tab)$/,
      {name, disabled: false},
    );
    await fireEvent.press(control);
  }
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  expect(report).not.toHaveBeenCalledWith('render', expect.anything());
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => act(() => jest.runOnlyPendingTimersAsync()));

test('the team, its players and its lineups', async () => {
  await launchApp();
  await visit([], 'Recent matches');
  await visit([/14 players/], 'Players');
  await visit(['Add player'], 'Shirt number');
  await visit(['Back', 'Statistics of 3 Mia'], 'Totals');
  await visit(['Back', 'Lineups'], 'Two setters');
  await visit([/^First six/], 'Rotate back');
  await visit(['Record'], 'Rotation tactics');
  await visit(['Six rotations'], 'Rotation 6');
  await visit([/^Rotation 4/], /Passers/);
});

test('match setup, live recording with its sheets, and the log', async () => {
  await launchApp();
  await visit(['New match'], 'Opponent');
  await visit(['Back', 'Resume', /^Zone 4/, 'Kill'], '24–2 · 15 Zoe kill');
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  await visit(['Tag…'], 'Outcome');
  await visit(['Close', 'Substitution'], 'Coming on');
  await visit(['Libero'], 'Change the plan for this set');
  await visit(['Close', 'Timeout'], 'Our timeout');
  await visit(['Close', 'Receive formation'], 'Receive formation');
  await visit(['Close', 'More', 'Set rotation and serve'], 'Rotation 6');
  await visit(['Close', 'Point us'], 'Set 1 won 25–2');
  await visit(['Change lineup'], 'Start set');
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  await visit(['Start set', 'Point us', 'Rally log', /1–0/], 'Delete rally');
  await visit(['Close', /Starting lineup/], 'Start of set 2');
});

test('history, the report, tactics, Compare and Settings', async () => {
  await launchApp();
  await visit(
    ['History', 'Compare', /^Northside/, /^Old Mill/],
    'Serve errors',
  );
  await visit(['Back', /^Old Mill/], 'MVP');
  await visit(['Rotation tactics'], 'The lead, rally by rally');
  await visit([/^Rotation 2:/], 'Against the whole team');
  await visit(['Back', 'Compare lineups'], /Two setters/);
  await visit(['Back', 'Back', 'Back', 'Back', 'Settings'], 'Export backup');
});

test('the recovery screen', async () => {
  await launchApp(rows => rows.set('club', '{'));
  await visit([], 'Try again');
});
