import { WEEKDAYS } from '../../marketplace/stores/openingHours.ts';
import type { Store } from '../../marketplace/stores/schemas.ts';
import { getCategoryPresentation } from './categories.ts';
import { ENGLISH_LISTING_STRINGS } from './strings/listingStrings.ts';

/** schema.org states a closed day as one that opens and closes at 00:00. */
const CLOSED_DAY_HOURS = '00:00-00:00';

function buildHoursSpecifications(dayHours: string, validity: object): object[] {
  return dayHours.split(',').map(period => ({
    '@type': 'OpeningHoursSpecification',
    ...validity,
    opens: period.slice(0, 5),
    closes: period.slice(6).replace('24:00', '23:59'),
  }));
}

function buildLocation({ serviceRadiusKm, address, countryCode, lat, lng }: Store): object {
  if (serviceRadiusKm !== null) {
    return {};
  }
  return {
    address: {
      '@type': 'PostalAddress',
      streetAddress: address || undefined,
      addressCountry: countryCode ?? undefined,
    },
    geo: { '@type': 'GeoCoordinates', latitude: lat, longitude: lng },
  };
}

/** Returns the content of a JSON-LD script element that describes `store` as a schema.org LocalBusiness. */
export function serializeStoreData(store: Store): string {
  const weeklySpecifications = WEEKDAYS.flatMap(weekday => {
    const dayHours = store.hours[weekday];
    return dayHours ? buildHoursSpecifications(dayHours, { dayOfWeek: ENGLISH_LISTING_STRINGS.weekdays[weekday] }) : [];
  });
  const specialSpecifications = store.upcomingSpecialHours.flatMap(({ startDate, endDate, hours }) =>
    buildHoursSpecifications(hours ?? CLOSED_DAY_HOURS, { validFrom: startDate, validThrough: endDate }),
  );
  const structuredData = {
    '@context': 'https://schema.org',
    '@type': getCategoryPresentation(store).schemaType,
    name: store.name,
    description: store.description || undefined,
    url: store.shareUrl,
    image: store.photos,
    telephone: store.phone ?? undefined,
    sameAs: [store.website, store.instagram, store.facebook].filter(url => url !== null),
    ...buildLocation(store),
    openingHoursSpecification: [...weeklySpecifications, ...specialSpecifications],
    aggregateRating:
      store.ratingCount > 0
        ? { '@type': 'AggregateRating', ratingValue: store.ratingAvg, ratingCount: store.ratingCount }
        : undefined,
  };

  // HTML entities are not decoded in a script element, and only `<` can end it or start a comment in it.
  return JSON.stringify(structuredData).replaceAll('<', '\\u003c');
}
