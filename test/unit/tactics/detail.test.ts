import {planOfZones} from 'volleyball/lineup/plan';
import {enter} from 'volleyball/match/recording';
import {nextSetStart} from 'volleyball/match/setStart';
import {likelyRange} from 'volleyball/tactics/confidence';
import {
  overstatesAttack,
  playerLinesIn,
  pointsPerServiceTurn,
  worstSpell,
} from 'volleyball/tactics/detail';
import {digestMatch} from 'volleyball/tactics/digest';
import {groupingFor, unmixed} from 'volleyball/tactics/groups';
import {compareLineups, lineupRecord} from 'volleyball/tactics/lineups';
import {timeoutFacts} from 'volleyball/tactics/timeout';
import {rosterOf} from 'volleyball/team';
import {turned} from 'volleyball/zones';

import {firstSix, players, shirt, twoSetters} from '../../../dev/demo/club';
import {playOut, startMatch} from '../../../dev/demo/matches';
import {play, setOf, toScore} from '../../support/play';
import {analyse, tagged} from './support';

const roster = rosterOf(players);
const receiving = startMatch({firstServe: 'them'});
const noSetter = {...firstSix, ...planOfZones([2, 7, 12, 9, 4, 15].map(shirt))};

/** Set 1 is won 25–0 on one serve. Set 2 starts a turn further back, receiving. */
function turnedBackForSet2(lineup = firstSix) {
  const record = play(startMatch({lineup}), toScore(25, 0));
  const start = nextSetStart(setOf(record));
  const zones = turned(start.plan.zones, -1);
  return play(enter(record, {...start, plan: {...start.plan, zones}}), 'tt');
}

test('first-ball side-out counts only a kill with the first attack', () => {
  const {team} = analyse([
    tagged(
      receiving,
      ['them', 'passError'],
      ['them'],
      ['us', 'pass3', 'set', 'kill'],
      ['them'],
      ['us', 'pass3', 'attack', 'kill'],
      ['them'],
      ['them', 'pass1', 'attackError'],
      ['us', 'kill'],
    ),
  ]);
  expect(team.firstBall).toEqual({count: 1, total: 4});
  expect(team.sideOutByPass).toEqual([
    {count: 0, total: 1},
    {count: 0, total: 1},
    {count: 0, total: 0},
    {count: 2, total: 2},
  ]);
});

test('a match with no attack in play tagged says nothing of first balls', () => {
  const [group] = analyse([tagged(receiving, ['us', 'pass3', 'kill'])]).groups;
  expect(group.firstBall.total).toBe(0);
  expect(overstatesAttack(group.spells)).toBe(true);
});

test('runs and service turns do not join across a full turn of the wheel', () => {
  const record = play(startMatch(), `uutt${'ut'.repeat(5)}uuttt`);
  const [{spells}] = analyse([record]).groups;
  expect(pointsPerServiceTurn(spells)).toEqual({count: 3, total: 2});
  expect(worstSpell(spells).longestRunLost).toEqual({length: 3, firstSeq: 17});
  expect(playerLinesIn(spells, roster)).toEqual([]);
});

test('the likely range is the 95% Wilson interval', () => {
  const {low, high} = likelyRange({count: 13, total: 34});
  expect([low.toFixed(3), high.toFixed(3)]).toEqual(['0.239', '0.550']);
  expect(likelyRange({count: 0, total: 0})).toBeNull();
});

describe('when sets start differently', () => {
  const record = turnedBackForSet2();

  test('setter zones keep formations apart where rotations mix them', () => {
    const byRotation = analyse([record]);
    expect(byRotation.groups[0].points).toMatchObject({won: 25, lost: 2});
    const {breakdown, grouping} = unmixed(byRotation, 'rotation');
    expect(grouping).toBe('setterZone');
    expect(breakdown.groups[0].points).toMatchObject({won: 25, lost: 0});
    expect(breakdown.groups[5].points).toMatchObject({won: 0, lost: 2});
  });

  test('a timeout shows the formation’s figures, not its number’s', () => {
    const {now, next, isRenumbered} = timeoutFacts(record);
    expect(isRenumbered).toBe(true);
    expect(now.inMatch.points).toMatchObject({won: 0, lost: 2});
    expect(next.inMatch.points).toMatchObject({won: 25, lost: 0});
  });

  test('a lineup’s record follows the lineup as saved, even with no setter', () => {
    const sets = digestMatch(turnedBackForSet2(noSetter));
    const {groups} = lineupRecord(sets, noSetter, roster);
    expect(groups[0].court.zones).toEqual(noSetter.zones);
    expect(groups.map(({points}) => points.lost)).toEqual([0, 0, 0, 0, 0, 2]);
  });
});

test('one match goes by rotation and several by setter zone, if there is a setter', () => {
  const setsOf = options => digestMatch(play(startMatch(options), 'u'));
  expect(groupingFor(setsOf({}))).toBe('rotation');
  expect(groupingFor([...setsOf({}), ...setsOf({id: 'b'})])).toBe('setterZone');
  expect(groupingFor(setsOf({lineup: noSetter}), 'setterZone')).toBe(
    'rotation',
  );
});

test('one lineup is called better only where the gap is clear', () => {
  const setsOf = (lineup, sideOut, seed) =>
    digestMatch(
      playOut(startMatch({id: lineup.id, lineup}), seed, {
        chanceOfPoint: ({court}) => (court.serving === 'us' ? 0.4 : sideOut),
      }),
    );
  const sets = [...setsOf(firstSix, 0.4, 1), ...setsOf(twoSetters, 0.8, 2)];
  expect(compareLineups(sets, [firstSix, twoSetters], roster)).toMatchObject({
    grouping: 'setterZone',
    edges: [{phase: 'sideOut', better: 1}],
  });
});
