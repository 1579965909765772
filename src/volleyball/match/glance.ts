import {
  CHANGE_ENDS_AT,
  DECIDING_SET_TARGET,
  setsToWin,
  winnerOfSet,
  type Side,
} from '../scoring';
import type {MatchRecord} from './record';
import {currentSet, replay} from './replay';
import type {MatchSet} from './replayed';

/** What a side wins with the next rally, beyond the point. */
export function stakeFor(
  record: MatchRecord,
  side: Side,
): 'set' | 'match' | null {
  const match = replay(record);
  const {scoreUs, scoreThem, target, winner} = currentSet(match);
  const [us, them] =
    side === 'us' ? [scoreUs + 1, scoreThem] : [scoreUs, scoreThem + 1];
  if (winner || winnerOfSet(us, them, target) !== side) {
    return null;
  }
  return match.setsWon[side] + 1 === setsToWin(record.bestOf) ? 'match' : 'set';
}

export function pointsLostInARow({rallies}: MatchSet): number {
  let lost = 0;
  while (rallies.at(-1 - lost)?.winner === 'them') {
    lost += 1;
  }
  return lost;
}

/** True for one rally: the one after the deciding set's leader reaches 8. */
export function isTimeToChangeEnds({rallies, target}: MatchSet): boolean {
  if (target !== DECIDING_SET_TARGET) {
    return false;
  }
  const reached = rallies.find(
    rally => Math.max(rally.scoreUs, rally.scoreThem) === CHANGE_ENDS_AT,
  );
  return reached?.seq === rallies.length;
}
