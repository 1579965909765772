import type {ReactNode} from 'react';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {makeStyles} from 'theme';

const useStyles = makeStyles(({colors, radius, space}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selected: {backgroundColor: colors.us, borderColor: colors.text},
  label: {flexShrink: 1},
}));

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  selected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  leading,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}>
      {leading}
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} />}
    </Touchable>
  );
}
