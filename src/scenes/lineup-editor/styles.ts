import {makeStyles} from 'theme';
import {COLUMN_WIDTH} from 'theme/tokens';

export const useStyles = makeStyles(({space, widthClass}) => {
  const isCompact = widthClass === 'compact';
  return {
    tabs: {justifyContent: 'center'},
    tab: isCompact ? {flexGrow: 1, paddingHorizontal: space.xs} : {},
    // Reaches into the screen's margins, so that a lifted tile is not cut off at the court's edge.
    scroll: {marginHorizontal: -space.md, marginBottom: -space.sm},
    page: {flexGrow: 1, gap: space.md, paddingHorizontal: space.md},
    record: {alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH},
    headerSave: {paddingHorizontal: space.xl, marginRight: space.sm},
  };
});
