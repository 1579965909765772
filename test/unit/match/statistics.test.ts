import {formatAverage, formatRate} from 'i18n/figures';
import {awardPoint, enter} from 'volleyball/match/recording';
import {replay} from 'volleyball/match/replay';
import {mvpOf} from 'volleyball/stats/mvp';
import {
  attackSuccess,
  hasAttacksInPlay,
  playerLines,
  receptionAverage,
  serveEffectiveness,
  sumPlayerTotals,
} from 'volleyball/stats/playerTotals';
import {pointTotals, sideOutRate} from 'volleyball/stats/pointTotals';

import {startMatch} from '../../../dev/demo/matches';
import {play, tag} from '../../support/play';

/** Each rally is its tags, then its winner: "3 set, 9 kill, u". */
function recorded(...rallies: string[]) {
  return rallies.reduce((record, rally) => {
    const parts = rally.split(', ');
    return play(tag(record, ...parts.slice(0, -1)), parts.at(-1));
  }, startMatch());
}

function totalsOf(number, record) {
  return playerLines(replay(record)).find(
    ({player}) => player.number === number,
  ).totals;
}

test('attack success is kills over attempts, and a dash over nothing', () => {
  const record = recorded(
    ...Array(4).fill('9 kill, u'),
    ...Array(6).fill('9 attack, t'),
  );
  expect(formatRate(attackSuccess(totalsOf(9, record)))).toBe('40% 4/10');
  expect(formatRate(attackSuccess(totalsOf(7, record)))).toBe('–');
});

test('three kills alone are 100%, with no attack in play', () => {
  const record = recorded('9 kill, u', '9 kill, u', '9 kill, u');
  expect(formatRate(attackSuccess(totalsOf(9, record)))).toBe('100% 3/3');
  expect(hasAttacksInPlay(replay(record).rallies)).toBe(false);
});

test('serves count themselves, and a tag can name another server', () => {
  const record = recorded(
    'u',
    '3 ace, u',
    '1 serve, u',
    '3 ace, u',
    '3 serveError, t',
  );
  expect(formatRate(serveEffectiveness(totalsOf(3, record)))).toBe('25% 1/4');
  expect(totalsOf(1, record).serves).toBe(1);
});

test('a match with no serve tag has no effectiveness, and dilutes no total', () => {
  const untagged = totalsOf(3, recorded('u', 'u', 'u'));
  const tagged = totalsOf(3, recorded('u', '3 serveError, t'));
  expect([untagged.serves, formatRate(serveEffectiveness(untagged))]).toEqual([
    3,
    '–',
  ]);
  expect(
    formatRate(serveEffectiveness(sumPlayerTotals([untagged, tagged]))),
  ).toBe('−50% −1/2');
});

test('only the set just before the kill is an assist', () => {
  const record = recorded(
    '3 set, 7 attack, 1 set, 9 kill, u',
    '3 set, 7 attack, 9 kill, u',
  );
  expect(totalsOf(3, record)).toMatchObject({sets: 2, assists: 0});
  expect(totalsOf(1, record)).toMatchObject({sets: 1, assists: 1});
});

test('reception is the mean grade, errors included', () => {
  const record = recorded('t', '1 pass3, t', '1 pass2, t', '1 passError, t');
  expect(formatAverage(receptionAverage(totalsOf(1, record)))).toBe('1.67');
});

test('with the libero taken off, the middle has a line and the libero none', () => {
  const record = play(
    enter(startMatch(), {type: 'liberoChange', plan: null}),
    'u',
  );
  expect(playerLines(replay(record)).map(({player}) => player.number)).toEqual([
    3, 4, 7, 9, 12, 15,
  ]);
});

test('six of ten received rallies is 60%', () => {
  const record = play(
    startMatch({firstServe: 'them'}),
    `tttt${'ut'.repeat(6)}`,
  );
  expect(formatRate(sideOutRate(pointTotals(replay(record).rallies)))).toBe(
    '60% 6/10',
  );
});

test.each([
  ['the score', ['9 kill, u', '9 attackError, t', '1 pass3, t'], 1, 0.5],
  ['more kills on a tie', ['7 block, u', '9 kill, u'], 9, 1],
  ['the lower number after that', ['9 kill, u', '7 kill, u'], 7, 1],
])('the MVP goes by %s', (_rule, rallies, number, score) => {
  expect(mvpOf(replay(recorded(...rallies)))).toMatchObject({
    player: {number},
    score,
  });
});

test('no tags, or opponent errors alone, make no MVP', () => {
  const record = recorded('u', 't');
  expect(mvpOf(replay(record))).toBeNull();
  expect(
    mvpOf(replay(awardPoint(record, 'us', {play: 'opponentError', by: null}))),
  ).toBeNull();
});
