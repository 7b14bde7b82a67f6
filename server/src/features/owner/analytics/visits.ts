import { computeSha256 } from '../../../hashing.ts';
import type { RequestContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { incrementDailyCount } from '../../marketplace/stores/dailyCounts.ts';
import { isActionAllowed } from '../../marketplace/stores/storeAccess.ts';
import { getVisibleStore } from '../../marketplace/stores/storeRows.ts';
import { getLocalDay } from './localDays.ts';
import type { Counts, Visit } from './schemas.ts';

const VISITOR_LIMIT: RateLimit = { name: 'visits', maxCount: 600, windowSeconds: 60 * 60 };

const COUNT_NAMES_BY_KIND: Record<Visit['kind'], keyof Counts> = {
  view: 'views',
  mapTap: 'mapTaps',
  call: 'calls',
  whatsapp: 'whatsappTaps',
  directions: 'directions',
};

/** Counts the visit if its device and its user are both new for this store, kind and day. Only customers count. */
export async function recordVisit(context: RequestContext, storeId: string, { deviceId, kind }: Visit): Promise<void> {
  const { database, user, actor, now } = context;
  if (!user) {
    await consumeRateLimit(context, VISITOR_LIMIT, context.clientIp);
  }
  const store = await getVisibleStore(database, storeId, actor);
  if (!isActionAllowed(actor, 'recordVisit', store)) {
    return;
  }

  const today = getLocalDay(now, store.timeZone);
  const identifiers = [`device:${deviceId}`, ...(user ? [`user:${user.id}`] : [])];
  const keys = identifiers.map(identifier => ({
    keyHash: computeSha256([store.id, today.date, kind, identifier].join(' ')),
    userId: user?.id,
    expiresAt: today.endsAt,
  }));

  await database.transaction().execute(async transaction => {
    const newKeys = await transaction
      .insertInto('visitKeys')
      .values(keys)
      .onConflict(conflict => conflict.doNothing())
      .returning('keyHash')
      .execute();
    if (newKeys.length === keys.length) {
      await incrementDailyCount(transaction, store, COUNT_NAMES_BY_KIND[kind], now);
    }
  });
}
