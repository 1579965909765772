import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Text as SvgText} from 'react-native-svg';

import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {daysInWords, formatShare, phaseInWords} from 'i18n/tactics';
import {colors} from 'theme/colors';
import {fonts} from 'theme/tokens';
import {valueOfRate} from 'volleyball/stats/rate';
import {PHASE_RATES, PHASES, type Phase} from 'volleyball/tactics/counts';
import type {TrendStep} from 'volleyball/tactics/detail';

const HEIGHT = 150;
const TOP = 8;
const BOTTOM = HEIGHT - 24;
const LEFT_PERCENT = 14;
const RIGHT_PERCENT = 98;
const LEFT = `${LEFT_PERCENT}%`;
const RIGHT = `${RIGHT_PERCENT}%`;
const GRID = [0, 0.5, 1];

const LINES = {
  sideOut: {stroke: colors.text, strokeWidth: 2},
  breakPoint: {stroke: colors.usText, strokeWidth: 2, strokeDasharray: '4 3'},
};
const LABEL = {fill: colors.muted, fontFamily: fonts.bold, fontSize: 12};

function heightOf(share: number): number {
  return BOTTOM - share * (BOTTOM - TOP);
}

export function TrendLegend(): ReactNode {
  return (
    <Row wrap gap="md" aria-hidden>
      {PHASES.map(phase => (
        <Row key={phase} gap="xs">
          <Svg width={18} height={2}>
            <Line x1={0} x2={18} y1={1} y2={1} {...LINES[phase]} />
          </Svg>
          <Text variant="captionBold">{t(`tactics.phase.${phase}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** Side-out and break over two or more steps. */
export function TrendChart({steps}: {steps: readonly TrendStep[]}): ReactNode {
  const days = steps.flatMap(({matches}) => matches.map(({date}) => date));
  const stepWidth = (RIGHT_PERCENT - LEFT_PERCENT) / (steps.length - 1);
  const inWords = steps
    .flatMap(({matches, points}) => [
      daysInWords(matches),
      ...PHASES.map(phase => phaseInWords(points, phase)),
    ])
    .join('. ');

  function renderLine(phase: Phase): ReactNode {
    const dots = steps.flatMap(({points}, at) => {
      const share = valueOfRate(PHASE_RATES[phase](points));
      return share === null
        ? []
        : {x: `${LEFT_PERCENT + at * stepWidth}%`, y: heightOf(share)};
    });
    return dots.map(({x, y}, at) => (
      <G key={`${phase}${x}`}>
        {at > 0 && (
          <Line
            x1={dots[at - 1].x}
            y1={dots[at - 1].y}
            x2={x}
            y2={y}
            {...LINES[phase]}
          />
        )}
        <Circle cx={x} cy={y} r={3.5} fill={LINES[phase].stroke} />
      </G>
    ));
  }

  return (
    <View accessible role="img" aria-label={inWords}>
      <Svg width="100%" height={HEIGHT}>
        {GRID.map(share => (
          <G key={share}>
            <Line
              x1={LEFT}
              x2={RIGHT}
              y1={heightOf(share)}
              y2={heightOf(share)}
              stroke={colors.hairline}
            />
            <SvgText {...LABEL} x={0} y={heightOf(share) + 4}>
              {formatShare(share)}
            </SvgText>
          </G>
        ))}
        {PHASES.map(renderLine)}
        <SvgText {...LABEL} x={LEFT} y={HEIGHT - 4}>
          {formatDay(days[0])}
        </SvgText>
        <SvgText {...LABEL} x={RIGHT} y={HEIGHT - 4} textAnchor="end">
          {formatDay(days[days.length - 1])}
        </SvgText>
      </Svg>
    </View>
  );
}
