import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {isLibero, type Position, type Roster, type RosterPlayer} from '../team';
import {isFrontRow, turned, ZONES} from '../zones';
import {
  emptyZones,
  reserves,
  unpairedLibero,
  withHolesCovered,
  withoutStalePlans,
} from './edits';
import type {LineupDraft} from './plan';
import type {System} from './system';

type Zones = LineupDraft['zones'];

/** Every sound order of positions, the textbook one first: setter in 1, an outside next to serve. */
function patternsOf(system: System): Position[][] {
  const across = system === '5-1' ? 'opposite' : 'setter';
  const orders: Position[][] = [
    ['setter', 'outside', 'middle', across, 'outside', 'middle'],
    ['setter', 'middle', 'outside', across, 'middle', 'outside'],
  ];
  return orders.flatMap(order => ZONES.map(zone => turned(order, zone - 1)));
}

/** A libero becomes one of the six only when there is nobody else. */
function startingPoints(lineup: LineupDraft, roster: Roster): Zones[] {
  const bench = reserves(lineup, roster);
  const liberos = bench.filter(({id}) => isLibero(roster, id));
  const holes = emptyZones(lineup);
  const backHoles = holes.filter(zone => !isFrontRow(zone));
  const needsLibero =
    bench.length - liberos.length < holes.length &&
    !unpairedLibero(lineup, roster);
  return needsLibero && liberos.length > 0 && backHoles.length > 0
    ? backHoles.map(zone =>
        lineup.zones.map((id, at) => (at === zone - 1 ? liberos[0].id : id)),
      )
    : [lineup.zones];
}

function filledTo(pattern: Position[], start: Zones, roster: Roster): Zones {
  const zones = [...start];
  const fillWith = (
    suits: (player: RosterPlayer, wanted: Position) => boolean,
  ): void =>
    emptyZones({zones}).forEach(zone => {
      zones[zone - 1] =
        reserves({zones}, roster).find(
          player =>
            player.position !== 'libero' && suits(player, pattern[zone - 1]),
        )?.id ?? null;
    });
  fillWith(({position}, wanted) => position === wanted);
  // A spare setter would change the system, so spare hitters go first.
  fillWith(({position}) => position !== 'setter');
  fillWith(() => true);
  return zones;
}

/** Fills the empty zones by position, as far as the roster allows. Nobody already placed moves. */
export function filledLineup(
  lineup: LineupDraft,
  system: System,
  roster: Roster,
): LineupDraft {
  const attempts = patternsOf(system).flatMap(pattern =>
    startingPoints(lineup, roster).map(start => {
      const zones = filledTo(pattern, start, roster);
      const misfits = sumBy(ZONES, zone =>
        Number(
          roster.get(zones[zone - 1] ?? '')?.position !== pattern[zone - 1],
        ),
      );
      return {zones, misfits};
    }),
  );
  const filled: LineupDraft = {
    ...lineup,
    zones: sortBy(attempts, 'misfits')[0].zones,
    settingRow: system === '4-2' ? 'front' : 'back',
  };
  return withoutStalePlans(withHolesCovered(lineup, filled, roster));
}
