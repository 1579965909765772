import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {MIN_TOUCH} from 'theme/tokens';

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH, minWidth: MIN_TOUCH},
  pressed: {opacity: 0.65},
  dimmed: {opacity: 0.35},
});

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({style, ...props}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.dimmed,
      ]}
      {...props}
    />
  );
}
