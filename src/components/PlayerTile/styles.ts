import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';

import {makeStyles} from 'theme';
import {positionColors} from 'theme/colors';
import {fonts} from 'theme/tokens';

const RING = 3;

export const inks = StyleSheet.create(
  mapValues(positionColors, ({text}) => ({color: text})),
);

export const useStyles = makeStyles(({colors, radius, space, textSize}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    top: 4,
    fontFamily: fonts.bold,
    fontSize: textSize.tiny,
  },
  zone: {left: space.sm},
  letters: {right: space.sm},
  smallLetters: {right: 5, fontSize: 9},
  number: {fontFamily: fonts.black},
  small: {fontSize: 22, lineHeight: 26},
  medium: {fontSize: 30, lineHeight: 34},
  large: {fontSize: 46, lineHeight: 52},
  caption: {
    maxWidth: '100%',
    fontFamily: fonts.bold,
    fontSize: textSize.caption,
  },
  // White on dark, so that the ring shows on the libero's white tile too.
  outerRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    borderWidth: RING,
    borderColor: colors.text,
  },
  innerRing: {
    flex: 1,
    borderRadius: radius.control - RING,
    borderWidth: 2,
    borderColor: colors.ink,
  },
}));
