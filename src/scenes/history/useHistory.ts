import {useMemo, useState} from 'react';

import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {matchDeleted} from 'data/redux/matches';
import {selectSummaries, selectTeams} from 'data/redux/selectors';
import {
  filterMatches,
  teamsOf,
  type HistoryFilter,
  type PastTeam,
} from 'volleyball/history';
import type {MatchSummary} from 'volleyball/match/summary';

export const NO_FILTER: HistoryFilter = {teamId: null, result: null};

interface History {
  teams: PastTeam[];
  filter: HistoryFilter;
  matches: MatchSummary[];
  setFilter(filter: HistoryFilter): void;
  deleteMatch(matchId: string): void;
}

export function useHistory(): History {
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectSummaries);
  const clubTeams = useAppSelector(selectTeams);
  const [{teamId: chosenTeamId, result}, setFilter] = useState(NO_FILTER);
  const teams = useMemo(
    () => teamsOf(summaries, clubTeams),
    [summaries, clubTeams],
  );
  // A team leaves the filter with its last match.
  const teamId = teams.find(({id}) => id === chosenTeamId)?.id ?? null;
  const matches = useMemo(
    () => filterMatches(summaries, {teamId, result}),
    [summaries, teamId, result],
  );
  return {
    teams,
    filter: {teamId, result},
    matches,
    setFilter,
    deleteMatch: matchId => dispatch(matchDeleted(matchId)),
  };
}
