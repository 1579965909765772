import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {t} from 'i18n';
import {MIN_TOUCH} from 'theme/tokens';

export const touchStyles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH, minWidth: MIN_TOUCH},
  pressed: {opacity: 0.65},
  dimmed: {opacity: 0.35},
});

/** A button has no selected state, so a screen reader hears it as the hint. */
export function hintFor(selected?: boolean, hint?: string): string | undefined {
  return selected ? t('common.selected') : hint;
}

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  selected?: boolean;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({
  style,
  selected,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        touchStyles.target,
        style,
        pressed && touchStyles.pressed,
        props.disabled && touchStyles.dimmed,
      ]}
      {...props}
      accessibilityHint={hintFor(selected, props.accessibilityHint)}
    />
  );
}
