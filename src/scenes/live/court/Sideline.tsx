import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {PlayerTile} from 'components/PlayerTile';
import {FittedText} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {playerLabel} from 'i18n/players';
import {sidelinePlayers} from 'volleyball/match/libero';
import {playerIn, type RosterPlayer} from 'volleyball/team';

import {useLive} from '../feed';
import {useRecorder} from '../recorder';
import {PlayerKey} from './PlayerKey';
import {useStyles} from './styles';

const Place = memo(function SidelinePlace({
  player,
}: {
  player: RosterPlayer | null;
}): ReactNode {
  const styles = useStyles();
  const recorder = useRecorder();
  if (!player) {
    return (
      <Touchable
        style={styles.liberoKey}
        onPress={() => recorder.open({name: 'libero'})}>
        <Icon name="arrow-left-right" size={16} />
        <FittedText variant="tiny">{t('live.libero.title')}</FittedText>
      </Touchable>
    );
  }
  return (
    <PlayerKey
      playerId={player.id}
      label={t('live.offCourt', {player: playerLabel(player)})}>
      {selected => (
        <PlayerTile player={player} size="small" selected={selected} />
      )}
    </PlayerKey>
  );
});

/** Beside the court: the liberos who are off it, and the player whose place one has. */
export function Sideline(): ReactNode {
  const styles = useStyles();
  const players = useLive(({set, roster}) =>
    sidelinePlayers(set.court, roster).map(id =>
      id === null ? null : playerIn(roster, id),
    ),
  );
  return (
    players.length > 0 && (
      <View style={styles.sideline}>
        <Place player={players[1] ?? null} />
        <Place player={players[0]} />
      </View>
    )
  );
}
