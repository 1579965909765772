import type {ReactNode} from 'react';

import {SmallCourt} from 'components/Court/SmallCourt';
import {Footnote} from 'components/ExplainedPanel';
import {Row, Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {playerLabel} from 'i18n/players';
import {extentOf} from 'i18n/tactics';
import {ralliesIn} from 'volleyball/tactics/counts';
import {usualServer} from 'volleyball/tactics/detail';

import type {RotationProps} from './useRotation';

const COURT_WIDTH = 126;

export function Overview({
  breakdown,
  group: {points, spells},
  court,
}: RotationProps): ReactNode {
  const {roster} = breakdown;
  const {matches, sets} = extentOf(breakdown);
  const total = ralliesIn(points);
  const server = usualServer(spells, roster);
  return (
    <Panel>
      <Row gap="md">
        <SmallCourt zones={court.onCourt} roster={roster} width={COURT_WIDTH} />
        <Stack gap="xs" fill>
          <Text variant="title">{t('tactics.wonLost', points)}</Text>
          <Footnote>{dotted(matches, sets)}</Footnote>
          {server && (
            <Footnote>
              {t(
                server.totals.serves < points.served
                  ? 'tactics.rotation.servesMost'
                  : 'tactics.rotation.serves',
                {player: playerLabel(server.player)},
              )}
            </Footnote>
          )}
          {court.rallies < total && (
            <Footnote>
              {t('tactics.rotation.usualSix', {count: court.rallies, total})}
            </Footnote>
          )}
        </Stack>
      </Row>
    </Panel>
  );
}
