import {hasSideEffects, previewEdit} from 'volleyball/match/edits';
import {awardPoint} from 'volleyball/match/recording';
import {replay} from 'volleyball/match/replay';
import {turned} from 'volleyball/zones';

import {shirt} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {
  play,
  setOf,
  substitute,
  substitution,
  tag,
  toScore,
} from '../../support/play';

const point = winner => ({type: 'rally', winner, tags: []});
const courtsOf = record =>
  replay(record).rallies.map(rally => rally.zonesBefore);

test('a lineup corrected at 2–1 keeps the score and recomputes every court', () => {
  const record = play(startMatch(), 'tuu');
  const start = record.events[0];
  const event = {
    ...start,
    plan: {...start.plan, zones: turned(start.plan.zones, 2)},
  };
  const {edited} = previewEdit(record, {kind: 'replace', at: 0, event});
  expect(setOf(edited)).toMatchObject({scoreUs: 2, scoreThem: 1});
  expect(courtsOf(edited)).toEqual(
    courtsOf(record).map(zones => turned(zones, 2)),
  );
});

test('us, them, us with the second changed to us is 3–0 in rotation 1', () => {
  const preview = previewEdit(play(startMatch(), 'utu'), {
    kind: 'replace',
    at: 2,
    event: point('us'),
  });
  expect(hasSideEffects(preview)).toBe(false);
  expect(setOf(preview.edited)).toMatchObject({
    scoreUs: 3,
    scoreThem: 0,
    court: {rotation: 1, serving: 'us'},
  });
});

test('a substitution at 5–3 leaves the court at 2–2 alone', () => {
  const record = substitute(play(startMatch(), toScore(5, 3)), 8, 4);
  expect(courtsOf(record)[3]).toContain(shirt(4));
  expect(setOf(record).court.zones).not.toContain(shirt(4));
});

test('a substitution inserted at 8–6 changes later courts and servers only', () => {
  const atEightSix = play(startMatch(), toScore(8, 6));
  const record = awardPoint(atEightSix, 'us', {
    play: 'ace',
    by: shirt(3),
    implied: true,
  });
  const preview = previewEdit(record, {
    kind: 'insert',
    at: atEightSix.events.length,
    event: substitution(11, 3),
  });
  const ace = replay(preview.edited).rallies[14];
  expect(hasSideEffects(preview)).toBe(false);
  expect(courtsOf(preview.edited).slice(0, 14)).toEqual(courtsOf(atEightSix));
  expect([ace.onCourt[0], ace.actions[0].playerId]).toEqual([
    shirt(11),
    shirt(11),
  ]);
});

test('tags of a player who turns out to be benched are listed, and can be mended', () => {
  const record = play(tag(startMatch(), '9 kill'), 'u');
  const {doubts, edited, mended} = previewEdit(record, {
    kind: 'insert',
    at: 1,
    event: substitution(5, 9),
  });
  expect(doubts).toMatchObject([{reason: 'offCourt', tag: {play: 'kill'}}]);
  expect(setOf(edited).rallies[0].tags[0].by).toBe(shirt(9));
  expect(setOf(mended).rallies[0].tags[0].by).toBe(shirt(5));
});

test('an ace in a rally that we no longer serve is listed', () => {
  const record = play(tag(play(startMatch(), 'u'), '3 ace'), 'u');
  const {doubts, mended} = previewEdit(record, {
    kind: 'replace',
    at: 1,
    event: point('them'),
  });
  expect(doubts).toMatchObject([{reason: 'wrongServe'}]);
  expect(setOf(mended).rallies[1]).toMatchObject({winner: 'us', tags: []});
});

test('an edit that ends the set early names all that it would drop', () => {
  const record = tag(play(startMatch(), `${toScore(24, 20)}tt`), '1 pass2');
  const preview = previewEdit(record, {
    kind: 'insert',
    at: 1,
    event: point('us'),
  });
  expect(preview.dropped).toEqual([
    {eventIndex: 45, reason: 'noSetInPlay'},
    {eventIndex: 46, reason: 'noSetInPlay'},
  ]);
  expect(preview.dropsPendingTags).toBe(true);
  expect(preview.changedSet).toMatchObject({scoreUs: 25, scoreThem: 20});
});

test('removing a substitution names the reversal that depends on it', () => {
  const record = substitute(play(substitute(startMatch(), 8, 4), 'u'), 4, 8);
  expect(previewEdit(record, {kind: 'remove', at: 1}).dropped).toEqual([
    {eventIndex: 3, reason: 'notOnCourt'},
  ]);
});
