import compact from 'lodash/compact';

import {isSetter, type Position, type Roster} from '../team';
import {oppositeZone, ZONES} from '../zones';
import {unpairedLibero} from './edits';
import type {LineupDraft} from './plan';

export const SYSTEMS = ['5-1', '6-2', '4-2'] as const;
const PAIRED_POSITIONS = ['setter', 'middle', 'outside'] as const;

export type System = (typeof SYSTEMS)[number];
export type Advice =
  'noSetter' | 'unpairedLibero' | `${(typeof PAIRED_POSITIONS)[number]}sApart`;

function zonesOf(
  {zones}: LineupDraft,
  position: Position,
  roster: Roster,
): number[] {
  return ZONES.filter(
    zone => roster.get(zones[zone - 1] ?? '')?.position === position,
  );
}

/** Null with no setter, and with more than two. */
export function systemOf(lineup: LineupDraft, roster: Roster): System | null {
  const setterZones = zonesOf(lineup, 'setter', roster);
  if (setterZones.length === 0 || setterZones.length > 2) {
    return null;
  }
  // Many teams bring their second setter off the bench, for the back row only.
  const hasSecondSetter =
    setterZones.length === 2 ||
    lineup.substitutions.some(
      ({inId, outId, atZone, backAtZone}) =>
        isSetter(roster, inId) &&
        outId === lineup.zones[oppositeZone(setterZones[0]) - 1] &&
        atZone === 1 &&
        backAtZone === 4,
    );
  if (!hasSecondSetter) {
    return '5-1';
  }
  return lineup.settingRow === 'back' ? '6-2' : '4-2';
}

/** What a coach would query. None of it is against the rules. */
export function adviceOn(lineup: LineupDraft, roster: Roster): Advice[] {
  const apart = PAIRED_POSITIONS.filter(position => {
    const zones = zonesOf(lineup, position, roster);
    return zones.length === 2 && zones[1] !== oppositeZone(zones[0]);
  }).map((position): Advice => `${position}sApart`);
  const lacksSetter = lineup.zones.every(
    id => id !== null && !isSetter(roster, id),
  );
  return compact<Advice>([
    unpairedLibero(lineup, roster) !== null && 'unpairedLibero',
    lacksSetter && 'noSetter',
    ...apart,
  ]);
}
