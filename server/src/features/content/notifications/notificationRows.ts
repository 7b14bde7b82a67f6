import { type AliasableExpression, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { DB } from '../../../database/tables.js';
import { buildThumbnailUrl } from '../../platform/media/mediaUrls.ts';
import { buildNotBlockedCondition } from '../../platform/users/blockCondition.ts';
import type { Language } from '../../platform/users/schemas.ts';
import {
  buildSubjectVisibleCondition,
  composeNotificationText,
  type NotificationKind,
  type TextSource,
} from './notificationKinds.ts';
import type { Notification } from './schemas.ts';

interface NotificationRow extends TextSource, Omit<Notification, 'title' | 'body' | 'thumbnailUrl'> {
  userId: string;
  language: Language;
  eventId: string;
  imageId: string | null;
}

type NotificationQuery = SelectQueryBuilder<DB & { inbox: NotificationRow }, 'inbox', object>;

/** Selects from the notifications whose subject their recipient can still see at `now`, joined with that subject. */
export function selectVisibleNotifications(database: Database, now: Date): NotificationQuery {
  const isActorAllowed = buildNotBlockedCondition(sql.ref('notifications.userId'), sql.ref('notifications.actorId'));

  const rows: AliasableExpression<NotificationRow> = database
    .selectFrom('notifications')
    .innerJoin('users as recipients', 'recipients.id', 'notifications.userId')
    .leftJoin('users as actors', 'actors.id', 'notifications.actorId')
    .leftJoin('stores', 'stores.id', 'notifications.storeId')
    .leftJoin('items', 'items.id', 'notifications.itemId')
    .leftJoin('ratings', 'ratings.id', 'notifications.ratingId')
    .leftJoin('offers', 'offers.id', 'notifications.offerId')
    // The eventId of a cancellation is the offer's id, and a member has at most one claim of an offer.
    .leftJoin('claims', join =>
      join
        .on('notifications.kind', '=', 'claim_cancelled')
        .onRef('claims.offerId', '=', 'notifications.eventId')
        .onRef('claims.userId', '=', 'notifications.userId'),
    )
    .leftJoin('newsPosts', 'newsPosts.id', 'notifications.postId')
    .leftJoin('suggestions', 'suggestions.id', 'notifications.eventId')
    .leftJoin('reports', 'reports.id', 'notifications.eventId')
    .selectAll('notifications')
    .select(eb => [
      'recipients.language',
      'actors.displayName as actorName',
      eb.fn
        .coalesce('items.title', 'stores.name', 'claims.storeName', sql<string | null>`suggestions.fields ->> 'name'`)
        .as('listingName'),
      sql<string | null>`coalesce(news_posts.image_id, offers.image_id, items.photo_ids[1], stores.photo_ids[1])`.as(
        'imageId',
      ),
      'ratings.stars',
      'ratings.text as reviewText',
      'ratings.replyText',
      eb.fn.coalesce('offers.title', 'claims.title').as('offerTitle'),
      'claims.id as claimId',
      'reports.targetTitle as reportedTitle',
      'newsPosts.title as postTitle',
      'newsPosts.advertiser as postAdvertiser',
    ])
    .where(buildSubjectVisibleCondition(now))
    .where(isActorAllowed)
    .$narrowType<{ kind: NotificationKind }>();
  return database.selectFrom(rows.as('inbox'));
}

/** `language` defaults to that of the recipient's profile. */
export function toNotification(baseUrl: string, row: NotificationRow, language = row.language): Notification {
  const { id, kind, storeId, itemId, offerId, claimId, postId, isRead, createdAt } = row;
  return {
    id,
    kind,
    ...composeNotificationText(row.kind, language, row),
    stars: kind === 'review' || kind === 'review_changed' ? row.stars : null,
    thumbnailUrl: row.imageId && buildThumbnailUrl(baseUrl, row.imageId),
    storeId,
    itemId,
    offerId,
    claimId,
    postId,
    isRead,
    createdAt,
  };
}
