import type {ReactNode} from 'react';
import {
  StyleSheet,
  TouchableWithoutFeedback,
  View,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {hintFor, touchStyles} from 'components/Touchable';
import {colors} from 'theme/colors';
import {radius} from 'theme/tokens';

/** Long enough for the quickest tap to be seen. */
const AFTERGLOW_MS = 90;
const {pressed, clear} = colors;

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});

interface PadProps extends ViewProps {
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A `Touchable` that shows a press without a render, which leaves the time to the score. */
export function Pad({
  selected,
  disabled,
  onPress,
  style,
  children,
  accessibilityHint,
  ...props
}: PadProps): ReactNode {
  const isPressed = useSharedValue(false);
  const shading = useAnimatedStyle(() => ({
    backgroundColor: isPressed.get() ? pressed : clear,
  }));
  return (
    <TouchableWithoutFeedback
      disabled={disabled}
      onPress={onPress}
      delayPressIn={0}
      delayPressOut={AFTERGLOW_MS}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}>
      <View
        role="button"
        accessibilityHint={hintFor(selected, accessibilityHint)}
        style={[touchStyles.target, style, disabled && touchStyles.dimmed]}
        {...props}>
        {children}
        <Animated.View style={[styles.shade, shading]} />
      </View>
    </TouchableWithoutFeedback>
  );
}
