import {makeStyles} from 'theme';

export const ARROW_SIZE = 14;

export function courtWidth(isTablet: boolean): number {
  return isTablet ? 87 : 72;
}

export const useStyles = makeStyles(({colors, space, textSize, isTablet}) => ({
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
    width: 1.8 * textSize.body + courtWidth(isTablet),
  },
  figure: {flex: 1},
  arrow: {width: ARROW_SIZE},
}));
