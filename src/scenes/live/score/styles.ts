import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, radius, space}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  compact: {height: 80},
  panel: {paddingVertical: space.sm},
  half: {flex: 1},
  middle: {paddingHorizontal: space.xs},
  column: {flex: 1.6, justifyContent: 'center', gap: space.sm},
  stake: {
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.warning,
    color: colors.ink,
    overflow: 'hidden',
  },
}));
