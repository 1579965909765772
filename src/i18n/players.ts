import truncate from 'lodash/truncate';

import {
  playerIn,
  type PlayerId,
  type Roster,
  type RosterPlayer,
} from 'volleyball/team';

import {t} from './index';

/** "9 Kim". */
export function playerLabel({number, name}: RosterPlayer): string {
  return `${number} ${name}`;
}

export function labelIn(roster: Roster, id: PlayerId): string {
  return playerLabel(playerIn(roster, id));
}

/** By default short enough for two chips side by side on a small phone, and cut after a word if it can be. */
export function shortLabelIn(
  roster: Roster,
  id: PlayerId,
  length = 12,
): string {
  return truncate(labelIn(roster, id), {
    length,
    omission: '…',
    separator: /(?<=\S{3}) /,
  });
}

/** For a sentence in which a long name must not push out what the player did. */
export function briefLabelIn(roster: Roster, id: PlayerId): string {
  return shortLabelIn(roster, id, 20);
}

/** A zone's accessible name: "Zone 3, 9 Kim, Opposite". */
export function zoneLabel(zone: number, player: RosterPlayer | null): string {
  return player
    ? t('common.zoneWithPlayer', {
        zone,
        player: playerLabel(player),
        position: t(`common.position.${player.position}`),
      })
    : t('common.emptyZone', {zone});
}
