import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors}) => ({
  resume: {borderColor: colors.warning},
}));
