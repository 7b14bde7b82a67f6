import type { Selectable } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { Offers } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';

export type OfferRow = Selectable<Offers>;

export async function getStoreIdOfOffer(database: Database, offerId: string): Promise<string> {
  const { storeId } = await database
    .selectFrom('offers')
    .select('storeId')
    .where('id', '=', offerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Offer', offerId));
  return storeId;
}

/** Serializes the claims and edits of an offer. Lock its store first, as deleting the store does, to avoid a deadlock. */
export function lockOffer(transaction: DatabaseTransaction, offerId: string): Promise<OfferRow> {
  return transaction
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Offer', offerId));
}
