import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { getVisibleStore } from '../../marketplace/stores/storeRows.ts';
import type { StoreSummary } from '../storeSearch/schemas.ts';
import { getStoreSummaries } from '../storeSearch/storeSummaries.ts';

/** A store that is not published is omitted, and returns to the list when it is published again. */
export async function listFavoriteStores(
  context: MemberContext,
  pageQuery: NewestFirstQuery,
): Promise<Page<StoreSummary>> {
  const query = context.database
    .selectFrom('favorites')
    .innerJoin('stores', 'stores.id', 'favorites.storeId')
    .select(['favorites.id', 'favorites.createdAt', 'favorites.storeId'])
    .where('favorites.userId', '=', context.user.id)
    .where('stores.status', '=', 'published');
  const { data: favorites, nextCursor } = await fetchNewestFirstPage(query, 'favorites', pageQuery);

  const storeIds = favorites.map(favorite => favorite.storeId);
  const summaries = await getStoreSummaries(context, storeIds);
  return { data: storeIds.flatMap(storeId => summaries.get(storeId) ?? []), nextCursor };
}

export async function listFavoriteStoreIds({ database, user }: MemberContext): Promise<string[]> {
  const favorites = await database.selectFrom('favorites').select('storeId').where('userId', '=', user.id).execute();
  return favorites.map(favorite => favorite.storeId);
}

export async function addFavorite({ database, user, actor, now }: MemberContext, storeId: string): Promise<void> {
  const store = await getVisibleStore(database, storeId, actor);
  await database
    .insertInto('favorites')
    .values({ userId: user.id, storeId: store.id, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function removeFavorite({ database, user }: MemberContext, storeId: string): Promise<void> {
  await database.deleteFrom('favorites').where('userId', '=', user.id).where('storeId', '=', storeId).execute();
}
