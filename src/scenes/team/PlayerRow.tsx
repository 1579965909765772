import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';

import {IconButton} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {PositionBadge} from 'components/PositionBadge';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {playerLabel} from 'i18n/players';
import type {Player} from 'volleyball/team';

export const PlayerRow = memo(function RosterRow({
  player,
}: {
  player: Player;
}): ReactNode {
  const navigation = useNavigation();
  const {id: playerId, teamId, position, active} = player;
  const label = playerLabel(player);
  return (
    <ListRow
      title={label}
      detail={dotted(
        t(`common.position.${position}`),
        !active && t('team.inactive'),
      )}
      leading={<PositionBadge position={position} />}
      onPress={() => navigation.navigate('PlayerForm', {teamId, playerId})}
      accessory={
        <IconButton
          icon="chart-no-axes-column"
          label={t('team.statisticsOf', {player: label})}
          onPress={() => navigation.navigate('PlayerPage', {playerId})}
        />
      }
    />
  );
});
