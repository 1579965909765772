import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {balanceCell} from 'components/RotationTable';
import {Statement} from 'components/Statement';
import {rateCell, Table, type Cell, type TableRow} from 'components/Table';
import {t} from 'i18n';
import {formatPercent, formatScore} from 'i18n/figures';
import {PHASE_RATES, PHASES} from 'volleyball/tactics/counts';
import {matchesOf} from 'volleyball/tactics/digest';
import {setsWonIn, type Breakdown} from 'volleyball/tactics/groups';
import type {LineupComparison} from 'volleyball/tactics/lineups';

export function Overall({records, edges}: LineupComparison): ReactNode {
  const row = (
    name: string,
    cellOf: (record: Breakdown) => Cell,
  ): TableRow => ({
    key: name,
    cells: [name, ...records.map(cellOf)],
  });
  return (
    <ExplainedPanel
      title={t('tactics.comparison.overall')}
      terms={['sideOut', 'breakPoint', 'points', 'clear']}>
      {edges.map(({phase, better, rate, other}) => (
        <Statement
          key={phase}
          claim={t('tactics.comparison.better', {
            name: records[better].name,
            serve: t(`tactics.phaseHint.${phase}`),
          })}
          grounds={t('tactics.comparison.betterHint', {
            rate: formatPercent(rate),
            other: formatPercent(other),
          })}
        />
      ))}
      {edges.length === 0 && (
        <Statement
          claim={t('tactics.comparison.level')}
          grounds={t('tactics.comparison.levelHint')}
        />
      )}
      <Table
        label={t('tactics.comparison.overall')}
        nameWidth={1.1}
        headings={[t('tactics.measure'), ...records.map(({name}) => name)]}
        rows={[
          row(t('tactics.scope.period'), ({sets}) => matchesOf(sets).length),
          row(t('tactics.comparison.sets'), record => {
            const {us, them} = setsWonIn(record);
            return formatScore(us, them);
          }),
          ...PHASES.map(phase =>
            row(t(`tactics.phase.${phase}`), ({team}) =>
              rateCell(PHASE_RATES[phase](team.points)),
            ),
          ),
          row(t('tactics.points'), ({team}) => balanceCell(team.points)),
        ]}
      />
      {records
        .filter(({setsLeftOut}) => setsLeftOut > 0)
        .map(({id, name, setsLeftOut: count}) => (
          <Footnote key={id}>
            {t('tactics.named', {
              name,
              value: t('tactics.record.leftOut', {count}),
            })}
          </Footnote>
        ))}
    </ExplainedPanel>
  );
}
