import xor from 'lodash/xor';
import {useMemo, useState} from 'react';

import {useAppSelector} from 'data/hooks/redux';
import {useMatchScan, type MatchScan} from 'data/hooks/useMatchScan';
import {
  selectFinishedMatches,
  selectSummaries,
  selectTeams,
} from 'data/redux/selectors';
import type {PastTeam} from 'volleyball/history';
import type {MatchSummary} from 'volleyball/match/summary';
import {
  comparableTeams,
  matchFigures,
  MAX_COMPARED,
  type MatchFigures,
} from 'volleyball/stats/comparison';

interface Compare {
  teams: PastTeam[];
  /** Undefined when no team has enough finished matches. */
  teamId: string | undefined;
  matches: MatchSummary[];
  /** Oldest first, so that the columns read forwards in time. */
  chosenIds: string[];
  scan: MatchScan<MatchFigures>;
  chooseTeam(teamId: string): void;
  toggle(matchId: string): void;
  clear(): void;
}

export function useCompare(firstTeamId?: string): Compare {
  const summaries = useAppSelector(selectSummaries);
  const clubTeams = useAppSelector(selectTeams);
  const teams = useMemo(
    () => comparableTeams(summaries, clubTeams),
    [summaries, clubTeams],
  );
  const [wantedTeamId, setWantedTeamId] = useState(firstTeamId);
  const teamId = (teams.find(({id}) => id === wantedTeamId) ?? teams.at(0))?.id;
  const matches = useAppSelector(state =>
    selectFinishedMatches(state, teamId ?? ''),
  );
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const chosenIds = useMemo(
    () =>
      matches
        .map(({id}) => id)
        .filter(id => tickedIds.includes(id))
        .reverse(),
    [matches, tickedIds],
  );
  return {
    teams,
    teamId,
    matches,
    chosenIds,
    scan: useMatchScan(chosenIds, matchFigures),
    chooseTeam(id) {
      setWantedTeamId(id);
      setTickedIds(id === teamId ? tickedIds : []);
    },
    toggle: matchId =>
      setTickedIds(ids => xor(ids, [matchId]).slice(0, MAX_COMPARED)),
    clear: () => setTickedIds([]),
  };
}
