import {makeStyles} from 'theme';
import {fonts} from 'theme/tokens';

export const LINE_WIDTH = 2;

export const useStyles = makeStyles(({colors, radius, space, height}) => {
  const gutter = height < 700 ? space.xs : space.sm;
  return {
    fill: {flex: 1},
    net: {
      height: 5,
      borderTopLeftRadius: radius.small,
      borderTopRightRadius: radius.small,
      backgroundColor: colors.text,
    },
    bareNet: {height: LINE_WIDTH, backgroundColor: colors.text},
    floor: {
      position: 'absolute',
      inset: 0,
      borderWidth: LINE_WIDTH,
      borderTopWidth: 0,
      borderColor: colors.courtLine,
      borderBottomLeftRadius: radius.panel,
      borderBottomRightRadius: radius.panel,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    lines: {position: 'absolute'},
    row: {flex: 1, flexDirection: 'row'},
    fullRow: {
      gap: gutter,
      paddingVertical: gutter,
      paddingHorizontal: gutter + LINE_WIDTH,
    },
    bareRow: {gap: LINE_WIDTH, paddingTop: LINE_WIDTH},
    smallTile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.small,
    },
    emptyTile: {borderWidth: 1, borderColor: colors.outline},
    smallNumber: {fontFamily: fonts.black},
    smallLetters: {fontFamily: fonts.bold},
  };
});
