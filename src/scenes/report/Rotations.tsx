import type {ReactNode} from 'react';

import {Panel} from 'components/Panel';
import {RotationChart, WonLostLegend} from 'components/RotationChart';
import {rateCell, Table, type TableRow} from 'components/Table';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatSigned} from 'i18n/figures';
import type {ReplayedMatch} from 'volleyball/match/replayed';
import {
  breakRate,
  rotationTotals,
  sideOutRate,
  sumPointTotals,
  type PointTotals,
} from 'volleyball/stats/pointTotals';
import {startsDiffer} from 'volleyball/tactics/groups';

function ratesRow(name: string, totals: PointTotals): TableRow {
  return {
    key: name,
    cells: [
      name,
      rateCell(sideOutRate(totals)),
      rateCell(breakRate(totals)),
      formatSigned(totals.won - totals.lost),
    ],
  };
}

export function Rotations({match}: {match: ReplayedMatch}): ReactNode {
  const rotations = rotationTotals(match.rallies);
  const playedSets = match.sets.filter(({rallies}) => rallies.length > 0);
  return (
    <Panel title={t('report.rotations.title')} aside={<WonLostLegend />}>
      <RotationChart totals={rotations} />
      {startsDiffer(playedSets) && (
        <Text variant="caption" tone="warning">
          {t('report.rotations.mixed')}
        </Text>
      )}
      <Table
        label={t('report.rotations.rates')}
        nameWidth={1}
        headings={[
          t('report.rotations.rotation'),
          t('report.rotations.sideOut'),
          t('report.rotations.break'),
          t('report.rotations.balance'),
        ]}
        rows={[
          ...rotations.map((totals, at) =>
            ratesRow(t('common.rotationShort', {number: at + 1}), totals),
          ),
          ratesRow(t('report.rotations.all'), sumPointTotals(rotations)),
        ]}
      />
      <Text variant="caption" tone="muted">
        {t('report.rotations.meaning')}
      </Text>
    </Panel>
  );
}
