import type { RequestContext } from '../../../http/context.ts';
import { toStoreResponse } from '../stores/storeResponse.ts';
import { getVisibleStore } from '../stores/storeRows.ts';
import { toItemResponse } from './itemResponse.ts';
import { getItemRow } from './itemRows.ts';
import type { ItemDetail } from './schemas.ts';

export async function getItem(context: RequestContext, itemId: string): Promise<ItemDetail> {
  const item = await getItemRow(context.database, itemId);
  const store = await getVisibleStore(context.database, item.storeId, context.actor);
  return { ...toItemResponse(context, item, store), store: toStoreResponse(context, store) };
}
