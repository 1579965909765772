import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, radius, space}) => ({
  set: {
    flexGrow: 1,
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  us: {backgroundColor: colors.usTint, borderColor: colors.us},
  them: {backgroundColor: colors.themTint, borderColor: colors.them},
  unfinished: {borderColor: colors.outline, borderStyle: 'dashed'},
}));
