import type { PromotionPlan } from '../../../database/tables.js';
import { MS_PER_DAY } from '../../../localTime.ts';

export const PLANS: Record<PromotionPlan, { dayCount: number; coins: number }> = {
  day1: { dayCount: 1, coins: 10 },
  day7: { dayCount: 7, coins: 50 },
  day30: { dayCount: 30, coins: 150 },
};

/** A promotion starts when the listing's current one ends, and each of its days lasts 24 hours. */
export function computePeriod(
  plan: PromotionPlan,
  promotedUntil: Date | null,
  now: Date,
): { startsAt: Date; endsAt: Date } {
  const startsAt = promotedUntil && promotedUntil > now ? promotedUntil : now;
  const endsAt = new Date(startsAt.getTime() + PLANS[plan].dayCount * MS_PER_DAY);
  return { startsAt, endsAt };
}
