import type { RequestContext } from '../../http/context.ts';
import { buildCoverUrls, buildPhotoUrls } from '../media/mediaUrls.ts';
import { isPromoted } from '../stores/storeResponse.ts';
import type { StoreRow } from '../stores/storeRows.ts';
import type { ItemRow } from './itemRows.ts';
import type { Item } from './schemas.ts';

export function toItemResponse({ baseUrl, now }: RequestContext, item: ItemRow, store: StoreRow): Item {
  return {
    ...item,
    ...buildPhotoUrls(baseUrl, item.photoIds),
    isPromoted: isPromoted(item, now),
    store: { ...store, ...buildCoverUrls(baseUrl, store.photoIds) },
  };
}
