import { z } from 'zod';

import type { Dependencies } from '../../../dependencies.ts';
import { defineJob } from '../../../jobs/job.ts';
import { buildReferencedCondition } from './mediaReferences.ts';
import { getMediaFileNames } from './mediaUrls.ts';

async function deleteMedia({ database, mediaStorage }: Dependencies, mediaId: string): Promise<void> {
  // The row is deleted last, so that a retry after a storage failure finds the remaining files.
  await Promise.all(Object.values(getMediaFileNames(mediaId)).map(fileName => mediaStorage.delete(fileName)));
  await database.deleteFrom('media').where('id', '=', mediaId).execute();
}

/** Deletes the unreferenced uploads that have no uploader. No request can add a reference to one of those. */
export const mediaDeletionJob = defineJob({
  name: 'deleteOrphanedMedia',
  payloadSchema: z.object({}),
  async runJob(dependencies) {
    const uploads = await dependencies.database
      .selectFrom('media')
      .select('id')
      .where('uploaderId', 'is', null)
      .where(eb => eb.not(buildReferencedCondition(eb)))
      .execute();

    for (const { id } of uploads) {
      await deleteMedia(dependencies, id);
    }
  },
});
