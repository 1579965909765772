import type {LiberoPlan, LineupPlan} from '../lineup/plan';
import type {Side} from '../scoring';
import {isLibero, isSetter, type PlayerId, type Roster} from '../team';
import {BACK_ROW, isFrontRow, oppositeZone, turned, wrapSix} from '../zones';

interface CourtFacts {
  /** The six who rotate. A libero who plays by the plan is not among them. */
  zones: PlayerId[];
  rotation: number;
  serving: Side;
  libero: LiberoPlan | null;
}

/** Our side of the net between two rallies. */
export interface CourtState extends CourtFacts {
  /** Who stands in each zone, with the libero in a covered player's place. */
  onCourt: PlayerId[];
}

/** The back row less our server. Zone 5, who went back earliest, is first. */
export function coverablePlayers({zones, serving}: CourtFacts): PlayerId[] {
  return BACK_ROW.filter(zone => zone !== 1 || serving === 'them').map(
    zone => zones[zone - 1],
  );
}

function playerToCover(
  facts: CourtFacts,
  {covers, servesFor}: LiberoPlan,
): PlayerId | undefined {
  return facts.serving === 'us' && facts.zones[0] === servesFor
    ? servesFor
    : coverablePlayers(facts).find(id => covers.includes(id));
}

function settled(facts: CourtFacts, roster: Roster): CourtState {
  const {zones, rotation, serving, libero} = facts;
  const onCourt = zones.slice();
  const covered = libero && playerToCover(facts, libero);
  if (covered && !zones.some(id => isLibero(roster, id))) {
    onCourt[zones.indexOf(covered)] = libero.liberoId;
  }
  return {zones, rotation, serving, libero, onCourt};
}

export function courtAtStart(
  {zones, libero}: LineupPlan,
  serving: Side,
  roster: Roster,
): CourtState {
  return settled({zones, libero, serving, rotation: 1}, roster);
}

export function courtInRotation(
  court: CourtState,
  rotation: number,
  serving: Side,
  roster: Roster,
): CourtState {
  const zones = turned(court.zones, rotation - court.rotation);
  return settled({zones, rotation, serving, libero: court.libero}, roster);
}

export function courtAfterRally(
  court: CourtState,
  winner: Side,
  roster: Roster,
): CourtState {
  if (winner === court.serving) {
    return court;
  }
  const rotation = wrapSix(court.rotation + (winner === 'us' ? 1 : 0));
  return courtInRotation(court, rotation, winner, roster);
}

/** A like-for-like substitute is covered by the libero; a serving specialist is not. */
export function courtAfterSubstitution(
  court: CourtState,
  {outId, inId}: {outId: PlayerId; inId: PlayerId},
  roster: Roster,
): CourtState {
  const replaced = (id: PlayerId): PlayerId => (id === outId ? inId : id);
  const plan = court.libero;
  const inheritsCover =
    plan &&
    !plan.covers.includes(inId) &&
    roster.get(inId)?.position === roster.get(outId)?.position;
  const libero = inheritsCover
    ? {
        liberoId: plan.liberoId,
        covers: plan.covers.map(replaced),
        servesFor: plan.servesFor && replaced(plan.servesFor),
      }
    : plan;
  return settled({...court, zones: court.zones.map(replaced), libero}, roster);
}

export function courtWithLiberoPlan(
  court: CourtState,
  libero: LiberoPlan | null,
  roster: Roster,
): CourtState {
  return settled({...court, libero}, roster);
}

/** Covers one player, and goes on covering the one opposite if the plan did. */
export function planCovering(
  {zones, libero}: Pick<CourtState, 'zones' | 'libero'>,
  liberoId: PlayerId,
  playerId: PlayerId,
): LiberoPlan {
  const opposite = zones[oppositeZone(zones.indexOf(playerId) + 1) - 1];
  const covers = libero?.covers.includes(opposite)
    ? [playerId, opposite]
    : [playerId];
  const servesFor = covers.find(id => id === libero?.servesFor) ?? null;
  return {liberoId, covers, servesFor};
}

export function courtWithLiberoPartner(
  court: CourtState,
  {liberoId, partnerId}: {liberoId: PlayerId; partnerId: PlayerId},
  roster: Roster,
): CourtState {
  const zones = court.zones.map(id => (id === liberoId ? partnerId : id));
  const libero = planCovering({...court, zones}, liberoId, partnerId);
  return settled({...court, zones, libero}, roster);
}

/** The player who waits off court while the libero has their place. */
export function coveredPlayer({zones, onCourt}: CourtState): PlayerId | null {
  return zones.find((id, index) => id !== onCourt[index]) ?? null;
}

export function serverOf(court: CourtState): PlayerId | null {
  return court.serving === 'us' ? court.onCourt[0] : null;
}

export function settingPlayer(
  {onCourt}: CourtState,
  {settingRow}: Pick<LineupPlan, 'settingRow'>,
  roster: Roster,
): PlayerId | null {
  const setters = onCourt.filter(id => isSetter(roster, id));
  if (setters.length < 2) {
    return setters[0] ?? null;
  }
  const inSettingRow = (id: PlayerId): boolean =>
    isFrontRow(onCourt.indexOf(id) + 1) === (settingRow === 'front');
  return setters.find(inSettingRow) ?? setters[0];
}
