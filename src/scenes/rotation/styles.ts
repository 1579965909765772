import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space}) => ({
  tab: {flex: 1, paddingHorizontal: 0},
  spread: {justifyContent: 'space-between'},
  ruled: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  barName: {width: '36%'},
  barCount: {minWidth: 38},
  rally: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
}));
