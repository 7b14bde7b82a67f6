import { compileOnce } from '../../../database/compiledQueries.ts';
import type { RequestContext } from '../../../http/context.ts';
import { buildOfferCoverUrls } from './offerResponses.ts';
import type { OfferPreview } from './schemas.ts';

const findPreviewRows = compileOnce((database, { offerIds }: { offerIds: string[] }) =>
  database
    .selectFrom('offers')
    .innerJoin('stores', 'stores.id', 'offers.storeId')
    .leftJoin('items', 'items.id', 'offers.itemId')
    .select(['offers.id', 'offers.title', 'discountType', 'value', 'offers.currency', 'imageId'])
    .select(['stores.name', 'stores.source', 'stores.serviceRadiusKm'])
    .select(['stores.photoIds as storePhotoIds', 'items.photoIds as itemPhotoIds'])
    .where(eb => eb('offers.id', '=', eb.fn.any(eb.val(offerIds)))),
);

/** Like getOfferResponses, with only what a small card shows. */
export async function getOfferPreviews(
  { database, baseUrl }: RequestContext,
  offerIds: string[],
): Promise<Map<string, OfferPreview>> {
  const rows = await findPreviewRows(database, { offerIds });
  const previews = rows.map(({ name, source, serviceRadiusKm, imageId, itemPhotoIds, storePhotoIds, ...offer }) => ({
    store: { name, source, serviceRadiusKm },
    thumbnailUrl: buildOfferCoverUrls(baseUrl, imageId, itemPhotoIds, storePhotoIds).thumbnailUrl,
    ...offer,
  }));
  return new Map(previews.map(preview => [preview.id, preview]));
}
