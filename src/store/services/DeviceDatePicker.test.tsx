import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const handlers = { onPick: jest.fn(), onDismiss: jest.fn() };
  render(<DeviceDatePicker value="2027-03-01" Frame={View} {...handlers} />);
  return { ...handlers, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test('opens on local midnight and reports the local day once', () => {
  const { picker, onPick } = renderPicker();
  expect(picker.props.value).toEqual(new Date(2027, 2, 1));
  fireEvent(picker, 'valueChange', {}, new Date(2027, 11, 31, 23, 59));
  if (Platform.OS === 'ios') fireEvent(picker, 'confirm');
  expect(onPick.mock.calls).toEqual([['2027-12-31']]);
});

test('dismissing picks nothing', () => {
  const { picker, onPick, onDismiss } = renderPicker();
  const dialog = Platform.OS === 'ios' ? screen.UNSAFE_getByType(View) : picker;
  dialog.props.onDismiss();
  expect([onDismiss.mock.calls.length, onPick.mock.calls.length]).toEqual([1, 0]);
});
