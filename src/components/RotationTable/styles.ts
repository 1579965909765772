import {makeStyles} from 'theme';

export const COURT_WIDTH = 74;
export const ARROW_SIZE = 14;
const NAME_WIDTH = 28;

export const useStyles = makeStyles(({colors, space}) => ({
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs},
  ruled: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: NAME_WIDTH + COURT_WIDTH,
  },
  figure: {flex: 1},
  arrow: {width: ARROW_SIZE},
}));
