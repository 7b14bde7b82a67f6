import type { Coordinates } from '../../../services/device/geolocation/geolocation';

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
