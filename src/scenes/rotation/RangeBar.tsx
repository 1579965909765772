import clamp from 'lodash/clamp';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Rect, Text as SvgText} from 'react-native-svg';

import {colors} from 'theme/colors';
import {fonts} from 'theme/tokens';
import type {Range} from 'volleyball/tactics/confidence';

const MIDDLE = 12;
const TRACK = 8;
const HEIGHT = 42;

/** Nearer an end than this, a centred label would run off the chart. */
const LABEL_REACH = 0.25;

/** Keeps the dot whole at 0% and 100%. */
const DOT_INSET = 0.025;

interface RangeBarProps {
  value: number;
  range: Range;
  color: string;
  /** The value to hold it against, with its label. */
  mark: number;
  markLabel: string;
}

function along(share: number): string {
  return `${(100 * share).toFixed(2)}%`;
}

function anchorAt(share: number): 'start' | 'middle' | 'end' {
  if (share < LABEL_REACH) {
    return 'start';
  }
  return share > 1 - LABEL_REACH ? 'end' : 'middle';
}

/** A rate and its likely range on a track from 0% to 100%. */
export function RangeBar({
  value,
  range: {low, high},
  color,
  mark,
  markLabel,
}: RangeBarProps): ReactNode {
  const track = {y: MIDDLE - TRACK / 2, height: TRACK, rx: TRACK / 2};
  return (
    <View accessible role="img" aria-label={markLabel}>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...track} width="100%" fill={colors.hairline} />
        <Rect
          {...track}
          x={along(low)}
          width={along(high - low)}
          fill={color}
          fillOpacity={0.5}
        />
        <Circle
          cx={along(clamp(value, DOT_INSET, 1 - DOT_INSET))}
          cy={MIDDLE}
          r={7}
          fill={color}
        />
        <Line
          x1={along(mark)}
          x2={along(mark)}
          y1={0}
          y2={2 * MIDDLE}
          stroke={colors.text}
          strokeWidth={2}
        />
        <SvgText
          x={along(mark)}
          y={HEIGHT - 4}
          fill={colors.muted}
          fontFamily={fonts.bold}
          fontSize={13}
          textAnchor={anchorAt(mark)}>
          {markLabel}
        </SvgText>
      </Svg>
    </View>
  );
}
