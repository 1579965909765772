import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Chip} from 'components/Chip';
import {Labelled} from 'components/Labelled';
import {Row} from 'components/Layout';

export interface Option<Value> {
  value: Value;
  label: string;
  /** The accessible name, where the label alone says too little. */
  name?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

const GROUP_ROLES = {radio: 'radiogroup', tab: 'tablist'} as const;

interface OptionsLook {
  role?: keyof typeof GROUP_ROLES;
  gap?: 'xs' | 'sm';
  style?: StyleProp<ViewStyle>;
  chipStyle?: StyleProp<ViewStyle>;
}

/** A row of chips with one chosen. Its label is only spoken. */
export function Options<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  gap,
  style,
  chipStyle,
}: OptionsProps<Value> & OptionsLook): ReactNode {
  return (
    <Row
      wrap
      gap={gap}
      style={style}
      role={GROUP_ROLES[role]}
      aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          aria-label={option.name ?? option.label}
          leading={option.leading}
          disabled={option.disabled}
          selected={option.value === value}
          style={chipStyle}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** A form field with one choice among a few. */
export function Choice<Value>({
  error,
  ...props
}: OptionsProps<Value> & {error?: string}): ReactNode {
  return (
    <Labelled label={props.label} error={error}>
      <Options {...props} />
    </Labelled>
  );
}
