import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

/** The selected place and its setter. A change of `searchQuery` clears it, because the place may no longer match. */
export function useSelection<Place>(searchQuery: StoreSearchQuery): [Place | null, (place: Place | null) => void] {
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);
  const [previousQuery, setPreviousQuery] = useState(searchQuery);

  if (!shallowEqual(previousQuery, searchQuery)) {
    setPreviousQuery(searchQuery);
    setSelectedPlace(null);
  }
  return [selectedPlace, setSelectedPlace];
}
