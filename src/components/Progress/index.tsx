import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {makeStyles} from 'theme';
import {colors} from 'theme/colors';

const useStyles = makeStyles(({radius, space}) => ({
  spinner: {flexGrow: 1, padding: space.xl},
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  bar: {height: '100%', backgroundColor: colors.us},
}));

export function Loading(): ReactNode {
  const styles = useStyles();
  return (
    <ActivityIndicator
      size="large"
      color={colors.us}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

interface ProgressProps {
  label: string;
  done: number;
  total: number;
}

export function Progress({label, done, total}: ProgressProps): ReactNode {
  const styles = useStyles();
  const percent = total === 0 ? 0 : Math.round((100 * done) / total);
  return (
    <Stack>
      <Text tone="muted" align="center">
        {dotted(label, total > 0 && t('common.progress', {done, total}))}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
    </Stack>
  );
}
