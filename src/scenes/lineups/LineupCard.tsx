import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/Button';
import {SmallCourt} from 'components/Court/SmallCourt';
import {Row, Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {emptyZonesInWords, systemInWords} from 'i18n/lineups';
import {playerLabel} from 'i18n/players';
import {useTheme} from 'theme';
import type {Roster} from 'volleyball/team';

import {useStyles} from './styles';
import type {ListedLineup} from './useLineups';

function lossInWords({today, lostPlayers}: ListedLineup): string {
  const reasons = lostPlayers.map(player =>
    t(player.active ? 'lineup.list.nowLibero' : 'lineup.list.inactive', {
      player: playerLabel(player),
    }),
  );
  return [
    emptyZonesInWords(today),
    reasons.join(' ') || t('lineup.list.deleted'),
    t('lineup.list.mend'),
  ].join(' ');
}

interface LineupCardProps {
  lineup: ListedLineup;
  roster: Roster;
  onOpen(): void;
  onOptions(): void;
}

export function LineupCard({
  lineup,
  roster,
  onOpen,
  onOptions,
}: LineupCardProps): ReactNode {
  const styles = useStyles();
  const courtWidth = useTheme().isTablet ? 150 : 108;
  const {today, setsWon} = lineup;
  const system = systemInWords(today, roster);
  const record =
    setsWon.us + setsWon.them > 0
      ? t('lineup.list.record', setsWon)
      : t('lineup.list.unplayed');
  return (
    <Panel style={styles.card}>
      <Row gap="none">
        <Touchable
          aria-label={[today.name, system, record].join(', ')}
          style={styles.summary}
          onPress={onOpen}
          onLongPress={onOptions}>
          <SmallCourt zones={today.zones} roster={roster} width={courtWidth} />
          <Stack gap="none" fill>
            <Text variant="heading">{today.name}</Text>
            <Text variant="captionBold" tone="muted">
              {system}
            </Text>
            <Text variant="caption" tone="muted">
              {record}
            </Text>
          </Stack>
        </Touchable>
        <IconButton
          icon="ellipsis"
          label={t('lineup.list.optionsOf', {name: today.name})}
          onPress={onOptions}
        />
      </Row>
      {today.zones.includes(null) && (
        <View style={styles.loss}>
          <Text variant="captionBold" tone="warning">
            {lossInWords(lineup)}
          </Text>
        </View>
      )}
    </Panel>
  );
}
