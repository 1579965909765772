import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect, Text as SvgText} from 'react-native-svg';

import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors} from 'theme/colors';
import {fonts} from 'theme/tokens';
import {SIDES} from 'volleyball/scoring';
import type {PointTotals} from 'volleyball/stats/pointTotals';
import {ROTATIONS} from 'volleyball/zones';

const LABEL_SPACE = 22;
const GROUP_PERCENT = 100 / ROTATIONS.length;
const BAR_PERCENT = GROUP_PERCENT * 0.37;
const BAR_OFFSET = GROUP_PERCENT * 0.21;

/** Longer counts would run into their neighbours. */
const MAX_LABELLED = 999;

const styles = StyleSheet.create({
  swatch: {width: 10, height: 10, borderRadius: 2},
});

interface RotationChartProps {
  totals: readonly PointTotals[];
  /** Under each pair of bars, and as spoken. They default to the six rotations. */
  groups?: readonly {short: string; name: string}[];
  /** The count at full height, to put several charts on one scale. */
  scale?: number;
  height?: number;
}

export function tallestBar(totals: readonly PointTotals[]): number {
  return Math.max(1, ...totals.flatMap(({won, lost}) => [won, lost]));
}

export function WonLostLegend(): ReactNode {
  return (
    <Row aria-hidden>
      {SIDES.map(side => (
        <Row key={side} gap="xs">
          <View style={[styles.swatch, {backgroundColor: colors[side]}]} />
          <Text variant="captionBold">{t(`common.result.${side}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** Points won (left) and lost (right) in each of six groups. */
export function RotationChart({
  totals,
  groups = ROTATIONS.map(number => ({
    short: t('common.rotationShort', {number}),
    name: t('common.rotation', {number}),
  })),
  scale = tallestBar(totals),
  height = 160,
}: RotationChartProps): ReactNode {
  const baseline = height - LABEL_SPACE;
  const inWords = totals
    .map(({won, lost}, at) =>
      t('common.chartBars', {group: groups[at].name, won, lost}),
    )
    .join('. ');

  function label(text: string, x: number, y: number, fill: string): ReactNode {
    return (
      <SvgText
        x={`${x}%`}
        y={y}
        fill={fill}
        fontFamily={fonts.bold}
        fontSize={Math.min(13, 32 / text.length)}
        textAnchor="middle">
        {text}
      </SvgText>
    );
  }

  function bar(count: number, x: number, fill: string): ReactNode {
    const size = Math.max(2, ((baseline - LABEL_SPACE) * count) / scale);
    return (
      <G>
        <Rect
          x={`${x - BAR_PERCENT / 2}%`}
          y={baseline - size}
          width={`${BAR_PERCENT}%`}
          height={size}
          rx={Math.min(4, size / 2)}
          fill={fill}
        />
        {scale <= MAX_LABELLED &&
          label(String(count), x, baseline - size - 5, colors.text)}
      </G>
    );
  }

  return (
    <View accessible role="img" aria-label={inWords}>
      <Svg width="100%" height={height}>
        {totals.map(({won, lost}, at) => {
          const centre = (at + 0.5) * GROUP_PERCENT;
          return (
            <G key={at}>
              {bar(won, centre - BAR_OFFSET, colors.us)}
              {bar(lost, centre + BAR_OFFSET, colors.them)}
              {label(groups[at].short, centre, height - 4, colors.muted)}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
