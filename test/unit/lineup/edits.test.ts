import fc from 'fast-check';

import {lineupSchema} from 'data/schemas/lineup';
import {
  movePlayer,
  turnLineup,
  withLiberoPartner,
} from 'volleyball/lineup/edits';
import {filledLineup} from 'volleyball/lineup/fill';
import {
  isSoundLiberoPlan,
  planOfZones,
  type LineupDraft,
} from 'volleyball/lineup/plan';
import {planningProblem} from 'volleyball/lineup/plannedChanges';
import {squadProblem} from 'volleyball/lineup/matchDay';
import {adviceOn, systemOf, SYSTEMS} from 'volleyball/lineup/system';
import {playablePlan} from 'volleyball/lineup/within';

import {firstSix, players, shirt} from '../../../dev/demo/club';
import {
  anyHistory,
  emptyCourt,
  numbersOf,
  planned,
  planOf,
  roster,
  squadOf,
} from './support';

function move(lineup: LineupDraft, number: number, zone: number | null) {
  return movePlayer(lineup, shirt(number), zone, roster);
}

test('no sequence of edits doubles a player or puts a libero at the net', () => {
  fc.assert(
    fc.property(anyHistory, versions => {
      for (const lineup of versions) {
        const numbers = numbersOf(lineup.zones);
        const placed = numbers.filter(number => number !== null);
        const liberoZones = [1, 18]
          .map(number => numbers.indexOf(number) + 1)
          .filter(Boolean);
        const changing = lineup.substitutions.flatMap(({inId, outId}) => [
          inId,
          outId,
        ]);
        expect(new Set(placed).size).toBe(placed.length);
        expect(['', '1', '5', '6']).toContain(liberoZones.join());
        expect(new Set(changing).size).toBe(changing.length);
        expect(isSoundLiberoPlan(lineup.libero, roster)).toBe(true);
      }
      const saved = {...firstSix, ...versions.at(-1)};
      expect(lineupSchema.parse(saved)).toEqual(saved);
    }),
  );
});

test.each([
  ['bench to zone', 14, 3, [3, 7, 14, 9, 4, 15], null],
  ['zone to zone', 3, 4, [9, 7, 12, 3, 4, 15], null],
  ['zone to bench', 4, null, [3, 7, 12, 9, null, 15], null],
  ['libero to the back row', 1, 6, [3, 7, 12, 9, 4, 1], null],
  ['libero to the front row', 1, 3, [3, 7, 12, 9, 4, 15], 'liberoInFront'],
])('moves %s', (_name, number, zone, zones, refusal) => {
  const edit = move(firstSix, number, zone);
  expect([numbersOf(edit.lineup.zones), edit.refusal]).toEqual([
    zones,
    refusal,
  ]);
});

test('a libero among the six is neither swapped nor turned to the net, until partnered', () => {
  const {lineup} = move(firstSix, 1, 6);
  expect(move(lineup, 12, 6).refusal).toBe('liberoInFront');
  expect(move(lineup, 18, 5).refusal).toBe('secondLibero');
  expect(turnLineup(lineup, 1, roster).refusal).toBeNull();
  expect(turnLineup(lineup, 2, roster).refusal).toBe('liberoInFront');

  const partnered = withLiberoPartner(lineup, shirt(1), shirt(14));
  expect(numbersOf(partnered.zones)).toEqual([3, 7, 12, 9, 4, 14]);
  expect(numbersOf(partnered.libero!.covers)).toEqual([14, 12]);
});

test('a replacement takes over the plans, and the libero covers only a like player', () => {
  const before = planOf({
    substitutions: [planned(2, 12)],
    passers: [12, 4].map(shirt),
  });
  expect(move(before, 14, 3).lineup).toMatchObject({
    libero: {covers: [14, 15].map(shirt)},
    substitutions: [planned(2, 14)],
    passers: [14, 4].map(shirt),
  });
  expect(move(before, 5, 3).lineup.libero!.covers).toEqual([shirt(15)]);
  expect(move(before, 2, 5).lineup.substitutions).toEqual([]);
});

test('a middle who fills a hole opposite the covered middle is covered too', () => {
  const holed = move(firstSix, 12, null).lineup;
  expect(numbersOf(move(holed, 14, 3).lineup.libero!.covers)).toEqual([15, 14]);
  expect(numbersOf(move(holed, 5, 3).lineup.libero!.covers)).toEqual([15]);
});

test('a trip to the bench and back loses no plan', () => {
  const before = planOf({substitutions: [planned(2, 12)]});
  expect(move(move(before, 12, null).lineup, 12, 3).lineup).toEqual(before);
});

test('planned substitutions stop at six, or when nobody is free', () => {
  const substitutions = [2, 5, 8, 11, 14, 17].map((on, index) =>
    planned(on, numbersOf(firstSix.zones)[index]!),
  );
  expect(planningProblem(planOf({substitutions}), roster)).toBe('limit');
  expect(planningProblem(emptyCourt, roster)).toBe('noStarter');
  expect(planningProblem(firstSix, squadOf(1, 3, 7, 12, 9, 4, 15))).toBe(
    'noSubstitute',
  );
});

describe('filling', () => {
  test.each(SYSTEMS)('makes a sound %s round any one player', system => {
    for (const number of [11, 8, 17]) {
      for (const zone of [1, 2, 3, 4, 5, 6]) {
        const filled = filledLineup(
          move(emptyCourt, number, zone).lineup,
          system,
          roster,
        );
        expect(filled.zones[zone - 1]).toBe(shirt(number));
        expect(systemOf(filled, roster)).toBe(system);
        expect(adviceOn(filled, roster)).toEqual([]);
      }
    }
  });

  test('starts an empty court with the setter in zone 1', () => {
    expect(numbersOf(filledLineup(emptyCourt, '5-1', roster).zones)).toEqual([
      3, 2, 12, 5, 4, 14,
    ]);
  });

  test('gives a lineup to every squad that may start, and to no other', () => {
    const anySquad = fc.subarray(
      players.map(({number}) => number),
      {maxLength: 8},
    );
    fc.assert(
      fc.property(anySquad, fc.constantFrom(...SYSTEMS), (numbers, system) => {
        const squad = squadOf(...numbers);
        const plan = playablePlan(
          filledLineup(emptyCourt, system, squad),
          squad,
        );
        expect(plan !== null).toBe(squadProblem(squad) === null);
      }),
      {numRuns: 300},
    );
  });
});

test.each([
  [[3, 7, 12, 9, 4, 15], '5-1', []],
  [[5, 7, 12, 9, 4, 15], null, ['noSetter']],
  [[3, 12, 7, 9, 4, 15], '5-1', ['middlesApart', 'outsidesApart']],
  [[3, 11, 12, 9, 4, 15], '6-2', ['settersApart']],
  [[3, 7, 12, 9, 4, 1], '5-1', ['unpairedLibero']],
])('names %j as %s, with advice %j', (numbers, system, advice) => {
  const lineup = planOfZones(numbers.map(shirt));
  expect(systemOf(lineup, roster)).toBe(system);
  expect(adviceOn(lineup, roster)).toEqual(advice);
});

test('a second setter who comes on for the back row makes a 6-2', () => {
  expect(systemOf(planOf({substitutions: [planned(11, 9)]}), roster)).toBe(
    '6-2',
  );
  expect(systemOf(planOf({substitutions: [planned(11, 3)]}), roster)).toBe(
    '5-1',
  );
});
