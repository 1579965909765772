import {courtInRotation} from '../match/court';
import type {MatchRecord} from '../match/record';
import {currentSet, replay} from '../match/replay';
import {rotationTotals, type PointTotals} from '../stats/pointTotals';
import type {PlayerId} from '../team';
import {wrapSix} from '../zones';
import type {RallyCounts} from './counts';
import {digestMatch} from './digest';
import {breakDown, byFormationOf} from './groups';

export interface RotationBrief {
  rotation: number;
  onCourt: PlayerId[];
  inSet: PointTotals;
  /** The same formation in every set so far, whatever its number was there. */
  inMatch: RallyCounts;
}

export interface TimeoutFacts {
  now: RotationBrief;
  next: RotationBrief;
  /** An earlier set started in another formation. */
  isRenumbered: boolean;
}

export function timeoutFacts(record: MatchRecord): TimeoutFacts {
  const match = replay(record);
  const {court, rallies, startZones, startSetterZone} = currentSet(match);
  const placing = byFormationOf(startZones, startSetterZone);
  const {groups} = breakDown(digestMatch(record), placing);
  const inSet = rotationTotals(rallies);
  const [now, next] = [
    court,
    courtInRotation(court, wrapSix(court.rotation + 1), 'us', match.roster),
  ].map(({rotation, onCourt}): RotationBrief => ({
    rotation,
    onCourt,
    inSet: inSet[rotation - 1],
    inMatch: groups[rotation - 1],
  }));
  return {now, next, isRenumbered: match.sets.some(set => placing(set) !== 0)};
}
