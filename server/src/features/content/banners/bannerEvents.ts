import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { computeSha256 } from '../../../hashing.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { addDays, formatLocalDate, getStartOfDay } from '../../../localTime.ts';
import type { BannerEvent } from './schemas.ts';

export const BANNER_TIME_ZONE = 'UTC';

const EVENT_LIMIT: RateLimit = { name: 'bannerEvents', maxCount: 600, windowSeconds: 60 * 60 };

/** Returns 1 for a device's first event of this kind on `date`, and 0 for a repeated one. */
async function insertEventKey(
  transaction: DatabaseTransaction,
  bannerId: string,
  date: string,
  { deviceId, kind }: BannerEvent,
): Promise<number> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('visitKeys')
    .values({
      keyHash: computeSha256([bannerId, date, kind, deviceId].join(' ')),
      expiresAt: getStartOfDay(addDays(date, 1), BANNER_TIME_ZONE),
    })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

export async function recordBannerEvent(context: RequestContext, bannerId: string, event: BannerEvent): Promise<void> {
  const { database, clientIp, now } = context;
  const date = formatLocalDate(now, BANNER_TIME_ZONE);
  await consumeRateLimit(context, EVENT_LIMIT, clientIp);

  await database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('banners')
      .select('id')
      .where('id', '=', bannerId)
      .where('startsAt', '<=', now)
      .where('endsAt', '>', now)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => createNotFoundError('Active banner', bannerId));

    // A tap implies a view, which the app reports only after a delay.
    const views = await insertEventKey(transaction, bannerId, date, { ...event, kind: 'view' });
    const taps = event.kind === 'tap' ? await insertEventKey(transaction, bannerId, date, event) : 0;
    if (views + taps === 0) {
      return;
    }

    await transaction
      .insertInto('bannerDailyCounts')
      .values({ bannerId, date, views, taps })
      .onConflict(conflict =>
        conflict.columns(['bannerId', 'date']).doUpdateSet({
          views: sql`banner_daily_counts.views + excluded.views`,
          taps: sql`banner_daily_counts.taps + excluded.taps`,
        }),
      )
      .execute();
  });
}
