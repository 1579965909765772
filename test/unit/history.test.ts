import {filterMatches, teamsOf} from 'volleyball/history';
import {abandon} from 'volleyball/match/recording';
import {summaryOf} from 'volleyball/match/summary';
import {
  appearancesIn,
  comparableTeams,
  matchFigures,
  playersAcross,
} from 'volleyball/stats/comparison';

import {players, shirt, team, twoSetters} from '../../dev/demo/club';
import {startMatch} from '../../dev/demo/matches';
import {play, tag} from '../support/play';

function swept(side: string, header: object) {
  const set = side.repeat(25);
  return play(startMatch({bestOf: 3, ...header}), `${set}|${set}`);
}

const summaries = [
  startMatch({id: 'live'}),
  swept('u', {id: 'won'}),
  abandon(startMatch({id: 'abandoned'})),
  swept('t', {id: 'old-lost', teamId: 'gone', teamName: 'Juniors'}),
  swept('u', {id: 'old-won', teamId: 'gone', teamName: 'Minis'}),
].map(summaryOf);

test.each([
  [null, 'us', ['won', 'old-won']],
  [null, 'them', ['old-lost']],
  [null, 'live', ['live']],
  [null, 'abandoned', ['abandoned']],
  ['gone', null, ['old-lost', 'old-won']],
  ['gone', 'us', ['old-won']],
] as const)('team %s and result %s leave %j', (teamId, result, ids) => {
  const matches = filterMatches(summaries, {teamId, result});
  expect(matches.map(({id}) => id)).toEqual(ids);
});

test('a team has its present name, or once deleted its last', () => {
  expect(teamsOf(summaries, [{...team, name: 'Renamed'}])).toEqual([
    {id: team.id, name: 'Renamed', isDeleted: false},
    {id: 'gone', name: 'Juniors', isDeleted: true},
  ]);
});

test('only a team with two finished matches can be compared', () => {
  expect(comparableTeams(summaries, [team]).map(({id}) => id)).toEqual([
    'gone',
  ]);
});

test('a player keeps one row across a change of name and number', () => {
  const renamed = players.map(player =>
    player.number === 7 ? {...player, name: 'Anna', number: 77} : player,
  );
  const rows = playersAcross(
    [
      play(tag(startMatch(), '7 kill'), 'u'),
      play(
        tag(startMatch({players: renamed, lineup: twoSetters}), '8 kill'),
        'u',
      ),
    ].map(matchFigures),
  ).map(({player, byMatch}) => [player.name, ...byMatch.map(m => m.kills)]);
  expect(rows).toContainEqual(['Eva', 0, 1]);
  expect(rows.at(-1)).toEqual(['Anna', 1, 0]);
  expect(rows.flat()).not.toContain('Ana');
});

test('a match on the bench is no appearance', () => {
  const record = play(tag(startMatch(), '7 kill'), 'u');
  expect(appearancesIn(record, shirt(2))).toEqual([]);
  expect(appearancesIn(record, shirt(7))).toMatchObject([
    {totals: {kills: 1}, lacksAttacksInPlay: true},
  ]);
});
