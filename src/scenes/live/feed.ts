import {
  legacy_createStore as createStore,
  type Action,
  type Store,
} from '@reduxjs/toolkit';
import {createContext} from 'react';
import {
  createSelectorHook,
  shallowEqual,
  type ReactReduxContextValue,
} from 'react-redux';

import type {QuickTap} from 'volleyball/match/quickEntry';
import type {MatchRecord} from 'volleyball/match/record';
import {currentSet, replay} from 'volleyball/match/replay';
import type {MatchSet, ReplayedMatch} from 'volleyball/match/replayed';
import type {Roster} from 'volleyball/team';

import type {OpenSheet} from './recorder';

/** What the screen shows beyond the match itself. */
export interface Handling {
  /** The first half of a tag, while it waits for the other. */
  waiting: QuickTap | null;
  sheet: OpenSheet | null;
  wantsSummary: boolean;
}

export interface Live extends Handling {
  record: MatchRecord;
  match: ReplayedMatch;
  set: MatchSet;
  roster: Roster;
}

/**
 * The parts of the live screen read this, which follows the app's store one
 * frame late. The score reads that store itself, so it never waits for the rest.
 */
export interface Feed {
  store: Store<Live>;
  show(record: MatchRecord, handling: Handling): void;
}

function liveOf(record: MatchRecord, handling: Handling): Live {
  const match = replay(record);
  return {
    ...handling,
    record,
    match,
    set: currentSet(match),
    roster: match.roster,
  };
}

export function createFeed(record: MatchRecord, handling: Handling): Feed {
  const first = liveOf(record, handling);
  const store = createStore(
    (shown: Live = first, {live}: Action & {live?: Live}) => live ?? shown,
  );
  return {
    store,
    show: (...next) => store.dispatch({type: 'shown', live: liveOf(...next)}),
  };
}

export const FeedContext = createContext<ReactReduxContextValue | null>(null);

const useFeed = createSelectorHook(FeedContext).withTypes<Live>();

/** A part renders again only when what it picks has changed. */
export function useLive<Picked>(pick: (live: Live) => Picked): Picked {
  return useFeed(pick, shallowEqual);
}

export function useWholeLive(): Live {
  return useLive(live => ({...live}));
}
