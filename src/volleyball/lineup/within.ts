import {isLibero, type PlayerId, type Roster} from '../team';
import {isFrontRow} from '../zones';
import {
  zonesProblem,
  type LiberoPlan,
  type LineupDraft,
  type LineupPlan,
} from './plan';

function zonesWithin(
  zones: LineupDraft['zones'],
  roster: Roster,
): LineupDraft['zones'] {
  const backRowLibero = zones.find(
    (id, index) => isLibero(roster, id) && !isFrontRow(index + 1),
  );
  const mayStay = (id: PlayerId): boolean =>
    roster.has(id) && (!isLibero(roster, id) || id === backRowLibero);
  return zones.map(id => (id !== null && mayStay(id) ? id : null));
}

function liberoWithin(plan: LiberoPlan, roster: Roster): LiberoPlan | null {
  if (!isLibero(roster, plan.liberoId)) {
    return null;
  }
  const covers = plan.covers.filter(
    id => roster.has(id) && !isLibero(roster, id),
  );
  const servesFor = covers.find(id => id === plan.servesFor) ?? null;
  return {...plan, covers, servesFor};
}

/** The lineup without players who have left, or whose new position no longer fits. */
export function lineupWithin<Draft extends LineupDraft>(
  lineup: Draft,
  roster: Roster,
): Draft {
  const {libero, leadSetterId, substitutions, passers} = lineup;
  return {
    ...lineup,
    zones: zonesWithin(lineup.zones, roster),
    libero: libero && liberoWithin(libero, roster),
    leadSetterId:
      leadSetterId !== null && roster.has(leadSetterId) ? leadSetterId : null,
    substitutions: substitutions.filter(
      ({inId, outId}) => roster.has(inId) && roster.has(outId),
    ),
    passers: passers && passers.filter(id => roster.has(id)),
  };
}

/** The plan that a set starts from, or null while the lineup cannot start one. */
export function playablePlan(
  lineup: LineupDraft,
  roster: Roster,
): LineupPlan | null {
  const within = lineupWithin(lineup, roster);
  if (zonesProblem(within.zones, roster)) {
    return null;
  }
  return {
    zones: within.zones.filter(id => id !== null),
    libero: within.libero,
    leadSetterId: within.leadSetterId,
    settingRow: within.settingRow,
    substitutions: within.substitutions,
    passers: within.passers,
    formations: within.formations,
  };
}
