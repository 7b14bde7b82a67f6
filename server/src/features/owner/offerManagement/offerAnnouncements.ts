import type { DatabaseTransaction } from '../../../database/connection.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { buildActiveOfferCondition } from '../../marketplace/offers/offerActivity.ts';

/** Call it when a store is published, because an announcement that was due before then was dropped. */
export async function announceRunningOffers(
  transaction: DatabaseTransaction,
  storeId: string,
  now: Date,
): Promise<void> {
  const unannouncedOffers = await transaction
    .selectFrom('offers')
    .select(['id', 'startsAt'])
    .where('storeId', '=', storeId)
    .where(buildActiveOfferCondition(now))
    .where(eb =>
      eb.not(
        eb.exists(eb.selectFrom('notifications').select('notifications.id').whereRef('offerId', '=', 'offers.id')),
      ),
    )
    .execute();

  for (const { id: offerId, startsAt } of unannouncedOffers) {
    await enqueueNotification(transaction, { type: 'offerScheduled', offerId, startsAt });
  }
}
