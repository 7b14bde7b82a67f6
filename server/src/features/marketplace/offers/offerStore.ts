import { type Expression, expressionBuilder, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { DB } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import { buildCoverUrls } from '../../platform/media/mediaUrls.ts';
import { listAllowedActions } from '../stores/storeAccess.ts';
import type { StoreRow } from '../stores/storeRows.ts';
import type { Offer } from './schemas.ts';

const OFFER_STORE_COLUMNS = [
  'id',
  'ownerId',
  'source',
  'name',
  'status',
  'address',
  'lat',
  'lng',
  'serviceRadiusKm',
  'photoIds',
  'timeZone',
] as const;

export type OfferStoreRow = Pick<StoreRow, (typeof OFFER_STORE_COLUMNS)[number]>;

/** A subquery for the store that an offer's response embeds. */
export function selectOfferStore(storeId: Expression<string>): RawBuilder<OfferStoreRow | null> {
  return jsonObjectFrom(
    expressionBuilder<DB>().selectFrom('stores').select(OFFER_STORE_COLUMNS).where('stores.id', '=', storeId),
  );
}

export function toOfferStore({ actor, baseUrl }: RequestContext, store: OfferStoreRow): Offer['store'] {
  return { ...store, ...buildCoverUrls(baseUrl, store.photoIds), allowedActions: listAllowedActions(actor, store) };
}
