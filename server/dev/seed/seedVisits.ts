import { getRandomFraction } from '../../bench/seededRandom.ts';
import { getAnalytics } from '../../src/features/analytics/analyticsQueries.ts';
import type { Counts } from '../../src/features/analytics/schemas.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

const DAY_COUNT = 60;
/** Sunday first. */
const VIEWS_BY_WEEKDAY = [104, 68, 66, 76, 92, 128, 112];
const PROMOTED_DAY_FACTOR = 1.7;
const INCOMPLETE_DAY_FACTOR = 0.35;

function computeCounts(date: string, viewFactor: number): Counts {
  const varyCount = (name: keyof Counts, mean: number): number =>
    Math.round(mean * (0.85 + 0.3 * getRandomFraction(date, name)));
  const views = varyCount('views', (VIEWS_BY_WEEKDAY[new Date(date).getUTCDay()] ?? 0) * viewFactor);
  const claims = varyCount('claims', views * 0.06);

  return {
    views,
    mapTaps: varyCount('mapTaps', views * 0.34),
    calls: varyCount('calls', views * 0.05),
    directions: varyCount('directions', views * 0.14),
    claims,
    redemptions: varyCount('redemptions', claims * 0.65),
  };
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
      userId: store.ownerId,
      dayCount: DAY_COUNT,
      now,
    });
    const rows = days.map(day => {
      const viewFactor = (day.isPromoted ? PROMOTED_DAY_FACTOR : 1) * (day === days.at(-1) ? INCOMPLETE_DAY_FACTOR : 1);
      return { storeId: store.id, date: day.date, ...computeCounts(day.date, viewFactor) };
    });

    // The seeded claims have already created some of the rows.
    await database.deleteFrom('dailyCounts').where('storeId', '=', store.id).execute();
    await database.insertInto('dailyCounts').values(rows).execute();
  }
}
