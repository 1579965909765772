import range from 'lodash/range';

import {nameSchema} from 'data/schemas/fields';
import {numberedName} from 'i18n/lineups';
import {
  setsWonWith,
  startProblem,
  usualLineup,
  usualTeam,
} from 'volleyball/lineup/matchDay';
import {summaryOf} from 'volleyball/match/summary';
import {rosterOf} from 'volleyball/team';

import {firstSix, players, team, twoSetters} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {play, toScore} from '../../support/play';
import {emptyCourt, roster, squadOf} from './support';

test('the last team and lineup that still exist are offered first', () => {
  const juniors = {...team, id: 'juniors'};
  const matches = [
    startMatch({date: '2026-10-01'}),
    startMatch({
      date: '2026-10-03',
      teamId: 'gone',
      lineup: {...firstSix, id: 'gone'},
    }),
    startMatch({date: '2026-10-02', teamId: 'juniors', lineup: twoSetters}),
  ].map(summaryOf);
  expect(usualTeam([team, juniors], matches)).toBe(juniors);
  expect(usualLineup([firstSix, twoSetters], matches)).toBe(twoSetters);
  expect(usualLineup([{...firstSix, ...emptyCourt}, twoSetters], [])).toBe(
    twoSetters,
  );
});

test('says what keeps a team from starting', () => {
  const crowd = (size: number) =>
    rosterOf(
      range(size).map(number => ({...players[1], id: `p${number}`, number})),
    );
  expect(startProblem(crowd(5), undefined)).toBe('tooFew');
  expect(startProblem(crowd(6), undefined)).toBe('noLineup');
  expect(startProblem(crowd(20), emptyCourt)).toBe('hole');
  expect(startProblem(crowd(21), undefined)).toBe('tooMany');
  expect(startProblem(squadOf(1, 18, 2, 3, 4, 5), undefined)).toBe(
    'tooManyLiberos',
  );
  expect(startProblem(roster, firstSix)).toBeNull();
});

test('a lineup is credited with the sets that it started', () => {
  const entries = [toScore(25, 3), toScore(3, 25), toScore(15, 3)].join('|');
  const matches = [summaryOf(play(startMatch({bestOf: 3}), entries))];
  expect(setsWonWith(firstSix.id, matches)).toEqual({us: 2, them: 1});
  expect(setsWonWith(twoSetters.id, matches)).toEqual({us: 0, them: 0});
});

test('a made-up name is free, and short enough to store', () => {
  expect(numberedName('Lineup', 2, [{name: 'Lineup 2'}])).toBe('Lineup 3');
  expect(nameSchema.parse(numberedName('🏐'.repeat(40), 2, []))).toBe(
    `${'🏐'.repeat(38)} 2`,
  );
});
