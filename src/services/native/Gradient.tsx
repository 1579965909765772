import type {ReactNode} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../types';

const CENTRE = {x: 0.5, y: 0.5};

export function Gradient({colors, angle, style}: GradientProps): ReactNode {
  return (
    <LinearGradient
      useAngle
      angle={angle}
      angleCenter={CENTRE}
      colors={[...colors]}
      style={style}
    />
  );
}
