import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {setHours} from 'date-fns/setHours';
import {useState, type ReactNode} from 'react';
import {Keyboard, Platform} from 'react-native';

import {Button} from 'components/Button';
import {dateOfDay, dayOf, formatDay} from 'i18n/days';
import {colors} from 'theme/colors';

import type {DatePickerProps} from '../types';

// Pickers keep the time of day, and no clock change moves noon to another day.
const NOON = 12;

/** Android shows a dialog, and iOS unfolds a calendar under the button. */
export function DatePicker({
  label,
  value,
  onChange,
}: DatePickerProps): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false);
  const day = formatDay(value);
  const calendar = {
    mode: 'date',
    value: setHours(dateOfDay(value), NOON),
    onValueChange: (_event: unknown, date: Date): void => onChange(dayOf(date)),
  } as const;

  function showCalendar(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(calendar);
    } else {
      setUnfolded(!isUnfolded);
    }
  }

  return (
    <>
      <Button
        icon="calendar"
        label={day}
        aria-label={label}
        aria-valuetext={day}
        onPress={showCalendar}
      />
      {isUnfolded && (
        <DateTimePicker
          {...calendar}
          display="inline"
          themeVariant="dark"
          accentColor={colors.usText}
        />
      )}
    </>
  );
}
