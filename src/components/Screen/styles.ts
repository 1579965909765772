import {makeStyles} from 'theme';
import {COLUMN_WIDTH, MIN_TOUCH} from 'theme/tokens';

export const useStyles = makeStyles(({colors, space, isShort}) => ({
  ground: {flex: 1, backgroundColor: colors.ground},
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: isShort ? 0 : space.xs,
  },
  headerEnd: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.md,
    paddingBottom: isShort ? space.sm : space.md,
  },
  wide: {maxWidth: 2 * COLUMN_WIDTH},
  content: {flexGrow: 1, gap: space.md},
  footer: {gap: space.sm, paddingTop: space.sm},
}));
