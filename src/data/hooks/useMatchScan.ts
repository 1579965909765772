import {useFocusEffect} from '@react-navigation/native';
import chunk from 'lodash/chunk';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useStore} from 'react-redux';

import type {AppStore} from 'data/redux/store';
import type {MatchRecord} from 'volleyball/match/record';

import {digestCache} from './digestCache';

// Small enough that touches get through between two batches.
const MATCHES_PER_BATCH = 15;

export interface MatchScan<Digest> {
  /** In the order of the ids, less any that could not be read. Null until all are in. */
  digests: Digest[] | null;
  unreadable: number;
  done: number;
  total: number;
}

/**
 * Reads many matches a few at a time and keeps only a digest of each. Screens
 * with the same `digestOf` share their digests. An edited match is digested
 * again once the screen is in view. Both arguments must keep their identity
 * between renders.
 */
export function useMatchScan<Digest extends object>(
  matchIds: readonly string[],
  digestOf: (record: MatchRecord) => Digest,
): MatchScan<Digest> {
  const cache = digestCache(useStore() as AppStore, digestOf);
  const [shown, setShown] = useState({cache, byId: cache.byId});

  useEffect(() => cache.hold(), [cache]);

  useFocusEffect(
    useCallback(() => {
      let isWanted = true;
      const show = (): void => {
        const {byId} = cache;
        setShown(before => (before.byId === byId ? before : {cache, byId}));
      };

      async function scan(): Promise<void> {
        show();
        for (const ids of chunk(cache.lacking(matchIds), MATCHES_PER_BATCH)) {
          await cache.read(ids);
          show();
          if (!isWanted) {
            return;
          }
        }
      }

      scan();
      cache.editListeners.add(scan);
      return () => {
        isWanted = false;
        cache.editListeners.delete(scan);
      };
    }, [cache, matchIds]),
  );

  return useMemo(() => {
    const doneIds =
      shown.cache === cache ? matchIds.filter(id => shown.byId.has(id)) : [];
    const digests = doneIds
      .map(id => shown.byId.get(id) ?? null)
      .filter(digest => digest !== null);
    return {
      digests: doneIds.length === matchIds.length ? digests : null,
      unreadable: doneIds.length - digests.length,
      done: doneIds.length,
      total: matchIds.length,
    };
  }, [cache, matchIds, shown]);
}
