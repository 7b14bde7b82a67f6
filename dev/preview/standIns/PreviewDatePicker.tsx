export function PreviewDatePicker(): null {
  return null;
}
