import type {ReplayedMatch} from '../match/replayed';
import {playerLines, type PlayerLine, type PlayerTotals} from './playerTotals';

export interface Mvp extends PlayerLine {
  score: number;
}

function mvpScore(totals: PlayerTotals): number {
  return (
    totals.kills +
    totals.aces +
    totals.blockPoints -
    totals.attackErrors -
    totals.serveErrors +
    totals.perfectReceptions / 2
  );
}

/** Null when no tag names a player. */
export function mvpOf(match: ReplayedMatch): Mvp | null {
  if (match.rallies.every(rally => rally.actions.length === 0)) {
    return null;
  }
  return playerLines(match)
    .map(line => ({...line, score: mvpScore(line.totals)}))
    .sort(
      (a, b) =>
        b.score - a.score ||
        b.totals.kills - a.totals.kills ||
        a.player.number - b.player.number,
    )[0];
}
