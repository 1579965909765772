import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  header: {paddingBottom: space.sm},
  deleteTeam: {marginTop: space.xl},
}));
