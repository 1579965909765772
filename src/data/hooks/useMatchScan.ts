import chunk from 'lodash/chunk';
import {useEffect, useMemo, useState} from 'react';

import {readMatch} from 'data/redux/matches';
import type {MatchRecord} from 'volleyball/match/record';

import {useAppDispatch, useAppSelector} from './redux';

// Small enough that touches get through between two batches.
const MATCHES_PER_BATCH = 6;

export interface MatchScan<Digest> {
  /** In the order of the ids, less any that could not be read. Null until all are in. */
  digests: Digest[] | null;
  unreadable: number;
  done: number;
  total: number;
}

/**
 * Reads many matches a few at a time and keeps only a digest of each. A match
 * edited meanwhile is digested again. Both arguments must keep their identity
 * between renders.
 */
export function useMatchScan<Digest extends object>(
  matchIds: readonly string[],
  digestOf: (record: MatchRecord) => Digest,
): MatchScan<Digest> {
  const dispatch = useAppDispatch();
  const inMemory = useAppSelector(state => state.matches.records);
  const cache = useMemo(
    () => ({
      digestOf,
      byId: new Map<string, Digest | null>(),
      digested: new WeakSet<MatchRecord>(),
    }),
    [digestOf],
  );
  const [read, setRead] = useState({cache, byId: new Map(cache.byId)});

  useEffect(() => {
    let isWanted = true;
    const keep = (id: string, record: MatchRecord | null): void => {
      cache.byId.set(id, record && cache.digestOf(record));
      if (record) {
        cache.digested.add(record);
      }
    };
    const isStale = (id: string): boolean =>
      !cache.byId.has(id) ||
      inMemory.some(record => record.id === id && !cache.digested.has(record));

    async function scan(): Promise<void> {
      for (const ids of chunk(matchIds.filter(isStale), MATCHES_PER_BATCH)) {
        const records = await Promise.all(
          ids.map(id => dispatch(readMatch(id))),
        );
        if (!isWanted) {
          return;
        }
        ids.forEach((id, at) => keep(id, records[at]));
        setRead({cache, byId: new Map(cache.byId)});
      }
    }

    scan();
    return () => {
      isWanted = false;
    };
  }, [cache, dispatch, inMemory, matchIds]);

  return useMemo(() => {
    const doneIds =
      read.cache === cache ? matchIds.filter(id => read.byId.has(id)) : [];
    const digests = doneIds.flatMap(id => read.byId.get(id) ?? []);
    return {
      digests: doneIds.length === matchIds.length ? digests : null,
      unreadable: doneIds.length - digests.length,
      done: doneIds.length,
      total: matchIds.length,
    };
  }, [cache, matchIds, read]);
}
