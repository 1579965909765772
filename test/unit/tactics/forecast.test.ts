import fc from 'fast-check';

import {planOfZones, zonesProblem} from 'volleyball/lineup/plan';
import {SIDES, winnerOfSet} from 'volleyball/scoring';
import {
  practiceWorth,
  rallyChances,
  startOutlook,
} from 'volleyball/tactics/decisions';
import {digestMatch} from 'volleyball/tactics/digest';
import {setChances} from 'volleyball/tactics/forecast';
import {lineupOutlook} from 'volleyball/tactics/starts';
import {rosterOf} from 'volleyball/team';
import {turned} from 'volleyball/zones';

import {firstSix, players, shirt, twoSetters} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {inventSeason} from '../../../dev/demo/season';
import {anySide} from '../../support/arbitraryMatch';
import {play} from '../../support/play';
import {totalsWithSideOuts} from './support';

const six = value => Array(6).fill(value);

/** The same chance found the other way round: by following every path forwards. */
function byPlayingOn({sideOut, breakPoint}, target, start) {
  let won = 0;
  let open = [{...start, chance: 1}];
  for (let rally = 0; rally < 200; rally++) {
    const next = new Map();
    for (const {us, them, at, serving, chance} of open) {
      const p = serving === 'us' ? breakPoint[at] : sideOut[at];
      const rotated = serving === 'us' ? at : (at + 1) % 6;
      for (const state of [
        {us: us + 1, them, at: rotated, serving: 'us', chance: chance * p},
        {us, them: them + 1, at, serving: 'them', chance: chance * (1 - p)},
      ]) {
        const winner = winnerOfSet(state.us, state.them, target);
        const key = `${state.us} ${state.at} ${state.serving}`;
        won += winner === 'us' ? state.chance : 0;
        if (!winner) {
          state.chance += next.get(key)?.chance ?? 0;
          next.set(key, state);
        }
      }
    }
    open = [...next.values()];
  }
  return won;
}

test('the forecast equals the sum over every way that the set can go', () => {
  const anyRates = fc.array(fc.double({min: 0.2, max: 0.8, noNaN: true}), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      fc.record({sideOut: anyRates, breakPoint: anyRates}),
      fc.constantFrom(15, 25),
      fc.record({
        us: fc.nat(27),
        them: fc.nat(27),
        at: fc.nat(5),
        serving: anySide,
      }),
      (rates, target, start) => {
        fc.pre(!winnerOfSet(start.us, start.them, target));
        expect(
          setChances(rates, target, start)[start.serving][start.at],
        ).toBeCloseTo(byPlayingOn(rates, target, start), 8);
      },
    ),
    {numRuns: 40},
  );
});

test.each([
  [1, 1, 1],
  [0, 0, 0],
  [1, 0, 0.5],
])('side-out %d and break %d win a set with chance %d', (out, hold, chance) => {
  const rates = {sideOut: six(out), breakPoint: six(hold)};
  expect(setChances(rates, 25)).toEqual({us: six(chance), them: six(chance)});
});

describe('decisions', () => {
  const level = totalsWithSideOuts(six(65));
  const oneWeak = totalsWithSideOuts([66, 30, 66, 66, 66, 66]);

  test('a rate is mixed with 50 rallies at the team’s rate', () => {
    expect(rallyChances(oneWeak).sideOut[1]).toBeCloseTo((30 + 50 * 0.6) / 150);
  });

  test('with level rotations only the toss matters', () => {
    expect(startOutlook(level, 25)).toMatchObject({
      choices: {us: {matters: false}, them: {matters: false}},
      toss: 'them',
      isThin: false,
    });
    expect(practiceWorth(level).gains).toEqual([]);
  });

  test('the best start reaches the weak rotation last', () => {
    expect(startOutlook(oneWeak, 25).choices.us).toMatchObject({
      best: 2,
      matters: true,
    });
  });

  test('practice is worth the rise when one rate reaches the team’s', () => {
    const {gains} = practiceWorth(oneWeak);
    expect(gains).toMatchObject([{index: 1, phase: 'sideOut'}]);
    const meanChance = weak =>
      Object.values(
        setChances(
          {sideOut: six(0.64).with(1, weak), breakPoint: six(0.4)},
          25,
        ),
      )
        .flat()
        .reduce((sum, chance) => sum + chance / 12, 0);
    expect(gains[0].gain).toBeCloseTo(meanChance(0.6) - meanChance(0.4), 9);
  });

  test('a best start that rests on no clear gap is called a guess', () => {
    const uneven = totalsWithSideOuts([68, 68, 68, 54, 54, 54]);
    expect(startOutlook(uneven, 25).mayBeLuck).toBe(true);
    expect(startOutlook(oneWeak, 25).mayBeLuck).toBe(false);
  });

  test('a few rallies a rotation are called thin', () => {
    expect(startOutlook(totalsWithSideOuts(six(6), 10), 25).isThin).toBe(true);
  });
});

describe('advice for a lineup', () => {
  const roster = rosterOf(players);
  const season = inventSeason().matches.flatMap(digestMatch);
  const adviceFor = (zones, sets = season) =>
    lineupOutlook(sets, planOfZones(zones), roster, 25);
  const bestStart = (zones, side) =>
    turned(zones, adviceFor(zones).outlook.choices[side].best);

  test.each([firstSix, twoSetters])(
    'is the same however $name is turned',
    ({zones}) => {
      const listed = now => adviceFor(now).starts.map(start => start.zones);
      for (const steps of [1, 2, 3, 4, 5]) {
        expect(bestStart(turned(zones, steps), 'us')).toEqual(
          bestStart(zones, 'us'),
        );
        expect(listed(turned(zones, steps))).toEqual(listed(zones));
      }
    },
  );

  test('never puts a libero who is one of the six in the front row', () => {
    for (const steps of [0, 1, 2, 3, 4, 5]) {
      const zones = turned(firstSix.zones, steps).with(0, shirt(1));
      const allowed = adviceFor(zones).starts.filter(start => start.isAllowed);
      expect(allowed).toHaveLength(3);
      for (const side of SIDES) {
        expect(zonesProblem(bestStart(zones, side), roster)).toBeNull();
      }
    }
  });

  test('rests on its own sets, and on others only if it has none', () => {
    const {basis, usesOtherLineups} = adviceFor(firstSix.zones);
    expect(usesOtherLineups).toBe(false);
    expect(basis.sets.every(set => set.lineup.id === firstSix.id)).toBe(true);
    const reserves = [11, 2, 14, 5, 8, 17].map(shirt);
    expect(adviceFor(reserves).usesOtherLineups).toBe(true);
  });

  test('is not given after three rallies', () => {
    const sets = digestMatch(play(startMatch(), 'utu'));
    expect(adviceFor(firstSix.zones, sets)).toBeNull();
  });
});
