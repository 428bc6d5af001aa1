import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker, IosDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('./Sheet', () => ({ Sheet: 'Sheet' }));

const props = {
  date: '2027-03-01',
  minDate: '2026-01-10',
  maxDate: '2028-01-10',
  onPick: jest.fn(),
  onClose: jest.fn(),
};

function openIosPicker() {
  render(<IosDatePicker {...props} />);
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

function openAndroidPicker() {
  render(<AndroidDatePicker {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['iOS', openIosPicker],
  ['Android', openAndroidPicker],
])('the %s picker', (_platform, openPicker) => {
  test('receives the date and its limits in the device’s zone', () => {
    expect(openPicker()).toMatchObject({
      value: new Date('2027-03-01T12:00'),
      minimumDate: new Date('2026-01-10T12:00'),
      maximumDate: new Date('2028-01-10T12:00'),
    });
  });

  test.each(['00:00', '23:59'])('reports the picked date when its time is %s', (time) => {
    openPicker().onValueChange({}, new Date(`2027-06-05T${time}`));
    expect(props.onPick).toHaveBeenCalledWith('2027-06-05');
  });
});

test('the iOS picker stays open after a pick', () => {
  openIosPicker().onValueChange({}, new Date('2027-06-05T12:00'));
  expect(props.onClose).not.toHaveBeenCalled();
});

test('the Android picker closes after a pick', () => {
  openAndroidPicker().onValueChange({}, new Date('2027-06-05T12:00'));
  expect(props.onClose).toHaveBeenCalled();
});

test('a render does not reset the open Android dialog', () => {
  openAndroidPicker();
  screen.rerender(<AndroidDatePicker {...props} onClose={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
