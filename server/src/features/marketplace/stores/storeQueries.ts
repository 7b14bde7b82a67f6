import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { Store } from './schemas.ts';
import { buildOwnerCondition } from './storeAccess.ts';
import { toStoreResponse } from './storeResponse.ts';
import { getVisibleStore, STORE_COLUMNS } from './storeRows.ts';

/** The id of a merged store gives the store that replaced it. */
export async function getStore(context: RequestContext, storeId: string): Promise<Store> {
  const { database, actor } = context;
  const store = await database.selectFrom('stores').select('mergedIntoId').where('id', '=', storeId).executeTakeFirst();
  return toStoreResponse(context, await getVisibleStore(database, store?.mergedIntoId ?? storeId, actor));
}

export async function listOwnStores(context: MemberContext, pageQuery: NewestFirstQuery): Promise<Page<Store>> {
  const query = context.database.selectFrom('stores').select(STORE_COLUMNS).where(buildOwnerCondition(context.user.id));
  return mapPage(await fetchNewestFirstPage(query, 'stores', pageQuery), store => toStoreResponse(context, store));
}
