import {afterQuickTap, isPossible} from 'volleyball/match/quickEntry';

import {shirt, twoSetters} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {play, substitute, tag, toScore} from '../../support/play';

const serving = startMatch();
const receiving = startMatch({firstServe: 'them'});

function tapAll(record, ...taps) {
  return taps.reduce(
    ({waiting}, tap) =>
      afterQuickTap(
        record,
        waiting,
        typeof tap === 'number' ? {playerId: shirt(tap)} : {play: tap},
      ),
    {waiting: null},
  );
}

test.each([
  [[9, 'kill'], {play: 'kill', by: shirt(9)}],
  [['kill', 9], {play: 'kill', by: shirt(9)}],
  [[7, 9, 'kill'], {play: 'kill', by: shirt(9)}],
  [['block', 'attack', 9], {play: 'attack', by: shirt(9)}],
  [['ace'], {play: 'ace', by: shirt(3), implied: true}],
  [[18, 'ace'], {play: 'ace', by: shirt(18)}],
  [['set'], {play: 'set', by: shirt(3), implied: true}],
  [[1, 'set'], {play: 'set', by: shirt(1)}],
  [[9, 'opponentError'], {play: 'opponentError', by: null}],
  [[9, 9], null],
  [['kill', 'kill'], null],
])('taps %j make %j', (taps, made) => {
  expect(tapAll(serving, ...taps)).toEqual({waiting: null, tag: made});
});

test('Set goes to the back setter in a 6-2, the front one in a 4-2, and waits with none', () => {
  const setterIn = settingRow =>
    tapAll(startMatch({lineup: {...twoSetters, settingRow}}), 'set').tag.by;
  expect([setterIn('back'), setterIn('front')]).toEqual([3, 11].map(shirt));
  expect(tapAll(substitute(serving, 8, 3), 'set')).toEqual({
    waiting: {play: 'set'},
    tag: null,
  });
});

test.each([
  ['a pass on our serve', serving, 'pass3', undefined],
  ['an ace on their serve', receiving, 'ace', undefined],
  ['an ace after an attack', tag(serving, '9 attack'), 'ace', undefined],
  ['an ace by someone else', serving, 'ace', shirt(9)],
  ['a second pass', tag(receiving, '1 pass2'), 'passError', undefined],
  ['a block from the back row', serving, 'block', shirt(4)],
  ['anything after the set', play(serving, toScore(25, 0)), 'kill', undefined],
])('%s is impossible', (_what, record, name, playerId) => {
  expect(isPossible(record, name, playerId)).toBe(false);
});
