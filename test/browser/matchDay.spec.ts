import range from 'lodash/range';

import {club, firstSix, players, twoSetters} from '../../dev/demo/club';
import {startMatch} from '../../dev/demo/matches';
import {play, toScore} from '../support/play';
import {expect, test} from './support/fixtures';
import {clubOfSize, LineupScreen} from './support/LineupScreen';

const WON = toScore(25, 0);
const withNoorInactive = players.map(player => ({
  ...player,
  active: player.number !== 12,
}));

test('a plan made in the editor is what the live screen plays @tablet', async ({
  coach,
  page,
}) => {
  const screen = new LineupScreen(coach);
  await screen.open(/^First six/);
  await coach.tap('Libero 18 Jo', 'Serves for 12 Noor', 'Plan a substitution');
  await coach.tapInSheet('7 Ana goes off', '8 Eva comes on', 'Done');
  await coach.tap('Six rotations', 'Serving');
  await expect(
    coach.control(/^Rotation 3.*18 Jo serves.*setter in 5/),
  ).toBeVisible();
  await coach.tap(
    /^Rotation 2.*8 for 7.*8 Eva serves/,
    /^Zone 1/,
    'Move right',
  );
  const drawn = await screen.zone(1).getAttribute('aria-label');
  await coach.tap('Save', 'Back');

  await page.reload();
  await coach.tap('New match');
  await coach.field('Opponent').fill('Old Mill');
  await coach.tap('They serve', 'Start', 'Point us');
  await screen.expectCourt([7, 12, 9, 4, 18, 3]);
  await coach.tap(/^Planned: /);
  await screen.expectCourt([8, 12, 9, 4, 18, 3]);
  await coach.tap('Point them', 'Receive formation');
  await expect(coach.sheet.getByRole('img', {name: drawn})).toBeVisible();
});

test('a match starts with the last lineup after a name and two taps @tablet', async ({
  coach,
  page,
}) => {
  await coach.open({matches: [startMatch({lineup: twoSetters})]});
  await coach.tap('New match');
  await expect(coach.field('Opponent')).toBeFocused();
  await page.keyboard.type('Eastgate');
  await coach.tap('Start');
  await new LineupScreen(coach).expectCourt([8, 14, 11, 7, 1, 3]);
});

test('a team that cannot start is taken to what is missing, and keeps what was typed', async ({
  coach,
}) => {
  const screen = new LineupScreen(coach);
  await coach.open({club: {...clubOfSize(5), lineups: []}});
  await coach.tap('New match', 'Best of 3');
  await coach.field('Opponent').fill('Lakeview');
  await screen.expectText('A match needs 6 active players. This team has 5.');
  await coach.tap('Add players', 'Add player');
  await coach.field('Name').fill('Zoe');
  await coach.field('Shirt number').fill('15');
  await coach.tap(
    'Middle blocker',
    'Save',
    'New match',
    'Create a lineup',
    'Fill 5-1',
    'Save',
  );

  await expect(coach.field('Opponent')).toHaveValue('Lakeview');
  await expect(coach.control('Best of 3')).toBeChecked();
  await coach.tap('Change for this match', 'Rotate', 'Start');
  await screen.expectScore(0, 0);
  await screen.expectCourt([4, 12, 9, 7, 15, 3]);
});

test('a lineup that has lost a player is completed from Match setup', async ({
  coach,
}) => {
  const screen = new LineupScreen(coach);
  await coach.open({club: {...club, players: withNoorInactive}});
  await coach.tap('New match');
  await screen.expectText('First six cannot start. Zone 3 is empty.');
  await coach.tap('Complete the lineup', 'Fill 5-1', 'Save', 'Start');
  await screen.expectText('Enter a name.');
  await expect(
    coach.text('Libero 1 Ivy covers 15 Zoe and 14 Uma'),
  ).toBeVisible();
});

test('a change for one set leaves the saved lineup, and the deciding set asks who serves @tablet', async ({
  coach,
  page,
}) => {
  const screen = new LineupScreen(coach);
  await screen.resume(
    play(startMatch({bestOf: 3}), `${WON}|${toScore(0, 25)}`),
  );
  await coach.tap('Change lineup', 'Two setters', 'Start set');
  await screen.expectText('Choose who serves first.');
  await screen.drag(coach.control(/^2 Bea/), screen.zone(1));
  await coach.tap('They serve', 'Rotate', 'Libero 18 Jo', 'Start set');
  await screen.expectScore(0, 0);
  await screen.expectCourt([18, 11, 7, 12, 3, 2]);

  await page.reload();
  await coach.tap(/^Harbour.*players/, 'Lineups', /^Two setters/);
  await screen.expectCourt([8, 14, 11, 7, 12, 3]);
});

test('the list explains its limit and a lost player, and renames, duplicates and deletes @tablet', async ({
  coach,
}) => {
  const screen = new LineupScreen(coach);
  const spares = range(9).map(index => ({
    ...twoSetters,
    id: `spare-${index}`,
    name: `Spare ${index}`,
  }));
  await coach.open({
    club: {...club, players: withNoorInactive, lineups: [firstSix, ...spares]},
    matches: [play(startMatch({bestOf: 3}), `${WON}|${WON}`)],
  });
  await coach.tap(/^Harbour.*players/, 'Lineups');
  await screen.expectText('Sets: 2 won, 0 lost');
  await screen.expectText('Zone 3 is empty. 12 Noor is inactive.');
  await screen.expectText('A team holds 10 lineups.');
  await expect(coach.control('New lineup')).toBeDisabled();

  await coach.tap('Options for Spare 0', 'Delete');
  await screen.expectText('Delete Spare 0?');
  await coach.tap('Delete', 'Options for First six', 'Rename');
  await coach.field('Lineup name').fill('Cup');
  await coach.tap('Save', 'Options for Cup', 'Duplicate', 'Back');

  await coach.tap(/^12 Noor/, 'Active', 'Save', 'Lineups');
  await expect(coach.control(/^Cup( 2)?, 5-1/)).toHaveCount(2);
  await expect(coach.control(/^Spare/)).toHaveCount(8);
  await coach.tap(/^Cup, /, 'Record');
  await screen.expectText('1 match · 50 rallies');
});
