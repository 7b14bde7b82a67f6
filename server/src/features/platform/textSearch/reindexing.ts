import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import { ANALYZER_HASH } from './analyzerHash.ts';
import { indexStores } from './textIndex.ts';

const REINDEX_BATCH_SIZE = 200;

/** Rewrites the terms of the stores that follow `afterStoreId`, and returns their ids. The last batch is empty. */
async function reindexBatch(database: Database, afterStoreId?: string): Promise<string[]> {
  const query = database.selectFrom('stores').select('id').orderBy('id').limit(REINDEX_BATCH_SIZE);
  const stores = await (afterStoreId ? query.where('id', '>', afterStoreId) : query).execute();
  const storeIds = stores.map(store => store.id);
  if (storeIds.length > 0) {
    await indexStores(database, storeIds);
  }
  return storeIds;
}

/** Rewrites the terms of every store, in short transactions, so that the server can keep running. */
export async function reindexAllStores(database: Database, onProgress: (indexedCount: number) => void): Promise<void> {
  let indexedCount = 0;
  let storeIds = await reindexBatch(database);
  while (storeIds.length > 0) {
    indexedCount += storeIds.length;
    onProgress(indexedCount);
    storeIds = await reindexBatch(database, storeIds.at(-1));
  }
}

/** Rewrites one batch, and enqueues itself for the next, so that it continues after a restart. */
export const reindexJob: Job<{ afterStoreId?: string }> = {
  // An instance that has another analyzer does not know this name, and therefore does not run the job.
  name: `reindexStores_${ANALYZER_HASH}`,
  payloadSchema: z.object({ afterStoreId: z.uuid().optional() }),
  async runJob({ database }, { afterStoreId }) {
    const storeIds = await reindexBatch(database, afterStoreId);
    if (storeIds.length > 0) {
      await enqueueJob(database, reindexJob, { afterStoreId: storeIds.at(-1) });
    }
  },
};

/** Of several instances that start with a changed analyzer, only the first enqueues the job. */
export function enqueueReindexIfOutdated(database: Database): Promise<void> {
  return runInTransaction(database, async transaction => {
    const insertedVersion = await transaction
      .insertInto('textIndexVersion')
      .values({ analyzerHash: ANALYZER_HASH })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (insertedVersion) {
      await transaction.deleteFrom('textIndexVersion').where('analyzerHash', '!=', ANALYZER_HASH).execute();
      await enqueueJob(transaction, reindexJob, {});
    }
  });
}
