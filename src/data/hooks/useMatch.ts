import {useEffect, useState} from 'react';

import {matchClosed, matchLoaded, readMatch} from 'data/redux/matches';
import {selectRecord} from 'data/redux/selectors';
import type {MatchRecord} from 'volleyball/match/record';

import {useAppDispatch, useAppSelector} from './redux';

export interface OpenMatch {
  /** Undefined while it loads, and if it cannot be read. */
  record: MatchRecord | undefined;
  isUnreadable: boolean;
  retry(): void;
}

/** One entry for each mounted screen that shows a match. */
const openMatchIds: string[] = [];

/** Keeps a match in the store for as long as some screen shows it. */
export function useMatch(matchId: string): OpenMatch {
  const dispatch = useAppDispatch();
  const record = useAppSelector(state => selectRecord(state, matchId));
  const [unreadableId, setUnreadableId] = useState<string | null>(null);
  const isUnreadable = !record && unreadableId === matchId;
  const needsReading = !record && !isUnreadable;

  useEffect(() => {
    openMatchIds.push(matchId);
    return () => {
      openMatchIds.splice(openMatchIds.indexOf(matchId), 1);
      // A screen that replaces this one mounts in the same tick, and keeps the match.
      Promise.resolve().then(() => {
        if (!openMatchIds.includes(matchId)) {
          dispatch(matchClosed(matchId));
        }
      });
    };
  }, [dispatch, matchId]);

  useEffect(() => {
    if (needsReading) {
      dispatch(readMatch(matchId)).then(read => {
        if (!read) {
          setUnreadableId(matchId);
        } else if (openMatchIds.includes(matchId)) {
          dispatch(matchLoaded(read));
        }
      });
    }
  }, [dispatch, matchId, needsReading]);

  return {record, isUnreadable, retry: () => setUnreadableId(null)};
}
