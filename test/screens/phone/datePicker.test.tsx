import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Platform} from 'react-native';

import {DatePicker} from 'services/native/DatePicker';

function Form() {
  const [day, setDay] = useState('2026-03-29');
  return <DatePicker label="Date" value={day} onChange={setDay} />;
}

const button = () => screen.getByRole('button', {name: 'Date'});
const calendars = () =>
  screen.container.queryAll(({type}) => type === 'RNDateTimePicker');

afterEach(() => jest.restoreAllMocks());

test('iOS unfolds a calendar on the day, and folds it again', async () => {
  await render(<Form />);
  expect(button()).toHaveAccessibilityValue({text: '29 Mar 2026'});
  expect(calendars()).toHaveLength(0);

  await fireEvent.press(button());
  expect(new Date(calendars()[0].props.date)).toEqual(
    new Date(2026, 2, 29, 12),
  );

  await fireEvent.press(button());
  expect(calendars()).toHaveLength(0);
});

test.each([
  ['first', new Date(2027, 0, 1, 0, 0)],
  ['last', new Date(2027, 0, 1, 23, 59)],
])('the %s minute of a local day is that day', async (_minute, date) => {
  await render(<Form />);
  await fireEvent.press(button());
  await fireEvent(calendars()[0], 'change', {
    nativeEvent: {timestamp: date.getTime()},
  });
  expect(screen.getByText('1 Jan 2027')).toBeOnTheScreen();
});

test('Android opens its dialog on the day, and hands on the choice', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const onChange = jest.fn();
  await render(
    <DatePicker label="Date" value="2026-03-29" onChange={onChange} />,
  );

  await fireEvent.press(button());
  const [dialog] = open.mock.lastCall;
  expect(dialog).toMatchObject({
    mode: 'date',
    value: new Date(2026, 2, 29, 12),
  });
  expect(calendars()).toHaveLength(0);

  dialog.onValueChange({}, new Date(2028, 1, 29, 12));
  expect(onChange.mock.calls).toEqual([['2028-02-29']]);
});
