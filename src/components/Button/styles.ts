import {makeStyles} from 'theme';
import {MIN_TOUCH} from 'theme/tokens';

export const useStyles = makeStyles(({colors, radius, space, isShort}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  main: {minHeight: isShort ? MIN_TOUCH : 56, borderRadius: radius.panel},
  plain: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  quiet: {paddingHorizontal: space.sm},
  danger: {
    backgroundColor: colors.usTint,
    borderWidth: 1,
    borderColor: colors.us,
  },
  fill: {flex: 1, alignSelf: 'stretch'},
  label: {flexShrink: 1},
  iconOnly: {alignItems: 'center', justifyContent: 'center'},
}));
