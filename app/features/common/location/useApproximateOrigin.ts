import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useSearchOrigin } from './useSearchOrigin';

/** About one kilometre, so that a short walk keeps the query key of the news and the banners. */
const DECIMAL_COUNT = 2;

/** The query parameters that select content by its area. They are empty without a search origin. */
export function useApproximateOrigin(): Partial<Coordinates> {
  const origin = useSearchOrigin();

  return origin
    ? { lat: Number(origin.lat.toFixed(DECIMAL_COUNT)), lng: Number(origin.lng.toFixed(DECIMAL_COUNT)) }
    : {};
}
