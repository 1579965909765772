import {planCovering} from '../match/court';
import {isLibero, type PlayerId, type Roster, type RosterPlayer} from '../team';
import {oppositeZone, turned, ZONES} from '../zones';
import {withLiberoPlan} from './liberoPlan';
import {zonesProblem, type LineupDraft, type ZonesProblem} from './plan';

export type Refusal = Exclude<ZonesProblem, 'emptyZone'>;

/** A refused edit hands back the lineup as it was. */
export interface Edit {
  lineup: LineupDraft;
  refusal: Refusal | null;
}

type Placed = Pick<LineupDraft, 'zones'>;

export function emptyZones({zones}: Placed): number[] {
  return ZONES.filter(zone => zones[zone - 1] === null);
}

/** Everyone who is not one of the six, in shirt order. */
export function reserves({zones}: Placed, roster: Roster): RosterPlayer[] {
  return [...roster.values()].filter(({id}) => !zones.includes(id));
}

/** A libero who is one of the six, with nobody named for the front row. */
export function unpairedLibero(
  {zones}: Placed,
  roster: Roster,
): PlayerId | null {
  return zones.find(id => isLibero(roster, id)) ?? null;
}

/** Drops plans for players who no longer start. While a zone is empty, they may be on their way back. */
export function withoutStalePlans(lineup: LineupDraft): LineupDraft {
  const {zones, libero, leadSetterId, substitutions} = lineup;
  if (zones.includes(null)) {
    return lineup;
  }
  const starts = (id: PlayerId | null): boolean => zones.includes(id);
  return {
    ...lineup,
    libero: libero && {
      liberoId: libero.liberoId,
      covers: libero.covers.filter(starts),
      servesFor: starts(libero.servesFor) ? libero.servesFor : null,
    },
    leadSetterId: starts(leadSetterId) ? leadSetterId : null,
    substitutions: substitutions.filter(
      ({inId, outId}) => starts(outId) && !starts(inId),
    ),
  };
}

/** A player who fills a hole opposite a covered player of the same position is covered too. */
export function withHolesCovered(
  before: Placed,
  lineup: LineupDraft,
  roster: Roster,
): LineupDraft {
  const {zones, libero} = lineup;
  const covered = ZONES.filter(zone =>
    libero?.covers.includes(zones[zone - 1] ?? ''),
  );
  if (!libero || covered.length !== 1) {
    return lineup;
  }
  const across = oppositeZone(covered[0]);
  const [player, newcomer] = [covered[0], across].map(zone =>
    roster.get(zones[zone - 1] ?? ''),
  );
  if (
    !player ||
    newcomer?.position !== player.position ||
    before.zones[across - 1] !== null
  ) {
    return lineup;
  }
  const servesFor = libero.servesFor === player.id ? player.id : null;
  return {
    ...lineup,
    libero: {...libero, covers: [player.id, newcomer.id], servesFor},
  };
}

function checked(
  before: LineupDraft,
  after: LineupDraft,
  roster: Roster,
): Edit {
  const problem = zonesProblem(after.zones, roster);
  return problem && problem !== 'emptyZone'
    ? {lineup: before, refusal: problem}
    : {lineup: withoutStalePlans(after), refusal: null};
}

/** The two trade their parts in the plan. As in play, only a like-for-like newcomer is covered. */
function withPartsTraded(
  lineup: LineupDraft,
  outId: PlayerId,
  inId: PlayerId,
  roster: Roster,
): LineupDraft {
  const trades = new Map([
    [outId, inId],
    [inId, outId],
  ]);
  const traded = (id: PlayerId): PlayerId => trades.get(id) ?? id;
  const {libero, leadSetterId, substitutions, passers} = lineup;
  const isAlike = roster.get(inId)?.position === roster.get(outId)?.position;
  return {
    ...lineup,
    libero:
      libero && isAlike
        ? {
            ...libero,
            covers: libero.covers.map(traded),
            servesFor: libero.servesFor && traded(libero.servesFor),
          }
        : libero,
    leadSetterId: leadSetterId && isAlike ? traded(leadSetterId) : leadSetterId,
    // A substitute who now starts no longer comes on for someone else.
    substitutions: substitutions
      .filter(planned => planned.inId !== inId || planned.outId === outId)
      .map(planned => ({
        ...planned,
        inId: traded(planned.inId),
        outId: traded(planned.outId),
      })),
    passers: passers && passers.map(traded),
  };
}

/** Puts a player in a zone, or with null on the bench. Whoever stood there takes their place. */
export function movePlayer(
  lineup: LineupDraft,
  playerId: PlayerId,
  zone: number | null,
  roster: Roster,
): Edit {
  const displaced = zone === null ? null : lineup.zones[zone - 1];
  const zones = lineup.zones.map((id, index) => {
    if (index + 1 === zone) {
      return playerId;
    }
    return id === playerId ? displaced : id;
  });
  const takesOver =
    displaced !== null &&
    !lineup.zones.includes(playerId) &&
    isLibero(roster, playerId) === isLibero(roster, displaced);
  const plan = takesOver
    ? withPartsTraded(lineup, displaced, playerId, roster)
    : lineup;
  const moved = withHolesCovered(lineup, {...plan, zones}, roster);
  return checked(lineup, moved, roster);
}

/** Starts the lineup in another rotation. Each formation goes with its six. */
export function turnLineup(
  lineup: LineupDraft,
  steps: number,
  roster: Roster,
): Edit {
  const zones = turned(lineup.zones, steps);
  const formations = turned(lineup.formations, steps);
  return checked(lineup, {...lineup, zones, formations}, roster);
}

/** The partner takes the libero's place among the six, and the libero covers them. */
export function withLiberoPartner(
  lineup: LineupDraft,
  liberoId: PlayerId,
  partnerId: PlayerId,
): LineupDraft {
  const zones = lineup.zones.map(id => (id === liberoId ? partnerId : id));
  const libero = planCovering(
    {zones: zones.map(id => id ?? ''), libero: lineup.libero},
    liberoId,
    partnerId,
  );
  return withoutStalePlans(withLiberoPlan({...lineup, zones}, libero));
}
