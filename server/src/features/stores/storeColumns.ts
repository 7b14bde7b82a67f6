import lookUpTimeZone from '@photostructure/tz-lookup';
import { iso1A2Code as lookUpCountryCode } from '@rapideditor/country-coder';
import { isSupportedCountry } from 'libphonenumber-js';
import ngeohash from 'ngeohash';

import type { Database } from '../../database/connection.ts';
import { createFieldError } from '../../http/apiError.ts';
import { resolvePhotoIds } from '../media/photoIds.ts';
import { formatOpenMinutes } from './openingHours.ts';
import { normalizePhone } from './phone.ts';
import type { StoreChanges } from './schemas.ts';
import type { StoreRow } from './storeRows.ts';

const GEOHASH_LENGTH = 9;

type EditableFields = Pick<
  StoreRow,
  'ownerId' | 'name' | 'category' | 'description' | 'photoIds' | 'address' | 'lat' | 'lng' | 'phone' | 'hours'
>;
type LocationColumns = Pick<StoreRow, 'lat' | 'lng' | 'geohash' | 'timeZone' | 'countryCode'>;
type StoreColumns = EditableFields & LocationColumns & { openMinutes: string };

export function createBlankStore(ownerId: string): EditableFields {
  return {
    ownerId,
    name: '',
    category: null,
    description: '',
    photoIds: [],
    address: '',
    lat: null,
    lng: null,
    phone: null,
    hours: {},
  };
}

/** A territory has its own code only if it has its own telephone numbering plan: Réunion is RE, and Ceuta is ES. */
function findCountryCode(lat: number, lng: number): string | null {
  const territoryCode = lookUpCountryCode([lng, lat], { level: 'territory' });
  return territoryCode && isSupportedCountry(territoryCode) ? territoryCode : lookUpCountryCode([lng, lat]);
}

export function computeLocationColumns(lat: number | null, lng: number | null): LocationColumns {
  if (lat === null && lng === null) {
    return { lat, lng, geohash: null, timeZone: 'UTC', countryCode: null };
  }
  if (lat === null || lng === null) {
    throw createFieldError(lat === null ? 'lat' : 'lng', 'required', 'lat and lng must be set together');
  }
  return {
    lat,
    lng,
    geohash: ngeohash.encode(lat, lng, GEOHASH_LENGTH),
    timeZone: lookUpTimeZone(lat, lng),
    countryCode: findCountryCode(lat, lng),
  };
}

/** Applies `changes` to `store`, and returns the columns to write, the derived ones included. */
export async function computeStoreColumns(
  database: Database,
  store: EditableFields,
  changes: StoreChanges,
): Promise<StoreColumns> {
  const { ownerId, name, category, description, address, lat, lng, phone, hours } = { ...store, ...changes };
  const locationColumns = computeLocationColumns(lat, lng);

  return {
    ownerId,
    name,
    category,
    description,
    address,
    ...locationColumns,
    phone: phone ? normalizePhone(phone, locationColumns.countryCode) : null,
    hours,
    openMinutes: formatOpenMinutes(hours),
    photoIds: changes.photos ? await resolvePhotoIds(database, ownerId, changes.photos) : store.photoIds,
  };
}
