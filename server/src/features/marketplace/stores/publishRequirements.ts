import { ApiError } from '../../../http/apiError.ts';
import type { Store } from './schemas.ts';
import type { StoreRow } from './storeRows.ts';

type RequiredColumns = Pick<StoreRow, 'ownerId' | 'category' | 'lat' | 'photoIds'>;

export function listMissingFields(store: RequiredColumns): Store['missingFields'] {
  const missingFields: Store['missingFields'] = [];
  if (store.category === null) {
    missingFields.push('category');
  }
  if (store.lat === null) {
    missingFields.push('lat', 'lng');
  }
  // An unclaimed store needs no photo.
  if (store.ownerId !== null && store.photoIds.length === 0) {
    missingFields.push('photos');
  }
  return missingFields;
}

export function assertPublishable(store: RequiredColumns): void {
  const missingFields = listMissingFields(store);
  if (missingFields.length > 0) {
    throw new ApiError('store_incomplete', `A published store requires ${missingFields.join(', ')}`, {
      fieldErrors: missingFields.map(path => ({ path, code: 'required' })),
    });
  }
}
