import { getAnalytics } from '../../src/features/owner/analytics/analyticsQueries.ts';
import type { Counts } from '../../src/features/owner/analytics/schemas.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

const DAY_COUNT = 60;
/** Sunday first. */
const VIEWS_BY_WEEKDAY = [104, 68, 66, 76, 92, 128, 112];
const PROMOTED_DAY_FACTOR = 1.7;
const INCOMPLETE_DAY_FACTOR = 0.35;
/** Their count is coprime with 7, so that no two weeks are equal. */
const NOISE_FACTORS = [1.04, 0.9, 1.12, 0.97, 0.86, 1.08, 1, 0.93, 1.15, 0.88, 1.06];

function computeCounts(date: string, viewFactor: number): Counts {
  const views = Math.round((VIEWS_BY_WEEKDAY[new Date(date).getUTCDay()] ?? 0) * viewFactor);
  return {
    views,
    mapTaps: Math.round(views * 0.34),
    calls: Math.round(views * 0.05),
    whatsappTaps: Math.round(views * 0.09),
    directions: Math.round(views * 0.14),
    claims: Math.round(views * 0.06),
    redemptions: Math.round(views * 0.04),
  };
}

function computeViewFactor(dayIndex: number, isPromoted: boolean): number {
  const noiseFactor = NOISE_FACTORS[dayIndex % NOISE_FACTORS.length] ?? 1;
  const isToday = dayIndex === DAY_COUNT - 1;
  return noiseFactor * (isPromoted ? PROMOTED_DAY_FACTOR : 1) * (isToday ? INCOMPLETE_DAY_FACTOR : 1);
}

/** Fills the analytics of the test owner's stores. */
export async function seedVisits(
  { database, now }: SeedContext,
  users: SeededUsers,
  stores: SeededStore[],
): Promise<void> {
  for (const store of stores.filter(({ ownerId }) => ownerId === users.ownerId)) {
    const { days } = await getAnalytics(database, {
      storeId: store.id,
      actor: { kind: 'member', userId: store.ownerId },
      dayCount: DAY_COUNT,
      now,
    });
    const rows = days.map(({ date, isPromoted }, dayIndex) => ({
      storeId: store.id,
      date,
      ...computeCounts(date, computeViewFactor(dayIndex, isPromoted)),
    }));

    await database.insertInto('dailyCounts').values(rows).execute();
  }
}
