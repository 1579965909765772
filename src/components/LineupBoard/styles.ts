import {makeStyles} from 'theme';

const GHOST_SIZE = 76;

export const useStyles = makeStyles(({colors, radius, space}) => ({
  fill: {flex: 1},
  away: {opacity: 0.3},
  vacancy: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.courtLine,
  },
  light: {
    position: 'absolute',
    inset: -4,
    borderRadius: radius.control + 4,
    borderWidth: 4,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  refusingLight: {borderColor: colors.warning, borderStyle: 'dashed'},
  ghost: {
    position: 'absolute',
    left: -GHOST_SIZE / 2,
    top: -GHOST_SIZE / 2,
    width: GHOST_SIZE,
    height: GHOST_SIZE,
    borderRadius: radius.control,
    boxShadow: `0 8px 20px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  benchTiles: {flexDirection: 'row', flexWrap: 'wrap'},
  // It grows upwards over the court, so that no tile moves.
  refusal: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.sm,
    pointerEvents: 'none',
  },
  verdict: {justifyContent: 'space-between'},
  system: {flexShrink: 1},
}));
