export function PreviewMapView(): null {
  return null;
}
