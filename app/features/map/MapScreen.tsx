export function MapScreen(): null {
  return null;
}
