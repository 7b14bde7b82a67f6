import type { MemberContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { getNotificationSettings } from '../../content/notifications/settings.ts';
import { getUser } from '../../platform/users/profile.ts';
import { exportListings } from './listingExport.ts';
import type { AccountExport } from './schemas.ts';

const EXPORT_LIMIT: RateLimit = { name: 'accountExports', maxCount: 20, windowSeconds: 60 * 60 };

async function exportAccess({ database, user }: MemberContext): Promise<AccountExport['records']> {
  return {
    linkedAccounts: await database
      .selectFrom('identities')
      .select(['provider', 'subject'])
      .where('userId', '=', user.id)
      .execute(),
    signedInDevices: await database
      .selectFrom('authTokens')
      .select('lastUsedAt')
      .where('userId', '=', user.id)
      .execute(),
    blockedUsers: await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['displayName', 'blocks.createdAt'])
      .where('blockerId', '=', user.id)
      .execute(),
  };
}

async function exportActivity({ database, user }: MemberContext): Promise<AccountExport['records']> {
  return {
    ratings: await database
      .selectFrom('ratings')
      .leftJoin('stores', 'stores.id', 'ratings.storeId')
      .leftJoin('items', 'items.id', 'ratings.itemId')
      .select(eb => ['targetId', eb.fn.coalesce('stores.name', 'items.title').as('targetName')])
      .select(['stars', 'text', 'ratings.status', 'ratings.hiddenReason', 'editedAt', 'ratings.createdAt'])
      .where('userId', '=', user.id)
      .execute(),
    claims: await database
      .selectFrom('claims')
      .innerJoin('offers', 'offers.id', 'claims.offerId')
      .select(['offerId', 'offers.title as offerTitle', 'code', 'redeemedAt', 'claims.createdAt'])
      .where('userId', '=', user.id)
      .execute(),
    favorites: await database
      .selectFrom('favorites')
      .innerJoin('stores', 'stores.id', 'favorites.storeId')
      .select(['storeId', 'stores.name as storeName', 'favorites.createdAt'])
      .where('userId', '=', user.id)
      .execute(),
  };
}

async function exportWallet({ database, user }: MemberContext): Promise<AccountExport['records']> {
  return {
    coinTransactions: await database
      .selectFrom('coinTransactions')
      .select(['id', 'type', 'status', 'coins', 'packId', 'priceAmount', 'currency', 'paymentRef', 'createdAt'])
      .where('userId', '=', user.id)
      .orderBy('createdAt')
      .execute(),
    promotions: await database
      .selectFrom('promotions')
      .select(['transactionId', 'targetType', 'targetId', 'targetName', 'plan', 'coinsSpent', 'startsAt', 'endsAt'])
      .where('userId', '=', user.id)
      .orderBy('createdAt')
      .execute(),
  };
}

async function exportMessages({ database, user }: MemberContext): Promise<AccountExport['records']> {
  return {
    notifications: await database
      .selectFrom('notifications')
      .select(['kind', 'storeId', 'itemId', 'offerId', 'postId', 'reason', 'isRead', 'createdAt'])
      .where('userId', '=', user.id)
      .execute(),
    reports: await database
      .selectFrom('reports')
      .select(['targetType', 'targetId', 'reason', 'note', 'createdAt'])
      .where('reporterId', '=', user.id)
      .execute(),
    feedback: await database
      .selectFrom('feedback')
      .select(['topic', 'message', 'createdAt'])
      .where('userId', '=', user.id)
      .execute(),
  };
}

/** Each query names its columns, so that no credential or other user's data is exported when a table gains one. */
export async function exportAccount(context: MemberContext): Promise<AccountExport> {
  await consumeRateLimit(context, EXPORT_LIMIT, context.user.id);

  return {
    exportedAt: context.now,
    profile: await getUser(context.database, context.user.id),
    notificationSettings: await getNotificationSettings(context.database, context.user.id),
    records: {
      ...(await exportAccess(context)),
      ...(await exportListings(context)),
      ...(await exportActivity(context)),
      ...(await exportWallet(context)),
      ...(await exportMessages(context)),
    },
  };
}
