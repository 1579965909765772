import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  headings: {alignItems: 'flex-end'},
  ruled: {minHeight: 40, borderTopWidth: 1, borderTopColor: colors.hairline},
  figure: {flex: 1},
}));
