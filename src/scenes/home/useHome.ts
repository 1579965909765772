import countBy from 'lodash/countBy';

import {useAppSelector} from 'data/hooks/redux';
import {selectSummaries, selectTeams} from 'data/redux/selectors';
import type {MatchSummary} from 'volleyball/match/summary';
import type {Team} from 'volleyball/team';

const RECENT_MATCHES = 5;

interface Home {
  teams: (Team & {playerCount: number})[];
  liveMatches: MatchSummary[];
  recentMatches: MatchSummary[];
}

export function useHome(): Home {
  const teams = useAppSelector(selectTeams);
  const players = useAppSelector(state => state.club.players);
  const summaries = useAppSelector(selectSummaries);
  const counts = countBy(players, 'teamId');
  return {
    teams: teams.map(team => ({...team, playerCount: counts[team.id] ?? 0})),
    liveMatches: summaries.filter(({state}) => state === 'live'),
    recentMatches: summaries.slice(0, RECENT_MATCHES),
  };
}
