import {useState} from 'react';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureActiveEvent,
  type PanGestureBeginEvent,
  type PanGestureDeactivateEvent,
} from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  cancelAnimation,
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  withDecay,
  withSpring,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {PlayerId} from 'volleyball/team';

import {slotAt, targetAt, type BoardGeometry, type Point} from './geometry';

const DRAG_DISTANCE = 7;
/** A finger that climbs less than this for each point sideways is scrolling the bench. */
const LIFT_SLOPE = 0.4;
const SPRING = {duration: 260, dampingRatio: 0.8};

export interface TileDrag {
  courtGesture: PanGesture;
  benchGesture: PanGesture;
  benchRef: AnimatedRef<Animated.ScrollView>;
  /** The player in the air. It changes when a drag starts and ends, and not between. */
  liftedId: PlayerId | null;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** From 0 at rest to 1 in the air. */
  lift: SharedValue<number>;
  target: SharedValue<number | null>;
}

/**
 * One gesture serves the court and one the bench. The second also does the scrolling,
 * because a scroll view would claim every slanting drag towards a far zone.
 * `onDrop` says whether the player moved; if not, the tile springs back.
 */
export function useTileDrag(
  board: BoardGeometry,
  slots: (PlayerId | null)[],
  onDrop: (playerId: PlayerId, target: number) => boolean,
): TileDrag {
  const [liftedId, setLiftedId] = useState<PlayerId | null>(null);
  const benchRef = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useScrollOffset(benchRef);
  const scrollGoal = useSharedValue(0);
  /** Where the finger came down on the board, and where the board was in the window. */
  const start = useSharedValue({x: 0, y: 0, scrolled: 0, left: 0, top: 0});
  const held = useSharedValue<{id: PlayerId; home: Point} | null>(null);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const lift = useSharedValue(0);
  const target = useSharedValue<number | null>(null);

  useAnimatedReaction(
    () => scrollGoal.get(),
    (goal, before) => {
      if (before !== null && goal !== before) {
        scrollTo(benchRef, goal, 0, false);
      }
    },
  );

  function land(id: PlayerId, home: Point, over: number | null): void {
    if (over !== null && onDrop(id, over)) {
      setLiftedId(null);
      return;
    }
    x.set(withSpring(home.x, SPRING));
    y.set(withSpring(home.y, SPRING));
    lift.set(
      withSpring(0, SPRING, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(setLiftedId, null);
        }
      }),
    );
  }

  function begin(touch: PanGestureBeginEvent, point: Point): void {
    'worklet';
    cancelAnimation(scrollGoal);
    start.set({
      x: point.x,
      y: point.y,
      scrolled: scrolled.get(),
      left: touch.absoluteX - point.x,
      top: touch.absoluteY - point.y,
    });
  }

  function pickUp(): void {
    'worklet';
    const from = start.get();
    const slot = slotAt(board, from, from.scrolled);
    const id = slot && slots[slot.index];
    if (id) {
      const homeX = slot.centre.x + from.scrolled - scrolled.get();
      held.set({id, home: {x: homeX, y: slot.centre.y}});
      lift.set(0);
      lift.set(withSpring(1, SPRING));
      scheduleOnRN(setLiftedId, id);
    }
  }

  function onUpdate(touch: PanGestureActiveEvent): void {
    'worklet';
    const from = start.get();
    const finger = {
      x: touch.absoluteX - from.left,
      y: touch.absoluteY - from.top,
    };
    const sideways = finger.x - from.x;
    const isAlongBench =
      board.overflow > 0 &&
      from.y >= board.benchTop &&
      finger.y > board.courtHeight &&
      from.y - finger.y < LIFT_SLOPE * Math.abs(sideways);
    if (!held.get() && isAlongBench) {
      scrollGoal.set(clamp(from.scrolled - sideways, 0, board.overflow));
    } else if (!held.get()) {
      pickUp();
    }
    if (held.get()) {
      x.set(finger.x);
      y.set(finger.y);
      target.set(targetAt(board, finger));
    }
  }

  function onDeactivate(touch: PanGestureDeactivateEvent): void {
    'worklet';
    const tile = held.get();
    if (tile) {
      scheduleOnRN(
        land,
        tile.id,
        tile.home,
        touch.canceled ? null : target.get(),
      );
    } else if (board.overflow > 0 && start.get().y >= board.benchTop) {
      scrollGoal.set(
        withDecay({velocity: -touch.velocityX, clamp: [0, board.overflow]}),
      );
    }
    held.set(null);
    target.set(null);
  }

  const courtGesture = usePanGesture({
    minDistance: DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: touch => {
      'worklet';
      begin(touch, touch);
    },
    onUpdate,
    onDeactivate,
  });
  const benchGesture = usePanGesture({
    minDistance: DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: touch => {
      'worklet';
      begin(touch, {x: touch.x - scrolled.get(), y: touch.y + board.benchTop});
    },
    onUpdate,
    onDeactivate,
  });

  return {courtGesture, benchGesture, benchRef, liftedId, x, y, lift, target};
}
