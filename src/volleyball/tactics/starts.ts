import sortBy from 'lodash/sortBy';

import {leadSetterZone, zonesProblem, type LineupPlan} from '../lineup/plan';
import {isSetter, type PlayerId, type Roster} from '../team';
import {ROTATIONS, turned} from '../zones';
import {canForecast, startOutlook, type StartOutlook} from './decisions';
import type {SetDigest} from './digest';
import {
  breakDown,
  byFormationOf,
  byOrderOf,
  pointsOf,
  type Breakdown,
} from './groups';

/** One of the six turns of a lineup. */
export interface Start {
  /** As in `turned`, and the index of its group. */
  steps: number;
  zones: PlayerId[];
  setterZone: number | null;
  /** False if it puts a libero who is one of the six in the front row. */
  isAllowed: boolean;
}

export interface LineupOutlook {
  starts: Start[];
  outlook: StartOutlook;
  basis: Breakdown;
  /** These six have played too little, so other lineups' sets count too. */
  usesOtherLineups: boolean;
}

/** In the same order however the lineup is turned now: a setter's serve comes first. */
function startsOf(plan: LineupPlan, roster: Roster): Start[] {
  const starts = ROTATIONS.map((_, steps): Start => {
    const zones = turned(plan.zones, steps);
    return {
      steps,
      zones,
      setterZone: leadSetterZone({...plan, zones}, roster),
      isAllowed: zonesProblem(zones, roster) === null,
    };
  });
  const [first] = sortBy(plan.zones, [
    id => !isSetter(roster, id),
    id => roster.get(id)?.number,
  ]);
  return turned(starts, plan.zones.indexOf(first));
}

/** Null while these sets say too little about this lineup. */
export function lineupOutlook(
  sets: readonly SetDigest[],
  plan: LineupPlan,
  roster: Roster,
  target: number,
): LineupOutlook | null {
  const own = breakDown(sets, byOrderOf(plan.zones));
  // Of two setters either may lead, and the advice must not change as the lineup turns.
  const usesOtherLineups =
    !canForecast(pointsOf(own)) &&
    plan.zones.filter(id => isSetter(roster, id)).length === 1;
  const basis = usesOtherLineups
    ? breakDown(sets, byFormationOf(plan.zones, leadSetterZone(plan, roster)))
    : own;
  const starts = startsOf(plan, roster);
  const allowed = starts.filter(({isAllowed}) => isAllowed);
  const outlook = startOutlook(
    pointsOf(basis),
    target,
    allowed.map(({steps}) => steps),
  );
  return outlook && {starts, outlook, basis, usesOtherLineups};
}
