import type {ReactNode} from 'react';

import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted, formatNumber} from 'i18n/figures';
import {playerLabel} from 'i18n/players';
import type {ReplayedMatch} from 'volleyball/match/replayed';
import {mvpOf} from 'volleyball/stats/mvp';

const SCORE_PARTS = [
  'kills',
  'aces',
  'blockPoints',
  'perfectReceptions',
  'attackErrors',
  'serveErrors',
] as const;

export function MvpPanel({match}: {match: ReplayedMatch}): ReactNode {
  const isLive = match.state === 'live';
  const mvp = isLive ? null : mvpOf(match);
  if (!mvp) {
    return (
      <Panel title={t(isLive ? 'report.mvp.noneYet' : 'report.mvp.none')}>
        <Text tone="muted">
          {t(isLive ? 'report.mvp.whyNoneYet' : 'report.mvp.whyNone')}
        </Text>
      </Panel>
    );
  }
  const {player, totals, score} = mvp;
  const parts = SCORE_PARTS.filter(part => totals[part] > 0).map(part =>
    t(`report.mvp.${part}`, {count: totals[part]}),
  );
  return (
    <Panel role="group" aria-label={t('report.mvp.title')}>
      <Row gap="md">
        <Icon name="trophy" size={28} tone="warning" />
        <Stack gap="none" fill>
          <Text variant="captionBold" tone="warning" role="heading">
            {t('report.mvp.title')}
          </Text>
          <Text variant="title">{playerLabel(player)}</Text>
        </Stack>
        <Text variant="heading">
          {t('report.mvp.score', {score: formatNumber(score)})}
        </Text>
      </Row>
      {parts.length > 0 && (
        <Text variant="caption" tone="muted">
          {dotted(...parts)}
        </Text>
      )}
    </Panel>
  );
}
