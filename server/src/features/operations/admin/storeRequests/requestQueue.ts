import { sql } from 'kysely';

import type { StoreRequestKind } from '../../../../database/tables.js';
import type { RequestContext } from '../../../../http/context.ts';
import { fetchNewestFirstPage, type Page } from '../../../../http/pagination.ts';
import { formatPhone } from '../../../marketplace/stores/phone.ts';
import { toStoreResponse } from '../../../marketplace/stores/storeResponse.ts';
import { STORE_COLUMNS } from '../../../marketplace/stores/storeRows.ts';
import { refusedChangesSchema } from '../../../owner/storeRequests/schemas.ts';
import { buildPhotoUrls } from '../../../platform/media/mediaUrls.ts';
import type { AdminRequest, AdminRequestQuery, RequestedStore } from './schemas.ts';

async function getStoresById(
  context: RequestContext,
  storeIds: (string | null)[],
): Promise<Map<string | null, RequestedStore>> {
  const stores = await context.database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .select(eb => eb.selectFrom('users').select('email').whereRef('users.id', '=', 'stores.ownerId').as('ownerEmail'))
    .where('id', '=', sql<string>`ANY(${storeIds})`)
    .execute();
  return new Map(stores.map(store => [store.id, { ...toStoreResponse(context, store), ownerEmail: store.ownerEmail }]));
}

/** The `store` of an open duplicate review has the values that an approval would give it. */
export async function listRequests(
  context: RequestContext,
  kind: StoreRequestKind,
  { status, ...pageQuery }: AdminRequestQuery,
): Promise<Page<AdminRequest>> {
  const query = context.database
    .selectFrom('storeRequests')
    .innerJoin('users', 'users.id', 'storeRequests.userId')
    .selectAll('storeRequests')
    .select(['displayName as requesterName', 'email as requesterEmail', 'users.createdAt as requesterJoinedAt'])
    .select([
      sql<number>`(
        SELECT count(*) FROM store_requests AS other WHERE other.user_id = users.id AND other.status = 'rejected'
      )`.as('rejectedCount'),
      sql<number>`(
        SELECT count(*) FROM store_requests AS other
        WHERE other.store_id = store_requests.store_id AND other.kind = ${kind} AND other.status = 'open'
      )`.as('openCount'),
    ])
    .where('storeRequests.kind', '=', kind)
    .where('storeRequests.status', '=', status);
  const { data: requests, nextCursor } = await fetchNewestFirstPage(query, 'storeRequests', pageQuery);
  const storeIds = requests.flatMap(request => [request.storeId, request.duplicateStoreId]);
  const storesById = await getStoresById(context, storeIds);

  const data = requests.flatMap(request => {
    const store = storesById.get(request.storeId);
    if (!store) {
      return [];
    }
    return {
      ...request,
      ...buildPhotoUrls(context.baseUrl, request.photoIds),
      formattedPhone: request.phone && formatPhone(request.phone),
      store: { ...store, ...refusedChangesSchema.parse(request.changes) },
      duplicateStore: storesById.get(request.duplicateStoreId) ?? null,
    };
  });
  return { data, nextCursor };
}
