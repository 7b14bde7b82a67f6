// Each function reads the current state of an event's subject, and returns undefined if the event no longer applies.
import { type Insertable, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { Notifications, RatingStatus } from '../../../database/tables.js';
import type { ModerationEvent, NotificationEvent } from '../../../jobs/notificationEvents.ts';
import { buildActiveOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { selectAllowedUserIds } from '../../marketplace/stores/storeAccess.ts';
import { findTargetContent } from '../../platform/moderation/targets.ts';
import { findAppealDelivery, findReportDelivery } from './moderationDeliveries.ts';
import type { NotificationKind } from './notificationKinds.ts';
import {
  type RecipientQuery,
  selectActivityRecipients,
  selectCancelledClaimHolders,
  selectMandatoryRecipients,
  selectNewsRecipients,
  selectOfferRecipients,
  selectOwnersWithoutSpecialHours,
} from './recipients.ts';
import { findInvitationDelivery } from './staffDeliveries.ts';
import { findSuggestedEditDelivery, findSuggestionOutcomeDelivery } from './suggestionDeliveries.ts';

export interface Delivery {
  /** The columns that the rows of all recipients share. */
  columns: Omit<Insertable<Notifications>, 'userId' | 'eventId'> & { kind: NotificationKind };
  recipients: RecipientQuery;
}

interface RatingDetails {
  authorId: string;
  ownerId: string | null;
  storeId: string;
  itemId: string | null;
  status: RatingStatus;
}

function findRatingDetails(database: Database, ratingId: string): Promise<RatingDetails | undefined> {
  return database
    .selectFrom('ratings')
    .leftJoin('items', 'items.id', 'ratings.itemId')
    .innerJoin('stores', join => join.on('stores.id', '=', eb => eb.fn.coalesce('ratings.storeId', 'items.storeId')))
    .select(['ratings.userId as authorId', 'ownerId', 'stores.id as storeId', 'itemId', 'ratings.status'])
    .where('ratings.id', '=', ratingId)
    .executeTakeFirst();
}

async function findRatingDelivery(
  database: Database,
  kind: 'review' | 'review_changed' | 'reply',
  ratingId: string,
): Promise<Delivery | undefined> {
  const rating = await findRatingDetails(database, ratingId);
  if (rating?.status !== 'visible') {
    return undefined;
  }

  const { authorId, ownerId, storeId, itemId } = rating;
  const actorId = kind === 'reply' ? ownerId : authorId;
  const addressee = kind === 'reply' ? authorId : selectAllowedUserIds(storeId, 'reply');
  return {
    columns: { kind, actorId, storeId, itemId, ratingId },
    recipients: selectActivityRecipients(database, addressee, actorId),
  };
}

async function findOfferDelivery(database: Database, offerId: string, now: Date): Promise<Delivery | undefined> {
  const store = await database
    .selectFrom('offers')
    .innerJoin('stores', 'stores.id', 'offers.storeId')
    .select('stores.id')
    .where('offers.id', '=', offerId)
    .where('stores.status', '=', 'published')
    .where(buildActiveOfferCondition(now))
    .executeTakeFirst();
  return (
    store && {
      columns: { kind: 'offer', storeId: store.id, offerId },
      recipients: selectOfferRecipients(database, store.id),
    }
  );
}

async function findNewsDelivery(database: Database, postId: string, now: Date): Promise<Delivery | undefined> {
  const post = await database
    .selectFrom('newsPosts')
    .select('kind')
    .where('id', '=', postId)
    .where('publishedAt', '<=', now)
    .executeTakeFirst();
  return post && { columns: { kind: post.kind, postId }, recipients: selectNewsRecipients(database, postId) };
}

async function findPromotionDelivery(
  database: Database,
  promotionId: string,
  now: Date,
): Promise<Delivery | undefined> {
  const isLastPromotion = sql<SqlBool>`promotions.ends_at = CASE promotions.target_type
    WHEN 'store' THEN stores.promoted_until ELSE items.promoted_until
  END`;
  const promotion = await database
    .selectFrom('promotions')
    .innerJoin('stores', 'stores.id', 'promotions.storeId')
    .leftJoin('items', 'items.id', 'promotions.targetId')
    .select(['ownerId', 'stores.id as storeId', 'items.id as itemId'])
    .where('promotions.id', '=', promotionId)
    .where('promotions.endsAt', '>', now)
    .where('stores.status', '=', 'published')
    .where('items.hiddenReason', 'is', null)
    .where(isLastPromotion)
    .executeTakeFirst();
  return (
    promotion && {
      columns: { kind: 'promotion_ending', storeId: promotion.storeId, itemId: promotion.itemId },
      recipients: selectActivityRecipients(database, promotion.ownerId),
    }
  );
}

async function findStoreDecisionDelivery(
  database: Database,
  { targetId: storeId, action, reason }: ModerationEvent,
): Promise<Delivery | undefined> {
  const store = await database
    .selectFrom('stores')
    .select(['ownerId', 'status'])
    .where('id', '=', storeId)
    .executeTakeFirst();
  const restoredKind = store?.status === 'draft' ? 'store_restored_as_draft' : 'store_restored';
  const kind = action === 'hide' ? 'store_hidden' : restoredKind;
  return (
    store && { columns: { kind, storeId, reason }, recipients: selectMandatoryRecipients(database, store.ownerId) }
  );
}

async function findDecisionDelivery(database: Database, event: ModerationEvent): Promise<Delivery | undefined> {
  const { targetType, targetId, action, reason } = event;
  if (targetType === 'store') {
    return findStoreDecisionDelivery(database, event);
  }

  const kind = `${targetType}_${action === 'hide' ? 'hidden' : 'restored'}` as const;
  const content = await findTargetContent(database, event);
  const rating = await findRatingDetails(database, targetId);
  const listingColumns = targetType === 'item' ? { itemId: targetId } : { offerId: targetId };
  const subjectColumns = rating ? { itemId: rating.itemId, ratingId: targetId } : listingColumns;
  return (
    content && {
      columns: { ...subjectColumns, kind, storeId: content.storeId, reason },
      recipients: selectMandatoryRecipients(database, content.authorId),
    }
  );
}

async function findStoreNoticeDelivery(
  database: Database,
  { kind, storeId, userId, actorId, reason }: Extract<NotificationEvent, { type: 'storeNoticeIssued' }>,
): Promise<Delivery | undefined> {
  const store = await database.selectFrom('stores').select('id').where('id', '=', storeId).executeTakeFirst();
  const isActorDeleted =
    actorId && !(await database.selectFrom('users').select('id').where('id', '=', actorId).executeTakeFirst());
  if (!store || isActorDeleted) {
    return undefined;
  }
  return { columns: { kind, storeId, actorId, reason }, recipients: selectMandatoryRecipients(database, userId) };
}

/** The queue starts a job by the database's clock, which can be ahead of this process's. */
function correctClockSkew(now: Date, scheduledAt: Date): Date {
  return now < scheduledAt ? scheduledAt : now;
}

export async function findDelivery(
  database: Database,
  event: NotificationEvent,
  now: Date,
): Promise<Delivery | undefined> {
  switch (event.type) {
    case 'reviewPosted':
      return findRatingDelivery(database, 'review', event.ratingId);
    case 'reviewStarsChanged':
      return findRatingDelivery(database, 'review_changed', event.ratingId);
    case 'replyPosted':
      return findRatingDelivery(database, 'reply', event.ratingId);
    case 'editSuggested':
      return findSuggestedEditDelivery(database, event.suggestionId);
    case 'suggestionDecided':
      return findSuggestionOutcomeDelivery(database, event.suggestionId);
    case 'offerScheduled':
      return findOfferDelivery(database, event.offerId, correctClockSkew(now, event.startsAt));
    case 'storeNoticeIssued':
      return findStoreNoticeDelivery(database, event);
    case 'staffInvited':
      return findInvitationDelivery(database, event.invitationId);
    case 'reportDecided':
      return findReportDelivery(database, event.reportId);
    case 'appealAnswered':
      return findAppealDelivery(database, event.appealId);
    case 'claimsCancelled':
      return { columns: { kind: 'claim_cancelled' }, recipients: selectCancelledClaimHolders(database, event.offerId) };
    case 'accountNoticeIssued':
      return {
        columns: { kind: event.kind, reason: event.reason },
        recipients: selectMandatoryRecipients(database, event.userId),
      };
    case 'newsScheduled':
      return findNewsDelivery(database, event.postId, correctClockSkew(now, event.publishedAt));
    case 'ramadanApproaching':
      return { columns: { kind: 'ramadan_hours' }, recipients: selectOwnersWithoutSpecialHours(database, event) };
    case 'promotionBought':
      return findPromotionDelivery(database, event.promotionId, now);
    case 'moderationDecided':
      return findDecisionDelivery(database, event);
  }
}
