import type {ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {PlayerTile} from 'components/PlayerTile';
import type {RosterPlayer} from 'volleyball/team';

import {useStyles} from './styles';
import type {TileDrag} from './useTileDrag';

/** Keeps the shirt number in sight above the fingertip. */
const RISE = 24;

interface GhostProps {
  drag: TileDrag;
  player: RosterPlayer;
}

/** The tile in the air. */
export function Ghost({drag: {x, y, lift}, player}: GhostProps): ReactNode {
  const styles = useStyles();
  const following = useAnimatedStyle(() => ({
    transform: [
      {translateX: x.get()},
      {translateY: y.get() - RISE * lift.get()},
      {scale: 1 + 0.15 * lift.get()},
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-tile"
      style={[styles.ghost, following]}>
      <PlayerTile player={player} size="small" selected />
    </Animated.View>
  );
}

interface TargetLightProps {
  drag: TileDrag;
  place: number;
  refuses?: boolean;
}

/** Rings its parent while the tile in the air is over it. */
export function TargetLight({
  drag: {target},
  place,
  refuses,
}: TargetLightProps): ReactNode {
  const styles = useStyles();
  const lit = useAnimatedStyle(() => ({
    opacity: target.get() === place ? 1 : 0,
  }));
  return (
    <Animated.View
      testID={`target-${place}`}
      style={[styles.light, refuses && styles.refusingLight, lit]}
    />
  );
}
