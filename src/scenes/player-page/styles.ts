import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  header: {paddingBottom: space.md},
}));
