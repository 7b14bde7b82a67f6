import { iso1A2Code as lookUpCountryCode } from '@rapideditor/country-coder';
import { isSupportedCountry } from 'libphonenumber-js';
import ngeohash from 'ngeohash';

import { createFieldError } from '../../../http/apiError.ts';
import { normalizeProfileUrl, normalizeWebsite, normalizeWhatsApp } from '../../marketplace/stores/contactLinks.ts';
import { computeHoursColumns, type HoursColumns } from '../../marketplace/stores/openCondition.ts';
import { assertNoNewOverlap } from '../../marketplace/stores/openingHours.ts';
import { normalizePhone } from '../../marketplace/stores/phone.ts';
import type { StoreChanges } from '../../marketplace/stores/schemas.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { roundPosition } from './serviceArea.ts';
import { lookUpTimeZone } from './timeZoneLookup.ts';

const GEOHASH_LENGTH = 9;

type StoreFields = Omit<StoreChanges, 'photos'>;
type LocationColumns = Pick<StoreRow, 'lat' | 'lng' | 'geohash' | 'timeZone' | 'countryCode'>;
type ContactColumns = Pick<StoreRow, 'phone' | 'whatsapp' | 'website' | 'instagram' | 'facebook'>;
type StoreColumns = Partial<Pick<StoreRow, Exclude<keyof StoreFields, keyof HoursColumns>>> &
  LocationColumns &
  HoursColumns;

/** A territory has its own code only if it has its own telephone numbering plan: Réunion is RE, and Ceuta is ES. */
export function findCountryCode(lat: number, lng: number): string | null {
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

export function computeContactColumns(
  { phone, whatsapp, website, instagram, facebook }: Partial<ContactColumns>,
  countryCode: string | null,
): ContactColumns {
  return {
    phone: phone ? normalizePhone(phone, countryCode) : null,
    whatsapp: whatsapp ? normalizeWhatsApp(whatsapp, countryCode) : null,
    website: website ? normalizeWebsite(website) : null,
    instagram: instagram ? normalizeProfileUrl(instagram, 'instagram') : null,
    facebook: facebook ? normalizeProfileUrl(facebook, 'facebook') : null,
  };
}

/** Returns `fields` as they are stored, with the columns that derive from them. `store` is absent for a new store. */
export function computeStoreColumns(fields: StoreFields, store?: StoreRow): StoreColumns {
  const { lat = null, lng = null, serviceRadiusKm = null, hours = {}, specialHours } = { ...store, ...fields };
  assertNoNewOverlap(hours, store?.hours);
  const isServiceArea = serviceRadiusKm !== null;
  const position = isServiceArea && lat !== null && lng !== null ? roundPosition(lat, lng) : { lat, lng };
  const locationColumns = computeLocationColumns(position.lat, position.lng);

  return {
    ...fields,
    ...locationColumns,
    ...(isServiceArea && { address: '' }),
    ...computeContactColumns({ ...store, ...fields }, locationColumns.countryCode),
    ...computeHoursColumns(hours, specialHours),
  };
}
