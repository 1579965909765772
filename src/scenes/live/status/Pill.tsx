import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {FittedText} from 'components/Text';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';

interface PillProps {
  label: string;
  name?: string;
  icon?: IconName;
  isOffer?: boolean;
  onPress(): void;
}

/** Looks slim, and takes touches over the line's whole height. */
export function Pill({
  label,
  name = label,
  icon,
  isOffer,
  onPress,
}: PillProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={name} style={styles.pillTarget} onPress={onPress}>
      <View style={[styles.pill, isOffer && styles.offer]}>
        <FittedText
          variant="captionBold"
          tone={isOffer ? 'warning' : 'text'}
          style={styles.pillLabel}>
          {label}
        </FittedText>
        {icon && <Icon name={icon} size={14} />}
      </View>
    </Touchable>
  );
}
