import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useAppSelector } from '../../../state/hooks';
import { useSearchOrigin } from '../location/useSearchOrigin';

/** The origin and the radius as query parameters. Home shows no filter controls, so it applies no other filter. */
export function useSearchArea(): (Coordinates & { radius: number }) | null {
  const origin = useSearchOrigin();
  const radius = useAppSelector(state => state.searchFilters.radiusKm);

  return origin && { lat: origin.lat, lng: origin.lng, radius };
}
