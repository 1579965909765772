import {useMemo} from 'react';

import {selectSummaries} from 'data/redux/selectors';
import {digestMatch, type SetDigest} from 'volleyball/tactics/digest';
import {
  matchesInScope,
  setsInScope,
  type Scope,
} from 'volleyball/tactics/scope';

import {useAppSelector} from './redux';
import {useMatchScan, type MatchScan} from './useMatchScan';

export interface ScopedSets {
  /** Newest match first. Null until all are read. */
  sets: SetDigest[] | null;
  scan: MatchScan<SetDigest[]>;
}

/** The sets that a scope covers. The scope must keep its identity between renders. */
export function useScopedSets(scope: Scope): ScopedSets {
  const summaries = useAppSelector(selectSummaries);
  const matchIds = useMemo(
    () => matchesInScope(summaries, scope).map(({id}) => id),
    [summaries, scope],
  );
  const scan = useMatchScan(matchIds, digestMatch);
  const {digests} = scan;
  const sets = useMemo(
    () => digests && setsInScope(digests.flat(), scope),
    [digests, scope],
  );
  return {sets, scan};
}
