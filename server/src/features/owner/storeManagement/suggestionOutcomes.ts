import { type Expression, sql, type SqlBool } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';

export type SuggestionOutcome = 'accepted' | 'rejected';

/** Gives `outcome` to the open suggestions that match `condition`, and notifies their authors. */
export async function recordOutcome(
  transaction: DatabaseTransaction,
  condition: Expression<SqlBool>,
  outcome: SuggestionOutcome,
  now: Date,
): Promise<void> {
  const suggestions = await transaction
    .updateTable('suggestions')
    .set({ status: outcome, decidedAt: now })
    .where('status', '=', 'open')
    .where(condition)
    .returning('id')
    .execute();
  for (const { id } of suggestions) {
    await enqueueNotification(transaction, { type: 'suggestionDecided', suggestionId: id });
  }
}

/** Decides the suggestions that the change from `previousStore` to `store` makes obsolete. */
export async function decideObsoleteSuggestions(
  transaction: DatabaseTransaction,
  previousStore: StoreRow,
  store: StoreRow,
  now: Date,
): Promise<void> {
  if (store.closedAt !== null && previousStore.closedAt === null) {
    await recordOutcome(transaction, sql`store_id = ${store.id} AND kind = 'closed'`, 'accepted', now);
    await recordOutcome(transaction, sql`store_id = ${store.id}`, 'rejected', now);
  }
  if (store.serviceRadiusKm !== null && previousStore.serviceRadiusKm === null) {
    await recordOutcome(transaction, sql`store_id = ${store.id} AND kind = 'position'`, 'rejected', now);
  }
}
