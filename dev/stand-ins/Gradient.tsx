import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {GradientProps} from 'services/types';

export function Gradient({colors, angle, style}: GradientProps): ReactNode {
  const backgroundImage = `linear-gradient(${angle}deg, ${colors.join(', ')})`;
  return <View style={[style, {backgroundImage}]} />;
}
