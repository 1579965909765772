import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, radius, space, textSize}) => ({
  panel: {padding: 0, gap: 0},
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  advice: {padding: space.md, paddingTop: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  start: {
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  current: {borderColor: colors.text},
  chance: {width: 6 * textSize.caption},
}));
