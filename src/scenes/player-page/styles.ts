import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space}) => ({
  header: {paddingBottom: space.md},
  skill: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  figures: {alignItems: 'flex-start'},
  figure: {minWidth: '25%', paddingRight: space.sm},
}));
