import {changeMatch} from 'data/redux/matches';
import {selectRecord} from 'data/redux/selectors';
import type {AppStore} from 'data/redux/store';
import {afterQuickTap} from 'volleyball/match/quickEntry';
import type {MatchRecord} from 'volleyball/match/record';
import {
  addPendingTag,
  awardPoint,
  enter,
  rivalEnding,
} from 'volleyball/match/recording';
import {winnerByTag, type Tag} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';

import {createFeed, type Handling} from './feed';
import type {Recorder} from './recorder';

const AT_REST: Handling = {waiting: null, sheet: null, wantsSummary: true};

/** Taps act on the store and on `handling`, never on what is drawn, so none can outrun a render. */
export function createRecorder(store: AppStore, matchId: string): Recorder {
  // The screen is mounted only while its match is in the store.
  const current = (): MatchRecord =>
    selectRecord(store.getState(), matchId) as MatchRecord;
  let handling = AT_REST;
  const feed = createFeed(current(), handling);

  function handle(update: Partial<Handling>): void {
    handling = {...handling, ...update};
    feed.show(current(), handling);
  }

  function change(step: (record: MatchRecord) => MatchRecord): void {
    store.dispatch(changeMatch(matchId, step));
    handle(AT_REST);
  }

  function endRally(winner: Side, tag?: Tag): void {
    const tagged = rivalEnding(current(), winner, tag);
    if (tagged) {
      handle({waiting: null, sheet: {name: 'conflict', tagged, winner, tag}});
    } else {
      // The feed is left to catch up, so that the score has this frame to itself.
      handling = AT_REST;
      store.dispatch(
        changeMatch(matchId, record => awardPoint(record, winner, tag)),
      );
    }
  }

  return {
    matchId,
    feed,
    catchUp() {
      if (feed.store.getState().record !== current()) {
        handle({});
      }
    },
    tap(tap) {
      const {tag, waiting} = afterQuickTap(current(), handling.waiting, tap);
      const winner = tag && winnerByTag(tag);
      if (winner) {
        endRally(winner, tag);
      } else if (tag) {
        change(record => addPendingTag(record, tag));
      } else {
        handle({waiting});
      }
    },
    point: winner => endRally(winner),
    change,
    enter: event => change(record => enter(record, event)),
    openTagSheet: () =>
      handle({sheet: {name: 'tag', playerId: handling.waiting?.playerId}}),
    open: sheet => handle({sheet}),
    close: () => handle({sheet: null}),
    showSummary: wantsSummary => handle({wantsSummary}),
  };
}
