import chunk from 'lodash/chunk';
import times from 'lodash/times';

import {replay} from 'volleyball/match/replay';
import {recordProblem} from 'volleyball/match/soundness';
import {rotationTotals, sumPointTotals} from 'volleyball/stats/pointTotals';
import {sumRallyCounts} from 'volleyball/tactics/counts';
import {findingsOf} from 'volleyball/tactics/findings';
import {ZONE_PATH} from 'volleyball/zones';

import {playOut, startMatch} from '../../../dev/demo/matches';
import {inventSeason, WEAK_SETTER_ZONE} from '../../../dev/demo/season';
import {play} from '../../support/play';
import {analyse, groupsWithSideOuts} from './support';

describe('in seeded simulations', () => {
  function simulate(matches: number, sideOutIn: (rotation: number) => number) {
    const start = startMatch();
    const chanceOfPoint = ({court}) =>
      court.serving === 'us' ? 0.4 : sideOutIn(court.rotation);
    return times(matches, seed =>
      rotationTotals(
        replay(playOut(start, seed, {tagging: 'none', chanceOfPoint})).rallies,
      ),
    );
  }

  function shareOfSeasons(matches, length: number, isSought) {
    const seasons = chunk(matches, length).map(season =>
      times(6, index => ({
        ...sumRallyCounts([]),
        points: sumPointTotals(season.map(totals => totals[index])),
      })),
    );
    const hits = seasons.filter(groups => findingsOf(groups).some(isSought));
    return hits.length / seasons.length;
  }

  test('six equal rotations give a clear finding less than one time in ten', () => {
    const matches = simulate(1000, () => 0.6);
    const isClear = finding => finding.isClear;
    expect(shareOfSeasons(matches, 1, isClear)).toBeLessThan(0.1);
    expect(shareOfSeasons(matches, 10, isClear)).toBeLessThan(0.1);
  });

  test('a side-out 20 points low is found in over nine seasons of ten', () => {
    const matches = simulate(1000, rotation => (rotation === 3 ? 0.4 : 0.6));
    const isIt = ({index, phase, isWeak, isClear}) =>
      index === 2 && phase === 'sideOut' && isWeak && isClear;
    expect(shareOfSeasons(matches, 10, isIt)).toBeGreaterThan(0.9);
  });
});

test('three rallies make no finding, and nine no clear one', () => {
  expect(findingsOf(analyse([play(startMatch(), 'utt')]).groups)).toEqual([]);
  const run = play(startMatch(), `${'tu'.repeat(15)}${'t'.repeat(8)}`);
  expect(findingsOf(analyse([run]).groups)).toMatchObject([
    {here: {count: 2, total: 9}, isWeak: true, isClear: false},
  ]);
});

test('one weak rotation does not make the others look strong', () => {
  const groups = groupsWithSideOuts([1220, 1200, 400, 1190, 1200, 1200], 2000);
  expect(findingsOf(groups)).toMatchObject([{index: 2, isClear: true}]);
});

test('there are at most three findings, the weakest first', () => {
  const findings = findingsOf(groupsWithSideOuts([90, 30, 90, 20, 25, 90]));
  expect(findings.map(({index}) => index)).toEqual([3, 4, 1]);
});

describe('the likeliest cause of 30 side-outs too few', () => {
  function causeWhen(tagWeak, tagOthers) {
    const groups = groupsWithSideOuts([30, 60, 60, 60, 60, 60]);
    groups.forEach((group, at) => (at === 0 ? tagWeak : tagOthers)(group));
    return findingsOf(groups)[0].cause;
  }
  const ending = counts => group =>
    Object.assign(group.endings.sideOut, counts);
  const passing = (poor, good) => group => {
    group.sideOutByPass[1] = {count: poor / 10, total: poor};
    group.sideOutByPass[3] = {count: (7 * good) / 10, total: good};
  };

  test('is the error that grew, not the commonest', () => {
    expect(
      causeWhen(
        ending({attackError: 22, passError: 18}),
        ending({attackError: 20, passError: 3}),
      ),
    ).toMatchObject({
      kind: 'passError',
      here: {count: 18, total: 100},
      elsewhere: {count: 15, total: 500},
    });
  });

  test('is not named when tags explain little of it', () => {
    expect(
      causeWhen(ending({passError: 8}), ending({passError: 3})),
    ).toBeNull();
  });

  test('can be passes that stayed in play', () => {
    expect(causeWhen(passing(70, 30), passing(20, 80)).kind).toBe('poorPass');
  });
});

test('the demo season is sound, and its weak rotation is found', () => {
  const [live, ...finished] = inventSeason().matches;
  expect([live, ...finished].filter(recordProblem)).toEqual([]);
  expect(replay(live).state).toBe('live');
  expect(findingsOf(analyse(finished, 'setterZone').groups)[0]).toMatchObject({
    index: ZONE_PATH.indexOf(WEAK_SETTER_ZONE),
    isClear: true,
    cause: {kind: 'passError'},
  });
});
