import {makeStyles} from 'theme';
import {MIN_TOUCH} from 'theme/tokens';

import {keyGap} from '../styles';

export const useStyles = makeStyles(theme => {
  const {colors, radius, textSize, isTablet, width, height} = theme;
  const centred = {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const keysWidth = width > height ? width / 2 : width;
  return {
    row: {
      flexGrow: isTablet ? 0.6 : 0.3,
      flexBasis: MIN_TOUCH,
      flexDirection: 'row',
      gap: keyGap(theme),
    },
    key: {
      ...centred,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.raised,
    },
    us: {borderColor: colors.us, backgroundColor: colors.usTint},
    them: {borderColor: colors.them, backgroundColor: colors.themTint},
    selected: {borderColor: colors.text, backgroundColor: colors.text},
    // "Attack error" has to fit a quarter of the row, in large text too.
    keyLabel: {fontSize: Math.min(textSize.heading, keysWidth / 29)},
    point: {...centred, borderRadius: radius.panel, overflow: 'hidden'},
    pointLabel: {fontSize: isTablet ? 30 : 23},
  };
});
