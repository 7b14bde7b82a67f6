import type { DatabaseTransaction } from '../../../database/connection.ts';
import { createSuspendedError } from '../../../http/access.ts';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { deleteNotifications, enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { recordManagerEdit } from '../../platform/moderation/managerEdits.ts';
import { consumeUnverifiedLimit } from '../../platform/moderation/unverifiedLimit.ts';
import { isSuspended } from '../../platform/users/suspension.ts';
import { isActionAllowed, assertActionAllowed } from '../stores/storeAccess.ts';
import { getTargetColumn, getVisibleListing } from './ratedListings.ts';
import { findOwnRating, getVisibleRating } from './ratingQueries.ts';
import { computeTextStatus, reportRatingBurst } from './ratingScreening.ts';
import { changeRatings } from './ratingTotals.ts';
import type { Rating, RatingInput } from './schemas.ts';

/** A replacement keeps `createdAt`, so it keeps its list position. */
function upsertRating(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  { stars, text = '', ...target }: RatingInput,
  status: Rating['status'],
): Promise<Pick<Rating, 'id'>> {
  return transaction
    .insertInto('ratings')
    .values({ ...getTargetColumn(target), userId: user.id, stars, text, status, createdAt: now })
    .onConflict(conflict =>
      conflict.columns(['userId', 'targetId']).doUpdateSet({ stars, text, status, editedAt: now }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function submitRating(context: MemberContext, input: RatingInput): Promise<Rating> {
  const userId = context.user.id;

  return context.database.transaction().execute(transaction =>
    changeRatings(transaction, input, async () => {
      // A suspension that began after the route's check would otherwise miss this rating.
      if (await isSuspended(transaction, userId)) {
        throw createSuspendedError();
      }

      const listing = await getVisibleListing(transaction, input, context.actor);
      if (!isActionAllowed(context.actor, 'rate', listing)) {
        throw new ApiError('own_listing', `The caller is the owner or staff of ${input.targetType} ${input.targetId}`);
      }

      const previousRating = await findOwnRating(transaction, input.targetId, userId);
      if (previousRating?.stars === input.stars && previousRating.text === (input.text ?? '')) {
        return previousRating;
      }

      const status = computeTextStatus(input.text ?? '', previousRating);
      const { id } = await upsertRating(transaction, context, input, status);
      if (previousRating === null) {
        await consumeUnverifiedLimit(transaction, context, input.targetId);
        await reportRatingBurst(transaction, listing.id, context.now);
      }

      // The event of a pending rating notifies nobody, so it is repeated.
      if (previousRating === null || previousRating.status === 'pending') {
        await enqueueNotification(transaction, { type: 'reviewPosted', ratingId: id });
      } else if (previousRating.stars !== input.stars) {
        await deleteNotifications(transaction, 'review_changed', id);
        await enqueueNotification(transaction, { type: 'reviewStarsChanged', ratingId: id });
      }
      return getVisibleRating(transaction, id, userId);
    }),
  );
}

export function deleteRating({ database, user }: MemberContext, ratingId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const rating = await getVisibleRating(transaction, ratingId, user.id);
    if (rating.userId !== user.id) {
      throw new ApiError('forbidden', `Rating ${ratingId} belongs to another user`);
    }

    await changeRatings(transaction, rating, async () => {
      // Read again under the lock, because deleting a hidden rating and submitting it again would make it visible.
      const { status } = await getVisibleRating(transaction, ratingId, user.id);
      if (status === 'hidden') {
        throw new ApiError('forbidden', `Rating ${ratingId} is hidden; its author can replace it but not delete it`);
      }
      await transaction.deleteFrom('ratings').where('id', '=', ratingId).execute();
    });
  });
}

export async function saveReply(
  { database, user, actor, now }: MemberContext,
  ratingId: string,
  replyText: string,
): Promise<Rating> {
  const rating = await getVisibleRating(database, ratingId, user.id);
  const listing = await getVisibleListing(database, rating, actor);
  assertActionAllowed(actor, 'reply', listing);
  if (rating.reply?.text === replyText) {
    return rating;
  }

  await database.transaction().execute(async transaction => {
    const previousReply = await transaction
      .selectFrom('ratings')
      .select(['replyText as text', 'replyStatus as status'])
      .where('id', '=', ratingId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Rating', ratingId));
    const replyStatus = computeTextStatus(replyText, previousReply);
    await transaction
      .updateTable('ratings')
      .set({ replyText, replyStatus, repliedAt: now })
      .where('id', '=', ratingId)
      .execute();
    await recordManagerEdit(
      transaction,
      { userId: user.id, storeId: listing.id, targetType: 'reply', targetIds: [ratingId] },
      now,
    );
    if (replyStatus === 'visible' && rating.reply?.status !== 'visible') {
      await enqueueNotification(transaction, { type: 'replyPosted', ratingId });
    }
  });
  return getVisibleRating(database, ratingId, user.id);
}

export async function deleteReply({ database, user, actor }: MemberContext, ratingId: string): Promise<void> {
  const rating = await getVisibleRating(database, ratingId, user.id);
  assertActionAllowed(actor, 'reply', await getVisibleListing(database, rating, actor));

  await database.transaction().execute(async transaction => {
    // Deleting a hidden reply and writing it again would make it visible.
    await transaction
      .updateTable('ratings')
      .set({ replyText: null, repliedAt: null, replyStatus: 'visible' })
      .where('id', '=', ratingId)
      .where('replyStatus', '<>', 'hidden')
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('content_hidden', `The reply to rating ${ratingId} is hidden`));
    await deleteNotifications(transaction, 'reply', ratingId);
  });
}
