import { streamRows } from '../../../database/rowStreams.ts';
import type { MemberContext } from '../../../http/context.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import { STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';
import { buildPhotoUrl } from '../../platform/media/mediaUrls.ts';
import type { ExportedRecord, ExportedRecords } from './schemas.ts';

type RecordStream = AsyncIterable<ExportedRecord>;

function replacePhotoIds(baseUrl: string, { photoIds, ...listing }: { photoIds: string[] }): ExportedRecord {
  return { ...listing, photos: photoIds.map(photoId => buildPhotoUrl(baseUrl, photoId)) };
}

async function* streamItems({ database, baseUrl }: MemberContext, storeId: string): RecordStream {
  const items = database
    .selectFrom('items')
    .select(['id', 'storeId', 'title', 'description', 'price', 'currency', 'photoIds', 'createdAt'])
    .select(['priceKind', 'priceUnit', 'section', 'isAvailable', 'barcode', 'sku'])
    .where('storeId', '=', storeId);
  for await (const item of streamRows(items, 'items')) {
    yield replacePhotoIds(baseUrl, item);
  }
}

async function* streamPhotos({ database, user, baseUrl }: MemberContext): RecordStream {
  const uploads = database.selectFrom('media').select(['id', 'createdAt']).where('uploaderId', '=', user.id);
  for await (const { id, createdAt } of streamRows(uploads, 'media')) {
    yield { url: buildPhotoUrl(baseUrl, id), createdAt };
  }
}

async function* streamOffers({ database, baseUrl }: MemberContext, storeId: string): RecordStream {
  const offers = database
    .selectFrom('offers')
    .select(['id', 'storeId', 'itemId', 'title', 'conditions', 'imageId', 'discountType', 'value', 'currency'])
    .select(['startsAt', 'endsAt', 'maxClaims', 'claimCount', 'createdAt'])
    .where('storeId', '=', storeId);
  for await (const { imageId, ...offer } of streamRows(offers, 'offers')) {
    yield { ...offer, photoUrl: imageId && buildPhotoUrl(baseUrl, imageId) };
  }
}

async function* streamReplies({ database }: MemberContext, storeId: string): RecordStream {
  const replies = database
    .selectFrom('ratings')
    .select(['id as ratingId', 'replyText as text', 'repliedAt'])
    .where('replyText', 'is not', null);
  const itemIds = database.selectFrom('items').select('id').where('storeId', '=', storeId);
  yield* streamRows(replies.where('storeId', '=', storeId), 'ratings');
  yield* streamRows(replies.where('itemId', 'in', itemIds), 'ratings');
}

/** The caller's records as an owner. They include nothing that identifies a customer. */
export async function exportListings(context: MemberContext): Promise<ExportedRecords> {
  const stores = await context.database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where(buildOwnerCondition(context.user.id))
    .orderBy('createdAt')
    .execute();

  async function* streamEachStore(streamRecords: typeof streamItems): RecordStream {
    for (const store of stores) {
      yield* streamRecords(context, store.id);
    }
  }

  return {
    stores: stores.map(store => replacePhotoIds(context.baseUrl, store)),
    items: streamEachStore(streamItems),
    photos: streamPhotos(context),
    offers: streamEachStore(streamOffers),
    replies: streamEachStore(streamReplies),
  };
}
