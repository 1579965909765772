import {makeStyles} from 'theme';
import {MIN_TOUCH} from 'theme/tokens';

import {keyGap} from '../styles';

export const useStyles = makeStyles(theme => {
  const {colors, radius, space, isTablet} = theme;
  const gap = keyGap(theme);
  const sidelineWidth = isTablet ? 72 : MIN_TOUCH;
  return {
    area: {flex: 1, flexDirection: 'row', gap},
    court: {flex: 1},
    ball: {
      position: 'absolute',
      top: space.xs,
      left: space.lg + 2,
    },
    sideline: {
      alignSelf: 'flex-end',
      gap,
      width: sidelineWidth,
      height: '100%',
      maxHeight: 100 + sidelineWidth,
    },
    liberoKey: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.raised,
    },
  };
});
