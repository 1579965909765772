import {useLayoutEffect} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {overlapFaults, withPlayerAt} from 'volleyball/lineup/overlap';
import type {Formation} from 'volleyball/lineup/plan';

import type {FormationEditor} from './useFormationEditor';

/** How far from a marker's centre, in points, a finger still picks it up. */
const REACH = 44;
const DRAG_DISTANCE = 3;

export interface FloorSize {
  width: number;
  height: number;
}

export interface MarkerDrag {
  gesture: PanGesture;
  /** The formation under the finger. React hears of it when its faults change, and at the end. */
  moving: SharedValue<Formation>;
}

function faultsKey(formation: Formation): string {
  'worklet';
  return JSON.stringify(overlapFaults(formation));
}

export function useMarkerDrag(
  {scene, select, preview, place}: FormationEditor,
  floor: FloorSize,
): MarkerDrag {
  const {formation} = scene.reception;
  const moving = useSharedValue(formation);
  const grip = useSharedValue<{zone: number; x: number; y: number} | null>(
    null,
  );

  useLayoutEffect(() => moving.set(formation), [formation, moving]);

  const gesture = usePanGesture({
    minDistance: DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: finger => {
      'worklet';
      const nearest = formation
        .map((spot, index) => ({
          zone: index + 1,
          x: finger.x - spot.x * floor.width,
          y: finger.y - spot.y * floor.height,
        }))
        .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y))[0];
      grip.set(Math.hypot(nearest.x, nearest.y) <= REACH ? nearest : null);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(select, grip.get()?.zone ?? null);
    },
    onUpdate: finger => {
      'worklet';
      const held = grip.get();
      if (!held) {
        return;
      }
      const moved = withPlayerAt(formation, held.zone, {
        x: (finger.x - held.x) / floor.width,
        y: (finger.y - held.y) / floor.height,
      });
      if (faultsKey(moved) !== faultsKey(moving.get())) {
        scheduleOnRN(preview, moved);
      }
      moving.set(moved);
    },
    onDeactivate: () => {
      'worklet';
      if (grip.get()) {
        scheduleOnRN(place, moving.get());
      }
    },
  });

  return {gesture, moving};
}
