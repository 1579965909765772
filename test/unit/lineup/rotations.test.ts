import fc from 'fast-check';

import {sixRotations} from 'volleyball/lineup/rotations';
import type {MatchRecord} from 'volleyball/match/record';
import {awardPoint, enter} from 'volleyball/match/recording';
import {dueSubstitutions} from 'volleyball/match/substitutions';
import {otherSide, SIDES} from 'volleyball/scoring';

import {firstSix, twoSetters} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {setOf} from '../../support/play';
import {anyPlan, numbersOf, planned, planOf, roster} from './support';

function withOffersTaken(record: MatchRecord): MatchRecord {
  const {court, plan} = setOf(record);
  const due = dueSubstitutions(court, plan.substitutions, roster).at(-1);
  return due
    ? withOffersTaken(enter(record, {type: 'substitution', ...due}))
    : record;
}

test('the six rotations are the courts of a match after each side-out', () => {
  fc.assert(
    fc.property(anyPlan, fc.constantFrom(...SIDES), (plan, firstServe) => {
      const view = sixRotations(plan, roster);
      let record = startMatch({lineup: {...firstSix, ...plan}, firstServe});
      for (let turn = firstServe === 'us' ? 0 : 1; turn < 12; turn++) {
        record = withOffersTaken(record);
        const {court} = setOf(record);
        expect(view[SIDES[turn % 2]][Math.floor(turn / 2)].court).toEqual(
          court,
        );
        record = awardPoint(record, otherSide(court.serving));
      }
    }),
    {numRuns: 200},
  );
});

test('a covered middle serves, and the libero comes on to receive', () => {
  const {us, them} = sixRotations(planOf(), roster);
  expect(numbersOf(us.map(({court}) => court.onCourt[0]))).toEqual([
    3, 7, 12, 9, 4, 15,
  ]);
  expect(numbersOf(them[2].court.onCourt)).toEqual([1, 9, 4, 15, 3, 7]);
});

test.each([
  ['5-1', planOf(), [1, 6, 5, 4, 3, 2], [3, 3, 3, 2, 2, 2]],
  ['6-2', planOf(twoSetters), [6, 5, 1, 6, 5, 1], [3, 3, 3, 3, 3, 3]],
  [
    '4-2',
    planOf({...twoSetters, settingRow: 'front'}),
    [3, 2, 4, 3, 2, 4],
    [2, 2, 2, 2, 2, 2],
  ],
  [
    'double substitution',
    planOf({substitutions: [planned(11, 9), planned(5, 3, 4, 1)]}),
    [1, 6, 5, 1, 6, 5],
    [3, 3, 3, 3, 3, 3],
  ],
])(
  'places the setter and counts the attackers of a %s',
  (_name, plan, zones, attackers) => {
    const {them} = sixRotations(plan, roster);
    expect(them.map(({settingZone}) => settingZone)).toEqual(zones);
    expect(them.map(({frontAttackers}) => frontAttackers)).toEqual(attackers);
  },
);

test('an imported change that undoes itself does not hang the view', () => {
  const plan = planOf({substitutions: [planned(11, 9, 1, 1)]});
  expect(sixRotations(plan, roster).them).toHaveLength(6);
});
