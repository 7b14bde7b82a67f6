import { TextInput } from 'react-native';

/** Pick a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-03-08')`. */
export function FakeDatePicker({ value, onChange, onClose }) {
  function pickDate(date) {
    onChange(date);
    onClose();
  }

  return <TextInput aria-label="Date picker" value={value} onChangeText={pickDate} />;
}
