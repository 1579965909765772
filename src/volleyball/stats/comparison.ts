import {teamsOf, type PastTeam} from '../history';
import type {MatchRecord} from '../match/record';
import {replay} from '../match/replay';
import {summaryOf, type MatchSummary} from '../match/summary';
import type {PlayerId, RosterPlayer, Team} from '../team';
import {
  hasAttacksInPlay,
  NO_PLAYER_TOTALS,
  playerLines,
  sumPlayerTotals,
  type PlayerLine,
  type PlayerTotals,
} from './playerTotals';
import {pointTotals, rotationTotals, type PointTotals} from './pointTotals';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;

export function comparableTeams(
  summaries: readonly MatchSummary[],
  teams: readonly Team[],
): PastTeam[] {
  const finished = summaries.filter(({state}) => state === 'finished');
  return teamsOf(finished, teams).filter(
    ({id}) =>
      finished.filter(({teamId}) => teamId === id).length >= MIN_COMPARED,
  );
}

/** What is set beside other matches. It keeps nothing of the record alive. */
export interface MatchFigures {
  summary: MatchSummary;
  points: PointTotals;
  rotations: PointTotals[];
  players: PlayerLine[];
  team: PlayerTotals;
  /** Only attacks that ended a rally were tagged, which flatters attack success. */
  lacksAttacksInPlay: boolean;
}

export function matchFigures(record: MatchRecord): MatchFigures {
  const match = replay(record);
  const players = playerLines(match);
  const team = sumPlayerTotals(players.map(({totals}) => totals));
  return {
    summary: summaryOf(record),
    points: pointTotals(match.rallies),
    rotations: rotationTotals(match.rallies),
    players,
    team,
    lacksAttacksInPlay: team.attacks > 0 && !hasAttacksInPlay(match.rallies),
  };
}

export interface PlayerAcross {
  player: RosterPlayer;
  byMatch: PlayerTotals[];
}

/** Everyone who played in any of the matches, as named in their last, in shirt order. */
export function playersAcross(
  matches: readonly MatchFigures[],
): PlayerAcross[] {
  const byId = new Map<PlayerId, PlayerAcross>();
  matches.forEach(({players}, at) => {
    for (const {player, totals} of players) {
      const byMatch =
        byId.get(player.id)?.byMatch ?? matches.map(() => NO_PLAYER_TOTALS);
      byMatch[at] = totals;
      byId.set(player.id, {player, byMatch});
    }
  });
  return [...byId.values()].sort((a, b) => a.player.number - b.player.number);
}

export interface Appearance extends Pick<
  MatchFigures,
  'summary' | 'lacksAttacksInPlay'
> {
  totals: PlayerTotals;
}

/** One appearance, or none if the player was neither on court nor tagged. */
export function appearancesIn(
  record: MatchRecord,
  playerId: PlayerId,
): Appearance[] {
  const {summary, players, lacksAttacksInPlay} = matchFigures(record);
  return players
    .filter(({player}) => player.id === playerId)
    .map(({totals}) => ({
      summary,
      totals,
      lacksAttacksInPlay: lacksAttacksInPlay && totals.attacks > 0,
    }));
}
