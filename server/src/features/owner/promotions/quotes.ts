import type { MemberContext } from '../../../http/context.ts';
import { isPromoted } from '../../marketplace/stores/storeResponse.ts';
import { buildCoverUrls } from '../../platform/media/mediaUrls.ts';
import { planSchema } from '../wallet/schemas.ts';
import { computePeriod, PLANS } from './plans.ts';
import { getPromotableListing } from './promotableListings.ts';
import type { PromotionTarget, Quote } from './schemas.ts';

export async function getQuote(
  { database, user, actor, now, baseUrl }: MemberContext,
  target: PromotionTarget,
): Promise<Quote> {
  const { store, item } = await getPromotableListing(database, target, actor);
  const listing = item ?? store;
  const { coinBalance } = await database
    .selectFrom('users')
    .select('coinBalance')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();

  const plans = planSchema.options.map(plan => {
    const { dayCount, coins } = PLANS[plan];
    return {
      plan,
      dayCount,
      coins,
      savedCoins: dayCount * PLANS.day1.coins - coins,
      balanceAfter: coinBalance - coins,
      ...computePeriod(plan, listing.promotedUntil, now),
    };
  });
  return {
    store: { ...store, ...buildCoverUrls(baseUrl, store.photoIds) },
    item: item && { ...item, ...buildCoverUrls(baseUrl, item.photoIds) },
    isPromoted: isPromoted(listing, now),
    coinBalance,
    plans,
  };
}
