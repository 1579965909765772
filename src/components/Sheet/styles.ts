import {makeStyles} from 'theme';
import {COLUMN_WIDTH} from 'theme/tokens';

export const useStyles = makeStyles(({colors, radius, space}) => ({
  sheet: {
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    padding: space.xs,
  },
  scroll: {flexGrow: 0, flexShrink: 1},
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
}));
