import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { Category } from '../../common/categories/categories';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';
import { type FormHours, toApiHours, toFormHours } from './hours/formHours';
import { type FormSpecialRange, toApiSpecialHours, toFormSpecialHours } from './hours/formSpecialHours';

export interface StoreFormValues {
  photos: FormPhoto[];
  name: string;
  category: Category | null;
  specialty: string;
  description: string;
  serviceRadiusKm: number | null;
  address: string;
  position: Coordinates | null;
  phone: string;
  whatsapp: string;
  website: string;
  instagram: string;
  facebook: string;
  halal: Schemas['HalalStatus'] | null;
  attributes: Schemas['StoreAttribute'][];
  /** Whether the owner confirms a halal status or attributes that someone else stated. Null if there are none. */
  confirmsFacts: boolean | null;
  hours: FormHours;
  specialHours: FormSpecialRange[];
}

/** Without `store`, returns the values of an empty form. */
export function toStoreFormValues(store: Partial<Schemas['Store']> = {}): StoreFormValues {
  const { name = '', category = null, description = '', address = '', lat = null, lng = null } = store;
  const hasUnconfirmedFacts = [store.halalSource, store.attributesSource].some(source => source && source !== 'owner');

  return {
    photos: toFormPhotos(store),
    name,
    category,
    specialty: store.specialty ?? '',
    description,
    serviceRadiusKm: store.serviceRadiusKm ?? null,
    address,
    position: lat === null || lng === null ? null : { lat, lng },
    phone: store.formattedPhone ?? '',
    whatsapp: store.whatsapp ?? '',
    website: store.website ?? '',
    instagram: store.instagram ?? '',
    facebook: store.facebook ?? '',
    halal: store.halal ?? null,
    attributes: store.attributes ?? [],
    confirmsFacts: hasUnconfirmedFacts ? false : null,
    hours: toFormHours(store.hours ?? {}),
    specialHours: toFormSpecialHours(store.specialHours ?? []),
  };
}

export function toStoreRequestBody({
  photos,
  address,
  position,
  attributes,
  confirmsFacts: _confirmsFacts,
  hours,
  specialHours,
  ...otherValues
}: StoreFormValues): RequestBody<'createStore'> {
  return {
    ...otherValues,
    photos: toPhotoUrls(photos),
    address: otherValues.serviceRadiusKm === null ? address : '',
    // Sorted, so that an attribute that was switched off and on again is no edit.
    attributes: [...attributes].sort(),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    hours: toApiHours(hours),
    specialHours: toApiSpecialHours(specialHours),
  };
}
