import {useMemo, useRef, useState} from 'react';
import {useStore} from 'react-redux';

import {changeMatch} from 'data/redux/matches';
import {selectRecord} from 'data/redux/selectors';
import type {AppStore} from 'data/redux/store';
import {afterQuickTap, type QuickTap} from 'volleyball/match/quickEntry';
import type {MatchRecord} from 'volleyball/match/record';
import {
  addPendingTag,
  awardPoint,
  enter,
  rivalEnding,
} from 'volleyball/match/recording';
import {winnerByTag, type Tag} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';

import type {OpenSheet, Recorder} from './context';

interface LiveRecording {
  recorder: Recorder;
  waiting: QuickTap | null;
  sheet: OpenSheet | null;
  wantsSummary: boolean;
}

export function useLiveRecording(matchId: string): LiveRecording {
  const store = useStore() as AppStore;
  const [waiting, setWaiting] = useState<QuickTap | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [wantsSummary, setWantsSummary] = useState(true);
  // Taps read this and the store, never rendered state, so none can outrun a render.
  const latestWaiting = useRef(waiting);

  const recorder = useMemo((): Recorder => {
    const current = (): MatchRecord =>
      selectRecord(store.getState(), matchId) as MatchRecord;

    function wait(tap: QuickTap | null): void {
      latestWaiting.current = tap;
      setWaiting(tap);
    }

    function change(step: (record: MatchRecord) => MatchRecord): void {
      store.dispatch(changeMatch(matchId, step));
      wait(null);
      setSheet(null);
      setWantsSummary(true);
    }

    function endRally(winner: Side, tag?: Tag): void {
      const tagged = rivalEnding(current(), winner, tag);
      if (tagged) {
        setSheet({name: 'conflict', tagged, winner, tag});
      } else {
        change(record => awardPoint(record, winner, tag));
      }
    }

    return {
      matchId,
      tap(tap) {
        const {tag, waiting: next} = afterQuickTap(
          current(),
          latestWaiting.current,
          tap,
        );
        const winner = tag && winnerByTag(tag);
        wait(next);
        if (winner) {
          endRally(winner, tag);
        } else if (tag) {
          change(record => addPendingTag(record, tag));
        }
      },
      point: winner => endRally(winner),
      change,
      enter: event => change(record => enter(record, event)),
      openTagSheet: () =>
        setSheet({name: 'tag', playerId: latestWaiting.current?.playerId}),
      open: setSheet,
      close: () => setSheet(null),
      showSummary: setWantsSummary,
    };
  }, [matchId, store]);

  return {recorder, waiting, sheet, wantsSummary};
}
