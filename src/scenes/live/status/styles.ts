import {makeStyles} from 'theme';
import {MIN_TOUCH} from 'theme/tokens';

import {keyGap} from '../styles';

export const useStyles = makeStyles(theme => {
  const {colors, radius, space} = theme;
  return {
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      height: MIN_TOUCH,
      marginTop: keyGap(theme) / 2,
    },
    shortcuts: {flexDirection: 'row', gap: space.sm},
    shortcut: {alignItems: 'center', justifyContent: 'center'},
    hidden: {display: 'none'},
    pillTarget: {flexShrink: 1, justifyContent: 'center'},
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      height: 36,
      paddingHorizontal: space.md,
      borderRadius: radius.pill,
      backgroundColor: colors.raised,
    },
    pillLabel: {flexShrink: 1},
    offer: {
      borderWidth: 1,
      borderColor: colors.warning,
      backgroundColor: colors.warningTint,
    },
  };
});
