import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import type {Lineup} from 'volleyball/lineup/plan';
import {lineupWithin} from 'volleyball/lineup/within';
import type {MatchRecord} from 'volleyball/match/record';
import type {MatchSummary} from 'volleyball/match/summary';
import {rosterOf, type Player, type Roster, type Team} from 'volleyball/team';

import type {RootState} from './store';

const givenTeamId = (_state: RootState, teamId: string): string => teamId;

export function selectTeams(state: RootState): Team[] {
  return state.club.teams;
}

export function selectTeam(
  state: RootState,
  teamId?: string,
): Team | undefined {
  return state.club.teams.find(({id}) => id === teamId);
}

export function selectPlayer(
  state: RootState,
  playerId?: string,
): Player | undefined {
  return state.club.players.find(({id}) => id === playerId);
}

/** A team's players, active or not, in shirt order. */
export const selectPlayers = createSelector(
  [(state: RootState) => state.club.players, givenTeamId],
  (players, teamId): Player[] =>
    orderBy(
      players.filter(player => player.teamId === teamId),
      'number',
    ),
);

export const selectActiveRoster = createSelector(
  [selectPlayers],
  (players): Roster => rosterOf(players.filter(({active}) => active)),
);

/** A team's lineups as they can be played today: an inactive player's zone is empty. */
export const selectLineups = createSelector(
  [(state: RootState) => state.club.lineups, selectActiveRoster, givenTeamId],
  (lineups, roster, teamId): Lineup[] =>
    lineups
      .filter(lineup => lineup.teamId === teamId)
      .map(lineup => lineupWithin(lineup, roster)),
);

/** Every match, newest first. */
export const selectSummaries = createSelector(
  [(state: RootState) => state.matches.pages],
  (pages): MatchSummary[] =>
    orderBy(pages.flat(), ['date', 'createdAt', 'id'], ['desc', 'desc', 'asc']),
);

/** The matches that count towards a team's totals, newest first. */
export const selectFinishedMatches = createSelector(
  [selectSummaries, givenTeamId],
  (summaries, teamId): MatchSummary[] =>
    summaries.filter(
      summary => summary.teamId === teamId && summary.state === 'finished',
    ),
);

/** Undefined unless the match is live or a screen has it open. */
export function selectRecord(
  state: RootState,
  matchId: string,
): MatchRecord | undefined {
  return state.matches.records.find(({id}) => id === matchId);
}

export function selectSaveHasFailed(state: RootState): boolean {
  return state.saving.hasFailed;
}
