import type {Score, Side} from '../scoring';
import type {PointTotals} from '../stats/pointTotals';
import type {PlayerId, Roster} from '../team';
import {ROTATIONS, turned, ZONE_PATH} from '../zones';
import {sumRallyCounts, type RallyCounts} from './counts';
import {usualCourt, type CourtUse} from './courts';
import {rosterOfSets, type SetDigest, type Spell} from './digest';

export const GROUPINGS = ['rotation', 'setterZone'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** What each grouping calls its six groups, in the order of play. */
export const GROUP_NUMBERS: Record<Grouping, readonly number[]> = {
  rotation: ROTATIONS,
  setterZone: ZONE_PATH,
};

/** More than half, so that at most one turn of a lineup can fit. */
const MIN_SHARED_PLACES = 4;

export interface Group extends RallyCounts {
  spells: Spell[];
  court: CourtUse | null;
}

/** Some sets, shared out among six groups. */
export interface Breakdown {
  groups: Group[];
  team: RallyCounts;
  roster: Roster;
  sets: SetDigest[];
  setsLeftOut: number;
}

type SetStart = Pick<SetDigest, 'startZones' | 'startSetterZone'>;

/** The index of the group in which a set starts. Null leaves the set out. */
export type Placing = (set: SetStart) => number | null;

/** Group 0 has the setter in the given zone. */
function bySetterFrom(zone: number | null): Placing {
  return ({startSetterZone}) =>
    zone === null || startSetterZone === null
      ? null
      : (zone - startSetterZone + 6) % 6;
}

/** Group 0 is these six as they stand. A set fits if most of them started it in the same order. */
export function byOrderOf(zones: readonly (PlayerId | null)[]): Placing {
  const turns = ROTATIONS.map((_, steps) => turned(zones, steps));
  return ({startZones}) => {
    const steps = turns.findIndex(
      turn =>
        turn.filter((id, at) => id === startZones[at]).length >=
        MIN_SHARED_PLACES,
    );
    return steps < 0 ? null : steps;
  };
}

/** As `byOrderOf`, and for a set of other players, by where the setter stood. */
export function byFormationOf(
  zones: readonly (PlayerId | null)[],
  setterZone: number | null,
): Placing {
  const byOrder = byOrderOf(zones);
  const bySetter = bySetterFrom(setterZone);
  return set => byOrder(set) ?? bySetter(set);
}

export const PLACINGS: Record<Grouping, Placing> = {
  rotation: () => 0,
  setterZone: bySetterFrom(ZONE_PATH[0]),
};

export function breakDown(
  given: readonly SetDigest[],
  placing: Placing,
): Breakdown {
  const placed = given.flatMap(set => {
    const first = placing(set);
    return first === null ? [] : {set, spells: turned(set.spells, -first)};
  });
  const sets = placed.map(({set}) => set);
  const groups = ROTATIONS.map((_, index): Group => {
    const spells = placed.map(set => set.spells[index]);
    const court = usualCourt(spells.flatMap(({courts}) => courts));
    return {...sumRallyCounts(spells), spells, court};
  });
  return {
    groups,
    team: sumRallyCounts(groups),
    roster: rosterOfSets(sets),
    sets,
    setsLeftOut: given.length - sets.length,
  };
}

/** True when one rotation number stands for different formations in these sets. */
export function startsDiffer(sets: readonly SetStart[]): boolean {
  const starts = sets.map(set => set.startSetterZone ?? set.startZones.join());
  return new Set(starts).size > 1;
}

export function hasSetter(sets: readonly SetStart[]): boolean {
  return sets.some(({startSetterZone}) => startSetterZone !== null);
}

/** The chosen grouping if it can be had. By default rotation in one match, and setter zone across several. */
export function groupingFor(
  sets: readonly SetDigest[],
  chosen?: Grouping,
): Grouping {
  if (!hasSetter(sets)) {
    return 'rotation';
  }
  const isOneMatch = sets.every(({match}) => match === sets[0].match);
  return chosen ?? (isOneMatch ? 'rotation' : 'setterZone');
}

/** The same sets, grouped so that each group is one formation. Null if neither grouping does that. */
export function unmixed(
  breakdown: Breakdown,
  grouping: Grouping,
): {breakdown: Breakdown; grouping: Grouping} | null {
  const {sets} = breakdown;
  if (grouping === 'setterZone' || !startsDiffer(sets)) {
    return {breakdown, grouping};
  }
  return hasSetter(sets)
    ? {breakdown: breakDown(sets, PLACINGS.setterZone), grouping: 'setterZone'}
    : null;
}

export function pointsOf({groups}: Breakdown): PointTotals[] {
  return groups.map(({points}) => points);
}

export function setsWonIn({sets}: Breakdown): Score {
  const wonBy = (side: Side): number =>
    sets.filter(({winner}) => winner === side).length;
  return {us: wonBy('us'), them: wonBy('them')};
}
