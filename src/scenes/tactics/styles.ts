import {makeStyles} from 'theme';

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
