import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '../geolocation/geolocation';
import type { MapRegion } from './map';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function toMapRegion(region: Region): MapRegion {
  // Android reports east minus west, which is negative across the antimeridian.
  const lngDelta = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { ...toCoordinates(region), latDelta: region.latitudeDelta, lngDelta };
}
