import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, radius, space, height}) => ({
  // Short enough that the comparison shows below it, and the screen can be scrolled past it.
  longList: {height: Math.min(260, 0.4 * height)},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  chosen: {borderColor: colors.us, backgroundColor: colors.usTint},
}));
