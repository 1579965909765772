import {useCallback, useMemo} from 'react';

import {useAppSelector} from 'data/hooks/redux';
import {useMatchScan, type MatchScan} from 'data/hooks/useMatchScan';
import {selectFinishedMatches} from 'data/redux/selectors';
import type {MatchRecord} from 'volleyball/match/record';
import {appearancesIn, type Appearance} from 'volleyball/stats/comparison';
import type {Player} from 'volleyball/team';

/** The player's part in each of the team's finished matches, newest first. */
export function useAppearances({id, teamId}: Player): MatchScan<Appearance[]> {
  const matches = useAppSelector(state => selectFinishedMatches(state, teamId));
  return useMatchScan(
    useMemo(() => matches.map(match => match.id), [matches]),
    useCallback((record: MatchRecord) => appearancesIn(record, id), [id]),
  );
}
