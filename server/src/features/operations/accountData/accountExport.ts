import { streamRows } from '../../../database/rowStreams.ts';
import type { MemberContext } from '../../../http/context.ts';
import { JsonStream } from '../../../http/jsonStream.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { getNotificationSettings } from '../../content/notifications/settings.ts';
import { getUser } from '../../platform/users/profile.ts';
import { exportListings } from './listingExport.ts';
import type { AccountExport, ExportedRecords } from './schemas.ts';
import { exportStaffRecords } from './staffExport.ts';

const EXPORT_LIMIT: RateLimit = { name: 'accountExports', maxCount: 20, windowSeconds: 60 * 60 };

async function exportAccess({ database, user }: MemberContext): Promise<ExportedRecords> {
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
    blockedStores: streamRows(
      database
        .selectFrom('blocks')
        .select(['storeName', 'createdAt'])
        .where('blockerId', '=', user.id)
        .where('blockedStoreId', 'is not', null),
      'blocks',
    ),
    blockedUsers: streamRows(
      database
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blocks.blockedId')
        .select(['displayName', 'blocks.createdAt'])
        .where('blockerId', '=', user.id),
      'blocks',
    ),
  };
}

function exportActivity({ database, user }: MemberContext): ExportedRecords {
  return {
    ratings: streamRows(
      database
        .selectFrom('ratings')
        .leftJoin('stores', 'stores.id', 'ratings.storeId')
        .leftJoin('items', 'items.id', 'ratings.itemId')
        .select(eb => ['targetId', eb.fn.coalesce('stores.name', 'items.title').as('targetName')])
        .select(['stars', 'text', 'ratings.status', 'ratings.hiddenReason', 'editedAt', 'ratings.createdAt'])
        .where('userId', '=', user.id),
      'ratings',
    ),
    claims: streamRows(
      database
        .selectFrom('claims')
        .select(['offerId', 'title as offerTitle', 'conditions', 'storeName', 'code'])
        .select(['endsAt', 'redeemedAt', 'cancelledAt', 'createdAt'])
        .where('userId', '=', user.id),
      'claims',
    ),
    suggestions: streamRows(
      database
        .selectFrom('suggestions')
        .select(['storeId', 'kind', 'fields', 'status', 'decidedAt', 'createdAt'])
        .where('userId', '=', user.id),
      'suggestions',
    ),
    favorites: streamRows(
      database
        .selectFrom('favorites')
        .innerJoin('stores', 'stores.id', 'favorites.storeId')
        .select(['storeId', 'stores.name as storeName', 'favorites.createdAt'])
        .where('userId', '=', user.id),
      'favorites',
    ),
  };
}

function exportWallet({ database, user }: MemberContext): ExportedRecords {
  return {
    coinTransactions: streamRows(
      database
        .selectFrom('coinTransactions')
        .select(['id', 'type', 'status', 'coins', 'packId', 'priceAmount', 'currency', 'paymentRef'])
        .select(['reason', 'createdAt'])
        .where('userId', '=', user.id),
      'coinTransactions',
    ),
    promotions: streamRows(
      database
        .selectFrom('promotions')
        .select(['transactionId', 'targetType', 'targetId', 'targetName', 'plan', 'coinsSpent', 'startsAt', 'endsAt'])
        .where('userId', '=', user.id),
      'promotions',
    ),
  };
}

function exportMessages({ database, user }: MemberContext): ExportedRecords {
  return {
    notifications: streamRows(
      database
        .selectFrom('notifications')
        .select(['kind', 'storeId', 'itemId', 'offerId', 'postId', 'reason', 'isRead', 'createdAt'])
        .where('userId', '=', user.id),
      'notifications',
    ),
    storeRequests: streamRows(
      database
        .selectFrom('storeRequests')
        .select(['kind', 'storeId', 'phone', 'note', 'changes', 'status', 'reason', 'createdAt'])
        .where('userId', '=', user.id),
      'storeRequests',
    ),
    reports: streamRows(
      database
        .selectFrom('reports')
        .select([
          'targetType',
          'targetId',
          'reason',
          'note',
          'notifierName',
          'notifierEmail',
          'resolution',
          'createdAt',
        ])
        .where('reporterId', '=', user.id),
      'reports',
    ),
    hiddenStores: streamRows(
      database.selectFrom('hiddenListings').select(['name', 'createdAt']).where('ownerId', '=', user.id),
      'hiddenListings',
    ),
    appeals: streamRows(
      database
        .selectFrom('appeals')
        .select([
          'subjectType',
          'subjectTitle',
          'subjectText',
          'decisionReason',
          'message',
          'status',
          'answer',
          'createdAt',
        ])
        .where('userId', '=', user.id),
      'appeals',
    ),
    feedback: streamRows(
      database.selectFrom('feedback').select(['topic', 'message', 'createdAt']).where('userId', '=', user.id),
      'feedback',
    ),
  };
}

/** Each query names its columns, so that no credential or other user's data is exported when a table gains one. */
export async function exportAccount(context: MemberContext): Promise<JsonStream<AccountExport>> {
  await consumeRateLimit(context, EXPORT_LIMIT, context.user.id);

  return new JsonStream<AccountExport>({
    exportedAt: context.now,
    profile: await getUser(context.database, context.user.id),
    notificationSettings: await getNotificationSettings(context.database, context.user.id),
    records: {
      ...(await exportAccess(context)),
      ...(await exportListings(context)),
      ...(await exportStaffRecords(context)),
      ...exportActivity(context),
      ...exportWallet(context),
      ...exportMessages(context),
    },
  });
}
