import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

function buildProps() {
  return {
    value: '2027-03-01',
    locale: 'ar',
    onChange: jest.fn(),
    onClose: jest.fn(),
    renderSheet: calendar => calendar,
  };
}

function renderAndroidPicker(props) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  render(<NativeDatePicker {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('NativeDatePicker', () => {
  it("reports the day picked on iOS's calendar in the phone's time zone", () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const props = buildProps();
    render(<NativeDatePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 2, 8, 0, 0));

    expect(props.onChange).toHaveBeenCalledWith('2027-03-08');
  });

  it("reports the day picked in Android's dialog, and closes", () => {
    const props = buildProps();

    renderAndroidPicker(props).onValueChange({}, new Date(2027, 2, 8, 23, 59));

    expect(props.onChange).toHaveBeenCalledWith('2027-03-08');
    expect(props.onClose).toHaveBeenCalled();
  });

  it("closes without a change when Android's dialog is dismissed", () => {
    const props = buildProps();

    renderAndroidPicker(props).onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  it("does not reopen Android's dialog when its callbacks change", () => {
    renderAndroidPicker(buildProps());

    screen.rerender(<NativeDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
