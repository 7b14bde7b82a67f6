import { getTargetColumn } from '../../src/features/marketplace/ratings/ratedListings.ts';
import { changeRatings } from '../../src/features/marketplace/ratings/ratingTotals.ts';
import { MAX_STARS, type RatingTarget } from '../../src/features/marketplace/ratings/schemas.ts';
import { MS_PER_DAY } from '../../src/localTime.ts';
import { REVIEWER_NAMES } from './data/reviews/reviewerNames.ts';
import { type DemoReview, ITEM_REVIEWS, STORE_REVIEWS } from './data/reviews/reviewTexts.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

const UNRATED_STORE_INTERVAL = 17;

/** The number of ratings with 5, 4, 3, 2 and 1 stars. */
type Histogram = number[];

/** For the first demo stores, whose averages come to 4.8, 4.9, 4.6, 4.7 and 4.5. */
const FEATURED_HISTOGRAMS: Histogram[] = [
  [182, 24, 5, 2, 1],
  [154, 11, 3, 0, 0],
  [69, 20, 6, 1, 1],
  [103, 22, 4, 2, 1],
  [50, 17, 7, 1, 1],
];

function computeStoreHistogram(storeIndex: number): Histogram {
  if (storeIndex % UNRATED_STORE_INTERVAL === 0) {
    return [];
  }
  return [6 + ((storeIndex * 13) % 47), 2 + ((storeIndex * 5) % 11), storeIndex % 4, storeIndex % 3, storeIndex % 2];
}

/** Lists the stars of each rating in `histogram`, with equal values spread evenly over the list. */
function listStars(histogram: Histogram): number[] {
  const entries = histogram.flatMap((count, histogramIndex) =>
    Array.from({ length: count }, (_, index) => ({
      stars: MAX_STARS - histogramIndex,
      position: (index + 0.5) / count,
    })),
  );
  return entries.toSorted((first, second) => first.position - second.position).map(entry => entry.stars);
}

/** Returns the written reviews that `histogram` has room for, then ratings without text for the rest of it. */
function fillHistogram(histogram: Histogram, writtenReviews: DemoReview[]): DemoReview[] {
  const remainingStars = listStars(histogram);
  const reviews: DemoReview[] = [];
  for (const review of writtenReviews) {
    const starsIndex = remainingStars.indexOf(review[0]);
    if (starsIndex !== -1) {
      remainingStars.splice(starsIndex, 1);
      reviews.push(review);
    }
  }
  return [...reviews, ...remainingStars.map((stars): DemoReview => [stars, ''])];
}

function rotateList<Entry>(entries: Entry[], offset: number): Entry[] {
  const startIndex = offset % entries.length;
  return [...entries.slice(startIndex), ...entries.slice(0, startIndex)];
}

async function insertReviewers({ database, now }: SeedContext): Promise<string[]> {
  const createdAt = new Date(now.getTime() - 730 * MS_PER_DAY);
  const rows = REVIEWER_NAMES.map((displayName, index) => ({
    email: `reviewer${index + 1}@example.com`,
    displayName,
    emailVerified: true,
    createdAt,
  }));
  const reviewers = await database.insertInto('users').values(rows).returning('id').execute();
  return reviewers.map(reviewer => reviewer.id);
}

async function insertRatings(
  { database, now }: SeedContext,
  target: RatingTarget,
  reviews: DemoReview[],
  authorIds: string[],
): Promise<void> {
  const rows = reviews.map(([stars, text, replyText], index) => {
    const createdAtMs = now.getTime() - (2 + 3 * index) * MS_PER_DAY;
    return {
      ...getTargetColumn(target),
      userId: authorIds[index] as string,
      stars,
      text,
      replyText,
      repliedAt: replyText ? new Date(createdAtMs + MS_PER_DAY) : null,
      createdAt: new Date(createdAtMs),
    };
  });
  if (rows.length > 0) {
    await changeRatings(database, target, () => database.insertInto('ratings').values(rows).execute());
  }
}

async function seedStoreRatings(context: SeedContext, stores: SeededStore[], reviewerIds: string[]): Promise<void> {
  for (const [storeIndex, { id, demoStore }] of stores.entries()) {
    const histogram = FEATURED_HISTOGRAMS[storeIndex] ?? computeStoreHistogram(storeIndex);
    const reviews = fillHistogram(histogram, rotateList(STORE_REVIEWS[demoStore.category], storeIndex));
    await insertRatings(
      context,
      { targetType: 'store', targetId: id },
      reviews,
      rotateList(reviewerIds, storeIndex * 31),
    );
  }
}

async function seedItemRatings(context: SeedContext, itemIds: string[], reviewerIds: string[]): Promise<void> {
  for (const [itemIndex, targetId] of itemIds.entries()) {
    const histogram = [9 + ((itemIndex * 7) % 23), 2 + (itemIndex % 5), itemIndex % 3];
    const reviews = fillHistogram(histogram, rotateList(ITEM_REVIEWS, itemIndex));
    await insertRatings(
      context,
      { targetType: 'item', targetId },
      reviews,
      rotateList(reviewerIds, 11 + itemIndex * 7),
    );
  }
}

async function seedFavorites({ database }: SeedContext, users: SeededUsers, stores: SeededStore[]): Promise<void> {
  const rows = [users.memberId, users.ownerId].flatMap(userId =>
    stores
      .filter(store => store.ownerId !== userId)
      .slice(0, 3)
      .map(store => ({ userId, storeId: store.id })),
  );
  await database.insertInto('favorites').values(rows).execute();
}

export async function seedRatings(context: SeedContext, users: SeededUsers, stores: SeededStore[]): Promise<void> {
  const reviewerIds = await insertReviewers(context);
  const featuredItemIds = stores.slice(0, FEATURED_HISTOGRAMS.length).flatMap(store => store.itemIds);

  await seedStoreRatings(context, stores, reviewerIds);
  await seedItemRatings(context, featuredItemIds, reviewerIds);
  await seedFavorites(context, users, stores);
}
