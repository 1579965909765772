import {
  CHANGE_ENDS_AT,
  DECIDING_SET_TARGET,
  setsToWin,
  winnerOfSet,
  type Side,
} from '../scoring';
import {isLibero, type PlayerId, type Roster} from '../team';
import {FRONT_ROW} from '../zones';
import {coveredPlayer, type CourtState} from './court';
import type {MatchRecord} from './record';
import {currentSet, replay} from './replay';
import type {MatchSet} from './replayed';
import {benchOf} from './substitutions';

const SIDELINE_PLACES = 2;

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

/** A libero who started as one of the six and has rotated to the net. */
export function liberoAtNet(
  {zones}: CourtState,
  roster: Roster,
): PlayerId | null {
  return (
    FRONT_ROW.map(zone => zones[zone - 1]).find(id => isLibero(roster, id)) ??
    null
  );
}

export function possiblePartners(
  court: CourtState,
  roster: Roster,
): PlayerId[] {
  return benchOf(court, roster).filter(id => !isLibero(roster, id));
}

export function liberosOf(roster: Roster): PlayerId[] {
  return [...roster.keys()].filter(id => isLibero(roster, id));
}

/** Who waits beside the court: each libero, or the player whose place that libero has. */
export function sidelinePlayers(
  court: CourtState,
  roster: Roster,
): (PlayerId | null)[] {
  const liberos = liberosOf(roster).slice(0, SIDELINE_PLACES);
  if (court.libero && !liberos.includes(court.libero.liberoId)) {
    liberos[SIDELINE_PLACES - 1] = court.libero.liberoId;
  }
  return liberos.map(id =>
    court.onCourt.includes(id) ? coveredPlayer(court) : id,
  );
}
