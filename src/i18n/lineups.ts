import {emptyZones} from 'volleyball/lineup/edits';
import {
  leadSetterZone,
  type LiberoPlan,
  type LineupDraft,
  type PlannedSubstitution,
} from 'volleyball/lineup/plan';
import type {PlannedRotation} from 'volleyball/lineup/rotations';
import {systemOf} from 'volleyball/lineup/system';
import type {PlayerChange} from 'volleyball/match/substitutions';
import {
  MAX_NAME_LENGTH,
  playerIn,
  type PlayerId,
  type Roster,
} from 'volleyball/team';
import {ZONES} from 'volleyball/zones';

import {dotted} from './figures';
import {t} from './index';
import {shortLabelIn} from './players';

/** "2, 3 and 5". */
function listed(items: readonly (string | number)[]): string {
  const first = items.slice(0, -1).join(', ');
  const last = items.slice(-1).join();
  return first ? t('lineup.pair', {first, last}) : last;
}

/** "Zone 5 is empty." */
export function emptyZonesInWords(lineup: LineupDraft): string {
  const zones = emptyZones(lineup);
  return t('lineup.emptyZones', {count: zones.length, zones: listed(zones)});
}

/** "5-1 · setter starts in 1", or how far an unfinished lineup has got. */
export function systemInWords(lineup: LineupDraft, roster: Roster): string {
  const holes = emptyZones(lineup).length;
  const zone = leadSetterZone(lineup, roster);
  return holes > 0
    ? t('lineup.placed', {placed: ZONES.length - holes})
    : dotted(
        systemOf(lineup, roster) ?? t('lineup.ownSystem'),
        zone !== null && t('lineup.setterStarts', {zone}),
      );
}

/** "11 Sam for 9 Kim". */
export function changeInWords(change: PlayerChange, roster: Roster): string {
  return t('lineup.changes.short', {
    on: shortLabelIn(roster, change.inId),
    off: shortLabelIn(roster, change.outId),
  });
}

/** "11 for 9 · 5 for 3". */
export function changesByNumber(
  changes: readonly PlayerChange[],
  roster: Roster,
): string {
  return dotted(
    ...changes.map(({inId, outId}) =>
      t('lineup.changes.short', {
        on: playerIn(roster, inId).number,
        off: playerIn(roster, outId).number,
      }),
    ),
  );
}

/** "When 9 reaches zone 1, and back at zone 4". */
export function timingInWords(
  {outId, atZone: zone, backAtZone: back}: PlannedSubstitution,
  roster: Roster,
): string {
  const off = playerIn(roster, outId).number;
  return back === null
    ? t('lineup.changes.when', {off, zone})
    : t('lineup.changes.whenAndBack', {off, zone, back});
}

/** "setter in 1" and "3 front attackers". */
export function rotationFacts({
  settingZone: zone,
  frontAttackers: count,
}: PlannedRotation): string[] {
  return [
    zone === null
      ? t('lineup.rotations.noSetter')
      : t('common.setterIn', {zone}),
    t('lineup.rotations.attackers', {count}),
  ];
}

/** The name with the lowest number from `number` up that no lineup has: "First six 2". */
export function numberedName(
  name: string,
  number: number,
  lineups: readonly {name: string}[],
): string {
  const ending = ` ${number}`;
  const start = [...name].slice(0, MAX_NAME_LENGTH - ending.length).join('');
  const candidate = start.trimEnd() + ending;
  return lineups.some(lineup => lineup.name === candidate)
    ? numberedName(name, number + 1, lineups)
    : candidate;
}

/** "3 Mia serves". */
export function serverInWords(id: PlayerId, roster: Roster): string {
  return t('lineup.rotations.serves', {player: shortLabelIn(roster, id)});
}

/** "Libero 1 Ivy covers 12 Noor and 15 Zoe". Empty if no libero comes on by a plan. */
export function liberoInWords(plan: LiberoPlan | null, roster: Roster): string {
  if (!plan || plan.covers.length === 0) {
    return '';
  }
  const label = (id: PlayerId): string => shortLabelIn(roster, id);
  return dotted(
    t('lineup.libero.summary', {
      libero: label(plan.liberoId),
      covered: listed(plan.covers.map(label)),
    }),
    plan.servesFor &&
      t('lineup.libero.serveOption', {player: label(plan.servesFor)}),
  );
}
