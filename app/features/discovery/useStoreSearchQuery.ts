import type { Coordinates } from '../../services/device/geolocation/geolocation';
import { useAppSelector } from '../../state/hooks';
import type { Category } from '../categories/categories';
import { useSearchOrigin } from '../location/useSearchOrigin';

/** The query parameters that `GET /stores` and `GET /map/markers` share. */
export interface StoreSearchQuery extends Coordinates {
  radius: number;
  q?: string;
  category?: Category;
  hasOffer?: boolean;
  openNow?: boolean;
}

/** Combines the search origin, the filters and `text`. Returns `null` while there is no origin. */
export function useStoreSearchQuery(text = ''): StoreSearchQuery | null {
  const origin = useSearchOrigin();
  const { radiusKm, category, hasOffer, openNow } = useAppSelector(state => state.searchFilters);

  if (!origin) {
    return null;
  }
  return {
    lat: origin.lat,
    lng: origin.lng,
    radius: radiusKm,
    q: text.trim() || undefined,
    category: category ?? undefined,
    hasOffer: hasOffer || undefined,
    openNow: openNow || undefined,
  };
}
