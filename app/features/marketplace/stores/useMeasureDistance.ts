import type { Schemas } from '../../../services/api/apiTypes';
import { computeDistanceKm } from '../../common/location/geometry';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';

/** Returns the function that gives a store's distance in kilometres from the search origin, if both have a position. */
export function useMeasureDistance(): (store: Pick<Schemas['Store'], 'lat' | 'lng'>) => number | undefined {
  const origin = useSearchOrigin();

  return function measureDistance({ lat, lng }) {
    return origin && lat !== null && lng !== null ? computeDistanceKm(origin, { lat, lng }) : undefined;
  };
}
