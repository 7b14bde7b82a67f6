import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';

const MAX_LOCAL_DISTANCE_KM = 50;

/** Every landmark, nearest to the search origin first. The query is idle while there is no origin. */
export function useNearestLandmarks(): PagedQuery<Schemas['NearbyLandmark']> {
  const origin = useSearchOrigin();

  return usePagedApiQuery('/landmarks', origin && { query: { lat: origin.lat, lng: origin.lng } });
}

/** `landmarks` are ordered by distance. */
export function areLandmarksDistant(landmarks: Schemas['NearbyLandmark'][]): boolean {
  const [nearestLandmark] = landmarks;
  return nearestLandmark !== undefined && nearestLandmark.distanceKm > MAX_LOCAL_DISTANCE_KM;
}
