export function FakeDatePicker() {
  return null;
}
