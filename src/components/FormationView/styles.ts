import {makeStyles} from 'theme';
import {fonts, MIN_TOUCH} from 'theme/tokens';

export const useStyles = makeStyles(({colors, radius, isTablet}) => {
  const size = isTablet ? 68 : MIN_TOUCH;
  const badge = 0.36 * size;
  return {
    // Centred on the point that `left` and `top`, or a transform, give it.
    place: {
      position: 'absolute',
      width: size,
      height: size,
      marginLeft: -size / 2,
      marginTop: -size / 2,
    },
    marker: {
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
      pointerEvents: 'none',
    },
    ring: {
      position: 'absolute',
      inset: -7,
      borderRadius: radius.pill,
      borderWidth: 3,
      borderColor: colors.text,
    },
    faultRing: {borderColor: colors.warning, borderStyle: 'dashed'},
    number: {
      fontFamily: fonts.black,
      fontSize: 0.4 * size,
      lineHeight: 0.46 * size,
    },
    small: {
      fontFamily: fonts.bold,
      fontSize: 0.22 * size,
      lineHeight: 0.27 * size,
      color: colors.text,
    },
    zone: {
      position: 'absolute',
      top: -2,
      left: -0.65 * badge,
      width: badge,
      height: badge,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.ink,
    },
    court: {alignSelf: 'center'},
  };
});
