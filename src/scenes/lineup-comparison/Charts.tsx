import type {ReactNode} from 'react';

import {Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {RotationChart, WonLostLegend} from 'components/RotationChart';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {groupNames} from 'i18n/tactics';
import {pointsOf} from 'volleyball/tactics/groups';
import type {LineupComparison} from 'volleyball/tactics/lineups';

const CHART_HEIGHT = 140;

/** Each to its own scale: one lineup may have played far more, and it is the shapes that compare. */
export function Charts({records, grouping}: LineupComparison): ReactNode {
  return (
    <Panel title={t(`tactics.chart.${grouping}`)} aside={<WonLostLegend />}>
      {records.map(record => (
        <Stack key={record.id} gap="none">
          <Text variant="label" tone="muted">
            {record.name}
          </Text>
          <RotationChart
            totals={pointsOf(record)}
            groups={groupNames(grouping)}
            height={CHART_HEIGHT}
          />
        </Stack>
      ))}
    </Panel>
  );
}
