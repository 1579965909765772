import {planCovering, serverOf} from 'volleyball/match/court';
import {
  liberoAtNet,
  namePartner,
  planBeforeTakenOff,
  possiblePartners,
  sidelinePlayers,
} from 'volleyball/match/libero';
import {enter} from 'volleyball/match/recording';
import {rosterOf} from 'volleyball/team';

import {firstSix, players, shirt} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {play, setOf, substitute} from '../../support/play';

const roster = rosterOf(players);
const courtOf = record => setOf(record).court;
const changeLibero = (record, plan) =>
  enter(record, {type: 'liberoChange', plan});

test.each([
  ['covers the middle in the back row', '', [3, 7, 12, 9, 4, 1]],
  [
    'goes off when that middle reaches zone 4 and the other serves',
    'tutu',
    [12, 9, 4, 15, 3, 7],
  ],
  ['comes on when that serve is lost', 'tutut', [1, 9, 4, 15, 3, 7]],
])('by the plan the libero %s', (_what, entries, onCourt) => {
  const record = play(startMatch(), entries);
  expect(courtOf(record).onCourt).toEqual(onCourt.map(shirt));
  expect(setOf(record).substitutions).toEqual([]);
});

test('the libero can serve for one covered player', () => {
  const lineup = {
    ...firstSix,
    libero: {...firstSix.libero, servesFor: shirt(12)},
  };
  const record = play(startMatch({lineup}), 'tutu');
  expect(serverOf(courtOf(record))).toBe(shirt(1));
  expect(serverOf(courtOf(play(record, 'tututu')))).toBe(shirt(15));
});

test('the recorder takes the libero off, brings one on, and changes to the second', () => {
  const off = changeLibero(startMatch(), null);
  expect(courtOf(off).onCourt[5]).toBe(shirt(15));
  expect(planBeforeTakenOff(play(off, 'u'))).toEqual(firstSix.libero);
  expect(sidelinePlayers(courtOf(off), roster)).toEqual([1, 18].map(shirt));

  const on = changeLibero(off, planCovering(courtOf(off), shirt(18), shirt(4)));
  expect(courtOf(on).onCourt.slice(4)).toEqual([18, 15].map(shirt));
  expect(sidelinePlayers(courtOf(on), roster)).toEqual([1, 4].map(shirt));
});

test('a middle who replaces a middle is covered, and a serving specialist is not', () => {
  const serving = play(startMatch(), 'tutu');
  expect(courtOf(play(substitute(serving, 14, 12), 't')).onCourt[0]).toBe(
    shirt(1),
  );
  expect(courtOf(play(substitute(serving, 8, 12), 't')).onCourt[0]).toBe(
    shirt(8),
  );
});

describe('a libero who starts as one of the six', () => {
  const lineup = {
    ...firstSix,
    libero: null,
    zones: [3, 7, 12, 9, 1, 4].map(shirt),
  };

  test('scoring goes on at the net, and a late answer counts from zone 4', () => {
    const record = play(startMatch({lineup}), 'tuuu');
    expect(liberoAtNet(courtOf(record), roster)).toBe(shirt(1));

    const answered = namePartner(record, shirt(1), shirt(15));
    expect(setOf(answered)).toMatchObject({scoreUs: 3, substitutions: []});
    expect(setOf(answered).rallies.map(rally => rally.onCourt[3])).toEqual(
      [9, 9, 15, 15].map(shirt),
    );
    expect(courtOf(play(answered, 'tututut')).onCourt[0]).toBe(shirt(1));
  });

  test('with an empty bench there is nobody to ask for', () => {
    const six = players.filter(({id}) => lineup.zones.includes(id));
    const record = play(startMatch({lineup, players: six}), 'tu');
    expect(courtOf(record).onCourt[3]).toBe(shirt(1));
    expect(possiblePartners(courtOf(record), rosterOf(six))).toEqual([]);
  });
});
