import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatCounts, formatPercent, formatRate} from 'i18n/figures';
import {formatShare} from 'i18n/tactics';
import {contrastTone} from 'scenes/tactics/styles';
import {colors} from 'theme/colors';
import {likelyRange} from 'volleyball/tactics/confidence';
import {PHASE_RATES, PHASES, type Phase} from 'volleyball/tactics/counts';
import {practiceWorth} from 'volleyball/tactics/decisions';
import {contrastsIn, verdictOn} from 'volleyball/tactics/findings';
import {pointsOf} from 'volleyball/tactics/groups';

import {RangeBar} from './RangeBar';
import {useStyles} from './styles';
import type {RotationProps} from './useRotation';

export function Rates({breakdown, index}: RotationProps): ReactNode {
  const styles = useStyles();
  const totals = pointsOf(breakdown);
  const gains = practiceWorth(totals, [index])?.gains;

  function renderPhase(phase: Phase): ReactNode {
    const contrast = contrastsIn(totals, phase)[index];
    const {here, isClear} = contrast;
    const team = PHASE_RATES[phase](breakdown.team.points);
    const range = likelyRange(here);
    const tone = contrastTone(contrast);
    const gain = gains?.find(candidate => candidate.phase === phase);
    return (
      <Stack key={phase} gap="xs" style={styles.ruled}>
        <Row wrap gap="xs" style={styles.spread}>
          <Text variant="heading">
            {t(`tactics.phase.${phase}`)} {formatPercent(here)}{' '}
            <Footnote>{formatCounts(here)}</Footnote>
          </Text>
          <Footnote>
            {range
              ? t('tactics.rotation.likelyRange', {
                  low: formatShare(range.low),
                  high: formatShare(range.high),
                })
              : t('tactics.rotation.noRallies', {
                  serve: t(`tactics.phaseHint.${phase}`),
                })}
          </Footnote>
        </Row>
        {range && (
          <>
            <RangeBar
              value={here.count / here.total}
              range={range}
              color={colors[tone]}
              mark={team.count / team.total}
              markLabel={t('tactics.rotation.team', {rate: formatRate(team)})}
            />
            <Text variant="captionBold" tone={tone}>
              {t(`tactics.rotation.verdict.${verdictOn(contrast)}`)}
            </Text>
          </>
        )}
        {gain && (
          <Footnote>
            {t(`tactics.rotation.worth.${isClear ? 'clear' : 'unsure'}`, {
              sets: t('tactics.sets', {count: gain.setsInHundred}),
            })}
          </Footnote>
        )}
      </Stack>
    );
  }

  return (
    <ExplainedPanel
      title={t('tactics.rotation.rates')}
      terms={['sideOut', 'breakPoint', 'likelyRange', 'clear']}>
      {PHASES.map(renderPhase)}
    </ExplainedPanel>
  );
}
