import fc from 'fast-check';
import range from 'lodash/range';

import {movePlayer, turnLineup} from 'volleyball/lineup/edits';
import {limitsOf, overlapFaults, withPlayerAt} from 'volleyball/lineup/overlap';
import type {Formation, LineupPlan} from 'volleyball/lineup/plan';
import {
  passersWithToggled,
  receptionOf,
  type Reception,
} from 'volleyball/lineup/reception';
import {sixRotations} from 'volleyball/lineup/rotations';
import {suggestedFormation} from 'volleyball/lineup/suggestion';
import {
  courtAfterSubstitution,
  courtAtStart,
  courtWithLiberoPlan,
} from 'volleyball/match/court';
import {turned, ZONES} from 'volleyball/zones';

import {shirt} from '../../../dev/demo/club';
import {anyPlan, numbersOf, planOf, roster} from './support';

const SQUARE: Formation = [
  {x: 0.8, y: 0.7},
  {x: 0.8, y: 0.3},
  {x: 0.5, y: 0.3},
  {x: 0.2, y: 0.3},
  {x: 0.2, y: 0.7},
  {x: 0.5, y: 0.7},
];

/** The rule, stated apart from the code under test. */
function isLegal([one, two, three, four, five, six]: Formation) {
  return (
    four.y <= five.y &&
    three.y <= six.y &&
    two.y <= one.y &&
    four.x <= three.x &&
    three.x <= two.x &&
    five.x <= six.x &&
    six.x <= one.x
  );
}

function receptionsOf(plan: LineupPlan) {
  return sixRotations(plan, roster).them.map(({court}) =>
    receptionOf(court, plan, roster),
  );
}

function passersFromLeft({onCourt, passingZones, formation}: Reception) {
  return numbersOf(
    [...passingZones]
      .sort((a, b) => formation[a - 1].x - formation[b - 1].x)
      .map(zone => onCourt[zone - 1]),
  );
}

test('every choice of passers and setter gets a legal formation, with room for each marker', () => {
  const failures = range(1, 64).flatMap(bits =>
    [null, ...ZONES].flatMap(setter => {
      const passers = ZONES.filter(
        zone => Math.floor(bits / 2 ** (zone - 1)) % 2,
      );
      const formation = suggestedFormation(passers, setter);
      const gaps = formation.flatMap((a, index) =>
        formation.slice(0, index).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      const isOnCourt = formation.every(
        ({x, y}) => Math.min(x, y) >= 0.08 && Math.max(x, y) <= 0.92,
      );
      return isLegal(formation) && isOnCourt && Math.min(...gaps) > 0.17
        ? []
        : JSON.stringify({passers, setter});
    }),
  );
  expect(failures).toEqual([]);
});

test('every rotation of any lineup starts legal, with three passers', () => {
  fc.assert(
    fc.property(anyPlan, plan => {
      for (const {formation, passingZones} of receptionsOf(plan)) {
        expect(isLegal(formation)).toBe(true);
        expect(passingZones).toHaveLength(3);
      }
    }),
    {numRuns: 40},
  );
});

test('a 5-1 receives as the textbook has it', () => {
  expect(receptionsOf(planOf()).map(passersFromLeft)).toEqual([
    [4, 1, 7],
    [4, 1, 7],
    [4, 7, 1],
    [4, 7, 1],
    [7, 1, 4],
    [7, 4, 1],
  ]);
});

test('any drags give short coordinates, and faults exactly outside the limits', () => {
  const along = fc.integer({min: -200, max: 1200}).map(value => value / 1000);
  const anyDrag = fc.tuple(
    fc.constantFrom(...ZONES),
    fc.record({x: along, y: along}),
  );
  fc.assert(
    fc.property(fc.array(anyDrag), drags => {
      let formation = SQUARE;
      for (const [zone, spot] of drags) {
        formation = withPlayerAt(formation, zone, spot);
        const {x, y} = formation[zone - 1];
        const limits = limitsOf(formation, zone);
        const faults = overlapFaults(formation);
        expect(`${x} ${y}`).toMatch(/^0\.\d\d? 0\.\d\d?$/);
        expect(faults.length === 0).toBe(isLegal(formation));
        expect(
          faults.some(({first, second}) => zone === first || zone === second),
        ).toBe(
          x < limits.x.min ||
            x > limits.x.max ||
            y < limits.y.min ||
            y > limits.y.max,
        );
      }
    }),
  );
});

test('zone 3 left of zone 4 is a fault of those two, and about level is level', () => {
  const crossed = withPlayerAt(SQUARE, 3, {x: 0.1, y: 0.1});
  expect(overlapFaults(crossed)).toEqual([{axis: 'x', first: 4, second: 3}]);
  const level = withPlayerAt(crossed, 3, {x: 0.185, y: 0.1});
  expect(level[2].x).toBe(level[3].x);
  expect(overlapFaults(level)).toEqual([]);
});

test('a formation stays with its rotation through a turn and a replacement', () => {
  const plan = planOf({formations: [null, SQUARE, null, null, null, null]});
  for (const steps of [-1, 1, 2, 5]) {
    expect(
      receptionsOf(planOf(turnLineup(plan, steps, roster).lineup)),
    ).toEqual(turned(receptionsOf(plan), steps));
  }
  const replaced = planOf(movePlayer(plan, shirt(8), 2, roster).lineup);
  expect(receptionsOf(replaced)[1].formation).toEqual(SQUARE);
});

test('taking a passer out leaves the other two in every rotation', () => {
  const passers = passersWithToggled(planOf(), 1, shirt(7), roster);
  for (const reception of receptionsOf(planOf({passers}))) {
    expect(passersFromLeft(reception).sort()).toEqual([1, 4]);
  }
});

test('an unplanned substitute and the second libero pass for those they replace', () => {
  const plan = planOf({passers: [1, 4].map(shirt)});
  const substituted = courtAfterSubstitution(
    courtAtStart(plan, 'us', roster),
    {outId: shirt(4), inId: shirt(8)},
    roster,
  );
  const court = courtWithLiberoPlan(
    substituted,
    {...plan.libero!, liberoId: shirt(18)},
    roster,
  );
  expect(passersFromLeft(receptionOf(court, plan, roster))).toEqual([8, 18]);
});
