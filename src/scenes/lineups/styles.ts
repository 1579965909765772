import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  card: {padding: 0, gap: 0},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  loss: {padding: space.md, paddingTop: 0},
}));
