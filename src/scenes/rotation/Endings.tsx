import type {ReactNode} from 'react';
import Svg, {Rect} from 'react-native-svg';

import {ExplainedPanel, Footnote, type Term} from 'components/ExplainedPanel';
import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatPercent} from 'i18n/figures';
import {colors} from 'theme/colors';
import {SIDES, type Side} from 'volleyball/scoring';
import {endingsOf, type RallyCounts} from 'volleyball/tactics/counts';

import {useStyles} from './styles';

const BAR_HEIGHT = 12;
const MIN_BAR_PERCENT = 2;

const TERMS: Record<Side, Term[]> = {
  us: ['kill', 'ace', 'block', 'error', 'untagged'],
  them: ['error', 'untagged'],
};

interface EndingsProps {
  counts: RallyCounts;
  winner: Side;
}

export function Endings({counts, winner}: EndingsProps): ReactNode {
  const styles = useStyles();
  const {tagged, untagged} = endingsOf(counts, winner);
  const bars = [
    ...tagged.map(bar => ({...bar, fill: colors[winner]})),
    {ending: 'untagged', count: untagged.count, fill: colors.untagged} as const,
  ].filter(({count}) => count > 0);
  const isUntagged = SIDES.every(
    side => endingsOf(counts, side).tagged.length === 0,
  );
  const longest = Math.max(...bars.map(({count}) => count));
  return (
    <ExplainedPanel
      title={t(`tactics.rotation.endings.${winner}`)}
      terms={TERMS[winner]}>
      {bars.map(({ending, count, fill}) => (
        <Row key={ending} accessible>
          <Text variant="captionBold" style={styles.barName}>
            {t(`tactics.ending.${ending}`)}
          </Text>
          <Stack fill aria-hidden>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width={`${Math.max(MIN_BAR_PERCENT, (100 * count) / longest)}%`}
                height={BAR_HEIGHT}
                rx={3}
                fill={fill}
              />
            </Svg>
          </Stack>
          <Text variant="label" align="right" style={styles.barCount}>
            {count}
          </Text>
        </Row>
      ))}
      {bars.length === 0 && (
        <Footnote>{t(`tactics.rotation.noPoints.${winner}`)}</Footnote>
      )}
      {untagged.count > 0 && (
        <Footnote>
          {isUntagged
            ? t('tactics.rotation.allUntagged')
            : t(`tactics.rotation.untagged.${winner}`, {
                ...untagged,
                percent: formatPercent(untagged),
              })}
        </Footnote>
      )}
    </ExplainedPanel>
  );
}
