import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const QUIET_MS = 700;

/** Swallows touches until the fingers have rested, so a tap meant for the screen below is lost. */
export function TapGuard(): ReactNode {
  const [touches, setTouches] = useState(0);
  const [isGuarding, setIsGuarding] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), QUIET_MS);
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
