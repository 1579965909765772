import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useServices} from 'services';
import type {GradientColors} from 'theme/colors';

const ANGLES = {down: 180, diagonal: 135};

const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});

interface GradientFillProps {
  colors: GradientColors;
  direction?: keyof typeof ANGLES;
}

/** Paints the whole parent, which clips it with `overflow: 'hidden'`. */
export const GradientFill = memo(function Fill({
  colors,
  direction = 'down',
}: GradientFillProps): ReactNode {
  const {Gradient} = useServices();
  return (
    <Gradient colors={colors} angle={ANGLES[direction]} style={styles.fill} />
  );
});
