import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {Row, Stack} from 'components/Layout';
import {RoughGuess} from 'components/StartAdvice/ForecastNotes';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted, formatPercent, formatRate} from 'i18n/figures';
import {formatChance, groupNames} from 'i18n/tactics';
import {PHASE_RATES} from 'volleyball/tactics/counts';
import {
  isThin,
  practiceWorth,
  type PracticeGain,
} from 'volleyball/tactics/decisions';
import {contrastsIn} from 'volleyball/tactics/findings';
import {pointsOf} from 'volleyball/tactics/groups';

import {useStyles} from './styles';
import type {AnalysisProps} from './useBreakdown';

const GAINS_SHOWN = 3;

export function PracticePanel({breakdown, grouping}: AnalysisProps): ReactNode {
  const styles = useStyles();
  const totals = pointsOf(breakdown);
  const worth = practiceWorth(totals);
  const names = groupNames(grouping);

  function renderGain({index, phase, setsInHundred}: PracticeGain): ReactNode {
    const {here, isClear} = contrastsIn(totals, phase)[index];
    return (
      <Row key={`${phase}${index}`} accessible style={styles.ruled}>
        <Stack gap="none" fill>
          <Text variant="label">
            {t('tactics.practice.item', {
              phase: t(`tactics.phase.${phase}`),
              where: names[index].where,
            })}
          </Text>
          <Footnote>
            {dotted(
              t('tactics.practice.rates', {
                rate: formatRate(here),
                team: formatPercent(PHASE_RATES[phase](breakdown.team.points)),
              }),
              !isClear && t('tactics.practice.mayBeLuck'),
            )}
          </Footnote>
        </Stack>
        <Stack gap="none">
          <Text
            variant="heading"
            tone={isClear ? 'good' : 'text'}
            align="right">
            {t('tactics.practice.gain', {count: setsInHundred})}
          </Text>
          <Text variant="caption" tone="muted" align="right">
            {t('tactics.practice.perHundred')}
          </Text>
        </Stack>
      </Row>
    );
  }

  return (
    <ExplainedPanel
      title={t('tactics.practice.title')}
      terms={['chance', 'cautious', 'sideOut', 'breakPoint']}>
      <Text tone="muted">
        {worth
          ? t(`tactics.practice.${worth.gains.length > 0 ? 'some' : 'none'}`, {
              chance: formatChance(worth.chance),
            })
          : t('tactics.start.tooFew')}
      </Text>
      {worth?.gains.slice(0, GAINS_SHOWN).map(renderGain)}
      {worth && isThin(totals) && <RoughGuess />}
    </ExplainedPanel>
  );
}
