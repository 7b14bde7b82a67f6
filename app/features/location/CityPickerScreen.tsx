export function CityPickerScreen(): null {
  return null;
}
