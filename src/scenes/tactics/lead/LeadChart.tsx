import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Path, Text as SvgText} from 'react-native-svg';

import {colors} from 'theme/colors';
import {fonts} from 'theme/tokens';
import type {MatchSet} from 'volleyball/match/replayed';
import type {Grouping} from 'volleyball/tactics/groups';
import {biggestLeads, leadsOf, stretchesOf} from 'volleyball/tactics/timeline';

import {Mark} from './Mark';

const POINT_HEIGHT = 6;
const TIMEOUT_Y = 6;
const SUBSTITUTION_Y = 16;
const PLOT_TOP = 21;
const LABEL_SPACE = 18;

// Horizontal sizes are in rallies.
const MARGIN = 1;
const BAR_GAP = 0.15;
const MIN_RALLIES = 30;

/** A stretch with less of the width has no room for its number. */
const MIN_LABELLED_SHARE = 1 / 45;

const styles = StyleSheet.create({chart: {pointerEvents: 'none'}});

function box(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

interface LeadChartProps {
  set: MatchSet;
  grouping: Grouping;
}

/** A bar for each rally: up while we lead, down while they do. Its figures are in the text around it. */
export function LeadChart({set, grouping}: LeadChartProps): ReactNode {
  const leads = leadsOf(set);
  const biggest = biggestLeads(set);
  const stretches = stretchesOf(set, grouping);
  const width = Math.max(MIN_RALLIES, leads.length) + 2 * MARGIN;
  const level = PLOT_TOP + (biggest.us + 1) * POINT_HEIGHT;
  const plotBottom = level + (biggest.them + 1) * POINT_HEIGHT;
  const height = plotBottom + LABEL_SPACE;
  const after = (rallies: number): string =>
    `${(100 * (rallies + MARGIN)) / width}%`;

  const bands = stretches
    .filter((_, at) => at % 2 === 0)
    .map(({ralliesBefore, length}) =>
      box(ralliesBefore, PLOT_TOP, length, height - PLOT_TOP),
    );
  const bars = (sign: number): string[] =>
    leads.flatMap((lead, at) =>
      Math.sign(lead) === sign
        ? box(at + BAR_GAP / 2, level, 1 - BAR_GAP, -lead * POINT_HEIGHT)
        : [],
    );
  const layers = [
    {fill: colors.hairline, shapes: bands},
    {fill: colors.us, shapes: bars(1)},
    {fill: colors.them, shapes: bars(-1)},
    {fill: colors.outline, shapes: [box(0, level - 0.5, leads.length, 1)]},
  ].filter(({shapes}) => shapes.length > 0);

  // The shapes stretch to the width. Marks and numbers must not, so they lie on top.
  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-MARGIN} 0 ${width} ${height}`}
        preserveAspectRatio="none">
        {layers.map(({fill, shapes}) => (
          <Path key={fill} d={shapes.join('')} fill={fill} />
        ))}
      </Svg>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        {set.timeouts.map(({eventIndex, afterRallySeq, side}) => (
          <G key={eventIndex}>
            <Line
              x1={after(afterRallySeq)}
              x2={after(afterRallySeq)}
              y1={TIMEOUT_Y}
              y2={plotBottom}
              stroke={colors.text}
              strokeDasharray="2 2"
            />
            <Mark kind={side} x={after(afterRallySeq)} y={TIMEOUT_Y} />
          </G>
        ))}
        {set.substitutions.map(({id, afterRallySeq}) => (
          <Mark
            key={id}
            kind="substitution"
            x={after(afterRallySeq)}
            y={SUBSTITUTION_Y}
          />
        ))}
        {stretches
          .filter(({length}) => length / width >= MIN_LABELLED_SHARE)
          .map(({number, ralliesBefore, length}) => (
            <SvgText
              key={ralliesBefore}
              x={after(ralliesBefore + length / 2)}
              y={height - 5}
              fill={colors.text}
              fontFamily={fonts.bold}
              fontSize={11}
              textAnchor="middle">
              {number}
            </SvgText>
          ))}
      </Svg>
    </View>
  );
}
