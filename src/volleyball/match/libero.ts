import findLastIndex from 'lodash/findLastIndex';
import takeRightWhile from 'lodash/takeRightWhile';

import type {LiberoPlan} from '../lineup/plan';
import {isLibero, type PlayerId, type Roster} from '../team';
import {FRONT_ROW, isFrontRow} from '../zones';
import {coveredPlayer, type CourtState} from './court';
import {previewEdit, setBefore} from './edits';
import type {LiberoPartnerEvent, MatchRecord} from './record';
import {enter} from './recording';
import {currentSet, replay} from './replay';
import {benchOf} from './substitutions';

const SIDELINE_PLACES = 2;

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

/** Scoring does not wait for this answer, so it counts from when the libero reached the net. */
export function namePartner(
  record: MatchRecord,
  liberoId: PlayerId,
  partnerId: PlayerId,
): MatchRecord {
  const event: LiberoPartnerEvent = {
    type: 'liberoPartner',
    liberoId,
    partnerId,
  };
  const [firstAtNet] = takeRightWhile(
    currentSet(replay(record)).rallies,
    rally => isFrontRow(rally.zonesBefore.indexOf(liberoId) + 1),
  );
  const backdated =
    firstAtNet &&
    previewEdit(record, {kind: 'insert', at: firstAtNet.eventIndex, event});
  return backdated?.dropped.length === 0
    ? backdated.edited
    : enter(record, event);
}

/** The plan that held until the recorder took the libero off in this set. */
export function planBeforeTakenOff(record: MatchRecord): LiberoPlan | null {
  const {court, eventIndex} = currentSet(replay(record));
  const at = findLastIndex(record.events, {type: 'liberoChange'});
  return !court.libero && at > eventIndex
    ? setBefore(record, at).court.libero
    : null;
}
