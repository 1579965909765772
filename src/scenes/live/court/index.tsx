import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {Court} from 'components/Court';
import {Icon} from 'components/Icon';
import {PlayerTile, type PlayerTileProps} from 'components/PlayerTile';
import {t} from 'i18n';
import {zoneLabel} from 'i18n/players';
import {playerIn} from 'volleyball/team';

import {useLive} from '../feed';
import {Glide, useGlide} from './Glide';
import {PlayerKey} from './PlayerKey';
import {Sideline} from './Sideline';
import {useStyles} from './styles';

interface SizeProps {
  tileSize: PlayerTileProps['size'];
}

const Zone = memo(function LiveZone({
  zone,
  glide,
  tileSize,
}: SizeProps & {zone: number; glide: SharedValue<number>}): ReactNode {
  const styles = useStyles();
  const {player, covered, serves} = useLive(({set: {court}, roster}) => ({
    player: playerIn(roster, court.onCourt[zone - 1]),
    covered: playerIn(roster, court.zones[zone - 1]),
    serves: zone === 1 && court.serving === 'us',
  }));
  const caption =
    covered === player
      ? player.name
      : t('live.liberoFor', {name: player.name, number: covered.number});
  return (
    <PlayerKey playerId={player.id} label={zoneLabel(zone, player)}>
      {selected => (
        <Glide zone={zone} remaining={glide}>
          <PlayerTile
            player={player}
            zone={zone}
            caption={caption}
            size={tileSize}
            selected={selected}
          />
          {serves && (
            <View style={styles.ball}>
              <Icon name="volleyball" size={16} tone="ink" />
            </View>
          )}
        </Glide>
      )}
    </PlayerKey>
  );
});

function Six({tileSize}: SizeProps): ReactNode {
  const styles = useStyles();
  const glide = useGlide(useLive(({set}) => set.court.rotation));
  return (
    <Court
      style={styles.court}
      renderZone={zone => (
        <Zone zone={zone} glide={glide} tileSize={tileSize} />
      )}
    />
  );
}

export function LiveCourt({tileSize}: SizeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <Six tileSize={tileSize} />
      <Sideline />
    </View>
  );
}
