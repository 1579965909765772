import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Row, Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks/redux';
import {selectRecord} from 'data/redux/selectors';
import {t} from 'i18n';
import {dotted, formatScore} from 'i18n/figures';
import {currentSet, replay} from 'volleyball/match/replay';
import type {MatchSummary} from 'volleyball/match/summary';

import {useStyles} from './styles';

export function ResumeCard({summary}: {summary: MatchSummary}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const {id: matchId, teamName: team, opponent} = summary;
  // Home stays mounted under the live screen, and must not render on each rally.
  const isFocused = useIsFocused();
  const record = useAppSelector(state =>
    isFocused ? selectRecord(state, matchId) : undefined,
  );
  const match = record && replay(record);
  const set = match && currentSet(match);
  return (
    <Panel style={styles.resume}>
      <Row gap="md">
        <Stack gap="none" fill>
          <Text variant="captionBold" tone="warning">
            {dotted(
              t('common.result.live'),
              set && t('common.set', {number: set.number}),
              match &&
                t('home.setsWon', {
                  score: formatScore(match.setsWon.us, match.setsWon.them),
                }),
            )}
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {t('common.versus', {team, opponent})}
          </Text>
        </Stack>
        {set && (
          <Text variant="display">
            {formatScore(set.scoreUs, set.scoreThem)}
          </Text>
        )}
      </Row>
      <Button
        kind="main"
        icon="play"
        label={t('home.resume')}
        onPress={() => navigation.navigate('Live', {matchId})}
      />
    </Panel>
  );
}
