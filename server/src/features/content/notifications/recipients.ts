import {
  type AliasableExpression,
  type Expression,
  isExpression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { DB } from '../../../database/tables.js';
import { parseEpochDay } from '../../../localTime.ts';
import type { DateRange } from '../../marketplace/stores/specialHours.ts';
import { buildOwnerCondition, selectAllowedUserIds } from '../../marketplace/stores/storeAccess.ts';
import { buildNotBlockedCondition } from '../../platform/users/blockCondition.ts';
import { buildTargetAreaCondition } from '../targeting/targetArea.ts';

export type RecipientQuery = AliasableExpression<{ userId: string }>;

/** Those who redeem a store's offers cannot claim them. */
export function selectOfferRecipients(database: Database, storeId: string): RecipientQuery {
  return database
    .selectFrom('favorites')
    .innerJoin('users', 'users.id', 'favorites.userId')
    .select('favorites.userId')
    .where('favorites.storeId', '=', storeId)
    .where('favorites.userId', 'not in', selectAllowedUserIds(storeId, 'redeem'))
    .where('offerNotifications', '=', true);
}

/** No setting disables a cancellation, because the holder would otherwise learn of it at the store. */
export function selectCancelledClaimHolders(database: Database, offerId: string): RecipientQuery {
  return database
    .selectFrom('claims')
    .innerJoin('users', 'users.id', 'claims.userId')
    .select('users.id as userId')
    .where('offerId', '=', offerId)
    .where('cancelledAt', 'is not', null);
}

/** The server stores no device's position, so a post's area is compared with the profile city. */
export function selectNewsRecipients(database: Database, postId: string): RecipientQuery {
  return database
    .selectFrom(['users', 'newsPosts'])
    .select('users.id as userId')
    .where('newsPosts.id', '=', postId)
    .where('newsNotifications', '=', true)
    .where(buildTargetAreaCondition('newsPosts', { lat: sql.ref('users.lat'), lng: sql.ref('users.lng') }));
}

/** Selects the owners of a published store that has no special hours in the middle of `range`, whose ends vary locally. */
export function selectOwnersWithoutSpecialHours(database: Database, range: DateRange): RecipientQuery {
  const middleDay = Math.floor((parseEpochDay(range.startDate) + parseEpochDay(range.endDate)) / 2);
  return database
    .selectFrom('users')
    .select('id as userId')
    .where('activityNotifications', '=', true)
    .where(eb =>
      eb.exists(
        eb
          .selectFrom('stores')
          .select('stores.id')
          .where(buildOwnerCondition(eb.ref('users.id')))
          .where('stores.status', '=', 'published')
          .where(sql<SqlBool>`NOT stores.special_days @> ${middleDay}::integer`),
      ),
    );
}

/** One user, or a subquery of several. `null`, the owner of an unclaimed store, selects nobody. */
type Addressee = string | null | Expression<string>;

function selectUsers(database: Database, addressee: Addressee): SelectQueryBuilder<DB, 'users', { userId: string }> {
  return database
    .selectFrom('users')
    .select('id as userId')
    .where('id', isExpression(addressee) ? 'in' : '=', addressee);
}

/** Omits those who have switched activity off or have blocked `actorId`. */
export function selectActivityRecipients(
  database: Database,
  addressee: Addressee,
  actorId?: string | null,
): RecipientQuery {
  const query = selectUsers(database, addressee).where('activityNotifications', '=', true);
  return actorId ? query.where(eb => buildNotBlockedCondition(eb.ref('users.id'), actorId)) : query;
}

/** For a kind that no notification setting disables. */
export function selectMandatoryRecipients(database: Database, addressee: Addressee): RecipientQuery {
  return selectUsers(database, addressee);
}
