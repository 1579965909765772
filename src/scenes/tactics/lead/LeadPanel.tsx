import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Loading} from 'components/Progress';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useReplayedSets} from 'data/hooks/useReplayedSets';
import {t} from 'i18n';
import {dotted, formatScore} from 'i18n/figures';
import type {MatchSet} from 'volleyball/match/replayed';
import type {MatchLabel} from 'volleyball/tactics/digest';
import {biggestLeads, scoreAfter} from 'volleyball/tactics/timeline';
import {playerIn, type Roster} from 'volleyball/team';

import {useStyles} from '../styles';
import type {AnalysisProps} from '../useBreakdown';
import {LeadChart} from './LeadChart';
import {LeadLegend} from './LeadLegend';

const MAX_LISTED = 4;

function stoppagesInWords(set: MatchSet, roster: Roster): string[] {
  const scoreAt = (seq: number): string => {
    const {us, them} = scoreAfter(set, seq);
    return formatScore(us, them);
  };
  const timeouts = set.timeouts.map(({side, afterRallySeq}) =>
    t(`tactics.lead.timeoutBy.${side}`, {score: scoreAt(afterRallySeq)}),
  );
  const substitutions = set.substitutions.map(({inId, outId, afterRallySeq}) =>
    t('tactics.lead.substituted', {
      on: playerIn(roster, inId).number,
      off: playerIn(roster, outId).number,
      score: scoreAt(afterRallySeq),
    }),
  );
  return [
    {name: t('tactics.lead.timeouts'), items: timeouts},
    {name: t('tactics.lead.substitutions'), items: substitutions},
  ]
    .filter(({items}) => items.length > 0)
    .map(({name, items}) =>
      t('tactics.named', {
        name,
        value:
          items.length > MAX_LISTED
            ? t('tactics.lead.many', {count: items.length})
            : items.join(', '),
      }),
    );
}

export function LeadPanel({
  breakdown,
  grouping,
  match,
}: AnalysisProps & {match: MatchLabel}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const sets = useReplayedSets(match.id, breakdown.sets);

  function renderSet(set: MatchSet): ReactNode {
    const {number, scoreUs, scoreThem} = set;
    return (
      <Touchable
        key={number}
        accessibilityHint={t('tactics.lead.opensLog')}
        style={styles.ruled}
        onPress={() =>
          navigation.navigate('RallyLog', {
            matchId: match.id,
            setNumber: number,
          })
        }>
        <Stack gap="xs">
          <Row>
            <Text variant="label">
              {dotted(
                t('common.set', {number}),
                formatScore(scoreUs, scoreThem),
              )}
            </Text>
            <Text variant="caption" tone="muted" align="right" fill>
              {t('tactics.lead.biggest', biggestLeads(set))}
            </Text>
            <Icon name="chevron-right" size={14} tone="muted" />
          </Row>
          <LeadChart set={set} grouping={grouping} />
          {stoppagesInWords(set, match.roster).map(line => (
            <Footnote key={line}>{line}</Footnote>
          ))}
        </Stack>
      </Touchable>
    );
  }

  return (
    <ExplainedPanel title={t('tactics.lead.title')} terms={['lead', grouping]}>
      <LeadLegend />
      <Footnote>{t(`tactics.lead.bands.${grouping}`)}</Footnote>
      {sets ? sets.map(renderSet) : <Loading />}
    </ExplainedPanel>
  );
}
