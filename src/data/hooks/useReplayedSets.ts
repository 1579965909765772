import {useMemo} from 'react';

import {replay} from 'volleyball/match/replay';
import type {MatchSet} from 'volleyball/match/replayed';
import type {SetDigest} from 'volleyball/tactics/digest';
import {setsBehind} from 'volleyball/tactics/timeline';

import {useMatchScan} from './useMatchScan';

/** One match's share of some digested sets, rally by rally again. Null while it is read. */
export function useReplayedSets(
  matchId: string,
  sets: readonly SetDigest[],
): MatchSet[] | null {
  const matchIds = useMemo(() => [matchId], [matchId]);
  const {digests} = useMatchScan(matchIds, replay);
  return digests && digests.flatMap(match => setsBehind(match, sets));
}
