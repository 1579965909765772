import clamp from 'lodash/clamp';
import tinycolor from 'tinycolor2';

import {makeStyles, type Theme} from 'theme';

const MIN_SIDE = 270;
const MAX_SIDE = 560;

/** The largest square court that leaves its verdict in sight. */
function courtSideIn({width, height, space, isShort}: Theme): number {
  const room =
    width > height
      ? Math.min((isShort ? 0.42 : 0.47) * width, height - (isShort ? 70 : 230))
      : Math.min(width - 2 * space.md, height - 350);
  return clamp(room, MIN_SIDE, MAX_SIDE);
}

export const useStyles = makeStyles(theme => {
  const {colors, space, isShort} = theme;
  const side = courtSideIn(theme);
  return {
    court: {
      alignSelf: 'center',
      width: side,
      height: side,
      marginTop: isShort ? space.sm : 0,
    },
    floor: {flex: 1},
    origin: {left: 0, top: 0},
    onTop: {zIndex: 1},
    limits: {
      position: 'absolute',
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.good,
      backgroundColor: tinycolor(colors.good).setAlpha(0.14).toRgbString(),
      pointerEvents: 'none',
    },
    rotations: {justifyContent: 'center'},
    rotation: {flexGrow: 1, maxWidth: 90, paddingHorizontal: 0},
  };
});
