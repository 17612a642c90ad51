import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from '../components';

/** Turns the picker to `instant` through every step that the platform has, and gives its first options. */
function pick(instant) {
  const date = new Date(instant);
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  if (Platform.OS === 'ios') {
    const { props } = screen.UNSAFE_getByType('DateTimePicker');
    act(() => props.onValueChange({}, date));
    fireEvent.press(screen.getByText('Done'));
    return props;
  }
  const { calls } = DateTimePickerAndroid.open.mock;
  for (const [dialog] of calls) act(() => dialog.onValueChange({}, date));
  return calls[0][0];
}

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test('a day is read on the IST clock, within whole IST days', () => {
  const onChange = jest.fn();
  render(<DateInput label="When" value="2027-01-06" min="2027-01-06" max="2027-01-31" onChange={onChange} />);
  expect(pick('2027-01-17T19:00:00Z')).toMatchObject({
    timeZoneName: 'Asia/Kolkata',
    minimumDate: new Date('2027-01-06T00:00:00+05:30'),
    maximumDate: new Date('2027-01-31T23:59:59.999+05:30'),
  });
  expect(onChange.mock.calls).toEqual([['2027-01-18']]);
});

test('a time is given once, to the minute', () => {
  const onChange = jest.fn();
  render(<DateInput withTime label="When" value="2027-01-06T04:30:00.000Z" onChange={onChange} />);
  pick('2027-01-07T17:30:42+05:30');
  expect(onChange.mock.calls).toEqual([['2027-01-07T12:00:00.000Z']]);
});
