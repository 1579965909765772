import {abandon} from 'volleyball/match/recording';
import {summaryOf} from 'volleyball/match/summary';
import {digestMatch} from 'volleyball/tactics/digest';
import {
  matchesInScope,
  opponentsOf,
  setsInScope,
} from 'volleyball/tactics/scope';

import {team, twoSetters} from '../../../dev/demo/club';
import {playOut, startMatch} from '../../../dev/demo/matches';

const finished = options => playOut(startMatch(options), 1, {tagging: 'none'});
const summaries = [
  startMatch({id: 'live'}),
  abandon(startMatch({id: 'abandoned'})),
  finished({id: 'theirs', teamId: 'another'}),
  finished({id: 'c', date: '2026-03-03', opponent: 'Old Mill'}),
  finished({id: 'b', date: '2026-03-02', lineup: twoSetters}),
  finished({id: 'a', date: '2026-03-01', opponent: 'old  mill'}),
].map(summaryOf);
const everything = {teamId: team.id, period: {kind: 'all'}};

test.each([
  [{}, ['c', 'b', 'a']],
  [{period: {kind: 'last', count: 2}}, ['c', 'b']],
  [{period: {kind: 'last', count: 2}, opponent: 'Old Mill'}, ['c', 'a']],
  [{period: {kind: 'dates', from: '2026-03-01', to: '2026-03-02'}}, ['b', 'a']],
  [{period: {kind: 'dates', from: '2026-03-03', to: '2026-03-02'}}, ['c', 'b']],
  [{lineupId: twoSetters.id}, ['b']],
  [{period: {kind: 'match', matchId: 'live'}, teamId: 'deleted'}, ['live']],
  [{period: {kind: 'match', matchId: 'abandoned'}}, ['abandoned']],
])('%j covers %j', (choice, ids) => {
  const matches = matchesInScope(summaries, {...everything, ...choice});
  expect(matches.map(({id}) => id)).toEqual(ids);
});

test('an opponent is offered once, as last spelt', () => {
  expect(opponentsOf(summaries)).toEqual(['Northside', 'Old Mill']);
});

test('a set and a lineup narrow the sets of a match', () => {
  const sets = digestMatch(finished({}));
  const period = {kind: 'match', matchId: 'match', setNumber: 2};
  expect(setsInScope(sets, {...everything, period})).toEqual([sets[1]]);
  expect(setsInScope(sets, {...everything, lineupId: 'other'})).toEqual([]);
});
