import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { DB, Ratings } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../http/pagination.ts';
import { buildNotBlockedCondition } from '../../platform/users/blockCondition.ts';
import { buildActionCondition } from '../stores/storeAccess.ts';
import { getVisibleListing } from './ratedListings.ts';
import type { Rating, RatingListQuery, RatingSummary, RatingTarget } from './schemas.ts';

/** The columns that a response needs. */
const RATING_COLUMNS = [
  'ratings.id',
  'itemId',
  'targetId',
  'userId',
  'stars',
  'text',
  'status',
  'hiddenReason',
  'replyText',
  'repliedAt',
  'replyStatus',
  'replyHiddenReason',
  'editedAt',
  'ratings.createdAt',
] as const;

type RatingRow = Omit<Selectable<Ratings>, 'storeId' | 'textPrefixes' | 'isHiddenBySuspension'> & {
  authorName: string;
  hasRedeemedClaim: boolean;
  isReplyVisible: boolean;
};

const HAS_REDEEMED_CLAIM = sql<boolean>`EXISTS (
  SELECT FROM claims
  WHERE claims.user_id = ratings.user_id AND claims.redeemed_at IS NOT NULL
    AND claims.store_id = coalesce(ratings.store_id, (SELECT store_id FROM items WHERE items.id = ratings.item_id))
)`;

function selectRatings(
  database: Database,
  viewerId: string | undefined,
): SelectQueryBuilder<DB, 'ratings' | 'users', RatingRow> {
  const isReplyVisible = sql<boolean>`reply_status = 'visible' OR EXISTS (
    SELECT FROM stores
    WHERE stores.id = coalesce(ratings.store_id, (SELECT store_id FROM items WHERE items.id = ratings.item_id))
      AND ${buildActionCondition(viewerId ?? null, 'reply')}
  )`;
  return database
    .selectFrom('ratings')
    .innerJoin('users', 'users.id', 'ratings.userId')
    .select(RATING_COLUMNS)
    .select([
      'users.displayName as authorName',
      HAS_REDEEMED_CLAIM.as('hasRedeemedClaim'),
      isReplyVisible.as('isReplyVisible'),
    ]);
}

function toRatingResponse({ replyText, repliedAt, ...rating }: RatingRow): Rating {
  return {
    ...rating,
    targetType: rating.itemId ? 'item' : 'store',
    reply:
      rating.isReplyVisible && replyText && repliedAt
        ? { text: replyText, repliedAt, status: rating.replyStatus, hiddenReason: rating.replyHiddenReason }
        : null,
  };
}

/** A pending or hidden rating is visible to its author only. */
export async function getVisibleRating(
  database: Database,
  ratingId: string,
  viewerId: string | undefined,
): Promise<Rating> {
  const rating = await selectRatings(database, viewerId).where('ratings.id', '=', ratingId).executeTakeFirst();
  if (!rating || (rating.status !== 'visible' && rating.userId !== viewerId)) {
    throw createNotFoundError('Rating', ratingId);
  }
  return toRatingResponse(rating);
}

export async function getRating({ database, user, actor }: RequestContext, ratingId: string): Promise<Rating> {
  const rating = await getVisibleRating(database, ratingId, user?.id);
  await getVisibleListing(database, rating, actor);
  return rating;
}

export async function listRatings(
  { database, user, actor }: RequestContext,
  listQuery: RatingListQuery,
): Promise<Page<Rating>> {
  await getVisibleListing(database, listQuery, actor);
  const query = selectRatings(database, user?.id)
    .where('ratings.targetId', '=', listQuery.targetId)
    .where('ratings.status', '=', 'visible');
  const viewerQuery = user ? query.where(eb => buildNotBlockedCondition(user.id, eb.ref('ratings.userId'))) : query;
  return mapPage(await fetchNewestFirstPage(viewerQuery, 'ratings', listQuery), toRatingResponse);
}

export async function findOwnRating(database: Database, targetId: string, userId: string): Promise<Rating | null> {
  const rating = await selectRatings(database, userId)
    .where('ratings.targetId', '=', targetId)
    .where('ratings.userId', '=', userId)
    .executeTakeFirst();
  return rating ? toRatingResponse(rating) : null;
}

export async function getRatingSummary(
  { database, user, actor }: RequestContext,
  target: RatingTarget,
): Promise<RatingSummary> {
  const { ratingAvg, ratingCount, starCounts } = await getVisibleListing(database, target, actor);
  return {
    ratingAvg,
    ratingCount,
    histogram: starCounts.map((count, index) => ({ stars: index + 1, count })).toReversed(),
    ownRating: user && (await findOwnRating(database, target.targetId, user.id)),
  };
}
