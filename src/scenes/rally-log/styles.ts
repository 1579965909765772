import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, radius, space, textSize}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  score: {
    minWidth: 4 * textSize.body,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  us: {backgroundColor: colors.us},
  them: {backgroundColor: colors.themTint, borderColor: colors.them},
  header: {paddingBottom: space.sm},
}));
