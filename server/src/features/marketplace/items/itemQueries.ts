import type { RequestContext } from '../../../http/context.ts';
import { toStoreResponse } from '../stores/storeResponse.ts';
import { toItemResponse } from './itemResponse.ts';
import { getVisibleItem } from './itemRows.ts';
import type { ItemDetail } from './schemas.ts';

export async function getItem(context: RequestContext, itemId: string): Promise<ItemDetail> {
  const { item, store } = await getVisibleItem(context.database, itemId, context.actor);
  return { ...toItemResponse(context, item, store), store: toStoreResponse(context, store) };
}
