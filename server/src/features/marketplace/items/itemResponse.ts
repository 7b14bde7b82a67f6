import type { RequestContext } from '../../../http/context.ts';
import { getMinorDigitCount } from '../../../input/currencies.ts';
import { buildCoverUrls, buildPhotoUrls } from '../../platform/media/mediaUrls.ts';
import { listAllowedActions } from '../stores/storeAccess.ts';
import { isPromoted } from '../stores/storeResponse.ts';
import type { StoreRow } from '../stores/storeRows.ts';
import type { ItemRow } from './itemRows.ts';
import type { Item } from './schemas.ts';

/** The scale of `items.unit_price`. */
const UNIT_PRICE_DIGIT_COUNT = 6;

function toUnitPrice(item: Pick<ItemRow, 'unitPrice' | 'unitPriceUnit' | 'currency'>): Item['unitPrice'] {
  if (item.unitPrice === null || item.unitPriceUnit === null) {
    return null;
  }
  // As an integer first, so that a binary fraction cannot change which way half a cent is rounded.
  const scaledPrice = Math.round(item.unitPrice * 10 ** UNIT_PRICE_DIGIT_COUNT);
  const minorDigitCount = getMinorDigitCount(item.currency);
  const minorUnits = Math.round(scaledPrice / 10 ** (UNIT_PRICE_DIGIT_COUNT - minorDigitCount));
  return { amount: minorUnits / 10 ** minorDigitCount, unit: item.unitPriceUnit };
}

export function toItemResponse({ actor, baseUrl, now }: RequestContext, item: ItemRow, store: StoreRow): Item {
  return {
    size: item.sizeAmount && item.sizeUnit ? { amount: item.sizeAmount, unit: item.sizeUnit } : null,
    isPromoted: isPromoted(item, now),
    store: { allowedActions: listAllowedActions(actor, store), ...buildCoverUrls(baseUrl, store.photoIds), ...store },
    ...buildPhotoUrls(baseUrl, item.photoIds),
    ...item,
    unitPrice: toUnitPrice(item),
  };
}
