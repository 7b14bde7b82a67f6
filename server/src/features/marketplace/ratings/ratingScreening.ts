import type { DatabaseTransaction } from '../../../database/connection.ts';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../localTime.ts';
import { raiseReport } from '../../platform/moderation/automaticReports.ts';
import { screenText } from '../../platform/moderation/textScreening.ts';
import type { Rating } from './schemas.ts';

const BURST_RATING_COUNT = 10;
const BURST_WINDOW_MS = 60 * MS_PER_MINUTE;

/** The status of a review or a reply after `text` is saved. A hidden one stays hidden, and an approved text visible. */
export function computeTextStatus(
  text: string,
  previous: { text: string | null; status: Rating['status'] } | null,
): Rating['status'] {
  if (previous && (previous.status === 'hidden' || previous.text === text)) {
    return previous.status;
  }
  return screenText(text).length > 0 ? 'pending' : 'visible';
}

/** Counts the recent ratings of a store and its items. It reports a store at most once a day. */
export async function reportRatingBurst(transaction: DatabaseTransaction, storeId: string, now: Date): Promise<void> {
  const recentRatings = await transaction
    .selectFrom('ratings')
    .leftJoin('items', 'items.id', 'ratings.itemId')
    .select('ratings.id')
    .where('ratings.createdAt', '>', new Date(now.getTime() - BURST_WINDOW_MS))
    .where(eb => eb(eb.fn.coalesce('ratings.storeId', 'items.storeId'), '=', storeId))
    .limit(BURST_RATING_COUNT)
    .execute();
  if (recentRatings.length < BURST_RATING_COUNT) {
    return;
  }

  const recentReport = await transaction
    .selectFrom('reports')
    .select('id')
    .where('storeId', '=', storeId)
    .where('reason', '=', 'rating_burst')
    .where('createdAt', '>', new Date(now.getTime() - MS_PER_DAY))
    .executeTakeFirst();
  if (!recentReport) {
    await raiseReport(transaction, { targetType: 'store', targetId: storeId, reason: 'rating_burst' }, now);
  }
}
