import {makeStyles, type Theme} from 'theme';
import {MIN_TOUCH} from 'theme/tokens';

/** The gap between two controls. */
export function keyGap({isTablet, height}: Theme): number {
  if (isTablet) {
    return 8;
  }
  return height < 700 ? 4 : 6;
}

export const useStyles = makeStyles(theme => {
  const {space, width} = theme;
  const gap = keyGap(theme);
  return {
    inset: {
      paddingHorizontal: width < 380 ? space.sm : space.md,
      paddingBottom: space.sm,
    },
    untitled: {paddingTop: space.sm},
    column: {flex: 1, gap},
    columns: {flex: 1, flexDirection: 'row', gap: space.md},
    flank: {width: '21%', gap: space.md},
    // The least height holds two rows of tiles and the lines above and below them.
    play: {flexGrow: 8, flexBasis: 4 * MIN_TOUCH},
    points: {flexGrow: 1.5, flexBasis: 56, flexDirection: 'row', gap},
    glance: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      height: 2 * space.md,
    },
  };
});
