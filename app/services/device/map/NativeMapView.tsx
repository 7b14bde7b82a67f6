import type { MapViewProps } from './map';

export function NativeMapView(_props: MapViewProps): null {
  return null;
}
