import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { Category } from '../../common/categories/categories';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';
import { type FormHours, toApiHours, toFormHours } from './hours/formHours';

export interface StoreFormValues {
  photos: FormPhoto[];
  name: string;
  category: Category | null;
  description: string;
  address: string;
  position: Coordinates | null;
  phone: string;
  hours: FormHours;
}

/** Without `store`, returns the values of an empty form. */
export function toStoreFormValues(store: Partial<Schemas['Store']> = {}): StoreFormValues {
  const { name = '', category = null, description = '', address = '', lat = null, lng = null } = store;

  return {
    photos: toFormPhotos(store),
    name,
    category,
    description,
    address,
    position: lat === null || lng === null ? null : { lat, lng },
    phone: store.formattedPhone ?? '',
    hours: toFormHours(store.hours ?? {}),
  };
}

export function toStoreRequestBody({
  photos,
  position,
  hours,
  ...otherValues
}: StoreFormValues): RequestBody<'createStore'> {
  return {
    ...otherValues,
    photos: toPhotoUrls(photos),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    hours: toApiHours(hours),
  };
}
