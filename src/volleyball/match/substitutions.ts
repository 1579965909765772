import type {PlannedSubstitution} from '../lineup/plan';
import {isLibero, type PlayerId, type Roster} from '../team';
import {isFrontRow} from '../zones';
import type {CourtState} from './court';

export interface PlayerChange {
  outId: PlayerId;
  inId: PlayerId;
}

export type SubstitutionProblem =
  | 'unknownPlayer'
  | 'notOnCourt'
  | 'alreadyOnCourt'
  | 'liberoInFront'
  | 'secondLibero';

function isPlaying(court: CourtState, id: PlayerId): boolean {
  return court.zones.includes(id) || court.onCourt.includes(id);
}

export function benchOf(court: CourtState, roster: Roster): PlayerId[] {
  return [...roster.keys()].filter(id => !isPlaying(court, id));
}

export function substitutionProblem(
  court: CourtState,
  {outId, inId}: PlayerChange,
  roster: Roster,
): SubstitutionProblem | null {
  const zone = court.zones.indexOf(outId) + 1;
  if (!roster.has(inId)) {
    return 'unknownPlayer';
  }
  if (zone === 0) {
    return 'notOnCourt';
  }
  if (isPlaying(court, inId)) {
    return 'alreadyOnCourt';
  }
  if (!isLibero(roster, inId)) {
    return null;
  }
  if (isFrontRow(zone)) {
    return 'liberoInFront';
  }
  return court.onCourt.some(id => id !== outId && isLibero(roster, id))
    ? 'secondLibero'
    : null;
}

/** Planned changes, on or back, whose player stands in the planned zone now. */
export function dueSubstitutions(
  court: CourtState,
  planned: readonly PlannedSubstitution[],
  roster: Roster,
): PlayerChange[] {
  return planned
    .flatMap(({inId, outId, atZone, backAtZone}): PlayerChange[] => {
      if (court.zones[atZone - 1] === outId) {
        return [{outId, inId}];
      }
      return backAtZone !== null && court.zones[backAtZone - 1] === inId
        ? [{outId: inId, inId: outId}]
        : [];
    })
    .filter(change => !substitutionProblem(court, change, roster));
}

/** For each substitute still playing, the change that brings back who they replaced. */
export function reversals(
  court: CourtState,
  made: readonly PlayerChange[],
  roster: Roster,
): PlayerChange[] {
  const replaced = new Map(made.map(({inId, outId}) => [inId, outId]));
  return [...replaced]
    .map(([outId, inId]) => ({outId, inId}))
    .filter(change => !substitutionProblem(court, change, roster));
}
