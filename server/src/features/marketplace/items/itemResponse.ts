import type { RequestContext } from '../../../http/context.ts';
import { buildCoverUrls, buildPhotoUrls } from '../../platform/media/mediaUrls.ts';
import { listAllowedActions } from '../stores/storeAccess.ts';
import { isPromoted } from '../stores/storeResponse.ts';
import type { StoreRow } from '../stores/storeRows.ts';
import type { ItemRow } from './itemRows.ts';
import type { Item } from './schemas.ts';

export function toItemResponse({ actor, baseUrl, now }: RequestContext, item: ItemRow, store: StoreRow): Item {
  return {
    ...item,
    ...buildPhotoUrls(baseUrl, item.photoIds),
    isPromoted: isPromoted(item, now),
    store: { ...store, ...buildCoverUrls(baseUrl, store.photoIds), allowedActions: listAllowedActions(actor, store) },
  };
}
