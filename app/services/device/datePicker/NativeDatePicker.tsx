export function NativeDatePicker(): null {
  return null;
}
