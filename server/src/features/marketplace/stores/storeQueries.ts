import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { buildIsFavorite } from './favoriteFlag.ts';
import type { Store, StoreDetail } from './schemas.ts';
import { buildActionCondition, buildOwnerCondition } from './storeAccess.ts';
import { toStoreResponse } from './storeResponse.ts';
import { getVisibleStore, STORE_COLUMNS } from './storeRows.ts';

/** The id of a merged store gives the store that replaced it. */
export async function getStore(context: RequestContext, storeId: string): Promise<StoreDetail> {
  const { database, actor, user } = context;
  const store = await database
    .selectFrom('stores')
    .select(eb => [
      'mergedIntoId',
      buildIsFavorite(user?.id ?? null, eb.fn.coalesce('stores.mergedIntoId', 'stores.id')).as('isFavorite'),
    ])
    .where('id', '=', storeId)
    .executeTakeFirst();
  const visibleStore = await getVisibleStore(database, store?.mergedIntoId ?? storeId, actor);
  return { ...toStoreResponse(context, visibleStore), isFavorite: store?.isFavorite ?? false };
}

export async function listOwnStores(
  context: MemberContext,
  { includeManaged, ...pageQuery }: NewestFirstQuery & { includeManaged?: boolean },
): Promise<Page<Store>> {
  const userId = context.user.id;
  const condition = includeManaged ? buildActionCondition(userId, 'edit') : buildOwnerCondition(userId);
  const query = context.database.selectFrom('stores').select(STORE_COLUMNS).where(condition);
  return mapPage(await fetchNewestFirstPage(query, 'stores', pageQuery), store => toStoreResponse(context, store));
}
