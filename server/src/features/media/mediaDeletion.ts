import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { z } from 'zod';

import type { DB } from '../../database/tables.js';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../jobs/job.ts';
import { getMediaFileNames } from './mediaUrls.ts';

type MediaCondition = (eb: ExpressionBuilder<DB, 'media'>) => Expression<SqlBool>;

function buildReferencedCondition(eb: ExpressionBuilder<DB, 'media'>): Expression<SqlBool> {
  // A listing holds only its owner's uploads (see resolvePhotoIds), so the other owners' stores are not searched.
  const uploaderStores = eb.selectFrom('stores').whereRef('stores.ownerId', '=', 'media.uploaderId');
  const uploaderItems = uploaderStores.innerJoin('items', 'items.storeId', 'stores.id');

  return eb.or([
    eb.exists(uploaderStores.where('media.id', '=', ({ fn }) => fn.any('stores.photoIds'))),
    eb.exists(uploaderItems.where('media.id', '=', ({ fn }) => fn.any('items.photoIds'))),
    eb.exists(eb.selectFrom('landmarks').where('media.id', '=', ({ fn }) => fn.any('landmarks.photoIds'))),
    eb.exists(eb.selectFrom('newsPosts').whereRef('media.id', '=', 'newsPosts.imageId')),
    eb.exists(eb.selectFrom('banners').whereRef('media.id', '=', 'banners.imageId')),
  ]);
}

async function deleteMedia({ database, mediaStorage }: Dependencies, mediaId: string): Promise<void> {
  // The row is deleted last, so that a retry after a storage failure finds the remaining files.
  await Promise.all(Object.values(getMediaFileNames(mediaId)).map(fileName => mediaStorage.delete(fileName)));
  await database.deleteFrom('media').where('id', '=', mediaId).execute();
}

/** Deletes the files and rows of the uploads that match `condition` and that no listing or content refers to. */
export async function deleteUnreferencedMedia(dependencies: Dependencies, condition: MediaCondition): Promise<void> {
  const uploads = await dependencies.database
    .selectFrom('media')
    .select('id')
    .where(condition)
    .where(eb => eb.not(buildReferencedCondition(eb)))
    .execute();

  for (const { id } of uploads) {
    await deleteMedia(dependencies, id);
  }
}

/** Deletes the uploads of deleted accounts. */
export const mediaDeletionJob = defineJob({
  name: 'deleteOrphanedMedia',
  payloadSchema: z.object({}),
  runJob: dependencies => deleteUnreferencedMedia(dependencies, eb => eb('uploaderId', 'is', null)),
});
