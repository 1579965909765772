import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';

import {courtInRotation, type CourtState} from '../match/court';
import {playerIn, type PlayerId, type Position, type Roster} from '../team';
import {isFrontRow, turned, ZONES} from '../zones';
import type {Formation, LineupPlan} from './plan';
import {settingZoneOf, sixRotations} from './rotations';
import {suggestedFormation} from './suggestion';

const USUAL_PASSERS = 3;

/** Who is asked to pass first, from the back row and from the front row. */
const PASSING_ORDER: Record<Position, [back: number, front: number]> = {
  libero: [0, 0],
  outside: [1, 2],
  opposite: [3, 6],
  middle: [4, 8],
  setter: [5, 7],
};

/** How one rotation receives. */
export interface Reception {
  onCourt: PlayerId[];
  passingZones: number[];
  formation: Formation;
}

function passingZonesOf(
  court: CourtState,
  plan: LineupPlan,
  roster: Roster,
): number[] {
  const starters = turned(plan.zones, court.rotation - 1);
  const foreseen = [
    ...plan.zones,
    ...plan.substitutions.map(({inId}) => inId),
    plan.libero?.liberoId,
  ];
  // Someone the plan did not foresee passes if the player they stand in for would.
  const partIn = (zone: number): PlayerId => {
    const id = court.onCourt[zone - 1];
    if (foreseen.includes(id)) {
      return id;
    }
    return plan.libero && id === court.libero?.liberoId
      ? plan.libero.liberoId
      : starters[zone - 1];
  };
  const chosen = ZONES.filter(zone => plan.passers?.includes(partIn(zone)));
  if (chosen.length > 0) {
    return chosen;
  }
  const settingZone = settingZoneOf(court, plan, roster);
  return sortBy(
    ZONES.filter(zone => zone !== settingZone),
    zone => {
      const {position} = playerIn(roster, court.onCourt[zone - 1]);
      return PASSING_ORDER[position][Number(isFrontRow(zone))];
    },
  ).slice(0, USUAL_PASSERS);
}

/** The coach's formation for the court's rotation, or else the suggested one, whoever serves now. */
export function receptionOf(
  court: CourtState,
  plan: LineupPlan,
  roster: Roster,
): Reception {
  const receiving = courtInRotation(court, court.rotation, 'them', roster);
  const passingZones = passingZonesOf(receiving, plan, roster);
  return {
    onCourt: receiving.onCourt,
    passingZones,
    formation:
      plan.formations[court.rotation - 1] ??
      suggestedFormation(passingZones, settingZoneOf(receiving, plan, roster)),
  };
}

/** The lineup's passers once one player of this rotation is added or taken out. */
export function passersWithToggled(
  plan: LineupPlan,
  rotation: number,
  playerId: PlayerId,
  roster: Roster,
): PlayerId[] {
  const courts = sixRotations(plan, roster).them.map(({court}) => court);
  const passersOn = (court: CourtState): PlayerId[] =>
    passingZonesOf(court, plan, roster).map(zone => court.onCourt[zone - 1]);
  const shown = courts[rotation - 1];
  const offCourt = (plan.passers ?? uniq(courts.flatMap(passersOn))).filter(
    id => !shown.onCourt.includes(id),
  );
  return [...offCourt, ...xor(passersOn(shown), [playerId])];
}
