import type {ReactNode} from 'react';

import {GradientFill} from 'components/GradientFill';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {sideGradients} from 'theme/colors';

import {useStyles} from './styles';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** One main button to a screen. */
  kind?: 'main' | 'plain' | 'quiet' | 'danger';
  /** Shares a row evenly with its neighbours. */
  fill?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'plain',
  fill,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = kind === 'danger' ? 'usText' : 'text';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[kind], fill && styles.fill, style]}
      {...props}>
      {kind === 'main' && (
        <GradientFill colors={sideGradients.us} direction="diagonal" />
      )}
      {icon && <Icon name={icon} tone={tone} />}
      <Text
        variant={kind === 'main' ? 'title' : 'label'}
        tone={tone}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

export function IconButton({
  icon,
  label,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconOnly, style]} {...props}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}
