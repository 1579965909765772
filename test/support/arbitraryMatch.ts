import fc from 'fast-check';

import type {MatchEvent, MatchRecord} from 'volleyball/match/record';
import {addPendingTag, awardPoint, enter} from 'volleyball/match/recording';
import {PLAYS, type Tag} from 'volleyball/match/tags';
import {redo, takeBack, undo} from 'volleyball/match/undo';
import {SIDES} from 'volleyball/scoring';

import {firstSix, players, shirt, twoSetters} from '../../dev/demo/club';
import {startMatch} from '../../dev/demo/matches';
import {play} from './play';

type Step = (record: MatchRecord) => MatchRecord;

export const anySide = fc.constantFrom(...SIDES);
const anyPlayer = fc.constantFrom(...players.map(({id}) => id));
const anyLibero = fc.constantFrom(shirt(1), shirt(18));

const anyTag = fc
  .record({play: fc.constantFrom(...PLAYS), by: anyPlayer})
  .map((tag): Tag => ({
    play: tag.play,
    by: tag.play === 'opponentError' ? null : tag.by,
  }));

/** Entries between rallies, possible or not. */
export const anyInterruption = fc
  .oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('substitution'),
        outId: anyPlayer,
        inId: anyPlayer,
      }),
    },
    fc.record({
      type: fc.constant('timeout'),
      side: anySide,
      note: fc.constantFrom('', '“=1” 排球'),
    }),
    fc.record({
      type: fc.constant('correction'),
      rotation: fc.integer({min: 1, max: 6}),
      serving: anySide,
    }),
    fc.record({
      type: fc.constant('liberoPartner'),
      liberoId: anyLibero,
      partnerId: anyPlayer,
    }),
    fc.record({
      type: fc.constant('liberoChange'),
      plan: fc.option(
        fc
          .tuple(
            anyLibero,
            fc.uniqueArray(anyPlayer, {minLength: 1, maxLength: 2}),
            fc.boolean(),
          )
          .map(([liberoId, covers, serves]) => ({
            liberoId,
            covers,
            servesFor: serves ? covers[0] : null,
          })),
      ),
    }),
  )
  .map(event => ({...event}) as MatchEvent);

const anyStep: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 20,
    arbitrary: anySide.map(
      side => record => awardPoint(play(record, '|'), side),
    ),
  },
  {
    weight: 8,
    arbitrary: anyTag.map(tag => record => addPendingTag(record, tag)),
  },
  {
    weight: 8,
    arbitrary: anyInterruption.map(event => record => enter(record, event)),
  },
  {weight: 2, arbitrary: fc.constantFrom(undo, redo, takeBack)},
);

/** A match at any stage, made of everything that a recorder can enter. */
export const anyMatch = fc
  .record({
    bestOf: fc.constantFrom(3, 5),
    firstServe: anySide,
    lineup: fc.constantFrom(firstSix, twoSetters),
    steps: fc.array(anyStep, {maxLength: 300, size: 'max'}),
  })
  .map(({steps, ...options}) =>
    steps.reduce((record, step) => step(record), startMatch(options)),
  );
