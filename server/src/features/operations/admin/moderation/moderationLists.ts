import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../../database/connection.ts';
import type { RequestContext } from '../../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../../http/pagination.ts';
import { buildCoverUrls } from '../../../platform/media/mediaUrls.ts';
import { findId, resolveSearchCondition, type SearchColumns } from '../listSearch.ts';
import { HAS_PENDING_TEXT } from './approvals.ts';
import type { AdminRating, AdminRatingQuery, AdminStore, AdminStoreQuery } from './schemas.ts';

const STORE_SEARCH_COLUMNS: SearchColumns = {
  tableName: 'stores',
  prefixColumn: 'stores.namePrefixes',
  userIdColumn: 'stores.ownerId',
  idColumns: ['stores.id', 'stores.ownerId'],
};
const RATING_SEARCH_COLUMNS: SearchColumns = {
  tableName: 'ratings',
  prefixColumn: 'ratings.textPrefixes',
  userIdColumn: 'ratings.userId',
  idColumns: ['ratings.id', 'ratings.storeId', 'ratings.itemId', 'ratings.userId'],
};

export async function listStores(
  { database, baseUrl }: RequestContext,
  { q, status, ...pageQuery }: AdminStoreQuery,
): Promise<Page<AdminStore>> {
  let query = database
    .selectFrom('stores')
    .leftJoin('users', 'users.id', 'stores.ownerId')
    .select(['stores.id', 'name', 'description', 'address', 'photoIds', 'ratingAvg', 'ratingCount'])
    .select(['ownerId', 'closedAt', 'mergedIntoId', sql<boolean>`owned_since IS NOT NULL`.as('wasUnclaimed')])
    .select(['status', 'hiddenReason', 'stores.createdAt', 'displayName as ownerName', 'email as ownerEmail']);
  if (status) {
    query = query.where('status', '=', status);
  }
  if (q) {
    query = query.where(await resolveSearchCondition(database, STORE_SEARCH_COLUMNS, q));
  }

  const page = await fetchNewestFirstPage(query, 'stores', pageQuery);
  return mapPage(page, store => ({ ...store, ...buildCoverUrls(baseUrl, store.photoIds) }));
}

/** A store's id also finds the ratings of its items. */
async function resolveRatingCondition(database: Database, searchText: string): Promise<Expression<SqlBool>> {
  const condition = await resolveSearchCondition(database, RATING_SEARCH_COLUMNS, searchText);
  const id = findId(searchText);
  // Inside an OR, an array can use ratings_item_index, whereas IN (SELECT ...) scans the table.
  return id
    ? sql`(${condition} OR ratings.item_id = ANY(ARRAY(SELECT id FROM items WHERE store_id = ${id})))`
    : condition;
}

export async function listRatings(
  database: Database,
  { q, status, ...pageQuery }: AdminRatingQuery,
): Promise<Page<AdminRating>> {
  let query = database
    .selectFrom('ratings')
    .innerJoin('users', 'users.id', 'ratings.userId')
    .leftJoin('items', 'items.id', 'ratings.itemId')
    .innerJoin('stores', join =>
      join.on(eb => eb('stores.id', '=', eb.fn.coalesce('ratings.storeId', 'items.storeId'))),
    )
    .select(['ratings.id', 'stars', 'text', 'replyText', 'ratings.status', 'ratings.hiddenReason', 'ratings.createdAt'])
    .select([
      'ratings.userId as authorId',
      'displayName as authorName',
      'email as authorEmail',
      'stores.name as storeName',
      'items.title as itemTitle',
      'replyStatus',
      'replyHiddenReason',
    ]);
  if (status === 'pending') {
    query = query.where(HAS_PENDING_TEXT);
  } else if (status) {
    query = query.where('ratings.status', '=', status);
  }
  if (q) {
    query = query.where(await resolveRatingCondition(database, q));
  }
  return fetchNewestFirstPage(query, 'ratings', pageQuery);
}
