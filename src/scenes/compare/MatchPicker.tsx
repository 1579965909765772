import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {RowGap, Stack} from 'components/Layout';
import {setsScore} from 'components/MatchRow';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {dotted} from 'i18n/figures';
import {resultOf} from 'volleyball/history';
import type {MatchSummary} from 'volleyball/match/summary';
import {MAX_COMPARED, MIN_COMPARED} from 'volleyball/stats/comparison';

import {useStyles} from './styles';

interface Selection {
  chosenIds: readonly string[];
  onToggle(matchId: string): void;
}

function MatchOption({
  summary,
  chosenIds,
  onToggle,
}: Selection & {summary: MatchSummary}): ReactNode {
  const styles = useStyles();
  const isChosen = chosenIds.includes(summary.id);
  const result = t(`common.result.${resultOf(summary)}`);
  const detail = dotted(
    `${result} ${setsScore(summary)}`,
    formatDay(summary.date),
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={dotted(summary.opponent, detail)}
      aria-checked={isChosen}
      disabled={!isChosen && chosenIds.length === MAX_COMPARED}
      style={[styles.option, isChosen && styles.chosen]}
      onPress={() => onToggle(summary.id)}>
      <Icon
        name={isChosen ? 'square-check' : 'square'}
        tone={isChosen ? 'text' : 'muted'}
      />
      <Stack gap="none" fill>
        <Text variant="label" numberOfLines={2}>
          {summary.opponent}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Stack>
    </Touchable>
  );
}

export function MatchPicker({
  matches,
  ...selection
}: Selection & {matches: readonly MatchSummary[]}): ReactNode {
  const styles = useStyles();
  return (
    <Panel
      title={t('compare.choose', {min: MIN_COMPARED, max: MAX_COMPARED})}
      aside={
        <Text variant="caption" tone="muted">
          {t('compare.chosen', {chosen: selection.chosenIds.length})}
        </Text>
      }>
      {matches.length <= MAX_COMPARED ? (
        matches.map(summary => (
          <MatchOption key={summary.id} summary={summary} {...selection} />
        ))
      ) : (
        <View style={styles.longList}>
          <FlashList
            data={matches}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <MatchOption summary={item} {...selection} />
            )}
            ItemSeparatorComponent={RowGap}
            nestedScrollEnabled
            persistentScrollbar
          />
        </View>
      )}
    </Panel>
  );
}
