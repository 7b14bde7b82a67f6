import type { MemberContext } from '../../../http/context.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import { STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';
import { buildPhotoUrl } from '../../platform/media/mediaUrls.ts';
import type { AccountExport } from './schemas.ts';

/** The caller's records as an owner. They include nothing that identifies a customer. */
export async function exportListings({ database, user, baseUrl }: MemberContext): Promise<AccountExport['records']> {
  const ownStores = database.selectFrom('stores').where(buildOwnerCondition(user.id));
  const ownStoreIds = ownStores.select('id');
  const ownItems = database.selectFrom('items').where('storeId', 'in', ownStoreIds);

  function replacePhotoIds({ photoIds, ...listing }: { photoIds: string[] }): { photos: string[] } {
    return { ...listing, photos: photoIds.map(photoId => buildPhotoUrl(baseUrl, photoId)) };
  }

  const stores = await ownStores.select(STORE_COLUMNS).orderBy('createdAt').execute();
  const items = await ownItems
    .select(['id', 'storeId', 'title', 'description', 'price', 'currency', 'photoIds', 'createdAt'])
    .orderBy('createdAt')
    .execute();
  const uploads = await database
    .selectFrom('media')
    .select(['id', 'createdAt'])
    .where('uploaderId', '=', user.id)
    .orderBy('createdAt')
    .execute();
  const replies = database
    .selectFrom('ratings')
    .select(['id as ratingId', 'replyText as text', 'repliedAt'])
    .where('replyText', 'is not', null);

  return {
    stores: stores.map(replacePhotoIds),
    items: items.map(replacePhotoIds),
    photos: uploads.map(({ id, createdAt }) => ({ url: buildPhotoUrl(baseUrl, id), createdAt })),
    offers: await database
      .selectFrom('offers')
      .select(['id', 'storeId', 'itemId', 'title', 'discountType', 'value', 'currency'])
      .select(['startsAt', 'endsAt', 'maxClaims', 'claimCount', 'createdAt'])
      .where('storeId', 'in', ownStoreIds)
      .orderBy('createdAt')
      .execute(),
    replies: await replies
      .where('storeId', 'in', ownStoreIds)
      .unionAll(replies.where('itemId', 'in', ownItems.select('id')))
      .orderBy('repliedAt')
      .execute(),
  };
}
