import { type StoreAttribute, storeAttributeSchema } from '../../../marketplace/stores/storeFacts.ts';
import { findCountryCode } from '../../../owner/storeManagement/storeColumns.ts';
import { type Listing, truncateValue } from '../listings.ts';
import { hasArabicScript, joinNames } from '../names.ts';
import { findTrade } from './osmCategories.ts';
import type { OsmRow, Tags } from './osmParsing.ts';
import { classifyElement, describeArabCuisine, isArabicSpoken, readHalal } from './osmRelevance.ts';

/** These write 12 High Street, London N1. The others write Hauptstraße 12, 10115 Berlin. */
const NUMBER_FIRST_COUNTRIES = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'FR', 'LU'];
const POSTCODE_LAST_COUNTRIES = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ'];
const CARD_NAMES = ['cards', 'credit_cards', 'debit_cards', 'visa', 'mastercard', 'maestro', 'girocard'];

function readName({ name = '', 'name:ar': arabicName, 'name:en': englishName }: Tags): string {
  const isArabicOnly = hasArabicScript(name) && !/\p{Script=Latin}/u.test(name);
  return isArabicOnly ? joinNames(englishName, name) : joinNames(name || englishName, arabicName);
}

function readAddress(tags: Tags, countryCode: string): string {
  const streetName = tags['addr:street'] ?? tags['addr:place'];
  if (!streetName) {
    return tags['addr:full'] ?? '';
  }
  const street = [streetName, tags['addr:housenumber']];
  const locality = [tags['addr:postcode'], tags['addr:city']];
  return [
    NUMBER_FIRST_COUNTRIES.includes(countryCode) ? street.toReversed() : street,
    POSTCODE_LAST_COUNTRIES.includes(countryCode) ? locality.toReversed() : locality,
  ]
    .map(parts => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

function readContact(tags: Tags, key: string): string | null {
  return tags[key] ?? tags[`contact:${key}`] ?? null;
}

function readAttributes(tags: Tags): StoreAttribute[] {
  const isOffered = (key: string): boolean => /^(?:yes|only|designated)$/i.test(tags[key] ?? '');
  const flags: Partial<Record<StoreAttribute, boolean>> = {
    no_alcohol: (tags['drink:alcohol'] ?? tags.alcohol) === 'no',
    arabic_spoken: isArabicSpoken(tags),
    delivery: isOffered('delivery'),
    takeaway: isOffered('takeaway'),
    prayer_space: isOffered('prayer_room'),
    wheelchair_access: isOffered('wheelchair'),
    card_payment: CARD_NAMES.some(cardName => isOffered(`payment:${cardName}`)),
  };
  return storeAttributeSchema.options.filter(attribute => flags[attribute]);
}

export function readOsmRow({ rowNumber, osmId, position, tags }: OsmRow): Listing {
  const listing = { rowNumber, sourceId: osmId, ...classifyElement(tags) };
  const trade = findTrade(tags);
  if (!trade || listing.outcome === 'skipped') {
    return { ...listing, fields: { name: truncateValue(readName(tags)) } };
  }

  const countryCode = position && findCountryCode(position.lat, position.lng);
  const fields = {
    name: readName(tags),
    category: trade.category,
    specialty: describeArabCuisine(tags) || (trade.specialty ?? ''),
    description: tags['description:ar'] ?? tags.description ?? '',
    address: readAddress(tags, countryCode ?? ''),
    ...position,
    phone: [readContact(tags, 'phone'), readContact(tags, 'mobile')].filter(Boolean).join(';') || null,
    whatsapp: readContact(tags, 'whatsapp'),
    website: readContact(tags, 'website'),
    instagram: readContact(tags, 'instagram'),
    facebook: readContact(tags, 'facebook'),
    halal: readHalal(tags),
    attributes: readAttributes(tags),
  };
  return { ...listing, fields, hoursText: tags.opening_hours ?? '' };
}
