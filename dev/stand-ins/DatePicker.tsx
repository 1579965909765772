import type {CSSProperties, ReactNode} from 'react';

import type {DatePickerProps} from 'services/types';
import {colors} from 'theme/colors';
import {baseSpace, baseTextSize, fonts, MIN_TOUCH, radius} from 'theme/tokens';

const style: CSSProperties = {
  minHeight: MIN_TOUCH,
  paddingInline: baseSpace.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.control,
  background: colors.raised,
  color: colors.text,
  font: `${baseTextSize.heading}px ${fonts.bold}`,
};

export function DatePicker({
  label,
  value,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      required
      style={style}
      onChange={({target}) => target.validity.valid && onChange(target.value)}
    />
  );
}
