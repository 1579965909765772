import {EMPTY_CLUB} from 'data/schemas/club';
import {abandon, addPendingTag} from 'volleyball/match/recording';
import {replay} from 'volleyball/match/replay';

import {shirt} from '../../dev/demo/club';
import {inventMatches, startMatch} from '../../dev/demo/matches';
import {inventSeason} from '../../dev/demo/season';
import {play, toScore} from '../support/play';
import {seededDatabase} from '../support/seed';
import type {Coach} from './support/Coach';
import {expect, test} from './support/fixtures';
import {writeRows} from './support/rows';

const season = inventSeason(new Date(2026, 11, 12));
const [, ...finished] = season.matches;

function ralliesOf(records) {
  return records.flatMap(record => replay(record).rallies).length;
}

function chartOf(coach: Coach) {
  return coach.page.getByRole('img', {name: /^Rotation 1: \d+ won/});
}

test('a season’s weak rotation is found, explained and traced to its rallies @tablet', async ({
  coach,
}) => {
  await coach.open(season);
  await coach.tap(/^Harbour.*players/, 'Rotation tactics');
  await expect(coach.text(/^12 matches/)).toContainText(
    `${ralliesOf(finished)} rallies`,
  );
  await coach.tap('Explain: Findings');
  await expect(coach.text('when the opponent serves')).toBeVisible();

  const finding = coach.control(/^Side-out is weak with the setter in 4/);
  await expect(finding).toContainText(/Likeliest cause: pass errors.*Clear/);
  await finding.tap();
  await expect(coach.text('Clearly below the other rotations.')).toBeVisible();
  await expect(coach.text('Last 6 matches')).toBeVisible();

  const {seq, scoreUs, scoreThem} = replay(finished[0]).rallies.find(
    rally => rally.setterZone === 4 && rally.winner === 'them',
  );
  await coach
    .control(/^\d+–\d+ ·/)
    .first()
    .tap();
  await expect(coach.sheet).toContainText(
    `Rally ${seq}: ${scoreUs}–${scoreThem}`,
  );
});

test('the screen narrows by lineup, opponent, dates, match and set', async ({
  coach,
}) => {
  async function choose(chip: string, option: string) {
    await coach.tap(new RegExp(`^${chip}:`));
    await coach.tapInSheet(option);
  }
  const covers = (rallies: number) =>
    expect(coach.text(/^\d+ match(es)? ·/)).toContainText(
      `· ${rallies} rallies`,
    );

  await coach.open(season);
  await coach.tap(/^Harbour.*players/, 'Rotation tactics');
  await choose('Opponent', 'Northside');
  await covers(ralliesOf([finished[0], finished[7]]));
  await choose('Lineup', 'Two setters');
  await covers(ralliesOf([finished[7]]));

  await choose('Matches', 'Between dates');
  await coach.page.getByLabel('From', {exact: true}).fill(finished[2].date);
  await coach.tap('Show all matches');
  await choose('Matches', '5 Dec · Northside');
  await coach.tap('Regroup by setter zone');
  await expect(coach.text('Points by setter zone')).toBeVisible();
  await choose('Set', 'Set 2');
  await covers(replay(finished[0]).sets[1].rallies.length);
  await expect(coach.text(/^Biggest lead/)).toHaveCount(1);

  await coach.tap('Compare lineups');
  const matches = coach.page.getByRole('row', {name: /^Matches/});
  await expect(matches.getByRole('cell')).toHaveText(['9', '3']);
  await choose('First lineup', 'Two setters');
  await expect(matches.getByRole('cell')).toHaveText(['3', '9']);
});

test('three rallies of a deleted team give the report’s counts and no verdict', async ({
  coach,
}) => {
  await coach.open({
    club: EMPTY_CLUB,
    matches: [abandon(play(startMatch(), 'utu'))],
  });
  await coach.tap(/^Northside/);
  const reported = await chartOf(coach).getAttribute('aria-label');
  await coach.tap('Rotation tactics');
  await expect(coach.text('Abandoned match · 1 set · 3 rallies')).toBeVisible();
  await expect(chartOf(coach)).toHaveAccessibleName(reported);
  await expect(
    coach.text('Too few rallies to compare rotations'),
  ).toBeVisible();
  await expect(coach.text('Too few rallies to work this out')).toHaveCount(2);
});

test('a tag removed in the rally log changes the figures on the way back', async ({
  coach,
}) => {
  const aced = addPendingTag(startMatch({bestOf: 3}), {
    play: 'ace',
    by: shirt(3),
  });
  await coach.open({
    matches: [play(aced, `${toScore(25, 0)}|${toScore(25, 0)}`)],
  });
  await coach.tap(/^Harbour.*players/, 'Rotation tactics', /^Rotation 1:/);
  await expect(coach.text(/^Aces$/)).toBeVisible();
  await coach.tap('Won', /^1–0 · 3 Mia ace/);
  await coach.tapInSheet('Remove 3 Mia ace', 'Save');
  await coach.tap('Back');
  await expect(coach.text('Tag how rallies end')).toBeVisible();
  await expect(coach.control(/^1–0 · point to us.*Set 1/)).toBeVisible();
});

test('a damaged match is left out, and the screen says so', async ({coach}) => {
  const matches = inventMatches(3);
  const {rows} = await seededDatabase({matches});
  rows.set(
    [...rows.keys()].find(key => key.endsWith(matches[1].id)),
    '{',
  );
  await writeRows(coach.page, rows);
  await coach.open();
  await coach.tap(/^Harbour.*players/, 'Rotation tactics');
  await expect(coach.text('1 match could not be read')).toBeVisible();
  await expect(coach.text(/^2 matches ·/)).toBeVisible();
});

test('a timeout shows two rotations, and one tap takes the advised start', async ({
  coach,
}) => {
  await coach.open({
    matches: [play(startMatch(), toScore(24, 13)), ...finished],
  });
  await coach.tap(/^Resume/, /^Timeout/);
  const card = (name: string) => coach.sheet.getByRole('group', {name});
  await expect(card('Now: rotation 2')).toContainText(/2\/2.*10\/12/);
  await expect(card('Next: rotation 3')).toContainText(/2\/2.*0\/2/);
  await coach.tapInSheet('Close');

  await coach.tap(/^Point us/);
  await expect(card('Rotation 2: 13 won, 2 lost')).toBeVisible();
  await coach.tapInSheet('Where to start');
  const best = coach.control(/^Start with .* best/);
  await expect(best).not.toBeChecked();
  await coach.tapInSheet('Turn to this start');
  await expect(best).toBeChecked();
  const [, zone] = (await best.innerText()).match(/setter in (\d)/);
  await coach.tapInSheet('Next set');
  await expect(coach.control(new RegExp(`^Zone ${zone}, 3 Mia`))).toBeVisible();
});
