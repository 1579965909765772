import {makeStyles} from 'theme';

export const useStyles = makeStyles(
  ({colors, radius, space, isShort, isTablet}) => ({
    // Leaves room for the comparison, and ends mid-row to show that it scrolls.
    longList: {height: (isShort ? 2.5 : 4.5) * (isTablet ? 64 : 56)},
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
  }),
);
