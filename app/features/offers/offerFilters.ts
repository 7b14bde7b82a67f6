import type { Category } from '../categories/categories';
import { DEFAULT_RADIUS_KM } from '../location/radius';

export const OFFER_TYPE_FILTERS = ['all', 'free', 'reduced'] as const;

interface OfferFilters {
  type: (typeof OFFER_TYPE_FILTERS)[number];
  category: Category | null;
  radiusKm: number;
}

export const DEFAULT_OFFER_FILTERS: OfferFilters = { type: 'all', category: null, radiusKm: DEFAULT_RADIUS_KM };

export interface OfferFiltersProps {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
}
