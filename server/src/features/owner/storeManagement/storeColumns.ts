import lookUpTimeZone from '@photostructure/tz-lookup';
import { iso1A2Code as lookUpCountryCode } from '@rapideditor/country-coder';
import { isSupportedCountry } from 'libphonenumber-js';
import ngeohash from 'ngeohash';

import { createFieldError } from '../../../http/apiError.ts';
import { formatOpenMinutes } from '../../marketplace/stores/openingHours.ts';
import { normalizePhone } from '../../marketplace/stores/phone.ts';
import type { StoreChanges } from '../../marketplace/stores/schemas.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';

const GEOHASH_LENGTH = 9;

type StoreFields = Omit<StoreChanges, 'photos'>;
type LocationColumns = Pick<StoreRow, 'lat' | 'lng' | 'geohash' | 'timeZone' | 'countryCode'>;
type StoreColumns = Partial<Pick<StoreRow, keyof StoreFields>> & LocationColumns & { openMinutes: string };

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

/** Returns `fields` as they are stored, with the columns that derive from them. `store` is absent for a new store. */
export function computeStoreColumns(fields: StoreFields, store?: StoreRow): StoreColumns {
  const { lat = null, lng = null, phone = null, hours = {} } = { ...store, ...fields };
  const locationColumns = computeLocationColumns(lat, lng);

  return {
    ...fields,
    ...locationColumns,
    phone: phone ? normalizePhone(phone, locationColumns.countryCode) : null,
    openMinutes: formatOpenMinutes(hours),
  };
}
