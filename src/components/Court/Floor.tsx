import {memo, useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {GradientFill} from 'components/GradientFill';
import {CourtThemeContext} from 'theme';
import {colors} from 'theme/colors';
import {courtFloors} from 'theme/courtThemes';

import {LINE_WIDTH, useStyles} from './styles';

interface FloorProps {
  /** How far from the net the attack line runs, from 0 to 1. */
  attackLine: number;
}

export const Floor = memo(function CourtFloor({
  attackLine,
}: FloorProps): ReactNode {
  const styles = useStyles();
  const y = `${100 * attackLine}%`;
  return (
    <View aria-hidden style={styles.floor}>
      <GradientFill colors={courtFloors[useContext(CourtThemeContext)]} />
      <Svg width="100%" height="100%" style={styles.lines}>
        <Line
          x1="0"
          x2="100%"
          y1={y}
          y2={y}
          stroke={colors.courtLine}
          strokeWidth={LINE_WIDTH}
        />
      </Svg>
    </View>
  );
});
