import type { Schemas } from '../../../services/api/apiTypes';
import { useOfflineResults } from '../../../services/api/useOfflineResults';

/** While offline, the landmarks whose guides open from the cache, in any city. Empty while online. */
export function useOfflineLandmarks(): Schemas['Landmark'][] {
  return useOfflineResults('/landmarks/{id}').map(({ result }) => result);
}
