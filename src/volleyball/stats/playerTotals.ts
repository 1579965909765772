import type {Action, Rally, ReplayedMatch} from '../match/replayed';
import {PLAY_MEANINGS} from '../match/tags';
import type {PlayerId, RosterPlayer} from '../team';
import {sumCounts, type Rate} from './rate';

export const NO_PLAYER_TOTALS = {
  attacks: 0,
  kills: 0,
  attackErrors: 0,
  serves: 0,
  /** Serves in matches with a serve tag. The others say nothing of aces. */
  ratedServes: 0,
  aces: 0,
  serveErrors: 0,
  blockPoints: 0,
  blockErrors: 0,
  receptions: 0,
  receptionGradeSum: 0,
  perfectReceptions: 0,
  sets: 0,
  assists: 0,
};

export type PlayerTotals = typeof NO_PLAYER_TOTALS;

export interface PlayerLine {
  player: RosterPlayer;
  totals: PlayerTotals;
}

const PERFECT_GRADE = 3;

function hasServeTag(rally: Rally): boolean {
  return rally.actions.some(action => action.kind === 'serve');
}

export function hasServeTags(rallies: readonly Rally[]): boolean {
  return rallies.some(hasServeTag);
}

/** Without these, attack success counts only the attacks that ended a rally. */
export function hasAttacksInPlay(rallies: readonly Rally[]): boolean {
  return rallies.some(rally => rally.tags.some(tag => tag.play === 'attack'));
}

function countAction(totals: PlayerTotals, action: Action): void {
  const success = action.outcome === 'success' ? 1 : 0;
  const error = action.outcome === 'error' ? 1 : 0;
  switch (action.kind) {
    case 'attack':
      totals.attacks += 1;
      totals.kills += success;
      totals.attackErrors += error;
      break;
    case 'serve':
      totals.serves += 1;
      totals.aces += success;
      totals.serveErrors += error;
      break;
    case 'block':
      totals.blockPoints += success;
      totals.blockErrors += error;
      break;
    case 'reception':
      totals.receptions += 1;
      totals.receptionGradeSum += action.receptionGrade ?? 0;
      totals.perfectReceptions +=
        action.receptionGrade === PERFECT_GRADE ? 1 : 0;
      break;
    case 'set':
      totals.sets += 1;
      break;
  }
}

/** Totals over some rallies of one match. `servesRated` is `hasServeTags` of the whole match. */
export function playerTotals(
  rallies: readonly Rally[],
  servesRated: boolean,
): Map<PlayerId, PlayerTotals> {
  const byPlayer = new Map<PlayerId, PlayerTotals>();
  const totalsOf = (id: PlayerId): PlayerTotals => {
    let totals = byPlayer.get(id);
    if (!totals) {
      totals = {...NO_PLAYER_TOTALS};
      byPlayer.set(id, totals);
    }
    return totals;
  };
  for (const rally of rallies) {
    if (rally.servingSide === 'us' && !hasServeTag(rally)) {
      totalsOf(rally.onCourt[0]).serves += 1;
    }
    for (const action of rally.actions) {
      countAction(totalsOf(action.playerId), action);
    }
    const killAt = rally.tags.findIndex(tag => tag.play === 'kill');
    const beforeKill = killAt > 0 ? rally.tags[killAt - 1] : undefined;
    if (beforeKill?.by && PLAY_MEANINGS[beforeKill.play].kind === 'set') {
      totalsOf(beforeKill.by).assists += 1;
    }
  }
  for (const totals of byPlayer.values()) {
    totals.ratedServes = servesRated ? totals.serves : 0;
  }
  return byPlayer;
}

/** A line for everyone who was on court or tagged, in shirt order. */
export function playerLines({rallies, roster}: ReplayedMatch): PlayerLine[] {
  const totals = playerTotals(rallies, hasServeTags(rallies));
  return [...roster.values()]
    .filter(
      ({id}) =>
        totals.has(id) || rallies.some(rally => rally.onCourt.includes(id)),
    )
    .map(player => ({
      player,
      totals: totals.get(player.id) ?? NO_PLAYER_TOTALS,
    }));
}

export function sumPlayerTotals(parts: Iterable<PlayerTotals>): PlayerTotals {
  return sumCounts(NO_PLAYER_TOTALS, parts);
}

export function attackSuccess({kills, attacks}: PlayerTotals): Rate {
  return {count: kills, total: attacks};
}

export function serveEffectiveness(totals: PlayerTotals): Rate {
  return {count: totals.aces - totals.serveErrors, total: totals.ratedServes};
}

export function receptionAverage(totals: PlayerTotals): Rate {
  return {count: totals.receptionGradeSum, total: totals.receptions};
}
