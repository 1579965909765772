import {useMemo, useState} from 'react';

import {useAppSelector} from 'data/hooks/redux';
import {useScopedSets, type ScopedSets} from 'data/hooks/useScopedSets';
import {
  selectActiveRoster,
  selectFinishedMatches,
  selectLineups,
} from 'data/redux/selectors';
import type {Routes} from 'scenes/routes';
import type {Lineup} from 'volleyball/lineup/plan';
import {
  compareLineups,
  likeliestPair,
  type LineupComparison,
} from 'volleyball/tactics/lineups';
import type {Scope} from 'volleyball/tactics/scope';

interface Comparing extends Pick<ScopedSets, 'scan'> {
  lineups: Lineup[];
  /** Two, unless the team has fewer. */
  pair: Lineup[];
  /** Null until every match is read. */
  comparison: LineupComparison | null;
  /** Choosing the lineup in the other place swaps the two. */
  choose(place: number, lineupId: string): void;
}

export function useLineupComparison({
  teamId,
  lineupId,
}: Routes['LineupComparison']): Comparing {
  const lineups = useAppSelector(state => selectLineups(state, teamId));
  const roster = useAppSelector(state => selectActiveRoster(state, teamId));
  const matches = useAppSelector(state => selectFinishedMatches(state, teamId));
  const [ids, setIds] = useState(() =>
    likeliestPair(lineups, matches, lineupId).map(({id}) => id),
  );
  const scope = useMemo(
    (): Scope => ({teamId, period: {kind: 'all'}}),
    [teamId],
  );
  const {sets, scan} = useScopedSets(scope);
  const pair = useMemo(
    () => ids.flatMap(id => lineups.filter(lineup => lineup.id === id)),
    [ids, lineups],
  );
  const comparison = useMemo(
    () =>
      sets && pair.length === 2 ? compareLineups(sets, pair, roster) : null,
    [sets, pair, roster],
  );

  function choose(place: number, chosenId: string): void {
    const otherId = ids[1 - place] === chosenId ? ids[place] : ids[1 - place];
    setIds(place === 0 ? [chosenId, otherId] : [otherId, chosenId]);
  }

  return {lineups, pair, comparison, scan, choose};
}
