import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {makeStyles} from 'theme';

const useStyles = makeStyles(({space}) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.lg,
  },
  picture: {alignItems: 'center'},
}));

interface EmptyStateProps {
  icon?: IconName;
  picture?: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in for content that is empty, missing or failed. */
export function EmptyState({
  icon,
  picture,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="md" style={styles.state}>
      <View style={styles.picture}>
        {icon ? <Icon name={icon} size={44} tone="muted" /> : picture}
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
      {children}
    </Stack>
  );
}
