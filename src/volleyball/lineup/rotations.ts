import {
  courtAfterRally,
  courtAfterSubstitution,
  courtAtStart,
  settingPlayer,
  type CourtState,
} from '../match/court';
import {dueSubstitutions, type PlayerChange} from '../match/substitutions';
import {otherSide, type Side} from '../scoring';
import {isLibero, type Roster} from '../team';
import {FRONT_ROW, ROTATIONS} from '../zones';
import type {LineupPlan} from './plan';

export interface PlannedRotation {
  court: CourtState;
  /** The planned changes made on reaching this rotation. */
  changes: PlayerChange[];
  /** Where the player who sets stands; null with no setter on court. */
  settingZone: number | null;
  frontAttackers: number;
}

export function settingZoneOf(
  court: CourtState,
  plan: LineupPlan,
  roster: Roster,
): number | null {
  const setterId = settingPlayer(court, plan, roster);
  return setterId === null ? null : court.onCourt.indexOf(setterId) + 1;
}

function withDueChanges(
  arrival: CourtState,
  plan: LineupPlan,
  roster: Roster,
): PlannedRotation {
  let court = arrival;
  const changes: PlayerChange[] = [];
  // One change can free a player for the next. The bound stops a plan that undoes itself.
  while (changes.length < 2 * ROTATIONS.length) {
    const [due] = dueSubstitutions(court, plan.substitutions, roster);
    if (!due) {
      break;
    }
    changes.push(due);
    court = courtAfterSubstitution(court, due, roster);
  }
  const settingZone = settingZoneOf(court, plan, roster);
  const frontAttackers = FRONT_ROW.filter(
    zone => zone !== settingZone && !isLibero(roster, court.onCourt[zone - 1]),
  ).length;
  return {court, changes, settingZone, frontAttackers};
}

/** A set's first time round, by who serves, with each planned change made when due. */
export function sixRotations(
  plan: LineupPlan,
  roster: Roster,
): Record<Side, PlannedRotation[]> {
  const rotations: Record<Side, PlannedRotation[]> = {us: [], them: []};
  const afterSideOut = ({court}: PlannedRotation): CourtState =>
    courtAfterRally(court, otherSide(court.serving), roster);
  let arrival = courtAtStart(plan, 'us', roster);
  while (rotations.us.length < ROTATIONS.length) {
    const serving = withDueChanges(arrival, plan, roster);
    const receiving = withDueChanges(afterSideOut(serving), plan, roster);
    rotations.us.push(serving);
    rotations.them.push({
      ...receiving,
      changes: [...serving.changes, ...receiving.changes],
    });
    arrival = afterSideOut(receiving);
  }
  return rotations;
}
