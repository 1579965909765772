import {
  isTimeToChangeEnds,
  pointsLostInARow,
  stakeFor,
} from 'volleyball/match/glance';
import {
  abandon,
  addLatecomer,
  addPendingTag,
  enter,
  latecomers,
  resumeAbandoned,
  rivalEnding,
} from 'volleyball/match/recording';
import {replay} from 'volleyball/match/replay';
import {reversals} from 'volleyball/match/substitutions';
import {redo, takeBack, undo} from 'volleyball/match/undo';
import {rosterOf} from 'volleyball/team';

import {players, shirt} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {play, setOf, substitute, tag, toScore} from '../../support/play';

const WON = `${toScore(25, 0)}|`;
const LOST = `${toScore(0, 25)}|`;

describe('sets', () => {
  test.each([
    [25, 23, 'us'],
    [25, 24, null],
    [26, 25, null],
    [27, 25, 'us'],
    [24, 0, null],
    [59, 61, 'them'],
  ])('%i–%i is won by %s', (us, them, winner) => {
    expect(setOf(play(startMatch(), toScore(us, them)))).toMatchObject({
      scoreUs: us,
      scoreThem: them,
      winner,
    });
  });

  test.each([
    [3, WON + LOST, [25, 25, 15]],
    [5, WON + LOST + WON + LOST, [25, 25, 25, 25, 15]],
  ])('best of %i is decided by a set to 15', (bestOf, entries, targets) => {
    const level = play(startMatch({bestOf}), entries + toScore(15, 14));
    expect(replay(level).sets.map(set => set.target)).toEqual(targets);
    expect(replay(level).state).toBe('live');
    expect(replay(play(level, 'u'))).toMatchObject({
      state: 'finished',
      winner: 'us',
    });
  });

  test('serve alternates, and each set starts in rotation 1', () => {
    const record = play(startMatch(), `${toScore(25, 3)}|${LOST}`);
    expect(replay(record).sets.map(set => set.startServe)).toEqual([
      'us',
      'them',
      'us',
    ]);
    expect(setOf(record).court.rotation).toBe(1);
  });

  test('nothing is entered between sets, after the match or once abandoned', () => {
    const between = play(startMatch({bestOf: 3}), toScore(25, 0));
    const over = play(between, `|${toScore(25, 0)}`);
    const abandoned = abandon(play(startMatch(), 'ut'));
    expect(play(between, 'ut')).toBe(between);
    expect(play(over, '|ut')).toBe(over);
    expect(abandon(over)).toBe(over);
    expect(play(abandoned, 'u')).toBe(abandoned);
    expect(replay(abandoned)).toMatchObject({state: 'abandoned', winner: null});
    expect(setOf(play(resumeAbandoned(abandoned), 'u')).scoreUs).toBe(2);
  });
});

describe('rotation', () => {
  test.each([
    ['uu', 1, 'us', [3, 7, 12, 9, 4, 15]],
    ['tt', 1, 'them', [3, 7, 12, 9, 4, 15]],
    ['tu', 2, 'us', [7, 12, 9, 4, 15, 3]],
    ['tu'.repeat(6), 1, 'us', [3, 7, 12, 9, 4, 15]],
  ])('after %s it is %i', (entries, rotation, serving, zones) => {
    expect(setOf(play(startMatch(), entries)).court).toMatchObject({
      rotation,
      serving,
      zones: zones.map(shirt),
    });
  });

  test('set by hand, it turns the court and keeps the score', () => {
    const record = enter(play(startMatch(), 'tu'), {
      type: 'correction',
      rotation: 6,
      serving: 'them',
    });
    expect(setOf(record)).toMatchObject({scoreUs: 1, scoreThem: 1});
    expect(setOf(record).court.zones).toEqual([15, 3, 7, 12, 9, 4].map(shirt));
    expect(setOf(play(record, 'u')).rallies[2]).toMatchObject({
      rotationIndex: 6,
      servingSide: 'them',
      setterZone: 2,
    });
  });
});

describe('substitutions', () => {
  test('the new player takes the same zone, and can be reversed', () => {
    const record = substitute(play(startMatch(), 'tu'), 8, 4);
    const {court, substitutions} = setOf(record);
    expect(substitutions).toMatchObject([{zone: 4, afterRallySeq: 2}]);
    expect(court.zones[3]).toBe(shirt(8));
    expect(reversals(court, substitutions, replay(record).roster)).toEqual([
      {outId: shirt(8), inId: shirt(4)},
    ]);
  });

  test.each([
    ['a player on court', 7, 4],
    ['for a player on the bench', 8, 2],
    ['a libero at the net', 18, 9],
    ['a second libero', 18, 4],
    ['a stranger', 99, 4],
  ])('cannot bring on %s', (_what, on, off) => {
    const record = startMatch();
    expect(substitute(record, on, off)).toBe(record);
  });

  test('a latecomer with a free number can join', () => {
    const late = {...players[1], id: shirt(21), number: 21};
    const clashing = {...late, id: 'clash', number: 7};
    const team = rosterOf([...players, late, clashing]);
    expect(latecomers(startMatch(), team)).toEqual([late]);
    const record = substitute(addLatecomer(startMatch(), late), 21, 4);
    expect(setOf(record).court.zones).toContain(late.id);
  });
});

describe('tags', () => {
  test('a rally keeps one ending, last, and its pass first', () => {
    const record = tag(
      startMatch(),
      '9 kill',
      '3 set',
      '1 pass2',
      '7 attackError',
    );
    expect(record.pendingTags.map(({play: name}) => name)).toEqual([
      'pass2',
      'set',
      'attackError',
    ]);
  });

  test('a point against the tag is a conflict, and never stores both', () => {
    const record = tag(startMatch(), '3 set', '9 kill');
    expect(rivalEnding(record, 'us')).toBeUndefined();
    expect(rivalEnding(record, 'them')?.play).toBe('kill');
    expect(setOf(play(record, 't')).rallies[0].tags).toEqual([
      {play: 'set', by: shirt(3)},
    ]);
  });

  test('a tag must name a player of the match', () => {
    const record = startMatch();
    expect(tag(record, '99 kill')).toBe(record);
    expect(addPendingTag(record, {play: 'kill', by: null})).toBe(record);
  });
});

describe('undo', () => {
  test('a side-out with three tags goes whole, and the opponent serves', () => {
    const before = play(startMatch(), 't');
    const undone = undo(play(tag(before, '1 pass3', '3 set', '9 kill'), 'u'));
    expect(undone.pendingTags).toEqual([]);
    expect(undone.events).toEqual(before.events);
    expect(setOf(undone).court).toMatchObject({serving: 'them', rotation: 1});
  });

  test('it reopens a set, with what came after, and the match', () => {
    const nextSet = substitute(play(startMatch({bestOf: 3}), WON), 8, 4);
    expect(setOf(undo(nextSet))).toMatchObject({
      number: 1,
      scoreUs: 24,
      state: 'live',
    });
    expect(redo(undo(nextSet))).toEqual(nextSet);
    expect(replay(undo(play(nextSet, WON)))).toMatchObject({
      state: 'live',
      winner: null,
    });
  });

  test('pending tags go first, and a new entry ends Redo', () => {
    const record = tag(play(startMatch(), 'u'), '3 set');
    expect(undo(record)).toMatchObject({
      events: record.events,
      pendingTags: [],
    });
    const moved = play(undo(undo(record)), 't');
    expect(redo(moved)).toBe(moved);
  });

  test('a substitution is taken back without losing a rally', () => {
    const record = play(startMatch(), 'ut');
    expect(takeBack(substitute(record, 8, 4))).toEqual(record);
    expect(takeBack(record)).toBe(record);
  });
});

describe('at a glance', () => {
  test.each([
    [toScore(24, 23), 'set', null],
    [toScore(24, 24), null, null],
    [toScore(25, 26), null, 'set'],
    [toScore(25, 3), null, null],
    [WON + WON + toScore(24, 3), 'match', null],
  ])('set and match point %#', (entries, us, them) => {
    const record = play(startMatch(), entries);
    expect([stakeFor(record, 'us'), stakeFor(record, 'them')]).toEqual([
      us,
      them,
    ]);
  });

  test('ends change once, at 8 in the deciding set', () => {
    const deciding = play(startMatch({bestOf: 3}), WON + LOST + toScore(7, 7));
    expect(
      ['', 'u', 'ut', 'utu'].map(entries =>
        isTimeToChangeEnds(setOf(play(deciding, entries))),
      ),
    ).toEqual([false, true, false, false]);
    expect(isTimeToChangeEnds(setOf(play(startMatch(), toScore(8, 7))))).toBe(
      false,
    );
  });

  test('a run of lost points ends with a point won', () => {
    expect(pointsLostInARow(setOf(play(startMatch(), 'tuttt')))).toBe(3);
    expect(pointsLostInARow(setOf(play(startMatch(), 'tttu')))).toBe(0);
  });
});
