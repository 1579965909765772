import type {MatchSummary} from './match/summary';
import type {Team} from './team';

export const MATCH_RESULTS = ['us', 'them', 'live', 'abandoned'] as const;

/** The winner, or why there is none. */
export type MatchResult = (typeof MATCH_RESULTS)[number];

export function resultOf({
  state,
  winner,
}: Pick<MatchSummary, 'state' | 'winner'>): MatchResult {
  return winner ?? (state === 'live' ? 'live' : 'abandoned');
}

/** Null lets every match through. */
export interface HistoryFilter {
  teamId: string | null;
  result: MatchResult | null;
}

export function filterMatches(
  summaries: readonly MatchSummary[],
  {teamId, result}: HistoryFilter,
): MatchSummary[] {
  return summaries.filter(
    summary =>
      (teamId === null || summary.teamId === teamId) &&
      (result === null || resultOf(summary) === result),
  );
}

export interface PastTeam {
  id: string;
  name: string;
  isDeleted: boolean;
}

/** Who played these matches, given newest first. A deleted team has its last match's name. */
export function teamsOf(
  summaries: readonly MatchSummary[],
  teams: readonly Team[],
): PastTeam[] {
  const byId = new Map<string, PastTeam>();
  for (const {teamId: id, teamName} of summaries) {
    if (!byId.has(id)) {
      const team = teams.find(existing => existing.id === id);
      byId.set(id, {id, name: team?.name ?? teamName, isDeleted: !team});
    }
  }
  return [...byId.values()];
}
