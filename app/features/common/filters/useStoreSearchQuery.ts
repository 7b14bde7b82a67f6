import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useAppSelector } from '../../../state/hooks';
import type { Category } from '../categories/categories';
import type { StoreAttribute } from '../categories/storeAttributes';
import { useSearchOrigin } from '../location/useSearchOrigin';
import { type Flags, listActiveFlags } from './flagFilters';

/** The query parameters that `GET /stores` and `GET /map/markers` share. */
export interface StoreSearchQuery extends Coordinates, Partial<Flags> {
  radius: number;
  q?: string;
  category?: Category;
  attribute?: StoreAttribute[];
  openAt?: string;
}

/** Combines the search origin, the filters and `text`. Returns `null` while there is no origin. */
export function useStoreSearchQuery(text = ''): StoreSearchQuery | null {
  const origin = useSearchOrigin();
  const filters = useAppSelector(state => state.searchFilters);

  if (!origin) {
    return null;
  }
  return {
    lat: origin.lat,
    lng: origin.lng,
    radius: filters.radiusKm,
    q: text.trim() || undefined,
    category: filters.category ?? undefined,
    attribute: filters.attributes.length > 0 ? filters.attributes : undefined,
    openAt: filters.openAt ?? undefined,
    ...Object.fromEntries(listActiveFlags(filters).map(name => [name, true])),
  };
}
