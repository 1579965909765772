import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static';
import type {ReactNode} from 'react';

import {colors, type ColorName} from 'theme/colors';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decorative: the control that holds it carries the name. */
export function Icon({name, size = 20, tone = 'text'}: IconProps): ReactNode {
  return <Lucide name={name} size={size} color={colors[tone]} aria-hidden />;
}
