import maxBy from 'lodash/maxBy';

import type {MatchSummary} from '../match/summary';
import type {Score} from '../scoring';
import {
  MAX_MATCH_PLAYERS,
  MIN_MATCH_PLAYERS,
  isLibero,
  type Roster,
  type Team,
} from '../team';
import type {Lineup, LineupDraft} from './plan';

type SquadProblem = 'tooFew' | 'tooMany' | 'tooManyLiberos';

export type StartProblem = SquadProblem | 'noLineup' | 'hole';

export function squadProblem(roster: Roster): SquadProblem | null {
  if (roster.size < MIN_MATCH_PLAYERS) {
    return 'tooFew';
  }
  if (roster.size > MAX_MATCH_PLAYERS) {
    return 'tooMany';
  }
  const others = [...roster.keys()].filter(id => !isLibero(roster, id));
  return others.length < MIN_MATCH_PLAYERS - 1 ? 'tooManyLiberos' : null;
}

/** The first thing that keeps a team from starting a match with this lineup. */
export function startProblem(
  roster: Roster,
  lineup: LineupDraft | undefined,
): StartProblem | null {
  const hole = lineup?.zones.includes(null) ? 'hole' : null;
  return squadProblem(roster) ?? (lineup ? hole : 'noLineup');
}

function lastUsed<Item extends {id: string}>(
  items: readonly Item[],
  matches: readonly MatchSummary[],
  field: 'teamId' | 'firstLineupId',
): Item | undefined {
  const byId = new Map<string | null, Item>(items.map(item => [item.id, item]));
  const latest = maxBy(
    matches.filter(match => byId.has(match[field])),
    'createdAt',
  );
  return latest && byId.get(latest[field]);
}

export function usualTeam(
  teams: readonly Team[],
  matches: readonly MatchSummary[],
): Team | undefined {
  return lastUsed(teams, matches, 'teamId') ?? teams[0];
}

/** The lineup that last started a match, even with a hole: the coach should hear of that. */
export function usualLineup(
  lineups: readonly Lineup[],
  matches: readonly MatchSummary[],
): Lineup | undefined {
  return (
    lastUsed(lineups, matches, 'firstLineupId') ??
    lineups.find(({zones}) => !zones.includes(null)) ??
    lineups[0]
  );
}

/** The sets that each side won when we started with this lineup. */
export function setsWonWith(
  lineupId: string,
  matches: readonly MatchSummary[],
): Score {
  const won = {us: 0, them: 0};
  for (const {sets} of matches) {
    for (const set of sets) {
      if (set.lineupId === lineupId && set.winner) {
        won[set.winner] += 1;
      }
    }
  }
  return won;
}
