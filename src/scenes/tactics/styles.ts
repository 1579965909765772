import {makeStyles} from 'theme';
import type {ColorName} from 'theme/colors';
import type {Contrast} from 'volleyball/tactics/findings';

/** Only what is clear gets a strong colour. */
export function contrastTone({isClear, isWeak}: Contrast): ColorName {
  if (!isClear) {
    return 'themText';
  }
  return isWeak ? 'warning' : 'good';
}

export const useStyles = makeStyles(({colors, radius, space}) => ({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  weak: {borderColor: colors.warning},
  strong: {borderColor: colors.good},
  ruled: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
