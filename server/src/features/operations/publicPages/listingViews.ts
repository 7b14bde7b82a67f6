// Each function prepares an entity for the templates in templates/partials.
import type { Item } from '../../marketplace/items/schemas.ts';
import type { Offer } from '../../marketplace/offers/schemas.ts';
import type { Store } from '../../marketplace/stores/schemas.ts';
import { getCategoryPresentation } from './categories.ts';
import { formatDiscount, formatItemPrice, formatOfferEnd } from './pageFormatters.ts';
import type { PageContext } from './pageHandler.ts';
import { describeHours, describeSpecialHours } from './storeHours.ts';

interface Link {
  /** The key of the link's label and icon. */
  kind: string;
  url: string;
}

export function buildDirectionsUrl({ lat, lng }: Pick<Store, 'lat' | 'lng'>): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

function listLinks(urlsByKind: Record<string, string | null>): Link[] {
  return Object.entries(urlsByKind).flatMap(([kind, url]) => (url ? [{ kind, url }] : []));
}

export function toStoreView(store: Store, context: PageContext): object {
  const { website, instagram, facebook, whatsapp, phone } = store;
  return {
    ...store,
    tile: getCategoryPresentation(store),
    kindText: store.specialty || context.strings.categories[store.category ?? 'other'],
    hoursText: describeHours(store, context),
    specialHoursTexts: store.upcomingSpecialHours.map(range => describeSpecialHours(range, context)),
    actionLinks: listLinks({
      // The position of a service-area store is near its owner's home.
      directions: store.serviceRadiusKm === null ? buildDirectionsUrl(store) : null,
      whatsapp: whatsapp && `https://wa.me/${whatsapp.slice(1)}`,
      call: phone && `tel:${phone}`,
    }),
    webLinks: listLinks({ website, instagram, facebook }),
  };
}

export function toItemView(item: Item, context: PageContext): Item & { priceText: string } {
  return { priceText: formatItemPrice(item, context), ...item };
}

export function toOfferView(offer: Offer, context: PageContext): Offer & { discountText: string; endText: string } {
  return { ...offer, discountText: formatDiscount(offer, context), endText: formatOfferEnd(offer, context) };
}
