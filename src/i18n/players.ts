import type {RosterPlayer} from 'volleyball/team';

import {t} from './index';

/** "9 Kim". */
export function playerLabel({number, name}: RosterPlayer): string {
  return `${number} ${name}`;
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
