import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Row, RowGap, Stack} from 'components/Layout';
import {Heading, Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks/redux';
import {selectPlayers} from 'data/redux/selectors';
import {t} from 'i18n';
import {MIN_MATCH_PLAYERS, type Team} from 'volleyball/team';

import {PlayerRow} from './PlayerRow';
import {useStyles} from './styles';

// A whole match squad is drawn at once, so a screen reader can walk through it.
const DRAW_DISTANCE = 1600;

interface RosterProps {
  team: Team;
  nameField: ReactNode;
  onDeleteTeam(): void;
}

export function Roster({
  team,
  nameField,
  onDeleteTeam,
}: RosterProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const teamId = team.id;
  const players = useAppSelector(state => selectPlayers(state, teamId));
  const [isConfirming, setIsConfirming] = useState(false);

  const header = (
    <Stack gap="md" style={styles.header}>
      {nameField}
      <Row>
        <Button
          icon="layout-grid"
          label={t('team.lineups')}
          onPress={() => navigation.navigate('Lineups', {teamId})}
          fill
        />
        <Button
          icon="chart-column"
          label={t('team.tactics')}
          onPress={() => navigation.navigate('Tactics', {teamId})}
          fill
        />
      </Row>
      <Heading
        title={t('team.players')}
        aside={<Text tone="muted">{players.length}</Text>}
      />
      {players.length === 0 && (
        <Panel>
          <Text tone="muted">
            {t('team.noPlayers', {min: MIN_MATCH_PLAYERS})}
          </Text>
        </Panel>
      )}
    </Stack>
  );

  return (
    <>
      <FlashList
        data={players}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <PlayerRow player={item} />}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={RowGap}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button
            kind="danger"
            icon="trash-2"
            label={t('team.delete')}
            style={styles.deleteTeam}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('team.deleteTitle', {name: team.name})}
          message={t('team.deleteMessage')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={onDeleteTeam}
        />
      )}
    </>
  );
}
