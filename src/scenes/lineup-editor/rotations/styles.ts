import {makeStyles, type Theme} from 'theme';
import {COLUMN_WIDTH} from 'theme/tokens';

/** What the screen, and then each card, needs in height besides the courts. */
const SCREEN_CHROME = 284;
const CARD_CHROME = 5.9;
const MIN_COURT_WIDTH = 96;

/** The grid that best shows all six courts at once. */
export function gridIn({width, height, space, textSize, isShort}: Theme): {
  columns: number;
  courtWidth: number;
} {
  const uprightColumns = height < 720 ? 3 : 2;
  const sidewaysColumns = isShort ? 6 : 3;
  const columns = width > height ? sidewaysColumns : uprightColumns;
  const page = Math.min(width, 2 * COLUMN_WIDTH) - 2 * space.md;
  const byWidth = (isShort ? 0.87 : 1) * (page / columns) - space.lg;
  const rowHeight = (height - SCREEN_CHROME) / (6 / columns);
  const byHeight = 1.5 * (rowHeight - CARD_CHROME * textSize.heading);
  return {
    columns,
    courtWidth: Math.floor(
      Math.min(byWidth, Math.max(MIN_COURT_WIDTH, byHeight)),
    ),
  };
}

export const useStyles = makeStyles(({space}) => ({
  controls: {justifyContent: 'space-between'},
  row: {alignItems: 'stretch'},
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  link: {marginTop: 'auto'},
  linkText: {flexShrink: 1},
}));
