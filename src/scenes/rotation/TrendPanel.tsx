import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {rateCell, Table} from 'components/Table';
import {t} from 'i18n';
import {PHASE_RATES, PHASES} from 'volleyball/tactics/counts';
import {trendOf} from 'volleyball/tactics/detail';

import {TrendChart, TrendLegend} from './TrendChart';
import type {RotationProps} from './useRotation';

const HALVES = ['earlier', 'later'] as const;

export function TrendPanel({group}: RotationProps): ReactNode {
  const trend = trendOf(group.spells);
  if (!trend) {
    return null;
  }
  const pooled = Math.max(...trend.steps.map(({matches}) => matches.length));
  return (
    <ExplainedPanel
      title={t('tactics.term.trend.name')}
      terms={['trend', 'sideOut', 'breakPoint']}>
      <TrendLegend />
      <TrendChart steps={trend.steps} />
      {pooled > 1 && (
        <Footnote>
          {t('tactics.rotation.trendPooled', {count: pooled})}
        </Footnote>
      )}
      <Table
        label={t('tactics.term.trend.name')}
        headings={[
          t('tactics.scope.period'),
          ...PHASES.map(phase => t(`tactics.phase.${phase}`)),
        ]}
        rows={HALVES.map(half => ({
          key: half,
          cells: [
            t(`tactics.rotation.${half}`, {count: trend[half].matches.length}),
            ...PHASES.map(phase =>
              rateCell(PHASE_RATES[phase](trend[half].points)),
            ),
          ],
        }))}
      />
    </ExplainedPanel>
  );
}
