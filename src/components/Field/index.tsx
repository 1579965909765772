import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextInput, type TextInputProps} from 'react-native';

import {Labelled} from 'components/Labelled';
import {makeStyles} from 'theme';
import {colors} from 'theme/colors';
import {fonts} from 'theme/tokens';

const useStyles = makeStyles(({radius, space, textSize}) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: textSize.heading,
  },
  invalid: {borderColor: colors.warning},
}));

interface FieldProps<
  Values extends FieldValues,
  Parsed,
> extends TextInputProps {
  label: string;
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. */
export function Field<Values extends FieldValues, Parsed>({
  label,
  control,
  name,
  ...props
}: FieldProps<Values, Parsed>): ReactNode {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        autoCorrect={false}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={colors.muted}
        style={[styles.input, fieldState.invalid && styles.invalid]}
        {...props}
      />
    </Labelled>
  );
}
