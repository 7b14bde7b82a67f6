import type { DatabaseTransaction } from '../../../database/connection.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { extendOpenClaims } from '../../marketplace/claims/openClaims.ts';
import { formatLocalPeriod, resolveEnd, resolveStart } from '../../marketplace/offers/storeLocalTime.ts';

/**
 * Keeps the first and last day of each unexpired whole-day offer when the store's pin moves to `newTimeZone`.
 * The usual case is the first pin of a draft, whose time zone was UTC until then.
 */
export async function moveOffersToTimeZone(
  transaction: DatabaseTransaction,
  store: { id: string; timeZone: string },
  newTimeZone: string,
  now: Date,
): Promise<void> {
  if (newTimeZone === store.timeZone) {
    return;
  }

  const offers = await transaction
    .selectFrom('offers')
    .select(['id', 'storeId', 'startsAt', 'endsAt'])
    .where('storeId', '=', store.id)
    .where('endsAt', '>', now)
    .execute();
  for (const offer of offers) {
    const { startDate, endDate, endTime } = formatLocalPeriod(offer, store.timeZone);
    const startsWithDay = resolveStart(startDate, store.timeZone).getTime() === offer.startsAt.getTime();
    if (startsWithDay && endTime === null) {
      const period = { startsAt: resolveStart(startDate, newTimeZone), endsAt: resolveEnd(endDate, newTimeZone) };
      await transaction.updateTable('offers').set(period).where('id', '=', offer.id).execute();
      await extendOpenClaims(transaction, { ...offer, ...period }, now);
      await enqueueNotification(transaction, { type: 'offerScheduled', offerId: offer.id, startsAt: period.startsAt });
    }
  }
}
