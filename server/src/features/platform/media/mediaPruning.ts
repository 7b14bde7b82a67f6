import { z } from 'zod';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { defineJob, enqueueJob } from '../../../jobs/job.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import { mediaDeletionJob } from './mediaDeletion.ts';
import { buildReferencedCondition } from './mediaReferences.ts';

/** How long a form can hold an upload before it is saved. */
const RETENTION_MS = 7 * MS_PER_DAY;
export const PRUNING_BATCH_SIZE = 500;

/** Removes the uploader of each unreferenced upload in one batch, and returns the size of the batch. */
async function pruneBatch(transaction: DatabaseTransaction, candidateBefore: Date): Promise<number> {
  // A save locks its uploads (see resolvePhotoIds), so it is either skipped here or visible to the next statement.
  const candidates = await transaction
    .selectFrom('media')
    .select('id')
    .where('pruningCandidateSince', '<', candidateBefore)
    .limit(PRUNING_BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const candidateIds = candidates.map(({ id }) => id);

  await transaction
    .updateTable('media')
    .set(eb => ({
      pruningCandidateSince: null,
      uploaderId: eb.case().when(buildReferencedCondition(eb)).then(eb.ref('uploaderId')).else(null).end(),
    }))
    .where(eb => eb('id', '=', eb.fn.any(eb.val(candidateIds))))
    .execute();
  return candidateIds.length;
}

export const mediaPruningJob = defineJob({
  name: 'pruneMedia',
  payloadSchema: z.unknown(),
  schedule: '15 * * * *',
  async runJob({ database, getCurrentTime }) {
    const candidateBefore = new Date(getCurrentTime().getTime() - RETENTION_MS);
    let candidateCount;
    do {
      candidateCount = await database.transaction().execute(transaction => pruneBatch(transaction, candidateBefore));
    } while (candidateCount === PRUNING_BATCH_SIZE);

    await enqueueJob(database, mediaDeletionJob, {});
  },
});
