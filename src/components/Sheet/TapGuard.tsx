import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const QUIET_MS = 700;

/** Swallows touches until the fingers have rested, so a late tap presses nothing new. */
export function TapGuard({onQuiet}: {onQuiet?(): void}): ReactNode {
  const [touches, setTouches] = useState(0);
  const [isGuarding, setIsGuarding] = useState(true);
  const standDown = useEffectEvent(() => {
    setIsGuarding(false);
    onQuiet?.();
  });

  useEffect(() => {
    const timer = setTimeout(standDown, QUIET_MS);
    return () => clearTimeout(timer);
  }, [touches]);

  return (
    isGuarding && (
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => setTouches(count => count + 1)}
      />
    )
  );
}
