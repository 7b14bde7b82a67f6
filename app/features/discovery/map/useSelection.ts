import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

/** The selection and its setter. A change of `searchQuery` clears it, because it may no longer match. */
export function useSelection<Selection>(
  searchQuery: StoreSearchQuery,
): [Selection | null, (selection: Selection | null) => void] {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [previousQuery, setPreviousQuery] = useState(searchQuery);

  if (!shallowEqual(previousQuery, searchQuery)) {
    setPreviousQuery(searchQuery);
    setSelection(null);
  }
  return [selection, setSelection];
}
