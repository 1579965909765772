import type {ReactNode} from 'react';

import {Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {
  RotationChart,
  tallestBar,
  WonLostLegend,
} from 'components/RotationChart';
import {Text} from 'components/Text';
import {t} from 'i18n';

import {captionOf, type ComparedProps} from './MatchesTable';

const CHART_HEIGHT = 130;

export function Charts({matches}: ComparedProps): ReactNode {
  const scale = tallestBar(matches.flatMap(({rotations}) => rotations));
  return (
    <Panel title={t('report.rotations.title')} aside={<WonLostLegend />}>
      {matches.map((match, at) => (
        <Stack key={match.summary.id} gap="none">
          <Text variant="label">{captionOf(match, at)}</Text>
          <RotationChart
            totals={match.rotations}
            scale={scale}
            height={CHART_HEIGHT}
          />
        </Stack>
      ))}
      <Text variant="caption" tone="muted">
        {t('compare.sameScale')}
      </Text>
    </Panel>
  );
}
