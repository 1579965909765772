import {isLibero, isSetter, type PlayerId, type Roster} from '../team';
import {FRONT_ROW, ROTATIONS, ZONE_PATH, ZONES} from '../zones';

export const MAX_LINEUPS_PER_TEAM = 10;
export const MAX_COVERED_PLAYERS = 2;

export interface LiberoPlan {
  liberoId: PlayerId;
  covers: PlayerId[];
  /** The one covered player whose serve the libero takes, where rules allow. */
  servesFor: PlayerId | null;
}

export interface PlannedSubstitution {
  inId: PlayerId;
  outId: PlayerId;
  atZone: number;
  backAtZone: number | null;
}

/** A place on our half: x from the left sideline, y from the net, both 0 to 1. */
export interface Spot {
  x: number;
  y: number;
}

/** Where the six stand to receive, in zone order. */
export type Formation = Spot[];

/** A plan that may still have empty zones. */
export interface LineupDraft {
  zones: (PlayerId | null)[];
  libero: LiberoPlan | null;
  /** Null leaves the choice to `leadSetterZone`. */
  leadSetterId: PlayerId | null;
  /** Which of two setters sets: the back one in a 6-2, the front one in a 4-2. */
  settingRow: 'back' | 'front';
  substitutions: PlannedSubstitution[];
  /** Null leaves the choice to the players' positions. */
  passers: PlayerId[] | null;
  /** One for each rotation. Null stands for the suggested formation. */
  formations: (Formation | null)[];
}

export interface LineupPlan extends LineupDraft {
  zones: PlayerId[];
}

export interface Lineup extends LineupDraft {
  id: string;
  teamId: string;
  name: string;
}

export type ZonesProblem =
  | 'emptyZone'
  | 'unknownPlayer'
  | 'doubledPlayer'
  | 'liberoInFront'
  | 'secondLibero';

export function planOfZones<Id extends PlayerId | null>(
  zones: Id[],
): LineupDraft & {zones: Id[]} {
  return {
    zones,
    libero: null,
    leadSetterId: null,
    settingRow: 'back',
    substitutions: [],
    passers: null,
    formations: ROTATIONS.map(() => null),
  };
}

/** Why these six cannot start a set. An empty zone is the mildest, so it is last. */
export function zonesProblem(
  zones: readonly (PlayerId | null)[],
  roster: Roster,
): ZonesProblem | null {
  const placed = zones.filter(id => id !== null);
  if (!placed.every(id => roster.has(id))) {
    return 'unknownPlayer';
  }
  if (new Set(placed).size < placed.length) {
    return 'doubledPlayer';
  }
  if (FRONT_ROW.some(zone => isLibero(roster, zones[zone - 1]))) {
    return 'liberoInFront';
  }
  if (placed.filter(id => isLibero(roster, id)).length > 1) {
    return 'secondLibero';
  }
  return placed.length === ZONES.length ? null : 'emptyZone';
}

export function isSoundLiberoPlan(
  plan: LiberoPlan | null,
  roster: Roster,
): boolean {
  return (
    plan === null ||
    (isLibero(roster, plan.liberoId) &&
      plan.covers.length <= MAX_COVERED_PLAYERS &&
      plan.covers.every(id => roster.has(id) && !isLibero(roster, id)) &&
      (plan.servesFor === null || plan.covers.includes(plan.servesFor)))
  );
}

/** The zone where the lead setter starts, or null for a lineup with no setter. */
export function leadSetterZone(
  {zones, leadSetterId}: Pick<LineupDraft, 'zones' | 'leadSetterId'>,
  roster: Roster,
): number | null {
  const setterZones = ZONE_PATH.filter(zone =>
    isSetter(roster, zones[zone - 1]),
  );
  return (
    setterZones.find(zone => zones[zone - 1] === leadSetterId) ??
    setterZones[0] ??
    null
  );
}
