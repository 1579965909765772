import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {BACK_ROW, FRONT_ROW, isFrontRow, wrapSix} from 'volleyball/zones';

const TIMING = {
  duration: 240,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** From one tile to the next, gap included, in percent of a tile. */
const STEP = 108;

const styles = StyleSheet.create({tile: {flex: 1, pointerEvents: 'none'}});

function placeOf(zone: number): {column: number; row: number} {
  return isFrontRow(zone)
    ? {column: FRONT_ROW.indexOf(zone), row: 0}
    : {column: BACK_ROW.indexOf(zone), row: 1};
}

/** How much of the way from the last zone is still to go: 1 at a side-out, then down to 0. */
export function useGlide(rotation: number): SharedValue<number> {
  const remaining = useSharedValue(0);
  const previous = useRef(rotation);
  useLayoutEffect(() => {
    if (rotation === wrapSix(previous.current + 1)) {
      remaining.set(1);
      remaining.set(withTiming(0, TIMING));
    }
    previous.current = rotation;
  }, [remaining, rotation]);
  return remaining;
}

interface GlideProps {
  zone: number;
  remaining: SharedValue<number>;
  children: ReactNode;
}

/** Only the picture travels. The zone's touch target stays put, so the next tap need not wait. */
export function Glide({zone, remaining, children}: GlideProps): ReactNode {
  const from = placeOf(wrapSix(zone + 1));
  const to = placeOf(zone);
  const across = STEP * (from.column - to.column);
  const down = STEP * (from.row - to.row);
  const offset = useAnimatedStyle(() => ({
    transform: [
      {translateX: `${across * remaining.get()}%` as const},
      {translateY: `${down * remaining.get()}%` as const},
    ],
  }));
  return (
    <Animated.View style={[styles.tile, offset]}>{children}</Animated.View>
  );
}
