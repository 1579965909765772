import fc from 'fast-check';

import {previewEdit, type Edit} from 'volleyball/match/edits';
import {awardPoint, isInPlay} from 'volleyball/match/recording';
import {replay, replayEvents} from 'volleyball/match/replay';
import {recordProblem} from 'volleyball/match/soundness';
import {redo, undo} from 'volleyball/match/undo';
import {isLibero} from 'volleyball/team';

import {anyInterruption, anyMatch, anySide} from '../../support/arbitraryMatch';

test('undo reverses any rally, and redo reverses the undo', () => {
  fc.assert(
    fc.property(anyMatch.filter(isInPlay), anySide, (record, winner) => {
      const scored = awardPoint(record, winner);
      expect(scored.events).toHaveLength(record.events.length + 1);
      expect(replay(scored)).toEqual(replayEvents(scored, scored.events));
      expect(replay(undo(scored)).sets).toEqual(replay(record).sets);
      expect(redo(undo(scored))).toEqual(scored);
    }),
    {numRuns: 60},
  );
});

test('six different players are always on court, at most one a libero', () => {
  fc.assert(
    fc.property(anyMatch, record => {
      const {rallies, sets, roster} = replay(record);
      const courts = [
        ...rallies.flatMap(rally => [rally.zonesBefore, rally.onCourt]),
        ...sets.map(set => set.court.onCourt),
      ];
      const unlawful = courts.filter(
        six =>
          new Set(six.filter(id => roster.has(id))).size !== 6 ||
          six.filter(id => isLibero(roster, id)).length > 1,
      );
      expect(unlawful).toEqual([]);
      expect(recordProblem(record)).toBeNull();
    }),
  );
});

test('any edit leaves a sound match, and accounts for every entry', () => {
  const anyEvent = fc.oneof(
    anyInterruption,
    anySide.map(winner => ({type: 'rally', winner, tags: []})),
  );
  const anyKind = fc.constantFrom('insert', 'replace', 'remove');
  fc.assert(
    fc.property(
      anyMatch,
      anyKind,
      anyEvent,
      fc.nat(),
      (record, kind, event, place) => {
        const first = replay(record).sets.at(-1)!.eventIndex + 1;
        fc.pre(first < record.events.length);
        const at = first + (place % (record.events.length - first));
        const {edited, mended, dropped} = previewEdit(record, {
          kind,
          at,
          event,
        } as Edit);
        const growth = {insert: 1, replace: 0, remove: -1}[kind];
        expect(recordProblem(edited)).toBeNull();
        expect(recordProblem(mended)).toBeNull();
        expect(edited.events.length + dropped.length).toBe(
          record.events.length + growth,
        );
        expect(edited.events.slice(0, at)).toEqual(record.events.slice(0, at));
      },
    ),
  );
});
