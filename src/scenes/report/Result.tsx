import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Row, Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {dotted, formatScore} from 'i18n/figures';
import {resultOf} from 'volleyball/history';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import type {MatchSet} from 'volleyball/match/replayed';

import {useStyles} from './styles';

const RESULT_TONES = {
  us: 'usText',
  them: 'themText',
  live: 'warning',
  abandoned: 'muted',
} as const;

function SetScore({set}: {set: MatchSet}): ReactNode {
  const styles = useStyles();
  const {number, winner} = set;
  const score = formatScore(set.scoreUs, set.scoreThem);
  return (
    <View
      accessible
      role="group"
      aria-label={t('report.setScore', {number, score})}
      style={[styles.set, styles[winner ?? 'unfinished']]}>
      <Text variant="caption" tone="muted" align="center">
        {t('common.set', {number})}
      </Text>
      <Text variant="label" align="center">
        {score}
      </Text>
    </View>
  );
}

export function Result({record}: {record: MatchRecord}): ReactNode {
  const {teamName: team, opponent, date, bestOf} = record;
  const match = replay(record);
  const {setsWon, sets} = match;
  const result = resultOf(match);
  return (
    <Panel>
      <Row gap="md">
        <Stack gap="none" fill>
          <Text variant="captionBold" tone={RESULT_TONES[result]}>
            {t(`common.result.${result}`)}
          </Text>
          <Text variant="title">{t('common.versus', {team, opponent})}</Text>
          <Text variant="caption" tone="muted">
            {dotted(formatDay(date), t('report.bestOf', {sets: bestOf}))}
          </Text>
        </Stack>
        <Text variant="display">{formatScore(setsWon.us, setsWon.them)}</Text>
      </Row>
      <Row gap="xs" wrap>
        {sets.map(set => (
          <SetScore key={set.id} set={set} />
        ))}
      </Row>
    </Panel>
  );
}
