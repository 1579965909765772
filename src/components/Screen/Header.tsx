import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/Button';
import {FittedText} from 'components/Text';
import {t} from 'i18n';

import {useStyles} from './styles';

export interface HeaderProps {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function Header({
  title,
  leading = <BackButton />,
  actions,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerEnd}>{leading}</View>
      <FittedText variant="title" role="heading" align="center" fill>
        {title}
      </FittedText>
      <View style={styles.headerEnd}>{actions}</View>
    </View>
  );
}
